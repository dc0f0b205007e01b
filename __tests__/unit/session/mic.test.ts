import {
  dismissMicProblem,
  pressMic,
  releaseMic,
} from '../../../app/redux/thunks/sessionThunks';
import {createTestDevice} from '../../support/testDevice';
import {advanceTime, startTestSession} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a session starts with the mic closed', async () => {
  const phone = await startTestSession({settings: {micMode: 'toggle'}});

  expect(phone.getSession().mic).toBeNull();
  expect(phone.recognizer.requests).toEqual([]);
});

test('partial text is shown, and is not yet a turn', async () => {
  const phone = await startTestSession();
  await phone.press('A');

  phone.recognizer.emitResult('where does');

  expect(phone.getSession().partialText).toBe('where does');
  expect(phone.getTurns()).toEqual([]);
});

test('800 ms of silence ends a sentence and leaves the mic open', async () => {
  const phone = await startTestSession();
  await phone.press('A');
  phone.recognizer.emitResult('where does it hurt');

  await advanceTime(799);
  expect(phone.getTurns()).toEqual([]);
  await advanceTime(1);

  expect(phone.getSourceTexts()).toEqual(['where does it hurt']);
  expect(phone.getSession()).toMatchObject({
    partialText: '',
    mic: {status: 'open'},
  });
});

test('the final result after the release is the text of the turn', async () => {
  const phone = await startTestSession();
  phone.recognizer.endDelayMs = null;
  await phone.press('A');
  phone.recognizer.emitResult('take fifty');
  await advanceTime(700);
  await phone.release('A');
  await advanceTime(300);

  phone.recognizer.emitResult('take fifteen', true);

  expect(phone.getTurns()).toMatchObject([
    {sourceText: 'take fifteen', revisions: []},
  ]);
});

test('a final result followed by restarted partials keeps every word once', async () => {
  const phone = await startTestSession();
  await phone.press('A');

  phone.recognizer.emitResult('my left arm', true);
  phone.recognizer.emitResult('is');
  phone.recognizer.emitResult('is numb');
  await phone.release('A');

  expect(phone.getSourceTexts()).toEqual(['my left arm is numb']);
});

test('the recognized text stays beside its translation', async () => {
  const phone = await startTestSession();

  await phone.speak('A', 'fifteen');

  expect(phone.getTurns()).toMatchObject([
    {speaker: 'A', sourceText: 'fifteen', translatedText: '[es] fifteen'},
  ]);
});

test('a press without speech reports "nothing heard" and leaves no turn or recording', async () => {
  const phone = await startTestSession();

  await phone.speak('B', '');

  expect(phone.getSession().micProblems).toEqual({A: null, B: 'nothingHeard'});
  expect(phone.getTurns()).toEqual([]);
  expect(phone.fileSystem.listFiles()).toEqual([]);
});

test('the next press clears a problem', async () => {
  const phone = await startTestSession();
  await phone.speak('B', '');

  await phone.press('B');

  expect(phone.getSession().micProblems.B).toBeNull();
});

test('a problem can be dismissed', async () => {
  const phone = await startTestSession();
  await phone.speak('B', '');

  phone.dispatch(dismissMicProblem('B'));

  expect(phone.getSession().micProblems.B).toBeNull();
});

test('a press during a phone call reports a busy microphone and keeps the earlier turns', async () => {
  const phone = await startTestSession();
  await phone.speak('A', 'hello');
  await phone.press('A');

  phone.recognizer.emitEnd('microphoneBusy');
  await advanceTime();

  expect(phone.getSession()).toMatchObject({
    mic: null,
    micProblems: {A: 'microphoneBusy'},
  });
  expect(phone.getSourceTexts()).toEqual(['hello']);
});

test('a phone call during speech keeps the text', async () => {
  const phone = await startTestSession();
  await phone.press('A');
  phone.recognizer.emitResult('take two');

  phone.recognizer.emitEnd('microphoneBusy');
  await advanceTime();

  expect(phone.getSourceTexts()).toEqual(['take two']);
});

test('backgrounding closes the mic and keeps the text', async () => {
  const phone = await startTestSession();
  await phone.press('A');
  phone.recognizer.emitResult('take two');

  phone.isAppInForeground.set(false);
  await advanceTime();

  expect(phone.getSession().mic).toBeNull();
  expect(phone.getSourceTexts()).toEqual(['take two']);
});

test('the mic closes at 30 s, with the sentence in progress', async () => {
  const phone = await startTestSession();
  await phone.press('A');
  await advanceTime(29_900);
  phone.recognizer.emitResult('and then');

  await advanceTime(101);

  expect(phone.recognizer.isOpen()).toBe(false);
  expect(phone.getSourceTexts()).toEqual(['and then']);
});

test('the second mic does not open while the first is open', async () => {
  const phone = await startTestSession();
  await phone.press('A');

  await phone.press('B');
  await phone.release('B');

  expect(phone.getSession().mic).toMatchObject({speaker: 'A', status: 'open'});
});

test('a press while the previous recognition is ending opens the mic after it', async () => {
  const phone = await startTestSession();
  phone.recognizer.endDelayMs = 300;
  await phone.speak('A', 'hello');

  await phone.press('B');
  await advanceTime(300);

  expect(phone.getSession().mic).toMatchObject({speaker: 'B', status: 'open'});
});

test('a waiting press that is released opens no mic', async () => {
  const phone = await startTestSession();
  phone.recognizer.endDelayMs = 300;
  await phone.speak('A', 'hello');

  await phone.press('B');
  await phone.release('B');
  await advanceTime(300);

  expect(phone.getSession().mic).toBeNull();
});

test('a release before the mic has opened starts no recognition', async () => {
  const phone = await startTestSession();

  phone.dispatch(pressMic('A'));
  phone.dispatch(releaseMic('A'));
  await advanceTime();

  expect(phone.getSession().mic).toBeNull();
  expect(phone.recognizer.requests).toEqual([]);
});

test('opening and closing each play one haptic', async () => {
  const device = createTestDevice();
  const playHaptic = jest.spyOn(device, 'playHaptic');
  const phone = await startTestSession({device});

  await phone.press('A');
  expect(playHaptic).toHaveBeenCalledTimes(1);
  await phone.release('A');

  expect(playHaptic).toHaveBeenCalledTimes(2);
});
