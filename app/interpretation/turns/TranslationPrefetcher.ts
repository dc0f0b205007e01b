import type {Speaker} from '../../types/conversation';
import {ignoreError} from '../../utils/promises';
import {Timer} from '../Timer';
import type {Translator} from './Translator';

/**
 * Longer than about four of five gaps between words, and short enough for a 300 ms translation to arrive
 * within the silence window. `npm run benchmark -- tuning` shows the trade-off.
 */
const STABLE_TEXT_DELAY_MS = 410;
/** A slow speaker pauses after every word. The budget keeps their cost near twice their text. */
const WASTE_BUDGET_PER_CHARACTER = 1.1;
const INITIAL_WASTE_BUDGET = 150;

interface PartialText {
  speaker: Speaker;
  text: string;
  isRequested: boolean;
}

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
  private partial: PartialText | null = null;
  /** The number of characters that may still be requested for text that then changes. */
  private wasteBudget = INITIAL_WASTE_BUDGET;
  private readonly stabilityTimer = new Timer(() => this.prefetchNow());

  constructor(
    private readonly options: PrefetcherOptions,
    private readonly stableTextDelayMs = STABLE_TEXT_DELAY_MS,
  ) {}

  setPartialText(speaker: Speaker, text: string): void {
    const previousLength = this.partial?.text.length ?? 0;
    if (text === '') {
      this.wasteBudget += previousLength * WASTE_BUDGET_PER_CHARACTER;
    } else if (this.partial?.isRequested) {
      this.wasteBudget -= previousLength;
    }
    this.partial = text === '' ? null : {speaker, text, isRequested: false};
    this.stabilityTimer.cancel();
    if (this.partial && this.wasteBudget > 0) {
      this.stabilityTimer.restart(this.stableTextDelayMs);
    }
  }

  prefetchNow(): void {
    this.stabilityTimer.cancel();
    const {partial, options} = this;
    if (!partial || partial.isRequested) {
      return;
    }
    partial.isRequested = true;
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
