import {getLanguage} from '../../../../contract/languages';
import type {Conversation} from '../../../types/conversation';
import type {
  HistoryBatch,
  HistoryCursor,
  HistoryItem,
  HistoryQuery,
  Transcript,
} from '../../../types/history';
import {foldQuery, foldText} from '../../../utils/textSearch';
import {
  findLastSeq,
  readConversationRecord,
  readConversationRecords,
  readTurns,
} from './conversationRecords';
import {
  clearTurnAudio,
  isTextOnly,
  listRecordings,
  matchRecordings,
} from './recordings';
import {readSavedEntries} from './savedIndex';
import {findTurnMatches} from './search';
import type {StorageDevice} from './storageDevice';

/** Conversations examined per call. A batch is short enough that typing stays responsive. */
const LIST_BATCH_SIZE = 25;
const SEARCH_BATCH_SIZE = 50;

export async function listSavedConversations(
  {keyValueStore: store}: StorageDevice,
  ownerId: string,
  query: HistoryQuery,
  cursor: HistoryCursor | null,
): Promise<HistoryBatch> {
  const foldedQuery = foldQuery(query.text);
  const {entries, nextCursor, isIncomplete} = await readSavedEntries(
    store,
    ownerId,
    cursor,
    foldedQuery ? SEARCH_BATCH_SIZE : LIST_BATCH_SIZE,
  );
  const results = await readConversationRecords(
    store,
    entries.map(entry => entry.id),
  );
  const items = entries.map(({id, startedAt}, index): HistoryItem => {
    return {id, ownerId, startedAt, summary: results[index].value, match: null};
  });
  if (!foldedQuery) {
    return {items, nextCursor, isIncomplete};
  }

  const records = results.flatMap(result => result.value ?? []);
  const matches = await findTurnMatches(store, records, foldedQuery);
  const isHeadingMatch = ({title, langA, langB}: Conversation) =>
    foldText(title ?? '').includes(foldedQuery) ||
    [langA, langB].some(tag =>
      query.languageCodes.includes(getLanguage(tag).code),
    );
  return {
    items: items
      .map(item => ({...item, match: matches.get(item.id) ?? null}))
      .filter(
        ({match, summary}) =>
          match || (summary && isHeadingMatch(summary.conversation)),
      ),
    nextCursor,
    isIncomplete: isIncomplete || records.length < entries.length,
  };
}

async function readTranscript(
  device: StorageDevice,
  conversation: Conversation,
  lastSeq: number,
): Promise<Transcript> {
  const [stored, files] = await Promise.all([
    readTurns(device.keyValueStore, conversation.id, lastSeq),
    listRecordings(device.fileSystem, conversation.id),
  ]);
  const turns = isTextOnly(conversation)
    ? stored.turns.map(clearTurnAudio)
    : stored.turns;
  const {audioUsage, missingPaths} = matchRecordings(turns, files);
  return {
    conversation,
    turns,
    unreadableTurnCount: stored.unreadableTurnCount,
    missingAudioPaths: missingPaths,
    audioUsage,
  };
}

export async function readSavedTranscript(
  device: StorageDevice,
  ownerId: string,
  conversationId: string,
): Promise<Transcript | null> {
  const {status, value: record} = await readConversationRecord(
    device.keyValueStore,
    conversationId,
  );
  if (status === 'unreadable') {
    throw new Error(`record of conversation "${conversationId}" is unreadable`);
  }
  if (
    record?.conversation.ownerId !== ownerId ||
    record.conversation.status !== 'saved'
  ) {
    return null;
  }
  return readTranscript(device, record.conversation, record.lastSeq);
}

/** Takes the conversation from the caller, so that its turns outlive an unreadable record. */
export async function readUnfinishedTranscript(
  device: StorageDevice,
  conversation: Conversation,
): Promise<Transcript> {
  const store = device.keyValueStore;
  const record = await readConversationRecord(store, conversation.id);
  const lastSeq = await findLastSeq(store, conversation.id, record);
  return readTranscript(device, conversation, lastSeq);
}
