import type {RecognitionResult} from '../../services/interfaces/audio';
import {Timer} from '../Timer';
import {hasSameWords, splitWords, type Word} from './words';

const SILENCE_TIMEOUT_MS = 800;

export interface Sentence {
  /** The sentence's index in the press. An index that is in use replaces that sentence and all later ones. */
  index: number;
  text: string;
}

export interface SegmenterListener {
  /** Receives the text that would become a sentence if the speaker stopped now, or ''. */
  onPartialText(text: string, hasNewWords: boolean): void;
  onSentence(sentence: Sentence): void;
}

/**
 * Turns the results of one mic press into sentences. It keeps the press's whole transcript and
 * compares it with the finished sentences, so cumulative and per-segment results are the same to it.
 */
export class TranscriptSegmenter {
  private finishedSegments = '';
  private currentSegment = '';
  private readonly finishedSentences: Word[][] = [];
  private partial: Sentence | null = null;
  private isMicReleased = false;
  private readonly silenceTimer = new Timer(() => this.finishSentence());

  constructor(private readonly listener: SegmenterListener) {}

  addResult({text, isFinal}: RecognitionResult): void {
    // An empty result, such as the last one of iOS 18, does not withdraw the words before it.
    if (splitWords(text).length > 0) {
      this.currentSegment = text.trim();
    }
    const transcript = `${this.finishedSegments} ${this.currentSegment}`.trim();
    if (isFinal) {
      this.finishedSegments = transcript;
      this.currentSegment = '';
    }
    this.setPartial(this.findUnfinishedSentence(transcript));
    if (isFinal && this.isMicReleased) {
      this.finishSentence();
    }
  }

  /** The sentence ends with the recognizer's final result, which may still change its words. */
  releaseMic(): void {
    this.isMicReleased = true;
    this.silenceTimer.restart(SILENCE_TIMEOUT_MS);
  }

  finishSentence(): void {
    this.silenceTimer.cancel();
    const sentence = this.partial;
    if (!sentence) {
      return;
    }
    this.finishedSentences.length = sentence.index;
    this.finishedSentences.push(splitWords(sentence.text));
    this.setPartial(null);
    this.listener.onSentence(sentence);
  }

  private setPartial(partial: Sentence | null): void {
    const previousText = this.partial?.text ?? '';
    const text = partial?.text ?? '';
    this.partial = partial;
    if (text === previousText) {
      return;
    }
    const hasNewWords =
      text !== '' && !hasSameWords(splitWords(previousText), splitWords(text));
    if (hasNewWords) {
      this.silenceTimer.restart(SILENCE_TIMEOUT_MS);
    }
    this.listener.onPartialText(text, hasNewWords);
  }

  /** Returns the transcript from the first finished sentence that it changes, or from the end of the last. */
  private findUnfinishedSentence(transcript: string): Sentence | null {
    const words = splitWords(transcript);
    let index = 0;
    let wordIndex = 0;
    for (const sentence of this.finishedSentences) {
      const endIndex = wordIndex + sentence.length;
      if (!hasSameWords(sentence, words.slice(wordIndex, endIndex))) {
        break;
      }
      index += 1;
      wordIndex = endIndex;
    }
    if (wordIndex === words.length) {
      if (index === this.finishedSentences.length) {
        return null;
      }
      // The recognizer withdrew whole sentences, so the one before them carries the correction.
      index -= 1;
      wordIndex -= this.finishedSentences[index].length;
    }
    const startOffset = wordIndex === 0 ? 0 : words[wordIndex].startOffset;
    return {index, text: transcript.slice(startOffset)};
  }
}
