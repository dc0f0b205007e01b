/** Each function changes the store with one `setMany`. The repository runs them one at a time. */
import type {Conversation, Speaker, Turn} from '../../../types/conversation';
import type {ConversationRef, LocalizedText} from '../../../types/history';
import {getOwnerText} from '../../../utils/turnTexts';
import type {TurnChanges} from '../../interfaces/conversations';
import type {KeyValueStore} from '../../interfaces/device';
import {
  findLastSeq,
  putConversationRecord,
  putTurn,
  readConversationRecord,
  readTurns,
} from './conversationRecords';
import {getSearchTextKey, getTurnKey} from './keys';
import {
  clearTurnAudio,
  getRecordingPathPrefix,
  listRecordings,
  matchRecordings,
  removeRecordings,
} from './recordings';
import type {WriteBatch} from './records';
import {putSavedEntry} from './savedIndex';
import type {ConversationRecord} from './schemas';
import {putSearchText} from './search';
import type {StorageDevice} from './storageDevice';
import {addUnfinished, removeUnfinished} from './unfinishedIndex';

const MAX_PREVIEW_LENGTH = 200;

async function readOwnedRecord(
  store: KeyValueStore,
  {id, ownerId}: ConversationRef,
): Promise<{record: ConversationRecord | null; lastSeq: number}> {
  const result = await readConversationRecord(store, id);
  if (result.value && result.value.conversation.ownerId !== ownerId) {
    throw new Error(`conversation "${id}" does not belong to "${ownerId}"`);
  }
  return {record: result.value, lastSeq: await findLastSeq(store, id, result)};
}

function createPreview(
  conversation: Conversation,
  turns: Turn[],
): LocalizedText | null {
  if (turns.length === 0) {
    return null;
  }
  const turn =
    turns.find(({speaker}) => speaker !== conversation.ownerSpeaker) ??
    turns[0];
  const {text, languageTag} = getOwnerText(conversation, turn);
  return {text: text.slice(0, MAX_PREVIEW_LENGTH), languageTag};
}

export async function writeTurns(
  {keyValueStore: store}: StorageDevice,
  conversation: Conversation,
  {turns, removedSeqs}: TurnChanges,
): Promise<void> {
  const {record, lastSeq} = await readOwnedRecord(store, conversation);
  const batch: WriteBatch = {};
  removedSeqs.forEach(seq => {
    batch[getTurnKey(conversation.id, seq)] = 'null';
  });
  turns.forEach(turn => putTurn(batch, turn));

  const unfinished: Conversation = {
    ...conversation,
    status: 'inProgress',
    endedAt: null,
  };
  putConversationRecord(batch, {
    ...(record ?? {conversation: unfinished, turnCount: 0, preview: null}),
    lastSeq: Math.max(lastSeq, ...removedSeqs, ...turns.map(({seq}) => seq)),
  });
  if (!record) {
    await addUnfinished(store, batch, unfinished);
  } else if (record.conversation.status === 'saved') {
    // A translation that arrives after the save makes the search text stale.
    batch[getSearchTextKey(conversation.id)] = 'null';
  }
  await store.setMany(batch);
}

/** Deletes the files first, so that an interruption never keeps a declined recording. */
export async function removeSpeakerAudio(
  {keyValueStore: store, fileSystem}: StorageDevice,
  conversation: Conversation,
  speaker: Speaker,
): Promise<void> {
  const {lastSeq} = await readOwnedRecord(store, conversation);
  const prefix = getRecordingPathPrefix(conversation.id, speaker);
  const files = await listRecordings(fileSystem, conversation.id);
  await removeRecordings(
    fileSystem,
    files.filter(({path}) => path.startsWith(prefix)),
  );

  const {turns} = await readTurns(store, conversation.id, lastSeq);
  const batch: WriteBatch = {};
  turns
    .filter(turn => turn.speaker === speaker && turn.audioPath !== null)
    .forEach(turn => putTurn(batch, clearTurnAudio(turn)));
  await store.setMany(batch);
}

/** Returns the saved conversation. The caller deletes the recordings of one without `hasAudio`. */
export async function saveConversation(
  {keyValueStore: store, fileSystem, createUuid}: StorageDevice,
  conversation: Conversation,
  {endedAt, keepsAudio}: {endedAt: number; keepsAudio: boolean},
): Promise<Conversation> {
  const {lastSeq} = await readOwnedRecord(store, conversation);
  const {turns, unreadableTurnCount} = await readTurns(
    store,
    conversation.id,
    lastSeq,
  );
  const files = keepsAudio
    ? await listRecordings(fileSystem, conversation.id)
    : [];
  const {audioUsage, unusedFiles} = matchRecordings(turns, files);
  // An unreadable turn may refer to a file that looks unused.
  const removedFiles = unreadableTurnCount === 0 ? unusedFiles : [];
  await removeRecordings(fileSystem, removedFiles);

  const saved: Conversation = {
    ...conversation,
    status: 'saved',
    endedAt,
    hasAudio: files.length > removedFiles.length,
  };
  const batch: WriteBatch = {};
  putConversationRecord(batch, {
    conversation: saved,
    lastSeq,
    turnCount: turns.length,
    preview: createPreview(saved, turns),
  });
  putSearchText(batch, saved, turns);
  await removeUnfinished(store, batch, saved);
  await putSavedEntry(store, batch, saved, audioUsage.sizeBytes, createUuid);
  await store.setMany(batch);
  return saved;
}

export async function renameConversation(
  {keyValueStore: store}: StorageDevice,
  target: ConversationRef,
  title: string,
): Promise<Conversation> {
  const {record} = await readOwnedRecord(store, target);
  if (!record) {
    throw new Error(`conversation "${target.id}" is missing or unreadable`);
  }
  const conversation = {
    ...record.conversation,
    title: title.replace(/\s+/g, ' ').trim() || null,
  };
  const batch: WriteBatch = {};
  putConversationRecord(batch, {...record, conversation});
  await store.setMany(batch);
  return conversation;
}
