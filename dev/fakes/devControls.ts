import type {RecognitionError} from '../../app/services/interfaces/audio';
import type {Unsubscribe} from '../../app/services/interfaces/device';
import type {
  PermissionName,
  PermissionStatus,
} from '../../app/types/permission';

/** `unresponsive`: the phone reports a link, but no request gets a response. */
export type NetworkState = 'connected' | 'disconnected' | 'unresponsive';

/** The hardware and system settings of one fake phone. They survive a reload. */
export interface DeviceState {
  network: NetworkState;
  permissions: Record<PermissionName, PermissionStatus>;
  hasCamera: boolean;
  canRecord: boolean;
  isScreenReaderEnabled: boolean;
  /** True at each launch. */
  isAppInForeground: boolean;
  freeBytes: number;
  preferredLanguageTags: string[];
  fontScale: number;
  dialogueId: string;
}

export interface QueuedRecognitionResult {
  /** Delay after the previous result, or after the mic opens. */
  delayMs: number;
  text: string;
  isFinal: boolean;
}

export interface Playback {
  path: string;
  startMs: number;
  /** Null when the request plays to the end of the file. */
  endMs: number | null;
  /** The words that the played range contains. */
  text: string;
  /** The voice's language tag, or the recognizer's locale for a recording. */
  languageTag: string | null;
  status: 'playing' | 'ended' | 'stopped';
}

export interface Announcement {
  text: string;
  languageTag: string;
}

/** Each `queue` call scripts one mic press. Presses consume the calls in order. */
export interface DevControls {
  /** After the mic closes, only the results due within the 500 ms text lag still arrive. */
  queueRecognitionResults(results: QueuedRecognitionResult[]): void;
  /** Speaks `text` word by word. A press of any duration yields all of it. */
  queueSpeech(text: string): void;
  queueRecognitionError(error: RecognitionError): void;
  /** Selects the dialogue that an unscripted press speaks, from its first line. */
  selectDialogue(dialogueId: string): void;

  /** Cuts or restores the backend traffic, and reports the change to the app. */
  setNetworkConnected(isConnected: boolean): void;
  /** Cuts the backend traffic without a report, until `setNetworkConnected(true)`. */
  dropNetworkSilently(): void;

  /** Acts like system settings: the app goes to the background and returns. */
  setPermission(name: PermissionName, status: PermissionStatus): void;
  openDeepLink(url: string): void;
  /** Shows a QR code to the scanner, now or when one becomes active. */
  scanQrCode(text: string): void;
  setCameraPresent(isPresent: boolean): void;
  setRecordingSupported(isSupported: boolean): void;
  setScreenReaderEnabled(isEnabled: boolean): void;
  setAppInForeground(isInForeground: boolean): void;
  setFreeBytes(freeBytes: number): void;
  setPreferredLanguages(languageTags: string[]): void;
  /** Sets the system text size. 1 is the default, and 2 is 200%. */
  setFontScale(fontScale: number): void;

  getDeviceState(): DeviceState;
  subscribeToDeviceState(listener: (state: DeviceState) => void): Unsubscribe;
  /** Returns the path of every file in the audio directory. */
  listAudioFiles(): Promise<string[]>;

  // These describe the current launch.
  isMicrophoneOpen(): boolean;
  getRecognitionLocales(): string[];
  getPlaybacks(): Playback[];
  getAnnouncements(): Announcement[];
  getSystemSettingsOpenCount(): number;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}
