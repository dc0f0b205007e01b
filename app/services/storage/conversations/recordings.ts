import type {
  AudioUsage,
  Conversation,
  Speaker,
  Turn,
} from '../../../types/conversation';
import {RECORDINGS_DIRECTORY} from '../../../utils/audioPaths';
import type {AudioFileSystem} from '../../interfaces/audio';

const WAV_HEADER_BYTES = 44;

export interface RecordingFile {
  path: string;
  sizeBytes: number;
}

/** False for an unfinished conversation, whose `hasAudio` is not set yet, and for an unknown one. */
export function isTextOnly(conversation: Conversation | undefined): boolean {
  return conversation?.status === 'saved' && !conversation.hasAudio;
}

export function getRecordingDirectory(conversationId: string): string {
  return `${RECORDINGS_DIRECTORY}/${conversationId}`;
}

/** The speaker is part of the name, so that a recording without a turn can be attributed too. */
export function getRecordingPathPrefix(
  conversationId: string,
  speaker: Speaker,
): string {
  return `${getRecordingDirectory(conversationId)}/${speaker}-`;
}

/** Returns the id of every conversation that has a recording directory. */
export async function listRecordedConversationIds(
  fileSystem: AudioFileSystem,
): Promise<string[]> {
  const entries = await fileSystem.listDirectory(RECORDINGS_DIRECTORY);
  return entries.map(entry => entry.name);
}

export async function listRecordings(
  fileSystem: AudioFileSystem,
  conversationId: string,
): Promise<RecordingFile[]> {
  const directory = getRecordingDirectory(conversationId);
  const entries = await fileSystem.listDirectory(directory);
  return entries.map(({name, sizeBytes}) => ({
    path: `${directory}/${name}`,
    sizeBytes,
  }));
}

export async function removeRecordings(
  fileSystem: AudioFileSystem,
  files: RecordingFile[],
): Promise<void> {
  for (const {path} of files) {
    await fileSystem.removePath(path);
  }
}

/** Compares the recordings that `turns` refer to with the `files` that exist. */
export function matchRecordings(turns: Turn[], files: RecordingFile[]) {
  const turnPaths = turns.flatMap(turn => turn.audioPath ?? []);
  const referencedPaths = new Set(turnPaths);
  const usedFiles = files.filter(
    file => referencedPaths.has(file.path) && file.sizeBytes > WAV_HEADER_BYTES,
  );
  const usedPaths = new Set(usedFiles.map(file => file.path));
  const audioUsage: AudioUsage = {
    turnCount: turnPaths.filter(path => usedPaths.has(path)).length,
    sizeBytes: usedFiles.reduce((sum, file) => sum + file.sizeBytes, 0),
  };
  return {
    audioUsage,
    missingPaths: [...referencedPaths].filter(path => !usedPaths.has(path)),
    unusedFiles: files.filter(file => !usedPaths.has(file.path)),
  };
}

export function clearTurnAudio(turn: Turn): Turn {
  return {...turn, audioPath: null, audioStartMs: 0, audioEndMs: 0};
}
