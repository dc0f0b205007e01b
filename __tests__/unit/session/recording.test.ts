import {
  endSession,
  prepareSessionEnd,
  setRecordingDeclined,
} from '../../../app/redux/thunks/sessionThunks';
import {createTestDevice} from '../../support/testDevice';
import {advanceTime, startTestSession} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('three turns saved with audio each have a recording', async () => {
  const phone = await startTestSession();
  await phone.speak('A', 'one');
  await phone.speak('B', 'dos');
  await phone.speak('A', 'three');
  const [{conversationId}] = phone.getTurns();

  await phone.dispatch(endSession('saveAudio'));

  const transcript = await phone.readSavedTranscript(conversationId);
  expect(transcript?.audioUsage.turnCount).toBe(3);
  expect(transcript?.turns.map(turn => turn.audioPath)).toEqual(
    phone.fileSystem.listFiles(),
  );
});

test("a turn's audio starts where the previous one's ended", async () => {
  const phone = await startTestSession();
  await phone.press('A');
  await advanceTime(1500);
  phone.recognizer.emitResult('one', true);
  await advanceTime(2000);
  phone.recognizer.emitResult('two');
  await advanceTime(500);

  await phone.release('A');

  expect(phone.getTurns()).toMatchObject([
    {audioStartMs: 0, audioEndMs: 1700},
    {audioStartMs: 1700, audioEndMs: 4000},
  ]);
});

test('a phone that cannot record has no audio to offer', async () => {
  const device = createTestDevice();
  device.recognizer.canRecord = () => false;
  const phone = await startTestSession({device});
  await phone.speak('A', 'hello');

  const summary = await phone.dispatch(prepareSessionEnd());

  expect(summary).toEqual({turnCount: 1, audio: {turnCount: 0, sizeBytes: 0}});
});

test('nothing is recorded when the institution forbids it', async () => {
  const phone = await startTestSession({}, {audioSaveAllowed: false});
  await phone.dispatch(setRecordingDeclined('B', false));

  await phone.speak('B', 'hola');

  expect(phone.recognizer.requests[0].recordingPath).toBeNull();
});

test('a full disk stops the recording and not the interpretation', async () => {
  const phone = await startTestSession();
  jest.spyOn(phone.fileSystem, 'getFreeBytes').mockResolvedValue(1000);

  await phone.speak('A', 'hello');

  expect(phone.getSession().recording.A).toBe('storageFull');
  expect(phone.getTurns()).toMatchObject([
    {translatedText: '[es] hello', audioPath: null},
  ]);
});

test('recording resumes when space is free again', async () => {
  const phone = await startTestSession();
  jest.spyOn(phone.fileSystem, 'getFreeBytes').mockResolvedValueOnce(1000);
  await phone.speak('A', 'one');

  await phone.speak('A', 'two');

  expect(phone.getSession().recording.A).toBe('recording');
  expect(phone.fileSystem.listFiles()).toHaveLength(1);
});

test("declining deletes only that speaker's recordings", async () => {
  const phone = await startTestSession();
  await phone.speak('A', 'hello');
  await phone.speak('B', 'hola');

  await phone.dispatch(setRecordingDeclined('B', true));

  const [staffTurn, visitorTurn] = await phone.readUnfinishedTurns();
  expect(phone.fileSystem.listFiles()).toEqual([staffTurn.audioPath]);
  expect(visitorTurn.audioPath).toBeNull();
});

test('a speaker who has declined is not recorded', async () => {
  const phone = await startTestSession();
  await phone.dispatch(setRecordingDeclined('B', true));

  await phone.speak('B', 'hola');

  expect(phone.fileSystem.listFiles()).toEqual([]);
});

test('declining during a press deletes its audio and keeps its text', async () => {
  const phone = await startTestSession();
  await phone.press('B');
  phone.recognizer.emitResult('hola');

  phone.dispatch(setRecordingDeclined('B', true));
  await advanceTime();

  expect(phone.fileSystem.listFiles()).toEqual([]);
  expect(phone.getTurns()).toMatchObject([
    {sourceText: 'hola', audioPath: null},
  ]);
});

test('a deletion that failed is repeated before the audio is saved', async () => {
  const phone = await startTestSession();
  await phone.speak('A', 'hello');
  await phone.speak('B', 'hola');
  const removeSpeakerAudio = jest
    .spyOn(phone.services.conversations, 'removeSpeakerAudio')
    .mockRejectedValue(new Error('disk error'));
  expect(await phone.dispatch(setRecordingDeclined('B', true))).toBe(false);
  removeSpeakerAudio.mockRestore();

  await phone.dispatch(endSession('saveAudio'));

  expect(phone.fileSystem.listFiles()).toHaveLength(1);
});
