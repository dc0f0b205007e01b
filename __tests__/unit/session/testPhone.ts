import {staffAccountLoaded} from '../../../app/redux/slices/accountSlice';
import {settingsChanged} from '../../../app/redux/slices/settingsSlice';
import {createAppStore} from '../../../app/redux/store';
import {
  pressMic,
  releaseMic,
  sendTypedText,
  startSession,
} from '../../../app/redux/thunks/sessionThunks';
import {createServices} from '../../../app/services/createServices';
import {BackendError} from '../../../app/services/interfaces/backend';
import type {Speaker} from '../../../app/types/conversation';
import type {SessionOptions} from '../../../app/types/session';
import type {Settings} from '../../../app/types/settings';
import {sleep} from '../../support/sleep';
import {
  createTestAuth,
  createTestInstitutions,
  createTestInterpretation,
  TEST_STAFF,
} from '../../support/testBackend';
import {createTestDevice, type TestDevice} from '../../support/testDevice';
import {
  createTestRoomServer,
  type TestRoomServer,
} from '../../support/testRooms';

/** Advances the fake timers, and runs the promises that are ready. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export interface TestPhoneOptions {
  device?: TestDevice;
  settings?: Partial<Settings>;
  roomServer?: TestRoomServer;
  isGuest?: boolean;
}

/** The real store, pipeline and repository on a test device and a test backend. */
function createTestPhone({
  device = createTestDevice(),
  settings = {},
  roomServer = createTestRoomServer(),
  isGuest = false,
}: TestPhoneOptions = {}) {
  const auth = createTestAuth();
  const interpretation = createTestInterpretation();
  const rooms = roomServer.createClient(() =>
    isGuest ? 'anonymous' : TEST_STAFF.uid,
  );
  let isBackendReachable = true;

  async function callBackend<Result>(call: () => Promise<Result>) {
    if (!isBackendReachable) {
      throw new BackendError('unreachable');
    }
    return call();
  }

  const services = createServices(device, {
    auth,
    institutions: createTestInstitutions(),
    rooms,
    interpretation: {
      translate: request =>
        callBackend(() => interpretation.translate(request)),
      synthesize: request =>
        callBackend(() => interpretation.synthesize(request)),
      warmUp: () => callBackend(() => interpretation.warmUp()),
    },
  });
  const {dispatch, getState, subscribe} = createAppStore(services);
  dispatch(settingsChanged(settings));
  if (!isGuest) {
    dispatch(staffAccountLoaded(TEST_STAFF));
  }

  const phone = {
    ...device,
    device,
    auth,
    interpretation,
    rooms,
    services,
    dispatch,
    getState,
    subscribe,
    getSession: () => getState().session,
    getTurns() {
      const {ids, entities} = getState().session.turns;
      return ids.map(id => entities[id]);
    },
    getSourceTexts: () => phone.getTurns().map(turn => turn.sourceText),
    getTranslatedTexts: () => phone.getTurns().map(turn => turn.translatedText),
    /** An outage that the phone does not report. */
    setBackendReachable(isReachable: boolean) {
      isBackendReachable = isReachable;
      rooms.setOnline(isReachable);
    },
    async setOnline(isOnline: boolean) {
      phone.setBackendReachable(isOnline);
      device.isNetworkConnected.set(isOnline);
      await advanceTime();
    },
    async start(options: Partial<SessionOptions> = {}) {
      const defaults = {langA: 'en', langB: 'es', audioSaveAllowed: true};
      dispatch(startSession({...defaults, room: null, ...options}));
      await advanceTime();
    },
    async press(speaker: Speaker) {
      dispatch(pressMic(speaker));
      await advanceTime();
    },
    async release(speaker: Speaker) {
      dispatch(releaseMic(speaker));
      await advanceTime();
    },
    /** Holds the mic for one second, in which `text` is recognized. */
    async speak(speaker: Speaker, text: string) {
      await phone.press(speaker);
      await advanceTime(1000);
      device.recognizer.emitResult(text);
      await phone.release(speaker);
    },
    async typeText(speaker: Speaker, text: string) {
      dispatch(sendTypedText(speaker, text));
      await advanceTime();
    },
    /** Delays the next translation's response. */
    delayNextTranslation(delayMs: number) {
      interpretation.translate.mockImplementationOnce(async request => {
        await sleep(delayMs);
        return `[${request.targetLanguage}] ${request.text}`;
      });
    },
    failNextTranslation() {
      interpretation.translate.mockRejectedValueOnce(
        new BackendError('providerFailed'),
      );
    },
    /** Returns what a relaunch would offer to recover. */
    async readUnfinishedTurns() {
      const {conversations} = services;
      const [conversation] = await conversations.listUnfinishedConversations(
        isGuest ? 'guest' : TEST_STAFF.uid,
      );
      return conversation
        ? (await conversations.readUnfinishedTranscript(conversation)).turns
        : [];
    },
    async readSavedTranscript(conversationId: string) {
      const ownerId = isGuest ? 'guest' : TEST_STAFF.uid;
      return services.conversations.readSavedTranscript(
        ownerId,
        conversationId,
      );
    },
  };
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

export async function startTestSession(
  phoneOptions: TestPhoneOptions = {},
  sessionOptions: Partial<SessionOptions> = {},
): Promise<TestPhone> {
  const phone = createTestPhone(phoneOptions);
  await phone.start(sessionOptions);
  return phone;
}

/** Starts a room between an English-speaking host and a Spanish-speaking guest. */
export async function startTestRoom({
  roomServer = createTestRoomServer(),
  settings,
}: TestPhoneOptions = {}) {
  const host = createTestPhone({roomServer, settings});
  const guest = createTestPhone({roomServer, settings, isGuest: true});
  const {roomId, code} = await host.rooms.call('createRoom', {
    hostLanguage: 'en',
  });
  await guest.rooms.call('joinRoom', {code, guestLanguage: 'es'});
  await host.start({room: {id: roomId, localSpeaker: 'A'}});
  await guest.start({room: {id: roomId, localSpeaker: 'B'}});
  return {host, guest, roomServer, roomId};
}
