import type * as SpeechModule from '@google-cloud/text-to-speech';
import {
  getClientOptions,
  sendGoogleRequest,
  type GoogleProviderOptions,
} from './googleRequest';
import {memoizeAsync} from './memoizeAsync';
import {splitByByteCount} from './splitByByteCount';
import {ProviderError, type SpeechProvider} from './types';

/** The service accepts 5,000 bytes, but rejects a long sentence at a lower, undocumented length. */
export const MAX_CHUNK_BYTE_COUNT = 500;

/** Cloud Text-to-Speech. */
export function createGoogleSpeechProvider(
  options: GoogleProviderOptions = {},
): SpeechProvider {
  // Loaded on first use, so that the other functions start without it.
  const getClient = memoizeAsync(async () => {
    const {v1}: typeof SpeechModule = require('@google-cloud/text-to-speech');
    const client = new v1.TextToSpeechClient(getClientOptions(options));
    await client.initialize();
    return client;
  });

  const getVoiceCodes = memoizeAsync(async () => {
    const client = await getClient();
    const [{voices}] = await sendGoogleRequest(
      'listVoices',
      options,
      callOptions => client.listVoices({}, callOptions),
    );
    return new Set(voices?.flatMap(voice => voice.languageCodes ?? []));
  });

  async function synthesizeChunk(text: string, languageCode: string) {
    const client = await getClient();
    const [{audioContent}] = await sendGoogleRequest(
      'synthesizeSpeech',
      options,
      callOptions =>
        client.synthesizeSpeech(
          {
            input: {text},
            voice: {languageCode},
            audioConfig: {audioEncoding: 'MP3'},
          },
          callOptions,
        ),
    );
    if (!audioContent?.length) {
      throw new ProviderError('synthesizeSpeech returned no audioContent');
    }
    return Buffer.from(audioContent);
  }

  return {
    async warmUp() {
      await getVoiceCodes();
    },

    async hasVoice(voiceCode) {
      return (await getVoiceCodes()).has(voiceCode);
    },

    async synthesize(text, voiceCode) {
      const audioChunks = await Promise.all(
        splitByByteCount(text, MAX_CHUNK_BYTE_COUNT).map(chunk =>
          synthesizeChunk(chunk, voiceCode),
        ),
      );
      // An MP3 stream is a sequence of frames, so concatenated streams play as one.
      return {content: Buffer.concat(audioChunks), fileExtension: 'mp3'};
    },
  };
}
