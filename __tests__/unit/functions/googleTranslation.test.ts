import {getLanguage} from '../../../contract/languages';
import {createGoogleTranslationProvider} from '../../../functions/src/providers/googleTranslation';
import {ProviderError} from '../../../functions/src/providers/types';
import {
  createErrorResponse,
  startGoogleServer,
  type GoogleResponse,
} from './support/googleServer';

const SUCCESS = {
  status: 200,
  body: {translations: [{translatedText: "I can't"}]},
};

async function createProvider(
  response: GoogleResponse | null,
  overrides: {timeoutMs?: number} = {},
) {
  const {requests, options} = await startGoogleServer(() => response);
  const provider = createGoogleTranslationProvider(() => 'test-project', {
    ...options,
    ...overrides,
  });
  return {
    requests,
    provider,
    translate: (targetTag = 'en') =>
      provider.translate(
        'No puedo',
        getLanguage('es-MX'),
        getLanguage(targetTag),
      ),
  };
}

test('returns the translated text', async () => {
  const {translate} = await createProvider(SUCCESS);

  expect(await translate()).toBe("I can't");
});

test('requests plain text, so that no HTML entity comes back', async () => {
  const {translate, requests} = await createProvider(SUCCESS);

  await translate();

  expect(requests).toEqual([
    {
      method: 'POST',
      path: '/v3/projects/test-project/locations/global:translateText',
      authorization: 'Bearer test-token',
      body: {
        contents: ['No puedo'],
        labels: {},
        mimeType: 'text/plain',
        sourceLanguageCode: 'es',
        targetLanguageCode: 'en',
      },
    },
  ]);
});

test.each([
  ['zh-Hant', 'zh-TW'],
  ['zh-TW', 'zh-TW'],
  ['zh-Hans', 'zh-CN'],
  ['fil', 'fil'],
])('sends %s as %s', async (tag, targetLanguageCode) => {
  const {translate, requests} = await createProvider(SUCCESS);

  await translate(tag);

  expect(requests[0].body).toMatchObject({targetLanguageCode});
});

test('a warm-up sends no request', async () => {
  const {provider, requests} = await createProvider(SUCCESS);

  await provider.warmUp();

  expect(requests).toEqual([]);
});

test.each([
  [400, 'INVALID_ARGUMENT'],
  [403, 'PERMISSION_DENIED'],
  [429, 'RESOURCE_EXHAUSTED'],
  [500, 'INTERNAL'],
  [503, 'UNAVAILABLE'],
])(
  'status %d rejects with the code and without the quoted text',
  async (code, status) => {
    const {translate} = await createProvider(
      createErrorResponse(code, status, 'Cannot translate "No puedo"'),
    );

    await expect(translate()).rejects.toStrictEqual(
      new ProviderError(`translateText failed with code ${code}`),
    );
  },
);

test('a failed request is not retried', async () => {
  const {translate, requests} = await createProvider(
    createErrorResponse(503, 'UNAVAILABLE', 'Try again'),
  );

  await expect(translate()).rejects.toThrow(ProviderError);

  expect(requests).toHaveLength(1);
});

test.each([
  ['no translation', {}],
  ['an empty translation', {translations: [{}]}],
  ['a body that is not JSON', '<html>'],
])('a response with %s rejects', async (_description, body) => {
  const {translate} = await createProvider({status: 200, body});

  await expect(translate()).rejects.toThrow(ProviderError);
});

test('an unanswered request times out', async () => {
  const {translate} = await createProvider(null, {timeoutMs: 50});

  await expect(translate()).rejects.toThrow(
    'translateText timed out after 50 ms',
  );
});
