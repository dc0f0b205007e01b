import {advanceTime, startTestSession} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('stable text is translated before its sentence ends, with one request', async () => {
  const phone = await startTestSession();
  phone.delayNextTranslation(300);
  await phone.press('A');

  phone.recognizer.emitResult('hello');
  await advanceTime(800);

  expect(phone.getTranslatedTexts()).toEqual(['[es] hello']);
  expect(phone.interpretation.translate).toHaveBeenCalledTimes(1);
});

test('text that keeps changing is not requested', async () => {
  const phone = await startTestSession();
  await phone.press('A');

  for (const text of ['where', 'where does', 'where does it']) {
    phone.recognizer.emitResult(text);
    await advanceTime(300);
  }

  expect(phone.interpretation.translate).not.toHaveBeenCalled();
});

test('a speaker who pauses after every word costs at most 2.3 times their text', async () => {
  const phone = await startTestSession();
  const words = 'take one tablet with water after every meal'.split(' ');

  for (let index = 0; index < 40; index++) {
    await phone.press('A');
    for (let count = 1; count <= words.length; count++) {
      phone.recognizer.emitResult(
        `${index} ${words.slice(0, count).join(' ')}`,
      );
      await advanceTime(600);
    }
    await phone.release('A');
  }

  const requestedTexts = phone.interpretation.translate.mock.calls.map(
    ([{text}]) => text,
  );
  expect(requestedTexts.join('').length).toBeLessThan(
    2.3 * phone.getSourceTexts().join('').length,
  );
});

test('a release requests the last partial at once', async () => {
  const phone = await startTestSession();
  phone.recognizer.endDelayMs = null;

  await phone.speak('A', 'hello');

  expect(phone.interpretation.translate).toHaveBeenCalledTimes(1);
  expect(phone.getTurns()).toEqual([]);
});

test('a prefetch of other text is not used for the turn', async () => {
  const phone = await startTestSession();
  phone.recognizer.endDelayMs = null;
  await phone.speak('A', 'fifty');

  phone.recognizer.emitResult('fifteen', true);
  await advanceTime();

  expect(phone.getTranslatedTexts()).toEqual(['[es] fifteen']);
});

test('a failed prefetch does not fail the turn', async () => {
  const phone = await startTestSession();
  phone.failNextTranslation();
  await phone.press('A');

  phone.recognizer.emitResult('hello');
  await advanceTime(800);

  expect(phone.getTranslatedTexts()).toEqual(['[es] hello']);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with autoRead %s, stable text makes %i speech requests',
  async (autoRead, callCount) => {
    const phone = await startTestSession({settings: {autoRead}});
    await phone.press('A');

    phone.recognizer.emitResult('hello');
    await advanceTime(799);

    expect(phone.interpretation.synthesize).toHaveBeenCalledTimes(callCount);
  },
);
