import {MAX_TEXT_LENGTH} from '../../../contract/limits';
import {
  editTurn,
  retryTranslation,
  translateBack,
} from '../../../app/redux/thunks/sessionThunks';
import {BackendError} from '../../../app/services/interfaces/backend';
import {advanceTime, startTestSession} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('starting a session warms both callables', async () => {
  const phone = await startTestSession();

  expect(phone.interpretation.warmUp).toHaveBeenCalledTimes(2);
});

test('two translations appear in spoken order when the first takes 3 s', async () => {
  const phone = await startTestSession();
  phone.delayNextTranslation(3000);
  await phone.speak('A', 'first');
  await phone.speak('A', 'second');
  expect(phone.getTranslatedTexts()).toEqual([null, null]);

  await advanceTime(2000);

  expect(phone.getTranslatedTexts()).toEqual(['[es] first', '[es] second']);
});

test('a translation is shown exactly as the backend returns it', async () => {
  const phone = await startTestSession();
  phone.interpretation.translate.mockResolvedValueOnce("I can't");

  await phone.speak('B', 'No puedo');

  expect(phone.getTranslatedTexts()).toEqual(["I can't"]);
});

test.each(['zh-Hant', 'zh-TW'])(
  '%s is recognized, translated and voiced as Traditional Chinese',
  async langB => {
    const phone = await startTestSession({settings: {autoRead: true}}, {langB});

    await phone.speak('A', 'hello');
    await phone.press('B');

    const {translate, synthesize} = phone.interpretation;
    expect(phone.recognizer.requests[1].locale).toBe('zh-TW');
    expect(translate.mock.calls[0][0].targetLanguage).toBe(langB);
    expect(synthesize.mock.calls[0][0].language).toBe(langB);
  },
);

test('a failed translation keeps the source text and waits for a manual retry', async () => {
  const phone = await startTestSession();
  phone.failNextTranslation();
  await phone.typeText('A', 'hello');
  await advanceTime(60_000);
  expect(phone.getTurns()).toMatchObject([
    {sourceText: 'hello', translationStatus: 'failed'},
  ]);

  phone.dispatch(retryTranslation(phone.getTurns()[0].id));
  await advanceTime();

  expect(phone.getTranslatedTexts()).toEqual(['[es] hello']);
});

test('an edit is translated again, marked, and stored with the original', async () => {
  const phone = await startTestSession();
  await phone.speak('A', 'fifty');

  phone.dispatch(editTurn(phone.getTurns()[0].id, 'fifteen'));
  await advanceTime();

  expect(await phone.readUnfinishedTurns()).toMatchObject([
    {
      sourceText: 'fifteen',
      translatedText: '[es] fifteen',
      revisions: [
        {kind: 'edited', sourceText: 'fifty', translatedText: '[es] fifty'},
      ],
    },
  ]);
});

test.each(['  ', ' fifty '])(
  'editing "fifty" to "%s" changes nothing',
  async text => {
    const phone = await startTestSession();
    await phone.speak('A', 'fifty');

    phone.dispatch(editTurn(phone.getTurns()[0].id, text));

    expect(phone.getTurns()).toMatchObject([
      {sourceText: 'fifty', revisions: []},
    ]);
  },
);

test('the late translation of a replaced text is never shown', async () => {
  const phone = await startTestSession();
  phone.delayNextTranslation(1000);
  await phone.typeText('A', 'fifty');
  const shownTexts = new Set<string | null>();
  phone.subscribe(() => shownTexts.add(phone.getTurns()[0].translatedText));

  phone.dispatch(editTurn(phone.getTurns()[0].id, 'fifteen'));
  await advanceTime(1000);

  expect([...shownTexts]).toEqual([null, '[es] fifteen']);
});

test("a recognizer's correction merges the turns from the changed one onward", async () => {
  const phone = await startTestSession();
  await phone.press('A');
  for (const text of ['hello', 'hello take 15 mg', 'hello take 15 mg daily']) {
    phone.recognizer.emitResult(text);
    await advanceTime(800);
  }

  phone.recognizer.emitResult('hello take 1.5 mg daily', true);
  await phone.release('A');

  expect(await phone.readUnfinishedTurns()).toMatchObject([
    {sourceText: 'hello', revisions: []},
    {
      sourceText: 'take 1.5 mg daily',
      translatedText: '[es] take 1.5 mg daily',
      revisions: [{kind: 'corrected', sourceText: 'take 15 mg daily'}],
    },
  ]);
});

test("a back-translation turns the translation into the speaker's language", async () => {
  const phone = await startTestSession();
  await phone.speak('A', 'hello');

  const text = await phone.dispatch(translateBack(phone.getTurns()[0].id));

  expect(text).toBe('[en] [es] hello');
});

test('blank typed text makes no turn', async () => {
  const phone = await startTestSession();

  await phone.typeText('A', ' \n ');

  expect(phone.getTurns()).toEqual([]);
});

test.each(['typeText', 'speak'] as const)(
  'text above the length limit becomes several whole turns (%s)',
  async enterText => {
    const phone = await startTestSession();
    const text = 'Take one tablet daily. '.repeat(100).trim();

    await phone[enterText]('A', text);

    const lengths = phone.getSourceTexts().map(part => part.length);
    expect(phone.getSourceTexts().join(' ')).toBe(text);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_TEXT_LENGTH);
  },
);

test('a partial result and a new turn leave the finished turns identical', async () => {
  const phone = await startTestSession();
  await phone.speak('A', 'first');
  const [firstTurn] = phone.getTurns();

  await phone.speak('B', 'segundo');

  expect(phone.getTurns()[0]).toBe(firstTurn);
});

test('an inactive account keeps the conversation unfinished and signs out', async () => {
  const phone = await startTestSession();
  const error = new BackendError('accountInactive');
  phone.interpretation.translate.mockRejectedValue(error);
  jest.spyOn(phone.auth, 'refreshToken').mockRejectedValue(error);

  await phone.typeText('A', 'hello');

  expect(phone.getState().account.staff).toBeNull();
  expect(phone.getSession().conversation).toBeNull();
  expect(await phone.readUnfinishedTurns()).toMatchObject([
    {sourceText: 'hello'},
  ]);
});
