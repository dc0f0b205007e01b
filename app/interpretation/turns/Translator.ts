import type {Speaker} from '../../types/conversation';
import {getListenerLanguage, getSpeakerLanguage} from '../../utils/speakers';
import {RequestCache} from '../RequestCache';
import type {SessionContext} from '../sessionContext';
import {splitText} from '../splitText';

const MAX_CACHED_TRANSLATION_COUNT = 50;

/** Caches by the exact source text, so a prefetched result can only be shown for that text. */
export class Translator {
  private readonly cache = new RequestCache<string>(
    MAX_CACHED_TRANSLATION_COUNT,
  );

  constructor(private readonly context: SessionContext) {}

  /** Translates `text` from the language of `speaker` into the listener's. */
  translate(speaker: Speaker, text: string): Promise<string> {
    return this.cache.load(`${speaker}:${text}`, async () => {
      const parts = await Promise.all(
        splitText(text).map(part => this.sendRequest(speaker, part)),
      );
      return parts.join(' ');
    });
  }

  private sendRequest(speaker: Speaker, text: string): Promise<string> {
    const {conversation, services} = this.context;
    return services.interpretation.translate({
      text,
      sourceLanguage: getSpeakerLanguage(conversation, speaker),
      targetLanguage: getListenerLanguage(conversation, speaker),
    });
  }
}
