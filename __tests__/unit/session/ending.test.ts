import {
  endSession,
  prepareSessionEnd,
  suspendSession,
} from '../../../app/redux/thunks/sessionThunks';
import {createTestDevice} from '../../support/testDevice';
import {advanceTime, startTestSession, type TestPhone} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function failWrites(phone: TestPhone) {
  return jest
    .spyOn(phone.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('disk full'));
}

test('a turn is stored before its translation arrives', async () => {
  const phone = await startTestSession();
  phone.delayNextTranslation(3000);

  await phone.speak('A', 'hello');

  expect(await phone.readUnfinishedTurns()).toMatchObject([
    {sourceText: 'hello', translatedText: null},
  ]);
});

test('a failed write is shown until a later write has stored it', async () => {
  const phone = await startTestSession();
  const setMany = failWrites(phone);
  await phone.speak('A', 'one');
  expect(phone.getSession().hasUnsavedTurns).toBe(true);
  setMany.mockRestore();

  await phone.speak('A', 'two');

  expect(phone.getSession().hasUnsavedTurns).toBe(false);
  expect(await phone.readUnfinishedTurns()).toHaveLength(2);
});

test('starting again does not replace a running session', async () => {
  const phone = await startTestSession();
  await phone.speak('A', 'hello');

  await phone.start({langB: 'ko'});

  expect(phone.getSourceTexts()).toEqual(['hello']);
});

test('the screen stays awake from the start to the end', async () => {
  const device = createTestDevice();
  const setKeepAwake = jest.spyOn(device, 'setKeepAwake');
  const phone = await startTestSession({device});

  await phone.dispatch(endSession('discard'));

  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('preparing the end waits for the sentence in progress and its translation', async () => {
  const phone = await startTestSession();
  phone.delayNextTranslation(1000);
  await phone.press('A');
  phone.recognizer.emitResult('goodbye');

  const summary = phone.dispatch(prepareSessionEnd());
  await advanceTime(1000);

  expect(await summary).toMatchObject({turnCount: 1, audio: {turnCount: 1}});
  expect(await phone.readUnfinishedTurns()).toMatchObject([
    {translatedText: '[es] goodbye'},
  ]);
});

test('preparing the end outlasts neither a hung recognizer nor a hung translation', async () => {
  const phone = await startTestSession();
  phone.recognizer.endDelayMs = null;
  phone.delayNextTranslation(600_000);
  await phone.press('A');
  phone.recognizer.emitResult('goodbye');

  const summary = phone.dispatch(prepareSessionEnd());
  await advanceTime(6000);

  expect(await summary).toMatchObject({turnCount: 1});
});

test('no mic opens while the end is being prepared', async () => {
  const phone = await startTestSession({settings: {micMode: 'toggle'}});
  phone.delayNextTranslation(2000);
  await phone.typeText('A', 'goodbye');
  phone.dispatch(prepareSessionEnd());
  await advanceTime(1000);

  await phone.press('B');

  expect(phone.getSession().mic).toBeNull();
});

test('the session can continue after preparing the end', async () => {
  const phone = await startTestSession();
  await phone.dispatch(prepareSessionEnd());

  await phone.speak('A', 'one more thing');

  expect(phone.getSourceTexts()).toEqual(['one more thing']);
});

test('saving text keeps the turns, and deletes recordings and read-aloud audio', async () => {
  const phone = await startTestSession({settings: {autoRead: true}});
  await phone.speak('A', 'hello');
  const [{conversationId}] = phone.getTurns();

  await phone.dispatch(endSession('saveText'));

  expect((await phone.readSavedTranscript(conversationId))?.turns).toHaveLength(
    1,
  );
  expect(phone.fileSystem.listFiles()).toEqual([]);
});

test('ending clears the state, the playback and every timer', async () => {
  const phone = await startTestSession({settings: {autoRead: true}});
  await phone.speak('A', 'hello');
  await phone.setOnline(false);

  await phone.dispatch(endSession('saveText'));

  expect(phone.getSession().conversation).toBeNull();
  expect(phone.player.isPlaying()).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

test('discarding leaves nothing, even when a translation arrives afterwards', async () => {
  const phone = await startTestSession({settings: {autoRead: true}});
  phone.delayNextTranslation(7000);
  await phone.speak('A', 'hello');

  phone.dispatch(endSession('discard'));
  await advanceTime(7000);

  expect(await phone.readUnfinishedTurns()).toEqual([]);
  expect(phone.fileSystem.listFiles()).toEqual([]);
});

test('a conversation with no turns is not saved', async () => {
  const phone = await startTestSession();

  await phone.dispatch(endSession('saveText'));

  expect(phone.keyValueStore.entries.size).toBe(0);
});

test('ending twice at once saves one conversation', async () => {
  const phone = await startTestSession();
  await phone.speak('A', 'hello');
  const save = jest.spyOn(phone.services.conversations, 'saveConversation');

  await Promise.all([
    phone.dispatch(endSession('saveText')),
    phone.dispatch(endSession('saveText')),
  ]);

  expect(save).toHaveBeenCalledTimes(1);
});

test('a failed save rejects and leaves the session running', async () => {
  const phone = await startTestSession();
  await phone.speak('A', 'one');
  failWrites(phone);

  await expect(phone.dispatch(endSession('saveText'))).rejects.toThrow();
  await phone.speak('A', 'two');

  expect(phone.getSourceTexts()).toEqual(['one', 'two']);
});

test('saving first stores the turns whose write had failed', async () => {
  const phone = await startTestSession();
  const setMany = failWrites(phone);
  await phone.speak('A', 'hello');
  const [{conversationId}] = phone.getTurns();
  setMany.mockRestore();

  await phone.dispatch(endSession('saveText'));

  expect(
    (await phone.readSavedTranscript(conversationId))?.turns,
  ).toMatchObject([{translatedText: '[es] hello'}]);
});

test('suspending keeps the sentence in progress in an unfinished conversation', async () => {
  const phone = await startTestSession();
  await phone.press('A');
  phone.recognizer.emitResult('hello');

  phone.dispatch(suspendSession());
  await advanceTime();

  expect(phone.getSession().conversation).toBeNull();
  expect(await phone.readUnfinishedTurns()).toMatchObject([
    {sourceText: 'hello'},
  ]);
});

test('a late response of an ended session does not reach the next one', async () => {
  const phone = await startTestSession();
  phone.recognizer.endDelayMs = null;
  await phone.press('A');
  phone.dispatch(endSession('discard'));
  await advanceTime(3000);
  await phone.start();

  phone.recognizer.emitResult('late', true);
  await advanceTime();

  expect(phone.getTurns()).toEqual([]);
  expect(await phone.readUnfinishedTurns()).toEqual([]);
});

test('a session can start while the previous one is being suspended', async () => {
  const phone = await startTestSession();
  await phone.press('A');
  phone.recognizer.emitResult('first conversation');

  phone.dispatch(suspendSession());
  await phone.start({langB: 'ko'});

  expect(phone.getSession().conversation?.langB).toBe('ko');
  expect(await phone.readUnfinishedTurns()).toMatchObject([
    {sourceText: 'first conversation'},
  ]);
});
