import {RECONNECT_TIMEOUT_MS} from '../../../app/interpretation/connection/ConnectionMonitor';
import {endSession} from '../../../app/redux/thunks/sessionThunks';
import {BackendError} from '../../../app/services/interfaces/backend';
import {HEARTBEAT_INTERVAL_MS} from '../../../contract/limits';
import {createTestRoomServer} from '../../support/testRooms';
import {advanceTime, startTestRoom} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const HOUR_MS = 3_600_000;

test('the partner is shown as speaking while their mic is open', async () => {
  const {host, guest} = await startTestRoom();

  await host.press('A');
  expect(guest.getSession().room?.isPartnerSpeaking).toBe(true);
  await host.release('A');

  expect(guest.getSession().room?.isPartnerSpeaking).toBe(false);
});

test("a phone cannot open the partner's mic", async () => {
  const {host} = await startTestRoom();

  await host.press('B');

  expect(host.getSession().mic).toBeNull();
});

describe.each([-HOUR_MS, HOUR_MS])(
  'with a server clock offset of %i ms',
  clockOffsetMs => {
    const startRoom = () =>
      startTestRoom({roomServer: createTestRoomServer({clockOffsetMs})});

    test('a silent partner stays present', async () => {
      const {host} = await startRoom();

      await advanceTime(300_000);

      expect(host.getSession()).toMatchObject({
        connection: 'connected',
        room: {partner: 'present'},
      });
    });

    test('the partner is absent after 45 s without a heartbeat', async () => {
      const {host, guest} = await startRoom();
      await guest.setOnline(false);

      await advanceTime(44_999);
      expect(host.getSession().room?.partner).toBe('present');
      await advanceTime(1);

      expect(host.getSession().room?.partner).toBe('absent');
    });
  },
);

test('an absent partner who returns is present again', async () => {
  const {host, guest} = await startTestRoom();
  await guest.setOnline(false);
  await advanceTime(60_000);

  await guest.setOnline(true);

  expect(host.getSession().room?.partner).toBe('present');
});

test('the heartbeat finds an outage in an idle room', async () => {
  const {host} = await startTestRoom();
  host.setBackendReachable(false);

  await advanceTime(15_000);

  expect(host.getSession().connection).toBe('reconnecting');
});

test('listeners that died in an outage between two calls are reopened', async () => {
  const {host, guest} = await startTestRoom();
  host.setBackendReachable(false);
  host.setBackendReachable(true);
  await guest.typeText('B', 'hola');

  await advanceTime(21_000);

  expect(host.getSourceTexts()).toEqual(['hola']);
  expect(host.getSession().connection).toBe('connected');
});

test('listeners that died before the partner ended still deliver the last turn', async () => {
  const {host, guest} = await startTestRoom();
  host.setBackendReachable(false);
  host.setBackendReachable(true);
  await guest.typeText('B', 'hola');
  await guest.dispatch(endSession('saveText'));

  await advanceTime(21_000);

  expect(host.getSourceTexts()).toEqual(['hola']);
  expect(host.getSession().room?.mayBeMissingTurns).toBe(false);
});

test('a guest whose account is refused loses the connection', async () => {
  const {guest} = await startTestRoom();
  guest.rooms.call = () => Promise.reject(new BackendError('accountInactive'));

  await advanceTime(HEARTBEAT_INTERVAL_MS + RECONNECT_TIMEOUT_MS);

  expect(guest.getSession().connection).toBe('lost');
});

test('ending shows the partner that the room is closed, with no turn missing', async () => {
  const {host, guest} = await startTestRoom();

  await host.dispatch(endSession('discard'));
  await advanceTime(60_000);

  expect(guest.getSession().room).toMatchObject({
    partner: 'left',
    mayBeMissingTurns: false,
  });
});

test('the server holds no message once both phones have read the end', async () => {
  const {host, roomServer, roomId} = await startTestRoom();
  await host.typeText('A', 'hello');

  await host.dispatch(endSession('saveText'));
  await advanceTime();

  expect(roomServer.getMessages(roomId)).toEqual([]);
});

test('the server holds no message after both phones end at once', async () => {
  const {host, guest, roomServer, roomId} = await startTestRoom();
  await host.typeText('A', 'hello');

  await Promise.all([
    host.dispatch(endSession('saveText')),
    guest.dispatch(endSession('saveText')),
  ]);
  await advanceTime();

  expect(roomServer.getMessages(roomId)).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test('the last turn before End reaches a partner who was offline for 5 s', async () => {
  const {host, guest} = await startTestRoom();
  await guest.setOnline(false);
  host.delayNextTranslation(500);
  await host.press('A');
  host.recognizer.emitResult('come back on Monday');
  host.dispatch(endSession('saveText'));
  await advanceTime(5000);

  await guest.setOnline(true);

  expect(guest.getTurns()).toMatchObject([
    {translatedText: '[es] come back on Monday'},
  ]);
  expect(guest.getSession().room).toMatchObject({
    partner: 'left',
    mayBeMissingTurns: false,
  });
});

test('a member who never receives the end marker is told that turns may be missing', async () => {
  const {host, guest, roomServer, roomId} = await startTestRoom();
  await guest.setOnline(false);
  await host.dispatch(endSession('discard'));
  roomServer.deleteMessages(roomId);

  await guest.setOnline(true);
  await advanceTime(5000);

  expect(guest.getSession().room?.mayBeMissingTurns).toBe(true);
});

test('a closed room keeps the sentence in progress as unsent', async () => {
  const {host, guest} = await startTestRoom();
  await guest.press('B');
  guest.recognizer.emitResult('una cosa más');

  await host.dispatch(endSession('discard'));
  await advanceTime();

  expect(guest.getTurns()).toMatchObject([
    {sourceText: 'una cosa más', isUnsent: true},
  ]);
});

test('the mic does not open in a closed room', async () => {
  const {host, guest} = await startTestRoom();
  await host.dispatch(endSession('discard'));
  await advanceTime();

  await guest.press('B');

  expect(guest.getSession().mic).toBeNull();
});

test('saving offline waits for no timeout', async () => {
  const {guest} = await startTestRoom();
  await guest.setOnline(false);
  await guest.typeText('B', 'hola');
  const [{conversationId}] = guest.getTurns();

  await guest.dispatch(endSession('saveText'));

  expect((await guest.readSavedTranscript(conversationId))?.turns).toHaveLength(
    1,
  );
});

test('a storage failure at End leaves the room open', async () => {
  const {host, guest} = await startTestRoom();
  jest
    .spyOn(host.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('disk full'));
  await host.typeText('A', 'hello');

  await expect(host.dispatch(endSession('saveText'))).rejects.toThrow();

  expect(guest.getSession().room?.partner).toBe('present');
});
