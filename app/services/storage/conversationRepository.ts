import {SerialQueue} from '../../utils/promises';
import type {ConversationRepository} from '../interfaces/conversations';
import {
  removeAllOrphanedRecordings,
  removeOrphanedRecordings,
  removeSpeechCache,
} from './conversations/audioCleanup';
import {
  clearPendingDeletion,
  commitDeletion,
  commitDeletionOfAll,
  listPendingDeletions,
  purgeDeletion,
} from './conversations/deletion';
import {
  listSavedConversations,
  readSavedTranscript,
  readUnfinishedTranscript,
} from './conversations/reading';
import {
  getRecordingDirectory,
  getRecordingPathPrefix,
} from './conversations/recordings';
import {readTotals} from './conversations/savedIndex';
import type {PendingDeletion} from './conversations/schemas';
import type {StorageDevice} from './conversations/storageDevice';
import {listUnfinished} from './conversations/unfinishedIndex';
import {
  removeSpeakerAudio,
  renameConversation,
  saveConversation,
  writeTurns,
} from './conversations/writing';

/** For the steps after a commit. Their failure does not undo it, and `cleanUp` repeats them. */
function deferToCleanUp(): void {}

export function createConversationRepository(
  device: StorageDevice,
): ConversationRepository {
  const {keyValueStore: store, fileSystem} = device;
  /** Conversations that have requested a recording path since launch. */
  const recordingIds = new Set<string>();
  /** Conversations deleted since launch, which a late write must not restore. */
  const removedIds = new Set<string>();
  /** Each write reads an index and then replaces it, so writes must not overlap. */
  const queue = new SerialQueue();

  /** Runs outside the queue, so that a long purge never delays a turn. */
  async function purgePending(deletions: PendingDeletion[]): Promise<void> {
    for (const deletion of deletions) {
      await purgeDeletion(device, deletion);
      await queue.run(() => clearPendingDeletion(store, deletion));
    }
  }

  return {
    writeTurns: (conversation, changes) =>
      queue.run(async () => {
        if (!removedIds.has(conversation.id)) {
          await writeTurns(device, conversation, changes);
        }
      }),

    createRecordingPath: ({id}, speaker) =>
      queue.run(async () => {
        recordingIds.add(id);
        await fileSystem.createDirectory(getRecordingDirectory(id));
        return `${getRecordingPathPrefix(id, speaker)}${device.createUuid()}.wav`;
      }),

    removeSpeakerAudio: (conversation, speaker) =>
      queue.run(() => removeSpeakerAudio(device, conversation, speaker)),

    getAudioUsage: conversation =>
      queue.run(async () => {
        const transcript = await readUnfinishedTranscript(device, conversation);
        return transcript.audioUsage;
      }),

    saveConversation: (conversation, options) =>
      queue.run(async () => {
        if (removedIds.has(conversation.id)) {
          throw new Error(`conversation "${conversation.id}" was deleted`);
        }
        const saved = await saveConversation(device, conversation, options);
        if (!saved.hasAudio) {
          await fileSystem
            .removePath(getRecordingDirectory(saved.id))
            .catch(deferToCleanUp);
        }
      }),

    async removeConversation(conversation) {
      const deletions = await queue.run(async () => {
        const committed = await commitDeletion(store, conversation);
        if (committed.length > 0) {
          removedIds.add(conversation.id);
        }
        return committed;
      });
      // A conversation without a turn has no record, but it can have recordings.
      const removal =
        deletions.length > 0
          ? purgePending(deletions)
          : removeOrphanedRecordings(device, [conversation.id], () => false);
      await removal.catch(deferToCleanUp);
    },

    async removeSavedConversations(ownerId) {
      const deletions = await queue.run(() =>
        commitDeletionOfAll(store, ownerId),
      );
      await purgePending(deletions).catch(deferToCleanUp);
    },

    renameConversation: (conversation, title) =>
      queue.run(() => renameConversation(device, conversation, title)),

    getHistoryTotals: ownerId => queue.run(() => readTotals(store, ownerId)),

    listSavedConversations: (ownerId, query, cursor) =>
      queue.run(() => listSavedConversations(device, ownerId, query, cursor)),

    readSavedTranscript: (ownerId, conversationId) =>
      queue.run(() => readSavedTranscript(device, ownerId, conversationId)),

    listUnfinishedConversations: ownerId =>
      queue.run(() => listUnfinished(store, ownerId)),

    readUnfinishedTranscript: conversation =>
      queue.run(() => readUnfinishedTranscript(device, conversation)),

    async cleanUp(isSessionRunning) {
      // The steps are independent: one that fails is repeated at the next launch.
      await Promise.allSettled([
        // Queued with `createRecordingPath`, so that no recording is open meanwhile.
        queue.run(async () => {
          if (recordingIds.size === 0) {
            await fileSystem.removeRecognizerTemporaryFiles();
          }
        }),
        removeSpeechCache(fileSystem, isSessionRunning),
        listPendingDeletions(store).then(purgePending),
        removeAllOrphanedRecordings(device, id => recordingIds.has(id)),
      ]);
    },
  };
}
