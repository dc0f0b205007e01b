import {MAX_CACHED_SPEECH_COUNT} from '../../../app/interpretation/playback/SpeechCache';
import {settingsChanged} from '../../../app/redux/slices/settingsSlice';
import {
  editTurn,
  readAloud,
  stopReadAloud,
} from '../../../app/redux/thunks/sessionThunks';
import {BackendError} from '../../../app/services/interfaces/backend';
import {advanceTime, startTestSession, type TestPhone} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const NOTICE = {key: 'notice', text: 'Hable en español', language: 'es'};

async function readNotice(phone: TestPhone, changes = {}) {
  phone.dispatch(readAloud({...NOTICE, ...changes}));
  await advanceTime();
}

async function finishPlayback(phone: TestPhone) {
  phone.player.finishPlayback();
  await advanceTime();
}

test('reading aloud loads, plays a synthesized file, and ends', async () => {
  const phone = await startTestSession();

  phone.dispatch(readAloud(NOTICE));
  expect(phone.getSession().readAloud?.status).toBe('loading');
  await advanceTime();
  expect(phone.getSession().readAloud?.status).toBe('playing');
  await finishPlayback(phone);

  expect(phone.getSession().readAloud).toBeNull();
  expect(phone.player.requests).toEqual([
    {path: phone.fileSystem.listFiles()[0]},
  ]);
});

test('reading again makes no request', async () => {
  const phone = await startTestSession();
  await readNotice(phone);
  await finishPlayback(phone);

  await readNotice(phone);

  expect(phone.player.requests).toHaveLength(2);
  expect(phone.interpretation.synthesize).toHaveBeenCalledTimes(1);
});

test('a second request for the playing key stops it', async () => {
  const phone = await startTestSession();
  await readNotice(phone);

  await readNotice(phone);

  expect(phone.player.isPlaying()).toBe(false);
  expect(phone.getSession().readAloud).toBeNull();
});

test('audio that is stopped while loading never plays', async () => {
  const phone = await startTestSession();
  phone.dispatch(readAloud(NOTICE));

  phone.dispatch(stopReadAloud());
  await advanceTime();

  expect(phone.player.requests).toEqual([]);
});

test('another key replaces the playing one', async () => {
  const phone = await startTestSession();
  await readNotice(phone);

  await readNotice(phone, {key: 'other', text: 'Hola'});

  expect(phone.getSession().readAloud).toEqual({
    key: 'other',
    status: 'playing',
  });
});

test('a failed request is shown, and can be repeated', async () => {
  const phone = await startTestSession();
  phone.interpretation.synthesize.mockRejectedValueOnce(
    new BackendError('providerFailed'),
  );
  await readNotice(phone);
  expect(phone.getSession().readAloud?.status).toBe('failed');

  await readNotice(phone);

  expect(phone.getSession().readAloud?.status).toBe('playing');
});

test('a file that fails to play is downloaded again', async () => {
  const phone = await startTestSession();
  await readNotice(phone);
  phone.player.failPlayback();
  await advanceTime();

  await readNotice(phone);

  expect(phone.interpretation.synthesize).toHaveBeenCalledTimes(2);
});

test('a language for which the backend has no voice is remembered', async () => {
  const phone = await startTestSession();
  phone.interpretation.synthesize.mockRejectedValue(
    new BackendError('voiceUnavailable'),
  );

  await readNotice(phone);

  expect(phone.getSession()).toMatchObject({
    languagesWithoutVoice: ['es'],
    readAloud: null,
  });
});

test('text above the length limit plays in parts', async () => {
  const phone = await startTestSession();
  await readNotice(phone, {text: 'Tome una pastilla. '.repeat(60)});

  await finishPlayback(phone);

  expect(phone.player.requests).toHaveLength(2);
});

test('the cache keeps a bounded number of files', async () => {
  const phone = await startTestSession();

  for (let index = 0; index < MAX_CACHED_SPEECH_COUNT + 5; index++) {
    await readNotice(phone, {key: `${index}`, text: `${index}`});
  }

  expect(phone.fileSystem.listFiles()).toHaveLength(MAX_CACHED_SPEECH_COUNT);
});

test('pressing a mic releases the player before the recognition starts', async () => {
  const phone = await startTestSession();
  await readNotice(phone);
  let releasePlayer = () => {};
  jest
    .spyOn(phone.player, 'stop')
    .mockReturnValueOnce(new Promise(resolve => (releasePlayer = resolve)));

  await phone.press('A');
  expect(phone.recognizer.isOpen()).toBe(false);
  releasePlayer();
  await advanceTime();

  expect(phone.recognizer.isOpen()).toBe(true);
});

test('a request made while a mic is open plays once the recognition has ended', async () => {
  const phone = await startTestSession();
  phone.recognizer.endDelayMs = 300;
  await phone.press('A');
  await readNotice(phone);

  await phone.release('A');
  expect(phone.player.isPlaying()).toBe(false);
  await advanceTime(300);

  expect(phone.player.isPlaying()).toBe(true);
});

describe('auto-read', () => {
  const settings = {autoRead: true};

  test("plays each translation in the listener's language, in order", async () => {
    const phone = await startTestSession({settings});
    await phone.typeText('A', 'first');
    await phone.typeText('B', 'segundo');
    const [first, second] = phone.getTurns();
    expect(phone.getSession().readAloud?.key).toBe(first.id);

    await finishPlayback(phone);

    expect(phone.getSession().readAloud?.key).toBe(second.id);
    expect(phone.interpretation.synthesize.mock.calls).toEqual([
      [{text: '[es] first', language: 'es'}],
      [{text: '[en] segundo', language: 'en'}],
    ]);
  });

  test('never plays while a toggled mic is open', async () => {
    const phone = await startTestSession({
      settings: {...settings, micMode: 'toggle'},
    });
    await phone.press('A');
    phone.recognizer.emitResult('hello');

    await advanceTime(3000);
    expect(phone.player.requests).toEqual([]);
    await advanceTime(1000);

    expect(phone.recognizer.isOpen()).toBe(false);
    expect(phone.player.requests).toHaveLength(1);
  });

  test('does not repeat the sentence that a mic press interrupted', async () => {
    const phone = await startTestSession({settings});
    await phone.speak('A', 'hello');

    await phone.speak('B', '');

    expect(phone.player.isPlaying()).toBe(false);
  });

  test('skips the queued sentences once it is turned off', async () => {
    const phone = await startTestSession({settings});
    await phone.typeText('A', 'first');
    await phone.typeText('A', 'second');

    phone.dispatch(settingsChanged({autoRead: false}));
    await finishPlayback(phone);

    expect(phone.player.requests).toHaveLength(1);
  });

  test('stops a sentence that is edited', async () => {
    const phone = await startTestSession({settings});
    await phone.typeText('A', 'fifty');
    phone.delayNextTranslation(300);

    phone.dispatch(editTurn(phone.getTurns()[0].id, 'fifteen'));

    expect(phone.player.isPlaying()).toBe(false);
  });

  test('requests nothing for a language without a voice', async () => {
    const phone = await startTestSession({settings}, {langB: 'km'});

    await phone.speak('A', 'hello');

    expect(phone.interpretation.synthesize).not.toHaveBeenCalled();
  });
});
