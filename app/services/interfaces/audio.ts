export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/** Every path is relative to the app's audio directory, which is excluded from backups. */
export interface AudioFileSystem {
  /** Also creates missing parent directories. */
  createDirectory(path: string): Promise<void>;
  /** The parent directory must exist. */
  writeBase64File(path: string, base64: string): Promise<void>;
  /** Returns an empty list for a missing directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Removes the partial recordings that a crash leaves outside the audio directory. */
  removeRecognizerTemporaryFiles(): Promise<void>;
}

export interface PlaybackRequest {
  /** Relative to the audio directory. */
  path: string;
  startMs?: number;
  /** Defaults to the end of the file. */
  endMs?: number;
  /** Receives the position within the file about ten times a second. */
  onProgress?(positionMs: number): void;
}

export interface AudioPlayer {
  /** Stops any current playback, plays through the loudspeaker, and rejects on a playback error. */
  play(request: PlaybackRequest): Promise<'ended' | 'stopped'>;
  /** Resolves once the player is released, so that a recognition may start. */
  stop(): Promise<void>;
}

/** `text` is the whole current segment. The result after a final one starts a new segment. */
export interface RecognitionResult {
  text: string;
  isFinal: boolean;
}

export type RecognitionError =
  | 'permissionDenied'
  | 'languageUnavailable'
  | 'microphoneBusy'
  | 'network'
  | 'failed';

export interface RecognitionRequest {
  locale: string;
  /** Where to write a 16 kHz 16-bit mono WAV, or null to record nothing. The directory must exist. */
  recordingPath: string | null;
  /** The mic has opened. Recording offsets count from this call. */
  onStart(): void;
  onResult(result: RecognitionResult): void;
  /** Receives the input level, from 0 to 1. */
  onInputLevel(level: number): void;
  /** Called exactly once, last, after the recording is closed. Silence is not an error. */
  onEnd(error: RecognitionError | null): void;
}

export interface Recognition {
  /** Closes the mic. Results may still arrive before `onEnd`; a final one is not guaranteed. */
  stop(): void;
}

export interface SpeechRecognizer {
  canRecord(): boolean;
  /** Starts one continuous recognition. The previous one must have ended. */
  start(request: RecognitionRequest): Recognition;
}
