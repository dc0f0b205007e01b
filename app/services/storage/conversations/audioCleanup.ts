import {SPEECH_CACHE_DIRECTORY} from '../../../utils/audioPaths';
import type {AudioFileSystem} from '../../interfaces/audio';
import {readConversationRecords} from './conversationRecords';
import {
  getRecordingDirectory,
  isTextOnly,
  listRecordedConversationIds,
} from './recordings';
import {splitIntoChunks, type ReadResult} from './records';
import type {ConversationRecord} from './schemas';
import type {StorageDevice} from './storageDevice';

/** Records parsed between two storage calls, which yield to the user interface. */
const RECORDS_PER_STEP = 50;

function isAudioOrphaned(record: ReadResult<ConversationRecord>): boolean {
  return record.status === 'missing' || isTextOnly(record.value?.conversation);
}

/** `isRecording` protects a session whose first turn has not been written yet. */
export async function removeOrphanedRecordings(
  {keyValueStore, fileSystem}: StorageDevice,
  conversationIds: string[],
  isRecording: (conversationId: string) => boolean,
): Promise<void> {
  for (const ids of splitIntoChunks(conversationIds, RECORDS_PER_STEP)) {
    const records = await readConversationRecords(keyValueStore, ids);
    for (const [index, id] of ids.entries()) {
      if (isAudioOrphaned(records[index]) && !isRecording(id)) {
        await fileSystem.removePath(getRecordingDirectory(id));
      }
    }
  }
}

export async function removeAllOrphanedRecordings(
  device: StorageDevice,
  isRecording: (conversationId: string) => boolean,
): Promise<void> {
  const ids = await listRecordedConversationIds(device.fileSystem);
  await removeOrphanedRecordings(device, ids, isRecording);
}

/** Leaves the directory, and stops once a session runs: that session deletes the cache at its end. */
export async function removeSpeechCache(
  fileSystem: AudioFileSystem,
  isSessionRunning: () => boolean,
): Promise<void> {
  for (const {name} of await fileSystem.listDirectory(SPEECH_CACHE_DIRECTORY)) {
    if (isSessionRunning()) {
      return;
    }
    await fileSystem.removePath(`${SPEECH_CACHE_DIRECTORY}/${name}`);
  }
}
