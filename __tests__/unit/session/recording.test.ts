import {verifyAccount} from '../../../app/redux/thunks/accountThunks';
import {
  endSession,
  prepareSessionEnd,
  setRecordingDeclined,
} from '../../../app/redux/thunks/sessionThunks';
import {TEST_PROFILE} from '../../support/testBackend';
import {createTestDevice} from '../../support/testDevice';
import {advanceTime, startTestSession, type TestPhone} from './testPhone';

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

test('words that are recognized long after the release have audio', async () => {
  const phone = await startTestSession();
  phone.recognizer.endDelayMs = 1500;
  await phone.press('A');
  await advanceTime(2000);
  phone.recognizer.emitResult('take two');
  await phone.release('A');
  await advanceTime(1000);

  phone.recognizer.emitResult('take two every day', true);

  expect(phone.getTurns()).toMatchObject([
    {sourceText: 'take two', audioStartMs: 0, audioEndMs: 2000},
    {sourceText: 'every day', audioStartMs: 0, audioEndMs: 2000},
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

test('declining deletes the recordings although no turn can be written', async () => {
  const phone = await startTestSession();
  await phone.speak('B', 'hola');
  jest
    .spyOn(phone.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('disk full'));

  await phone.dispatch(setRecordingDeclined('B', true));

  expect(phone.fileSystem.listFiles()).toEqual([]);
});

describe('a refreshed profile that forbids audio', () => {
  async function refreshProfile(phone: TestPhone) {
    phone.services.institutions.fetchProfile = async () => ({
      ...TEST_PROFILE,
      audioSaveAllowed: false,
    });
    await phone.dispatch(verifyAccount());
    await advanceTime();
  }

  test('deletes the recordings of the running session', async () => {
    const phone = await startTestSession();
    await phone.speak('A', 'hello');
    await phone.speak('B', 'hola');

    await refreshProfile(phone);

    expect(phone.fileSystem.listFiles()).toEqual([]);
  });

  test('stops the recording of later presses', async () => {
    const phone = await startTestSession();
    await refreshProfile(phone);

    await phone.speak('B', 'hola');

    expect(phone.recognizer.requests[0].recordingPath).toBeNull();
  });

  test('leaves the mic of a session without recording open', async () => {
    const phone = await startTestSession({}, {audioSaveAllowed: false});
    await phone.press('A');

    await refreshProfile(phone);

    expect(phone.getSession().mic?.status).toBe('open');
  });
});
