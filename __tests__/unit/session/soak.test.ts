import {
  pressMic,
  releaseMic,
  retryTranslation,
} from '../../../app/redux/thunks/sessionThunks';
import {BackendError} from '../../../app/services/interfaces/backend';
import type {Speaker} from '../../../app/types/conversation';
import {getOtherSpeaker} from '../../../app/utils/speakers';
import {createRandom, type Random} from '../../support/random';
import {createTestDevice} from '../../support/testDevice';
import {TEST_STAFF} from '../../support/testBackend';
import {advanceTime, startTestSession, type TestPhone} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const TURN_COUNT = 500;
const SETTINGS = {autoRead: true};

/** Each fault happens while `speaker` holds the mic, halfway through a sentence or after it. */
function listFaults(phone: TestPhone, speaker: Speaker, random: Random) {
  const {dispatch} = phone;
  const otherSpeaker = getOtherSpeaker(speaker);
  return [
    () => phone.setOnline(false),
    () => phone.setBackendReachable(false),
    () => phone.failNextTranslation(),
    () => phone.delayNextTranslation(random.getNumber(0, 4000)),
    () =>
      phone.interpretation.synthesize.mockRejectedValueOnce(
        new BackendError('providerFailed'),
      ),
    () =>
      jest
        .spyOn(phone.keyValueStore, 'setMany')
        .mockRejectedValueOnce(new Error('disk error')),
    () => phone.isAppInForeground.set(false),
    () => phone.recognizer.emitEnd('microphoneBusy'),
    () => dispatch(pressMic(otherSpeaker)),
    () =>
      [releaseMic, pressMic, releaseMic].map(createThunk =>
        dispatch(createThunk(speaker)),
      ),
  ];
}

/** Speaks `text` with a random fault. Returns the words that the recognizer delivered. */
async function speakWithFault(
  phone: TestPhone,
  text: string,
  random: Random,
): Promise<string> {
  const speaker = random.pick<Speaker>(['A', 'B']);
  phone.recognizer.endDelayMs = random.getNumber(0, 600);
  await phone.press(speaker);
  expect(phone.getSession().mic).toMatchObject({speaker, status: 'open'});
  expect(phone.player.isPlaying()).toBe(false);

  let recognizedText = '';
  for (const word of text.split(' ')) {
    if (phone.getSession().mic?.status === 'open') {
      recognizedText = `${recognizedText} ${word}`.trim();
      phone.recognizer.emitResult(recognizedText);
    }
    if (random.hasChance(0.2)) {
      await random.pick(listFaults(phone, speaker, random))();
    }
    await advanceTime(random.getNumber(100, 500));
    // Otherwise a press of the other mic could open it once this one has closed.
    phone.dispatch(releaseMic(getOtherSpeaker(speaker)));
  }
  await phone.release(speaker);
  return recognizedText;
}

async function recoverFromFaults(phone: TestPhone): Promise<void> {
  await advanceTime(1000);
  phone.isAppInForeground.set(true);
  await phone.setOnline(true);
  await advanceTime(10_000);
  phone.player.finishPlayback();
  phone
    .getTurns()
    .filter(turn => turn.translationStatus === 'failed')
    .forEach(turn => phone.dispatch(retryTranslation(turn.id)));
  await advanceTime(5000);
}

/** Kills the app and launches it on the same storage. */
function relaunchPhone(phone: TestPhone): Promise<TestPhone> {
  jest.clearAllTimers();
  return startTestSession({
    device: createTestDevice(phone.device),
    settings: SETTINGS,
  });
}

async function readStoredTurns({services: {conversations}}: TestPhone) {
  const unfinished = await conversations.listUnfinishedConversations(
    TEST_STAFF.uid,
  );
  const transcripts = await Promise.all(
    unfinished.map(conversation =>
      conversations.readUnfinishedTranscript(conversation),
    ),
  );
  return transcripts.flatMap(transcript => transcript.turns);
}

test.each([
  {seed: 1, relaunchChance: 0.02},
  {seed: 2, relaunchChance: 0},
])(
  '500 turns with random faults lose, repeat and reorder nothing (%j)',
  async ({seed, relaunchChance}) => {
    const random = createRandom(seed);
    let phone = await startTestSession({settings: SETTINGS});
    const expectedTexts: string[] = [];

    for (let index = 0; index < TURN_COUNT; index++) {
      expectedTexts.push(
        await speakWithFault(phone, `${index} tablets every day`, random),
      );
      await recoverFromFaults(phone);

      expect(phone.getSession()).toMatchObject({
        mic: null,
        partialText: '',
        connection: 'connected',
      });
      expect(jest.getTimerCount()).toBe(0);
      if (
        random.hasChance(relaunchChance) &&
        !phone.getSession().hasUnsavedTurns
      ) {
        phone = await relaunchPhone(phone);
      }
    }

    const turns = await readStoredTurns(phone);
    expect(turns.map(turn => turn.sourceText)).toEqual(expectedTexts);
    const mistranslatedTurns = turns.filter(
      ({sourceText, translatedText}) =>
        translatedText !== null && !translatedText.endsWith(`] ${sourceText}`),
    );
    expect(mistranslatedTurns).toEqual([]);
  },
  180_000,
);
