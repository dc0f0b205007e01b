import type {Speaker} from '../../types/conversation';
import {ignoreError} from '../../utils/promises';
import {Timer} from '../Timer';
import type {Translator} from './Translator';

/**
 * Longer than four of five gaps between words, and short enough for a 300 ms translation to arrive
 * within the silence window. `npm run benchmark -- tuning` shows the trade-off.
 */
export const STABLE_TEXT_DELAY_MS = 420;

export interface Prefetcher {
  /** `text` is '' once the sentence is finished. */
  setPartialText(speaker: Speaker, text: string): void;
  /** Requests the current partial text without waiting for it to be stable. */
  prefetchNow(): void;
}

export interface PrefetcherOptions {
  translator: Translator;
  /** Receives the translation of partial text that has not changed since it was requested. */
  onStableTranslation(speaker: Speaker, translatedText: string): void;
}

/** Fills the translator's cache while the sentence is waiting to become final. */
export class TranslationPrefetcher implements Prefetcher {
  private partial: {speaker: Speaker; text: string} | null = null;
  private readonly stabilityTimer = new Timer(() => this.prefetchNow());

  constructor(
    private readonly options: PrefetcherOptions,
    private readonly stableTextDelayMs = STABLE_TEXT_DELAY_MS,
  ) {}

  setPartialText(speaker: Speaker, text: string): void {
    if (text === '') {
      this.partial = null;
      this.stabilityTimer.cancel();
    } else {
      this.partial = {speaker, text};
      this.stabilityTimer.restart(this.stableTextDelayMs);
    }
  }

  prefetchNow(): void {
    this.stabilityTimer.cancel();
    const {partial, options} = this;
    if (!partial) {
      return;
    }
    // A failure is not cached, so the finished sentence makes its own request.
    options.translator
      .translate(partial.speaker, partial.text)
      .then(translatedText => {
        if (this.partial === partial) {
          options.onStableTranslation(partial.speaker, translatedText);
        }
      }, ignoreError);
  }
}
