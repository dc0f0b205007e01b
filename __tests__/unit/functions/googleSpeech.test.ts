import {
  createGoogleSpeechProvider,
  MAX_CHUNK_BYTE_COUNT,
} from '../../../functions/src/providers/googleSpeech';
import {ProviderError} from '../../../functions/src/providers/types';
import {
  createErrorResponse,
  startGoogleServer,
  type GoogleRequest,
  type GoogleResponse,
} from './support/googleServer';

const VOICES = [
  {
    languageCodes: ['es-US'],
    name: 'es-US-Standard-A',
    ssmlGender: 'FEMALE',
    naturalSampleRateHertz: 24000,
  },
];

/** Returns the text itself as the audio, so that a test can see what was joined. */
function respondLikeService({path, body}: GoogleRequest): GoogleResponse {
  if (path === '/v1/voices') {
    return {status: 200, body: {voices: VOICES}};
  }
  const bytes = Buffer.from(body.input!.text);
  return bytes.length > MAX_CHUNK_BYTE_COUNT
    ? createErrorResponse(
        400,
        'INVALID_ARGUMENT',
        'This request contains sentences that are too long.',
      )
    : {status: 200, body: {audioContent: bytes.toString('base64')}};
}

async function createProvider(
  respond: (
    request: GoogleRequest,
  ) => GoogleResponse | null = respondLikeService,
  overrides: {timeoutMs?: number} = {},
) {
  const {requests, options} = await startGoogleServer(respond);
  return {
    requests,
    provider: createGoogleSpeechProvider({...options, ...overrides}),
  };
}

test('returns the decoded audio', async () => {
  const {provider} = await createProvider();

  expect(await provider.synthesize('Hola', 'es-US')).toEqual({
    content: Buffer.from('Hola'),
    fileExtension: 'mp3',
  });
});

test('requests MP3 for plain text in the given language', async () => {
  const {provider, requests} = await createProvider();

  await provider.synthesize('<5 mg', 'es-US');

  expect(requests).toEqual([
    {
      method: 'POST',
      path: '/v1/text:synthesize',
      authorization: 'Bearer test-token',
      // The client sends enums as numbers, and 2 is MP3.
      body: {
        input: {text: '<5 mg'},
        voice: {languageCode: 'es-US'},
        audioConfig: {audioEncoding: 2},
      },
    },
  ]);
});

test.each([
  ['many sentences', 'Tome una tableta dos veces al día. '.repeat(28)],
  ['one sentence without spaces', 'เจ็บหน้าอกตั้งแต่เมื่อคืน'.repeat(40)],
])(
  'a long text of %s is split and joined in order',
  async (_description, text) => {
    const {provider} = await createProvider();

    const {content} = await provider.synthesize(text, 'es-US');

    expect(content.toString()).toBe(text);
  },
);

test('a failure of one chunk rejects the whole text', async () => {
  const {provider} = await createProvider(request =>
    request.body.input?.text.includes('Fin')
      ? createErrorResponse(500, 'INTERNAL', 'Internal error')
      : respondLikeService(request),
  );

  const audio = provider.synthesize(`${'Hola. '.repeat(100)}Fin.`, 'es-US');

  await expect(audio).rejects.toThrow(ProviderError);
});

test.each([
  ['es-US', true],
  ['ur-IN', false],
])('hasVoice(%s) is %s by the listed voices', async (voiceCode, expected) => {
  const {provider} = await createProvider();

  expect(await provider.hasVoice(voiceCode)).toBe(expected);
});

test('a warm-up lists the voices once, for all later calls', async () => {
  const {provider, requests} = await createProvider();

  await provider.warmUp();
  await provider.hasVoice('es-US');

  expect(requests).toMatchObject([{method: 'GET', path: '/v1/voices'}]);
});

test('a failed voice list is requested again', async () => {
  const respond = jest
    .fn(respondLikeService)
    .mockReturnValueOnce(createErrorResponse(503, 'UNAVAILABLE', 'Try again'));
  const {provider} = await createProvider(respond);
  await expect(provider.warmUp()).rejects.toThrow('listVoices failed');

  expect(await provider.hasVoice('es-US')).toBe(true);
});

test.each([
  [400, 'INVALID_ARGUMENT'],
  [429, 'RESOURCE_EXHAUSTED'],
])(
  'status %d rejects with the code and without the quoted text',
  async (code, status) => {
    const {provider} = await createProvider(() =>
      createErrorResponse(code, status, 'Sentence starting with "Hola"'),
    );

    await expect(provider.synthesize('Hola', 'es-US')).rejects.toStrictEqual(
      new ProviderError(`synthesizeSpeech failed with code ${code}`),
    );
  },
);

test('a response without audio rejects', async () => {
  const {provider} = await createProvider(() => ({status: 200, body: {}}));

  await expect(provider.synthesize('Hola', 'es-US')).rejects.toThrow(
    'no audioContent',
  );
});

test('an unanswered request times out', async () => {
  const {provider} = await createProvider(() => null, {timeoutMs: 50});

  await expect(provider.synthesize('Hola', 'es-US')).rejects.toThrow(
    'synthesizeSpeech timed out after 50 ms',
  );
});
