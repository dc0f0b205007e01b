import type * as TranslationModule from '@google-cloud/translate';
import {
  getClientOptions,
  sendGoogleRequest,
  type GoogleProviderOptions,
} from './googleRequest';
import {memoizeAsync} from './memoizeAsync';
import {ProviderError, type TranslationProvider} from './types';

/** Cloud Translation v3. */
export function createGoogleTranslationProvider(
  getProjectId: () => string,
  options: GoogleProviderOptions = {},
): TranslationProvider {
  // Loaded on first use, so that the other functions start without it.
  const getClient = memoizeAsync(async () => {
    const {v3}: typeof TranslationModule = require('@google-cloud/translate');
    const client = new v3.TranslationServiceClient(getClientOptions(options));
    await client.initialize();
    return client;
  });

  return {
    async warmUp() {
      await getClient();
    },

    async translate(text, source, target) {
      const client = await getClient();
      const request = {
        parent: `projects/${getProjectId()}/locations/global`,
        contents: [text],
        // The default, text/html, returns entities such as &#39;.
        mimeType: 'text/plain',
        sourceLanguageCode: source.translationCode,
        targetLanguageCode: target.translationCode,
      };
      const [response] = await sendGoogleRequest(
        'translateText',
        options,
        callOptions => client.translateText(request, callOptions),
      );
      const translatedText = response.translations?.[0]?.translatedText;
      if (!translatedText) {
        throw new ProviderError('translateText returned no translatedText');
      }
      return translatedText;
    },
  };
}
