import type {Turn} from '../../../types/conversation';
import {compareTurns} from '../../../utils/compareTurns';
import type {KeyValueStore} from '../../interfaces/device';
import {getConversationKey, getTurnKey} from './keys';
import {
  MAX_KEYS_PER_CALL,
  putReplicatedRecord,
  readRecords,
  readReplicatedRecords,
  type ReadResult,
  type WriteBatch,
} from './records';
import {
  conversationRecordSchema,
  turnRecordSchema,
  turnSchema,
  type ConversationRecord,
} from './schemas';

export interface StoredTurns {
  /** In display order. */
  turns: Turn[];
  unreadableTurnCount: number;
}

export function readConversationRecords(
  store: KeyValueStore,
  conversationIds: string[],
): Promise<ReadResult<ConversationRecord>[]> {
  const keys = conversationIds.map(getConversationKey);
  return readReplicatedRecords(store, keys, conversationRecordSchema);
}

export async function readConversationRecord(
  store: KeyValueStore,
  conversationId: string,
): Promise<ReadResult<ConversationRecord>> {
  const [result] = await readConversationRecords(store, [conversationId]);
  return result;
}

export function putConversationRecord(
  batch: WriteBatch,
  record: ConversationRecord,
): void {
  const key = getConversationKey(record.conversation.id);
  putReplicatedRecord(batch, key, conversationRecordSchema.parse(record));
}

/** Parsing drops the fields that a running session adds to a turn. */
export function putTurn(batch: WriteBatch, turn: Turn): void {
  const key = getTurnKey(turn.conversationId, turn.seq);
  batch[key] = JSON.stringify(turnSchema.parse(turn));
}

export function listTurnKeys(
  conversationId: string,
  count: number,
  firstSeq = 1,
): string[] {
  return Array.from({length: count}, (_, index) =>
    getTurnKey(conversationId, firstSeq + index),
  );
}

/** Returns the record's `lastSeq`. For an unreadable record, probes turn keys until a range is empty. */
export async function findLastSeq(
  store: KeyValueStore,
  conversationId: string,
  record: ReadResult<ConversationRecord>,
): Promise<number> {
  if (record.status !== 'unreadable') {
    return record.value?.lastSeq ?? 0;
  }
  let lastSeq = 0;
  let foundCount: number;
  do {
    const keys = listTurnKeys(conversationId, MAX_KEYS_PER_CALL, lastSeq + 1);
    const rawValues = await store.getMany(keys);
    foundCount = keys.map(key => rawValues[key] !== null).lastIndexOf(true) + 1;
    lastSeq += foundCount;
  } while (foundCount > 0);
  return lastSeq;
}

export async function readTurnsByKey(
  store: KeyValueStore,
  keys: string[],
): Promise<StoredTurns> {
  const results = await readRecords(store, keys, turnRecordSchema);
  return {
    turns: results.flatMap(result => result.value ?? []).sort(compareTurns),
    unreadableTurnCount: results.filter(({status}) => status === 'unreadable')
      .length,
  };
}

export function readTurns(
  store: KeyValueStore,
  conversationId: string,
  lastSeq: number,
): Promise<StoredTurns> {
  return readTurnsByKey(store, listTurnKeys(conversationId, lastSeq));
}
