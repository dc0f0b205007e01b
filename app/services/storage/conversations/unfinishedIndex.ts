import type {Conversation} from '../../../types/conversation';
import type {ConversationRef} from '../../../types/history';
import type {KeyValueStore} from '../../interfaces/device';
import {getUnfinishedKey} from './keys';
import {
  putReplicatedRecord,
  readIndexForUpdate,
  readReplicatedRecord,
  type WriteBatch,
} from './records';
import {conversationSchema, unfinishedSchema} from './schemas';

export async function listUnfinished(
  store: KeyValueStore,
  ownerId: string,
): Promise<Conversation[]> {
  const key = getUnfinishedKey(ownerId);
  const result = await readReplicatedRecord(store, key, unfinishedSchema);
  if (result.status === 'unreadable') {
    throw new Error(`record "${key}" is unreadable`);
  }
  return result.value ?? [];
}

export async function addUnfinished(
  store: KeyValueStore,
  batch: WriteBatch,
  conversation: Conversation,
): Promise<void> {
  const key = getUnfinishedKey(conversation.ownerId);
  const entries = await readIndexForUpdate(store, batch, key, unfinishedSchema);
  putReplicatedRecord(batch, key, [
    ...entries.filter(({id}) => id !== conversation.id),
    conversationSchema.parse(conversation),
  ]);
}

/** Returns whether the owner's index listed the conversation. */
export async function removeUnfinished(
  store: KeyValueStore,
  batch: WriteBatch,
  conversation: ConversationRef,
): Promise<boolean> {
  const key = getUnfinishedKey(conversation.ownerId);
  const entries = await readIndexForUpdate(store, batch, key, unfinishedSchema);
  const remaining = entries.filter(({id}) => id !== conversation.id);
  if (remaining.length === entries.length) {
    return false;
  }
  putReplicatedRecord(batch, key, remaining);
  return true;
}
