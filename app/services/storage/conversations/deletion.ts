/**
 * A deletion has two phases, because `setMany`, `removeMany` and the file system share no
 * transaction. The commit unlists the conversations and records them as pending. The purge then
 * removes their keys and files, and can be repeated from any point.
 */
import type {ConversationRef} from '../../../types/history';
import type {KeyValueStore} from '../../interfaces/device';
import {
  findLastSeq,
  listTurnKeys,
  readConversationRecords,
} from './conversationRecords';
import {
  getConversationKey,
  getPageKey,
  getReplicaKey,
  getSearchTextKey,
  PENDING_DELETIONS_KEY,
} from './keys';
import {getRecordingDirectory, isTextOnly} from './recordings';
import {
  putReplicatedRecord,
  readIndexForUpdate,
  readReplicatedRecord,
  removeRecords,
  type WriteBatch,
} from './records';
import {readPage, removeSavedEntries, removeSavedEntry} from './savedIndex';
import {pendingDeletionsSchema, type PendingDeletion} from './schemas';
import type {StorageDevice} from './storageDevice';
import {removeUnfinished} from './unfinishedIndex';

async function updatePendingDeletions(
  store: KeyValueStore,
  batch: WriteBatch,
  update: (pending: PendingDeletion[]) => PendingDeletion[],
): Promise<void> {
  const pending = await readIndexForUpdate(
    store,
    batch,
    PENDING_DELETIONS_KEY,
    pendingDeletionsSchema,
  );
  putReplicatedRecord(batch, PENDING_DELETIONS_KEY, update(pending));
  await store.setMany(batch);
}

export async function listPendingDeletions(
  store: KeyValueStore,
): Promise<PendingDeletion[]> {
  const result = await readReplicatedRecord(
    store,
    PENDING_DELETIONS_KEY,
    pendingDeletionsSchema,
  );
  return result.value ?? [];
}

/** Returns the deletions to purge. There are none for a conversation that the owner does not have. */
export async function commitDeletion(
  store: KeyValueStore,
  conversation: ConversationRef,
): Promise<PendingDeletion[]> {
  const batch: WriteBatch = {};
  const deletions = await removeSavedEntry(store, batch, conversation);
  if (await removeUnfinished(store, batch, conversation)) {
    deletions.push({kind: 'conversation', id: conversation.id});
  }
  if (deletions.length > 0) {
    await updatePendingDeletions(store, batch, pending => [
      ...pending,
      ...deletions,
    ]);
  }
  return deletions;
}

export async function commitDeletionOfAll(
  store: KeyValueStore,
  ownerId: string,
): Promise<PendingDeletion[]> {
  const batch: WriteBatch = {};
  const deletions = await removeSavedEntries(store, batch, ownerId);
  await updatePendingDeletions(store, batch, pending => [
    ...pending,
    ...deletions,
  ]);
  return deletions;
}

/** Removes turns from the last to the first, then the records, so that a retry finds what is left. */
async function purgeConversations(
  {keyValueStore: store, fileSystem}: StorageDevice,
  conversationIds: string[],
): Promise<void> {
  const records = await readConversationRecords(store, conversationIds);
  await Promise.all(
    conversationIds
      .filter((_id, index) => !isTextOnly(records[index].value?.conversation))
      .map(id => fileSystem.removePath(getRecordingDirectory(id))),
  );
  const keys: string[][] = [];
  for (const [index, id] of conversationIds.entries()) {
    const lastSeq = await findLastSeq(store, id, records[index]);
    const recordKey = getConversationKey(id);
    keys.push(listTurnKeys(id, lastSeq).reverse(), [
      getSearchTextKey(id),
      getReplicaKey(recordKey),
      recordKey,
    ]);
  }
  await removeRecords(store, keys.flat());
}

export async function purgeDeletion(
  device: StorageDevice,
  {kind, id}: PendingDeletion,
): Promise<void> {
  if (kind === 'conversation') {
    await purgeConversations(device, [id]);
    return;
  }
  const entries = (await readPage(device.keyValueStore, id)).value ?? [];
  await purgeConversations(
    device,
    entries.map(entry => entry.id),
  );
  const pageKey = getPageKey(id);
  await device.keyValueStore.removeMany([getReplicaKey(pageKey), pageKey]);
}

export function clearPendingDeletion(
  store: KeyValueStore,
  deletion: PendingDeletion,
): Promise<void> {
  return updatePendingDeletions(store, {}, pending =>
    pending.filter(({id}) => id !== deletion.id),
  );
}
