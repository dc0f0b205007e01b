import type {AudioFileSystem, AudioPlayer, SpeechRecognizer} from './audio';
import type {
  AuthService,
  InstitutionService,
  InterpretationService,
  RoomService,
} from './backend';
import type {ConversationRepository} from './conversations';
import type {
  DeepLinks,
  KeyValueStore,
  ObservableValue,
  Permissions,
  QrScanner,
  ScreenReader,
} from './device';
import type {PreferenceRepository} from './preferences';

/** Everything that needs a phone's hardware or operating system. */
export interface DeviceServices {
  keyValueStore: KeyValueStore;
  fileSystem: AudioFileSystem;
  recognizer: SpeechRecognizer;
  player: AudioPlayer;
  permissions: Permissions;
  screenReader: ScreenReader;
  deepLinks: DeepLinks;
  QrScanner: QrScanner;
  /** Whether the phone has a network link. It does not prove that the backend is reachable. */
  isNetworkConnected: ObservableValue<boolean>;
  /** False in the background. A system permission prompt does not count as background. */
  isAppInForeground: ObservableValue<boolean>;
  /** The phone's BCP-47 language tags, most preferred first. */
  getPreferredLanguageTags(): string[];
  createUuid(): string;
  playHaptic(): void;
  setKeepAwake(isEnabled: boolean): void;
}

export interface BackendServices {
  auth: AuthService;
  institutions: InstitutionService;
  interpretation: InterpretationService;
  rooms: RoomService;
}

export interface Services extends DeviceServices, BackendServices {
  conversations: ConversationRepository;
  preferences: PreferenceRepository;
}
