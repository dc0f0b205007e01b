import * as logger from 'firebase-functions/logger';
import {
  MAX_PROVIDER_CALLS_PER_MINUTE,
  MAX_TEXT_LENGTH,
} from '../../contract/limits';
import {ProviderError} from '../../functions/src/providers/types';
import {createTestServer, expectRefusal, MINUTE_MS} from './support/testServer';

jest.mock('firebase-functions/logger');

const TRANSLATE_REQUEST = {
  text: 'Hello',
  sourceLanguage: 'en',
  targetLanguage: 'es',
};
const SYNTHESIZE_REQUEST = {text: 'Hola', language: 'es'};

async function createStaffSession() {
  const server = createTestServer();
  const staff = await server.createStaff({
    languages: ['en', 'es-MX', 'zh-TW', 'km'],
  });
  return {
    server,
    ...server.providers,
    translate: (overrides: object = {}) =>
      server.translate(staff, {...TRANSLATE_REQUEST, ...overrides}),
    synthesize: (overrides: object = {}) =>
      server.synthesize(staff, {...SYNTHESIZE_REQUEST, ...overrides}),
  };
}

/** Stops the rate limiter's clock, so that a slow machine stays within one window. */
async function exhaustRateLimit(call: () => Promise<unknown>) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await Promise.all(
    Array.from({length: MAX_PROVIDER_CALLS_PER_MINUTE}, () => call()),
  );
  return clock;
}

describe.each(['translate', 'synthesize'] as const)('the input of %s', name => {
  test.each([
    ['empty text', {text: ''}, 'text is empty'],
    ['blank text', {text: ' \n\u3000'}, 'text is empty'],
    [
      'missing text',
      {text: undefined},
      'text has type undefined, expected string',
    ],
    ['numeric text', {text: 15}, 'text has type number, expected string'],
    [
      'oversized text',
      {text: 'a'.repeat(1001)},
      'text length 1001 exceeds 1000',
    ],
    ['a malformed roomId', {roomId: 'a/b'}, 'roomId is not a UUID'],
  ])('is refused for %s', async (_description, overrides, message) => {
    const session = await createStaffSession();

    await expectRefusal(session[name](overrides), 'invalidArgument', message);
  });

  test('is accepted at the maximum text length', async () => {
    const session = await createStaffSession();

    const response = session[name]({text: '가'.repeat(MAX_TEXT_LENGTH)});

    await expect(response).resolves.toBeTruthy();
  });

  test('is refused when it is not an object', async () => {
    const server = createTestServer();

    const response = server[name](await server.createStaff(), null);

    await expectRefusal(response, 'invalidArgument', 'request has type null');
  });
});

describe('translate', () => {
  test("returns the provider's translation", async () => {
    const {translate} = await createStaffSession();

    expect(await translate()).toEqual({translatedText: 'Hola'});
  });

  test('normalizes the language tags', async () => {
    const {translate, translation} = await createStaffSession();

    await translate({sourceLanguage: ' EN_us', targetLanguage: 'zh-Hant'});

    expect(translation.translate).toHaveBeenCalledWith(
      'Hello',
      expect.objectContaining({translationCode: 'en'}),
      expect.objectContaining({translationCode: 'zh-TW'}),
    );
  });

  test.each([
    [{sourceLanguage: 'fr'}, 'sourceLanguage "fr" is not in'],
    [{targetLanguage: 'zh-Hans'}, 'targetLanguage "zh-Hans" is not in'],
    [{targetLanguage: 'klingon'}, 'targetLanguage "klingon" is not in'],
    [{targetLanguage: 'en-GB'}, 'targetLanguage "en" equals sourceLanguage'],
  ])('refuses %j', async (overrides, message) => {
    const {translate} = await createStaffSession();

    await expectRefusal(translate(overrides), 'invalidArgument', message);
  });

  test('reports the cause of a provider failure', async () => {
    const {translate, translation} = await createStaffSession();
    translation.translate.mockRejectedValue(new ProviderError('code 429'));

    await expectRefusal(translate(), 'providerFailed', 'code 429');
  });

  test("keeps an unexpected error's message out of the response and the log", async () => {
    const {translate, translation} = await createStaffSession();
    translation.translate.mockRejectedValue(new TypeError('Bad input: Hello'));

    await expect(translate()).rejects.toThrow(
      /^provider failed with TypeError$/,
    );
    expect(logger.warn).toHaveBeenLastCalledWith(
      'provider failed with TypeError',
    );
  });
});

describe('synthesize', () => {
  test("returns the provider's audio as base64", async () => {
    const {synthesize} = await createStaffSession();

    expect(await synthesize()).toEqual({
      audioBase64: btoa('audio'),
      fileExtension: 'mp3',
    });
  });

  test('uses the Taiwanese voice for zh-Hant', async () => {
    const {synthesize, speech} = await createStaffSession();

    await synthesize({text: '你好', language: 'zh-Hant'});

    expect(speech.synthesize).toHaveBeenCalledWith('你好', 'cmn-TW');
  });

  test('refuses an unlisted language', async () => {
    const {synthesize} = await createStaffSession();

    await expectRefusal(
      synthesize({language: 'fr'}),
      'invalidArgument',
      'language "fr"',
    );
  });

  test('refuses a language that has no voice in the catalog', async () => {
    const {synthesize} = await createStaffSession();

    await expectRefusal(
      synthesize({language: 'km'}),
      'voiceUnavailable',
      '"km"',
    );
  });

  test('refuses a language whose voice the provider does not list', async () => {
    const {synthesize, speech} = await createStaffSession();
    speech.hasVoice.mockResolvedValue(false);

    await expectRefusal(synthesize(), 'voiceUnavailable');
  });

  test('reports a provider failure', async () => {
    const {synthesize, speech} = await createStaffSession();
    speech.synthesize.mockRejectedValue(new ProviderError('timed out'));

    await expectRefusal(synthesize(), 'providerFailed', 'timed out');
  });
});

describe('a warm-up', () => {
  test('loads the translation client without translating', async () => {
    const {translate, translation} = await createStaffSession();

    await translate({isWarmUp: true});

    expect(translation.warmUp).toHaveBeenCalled();
    expect(translation.translate).not.toHaveBeenCalled();
  });

  test('loads the speech client without synthesizing', async () => {
    const {synthesize, speech} = await createStaffSession();

    await synthesize({isWarmUp: true});

    expect(speech.warmUp).toHaveBeenCalled();
    expect(speech.synthesize).not.toHaveBeenCalled();
  });

  test('does not count toward the rate limit', async () => {
    const {translate} = await createStaffSession();

    await exhaustRateLimit(() => translate({isWarmUp: true}));

    await expect(translate()).resolves.toBeTruthy();
  });
});

describe('the rate limit', () => {
  test.each(['translate', 'synthesize'] as const)(
    'refuses call 301 to %s within a minute',
    async name => {
      const session = await createStaffSession();

      await exhaustRateLimit(session[name]);

      await expectRefusal(
        session[name](),
        'rateLimited',
        '300 provider calls per minute',
      );
    },
  );

  test('leaves other users unaffected', async () => {
    const {server, translate} = await createStaffSession();
    const otherStaff = await server.createStaff();

    await exhaustRateLimit(translate);

    await expect(
      server.translate(otherStaff, TRANSLATE_REQUEST),
    ).resolves.toBeTruthy();
  });

  test('resets after a minute', async () => {
    const {translate} = await createStaffSession();
    const clock = await exhaustRateLimit(translate);

    clock.mockReturnValue(Date.now() + MINUTE_MS + 1);

    await expect(translate()).resolves.toBeTruthy();
  });
});
