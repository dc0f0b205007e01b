import type {z} from 'zod/v3';
import type {KeyValueStore} from '../../interfaces/device';
import {getQuarantineKey, getReplicaKey} from './keys';

/** SQLite binds at most 999 variables per statement before Android 12. */
export const MAX_KEYS_PER_CALL = 500;

export type ReadResult<Value> =
  | {status: 'valid'; value: Value}
  | {status: 'missing'; value: null}
  | {status: 'unreadable'; value: null; rawValue: string};

/** The entries of one `setMany`, which is one transaction. */
export type WriteBatch = Record<string, string>;

export function splitIntoChunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function parseRecord<Value>(
  rawValue: string | null,
  schema: z.ZodType<Value>,
): ReadResult<Value> {
  if (rawValue === null) {
    return {status: 'missing', value: null};
  }
  try {
    return {status: 'valid', value: schema.parse(JSON.parse(rawValue))};
  } catch {
    return {status: 'unreadable', value: null, rawValue};
  }
}

/** Returns one result per key, in the order of `keys`. */
export async function readRecords<Value>(
  store: KeyValueStore,
  keys: string[],
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>[]> {
  const results: ReadResult<Value>[] = [];
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    const rawValues = await store.getMany(chunk);
    results.push(...chunk.map(key => parseRecord(rawValues[key], schema)));
  }
  return results;
}

/** Like `readRecords`, and reads the replica of each unreadable record in its place. */
export async function readReplicatedRecords<Value>(
  store: KeyValueStore,
  keys: string[],
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>[]> {
  const results = await readRecords(store, keys, schema);
  for (const [index, result] of results.entries()) {
    if (result.status === 'unreadable') {
      const rawReplica = await store.getItem(getReplicaKey(keys[index]));
      const replica = parseRecord(rawReplica, schema);
      results[index] = replica.status === 'valid' ? replica : result;
    }
  }
  return results;
}

export async function readReplicatedRecord<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>> {
  const [result] = await readReplicatedRecords(store, [key], schema);
  return result;
}

/** A record through which others are found is stored twice, so that its corruption hides none. */
export function putReplicatedRecord(
  batch: WriteBatch,
  key: string,
  value: unknown,
): void {
  batch[key] = JSON.stringify(value);
  batch[getReplicaKey(key)] = batch[key];
}

/** Reads an index that `batch` may replace. An unreadable one is quarantined, and reads as empty. */
export async function readIndexForUpdate<Item>(
  store: KeyValueStore,
  batch: WriteBatch,
  key: string,
  schema: z.ZodType<Item[]>,
): Promise<Item[]> {
  const result = await readReplicatedRecord(store, key, schema);
  if (result.status === 'unreadable') {
    batch[getQuarantineKey(key)] = result.rawValue;
  }
  return result.value ?? [];
}

/** Removes `keys` in order, in several transactions. */
export async function removeRecords(
  store: KeyValueStore,
  keys: string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    await store.removeMany(chunk);
  }
}
