import type {Conversation, Turn} from '../../../types/conversation';
import type {TurnMatch} from '../../../types/history';
import {FOLDING_VERSION, foldText} from '../../../utils/textSearch';
import {listTurnTexts} from '../../../utils/turnTexts';
import type {KeyValueStore} from '../../interfaces/device';
import {listTurnKeys, readTurnsByKey} from './conversationRecords';
import {getSearchTextKey, getTurnKey} from './keys';
import {readRecords, type WriteBatch} from './records';
import {
  searchTextSchema,
  type ConversationRecord,
  type SearchText,
} from './schemas';

/** Keeps the value far below the 2 MB that Android can read. */
const MAX_SEARCH_TEXT_LENGTH = 200_000;

/** Stores the folded text of `turns`, so that a search reads one key instead of one per turn. */
export function putSearchText(
  batch: WriteBatch,
  conversation: Conversation,
  turns: Turn[],
): void {
  const searchText: SearchText = {
    foldingVersion: FOLDING_VERSION,
    seqs: turns.map(turn => turn.seq),
    // A folded query has no line break, so no match spans two texts.
    foldedTexts: turns.map(turn =>
      listTurnTexts(conversation, turn)
        .map(({text}) => foldText(text))
        .join('\n'),
    ),
  };
  const rawValue = JSON.stringify(searchText);
  batch[getSearchTextKey(conversation.id)] =
    rawValue.length <= MAX_SEARCH_TEXT_LENGTH ? rawValue : 'null';
}

/** Without a usable search text, every turn is a candidate. */
function listCandidateKeys(
  {conversation, lastSeq}: ConversationRecord,
  searchText: SearchText | null,
  foldedQuery: string,
): string[] {
  if (!searchText) {
    return listTurnKeys(conversation.id, lastSeq);
  }
  const index = searchText.foldedTexts.findIndex(text =>
    text.includes(foldedQuery),
  );
  return index === -1
    ? []
    : [getTurnKey(conversation.id, searchText.seqs[index])];
}

function findTurnMatch(
  conversation: Conversation,
  turns: Turn[],
  foldedQuery: string,
): TurnMatch | null {
  for (const turn of turns) {
    const match = listTurnTexts(conversation, turn).find(({text}) =>
      foldText(text).includes(foldedQuery),
    );
    if (match) {
      return {...match, turnId: turn.id};
    }
  }
  return null;
}

/** Returns the first matching turn of each conversation that has one, by conversation id. */
export async function findTurnMatches(
  store: KeyValueStore,
  records: ConversationRecord[],
  foldedQuery: string,
): Promise<Map<string, TurnMatch>> {
  const searchTexts = await readRecords(
    store,
    records.map(({conversation}) => getSearchTextKey(conversation.id)),
    searchTextSchema,
  );
  const matches = new Map<string, TurnMatch>();
  await Promise.all(
    records.map(async (record, index) => {
      const {conversation} = record;
      const candidates = await readTurnsByKey(
        store,
        listCandidateKeys(record, searchTexts[index].value, foldedQuery),
      );
      const {turns} =
        candidates.unreadableTurnCount > 0
          ? await readTurnsByKey(
              store,
              listTurnKeys(conversation.id, record.lastSeq),
            )
          : candidates;
      const match = findTurnMatch(conversation, turns, foldedQuery);
      if (match) {
        matches.set(conversation.id, match);
      }
    }),
  );
  return matches;
}
