import type {
  RecognitionError,
  RecognitionResult,
} from '../../app/services/interfaces/audio';
import type {QueuedRecognitionResult} from './devControls';
import type {SpeechSegment} from './fileSystem';

/** The delay between the end of a spoken word and the result that contains it. */
export const TEXT_LAG_MS = 500;
const WORD_DURATION_MS = 220;
/** Caps the audio of one result, so that a long delay is mostly silence. */
const MAX_SEGMENT_DURATION_MS = 600;

export interface TimedResult extends RecognitionResult {
  /** Time since the mic opened. */
  timeMs: number;
}

/** The events of one mic press. */
export interface RecognitionScript {
  results: TimedResult[];
  /** The final result after the mic closes, however early it closes. */
  finalText?: string;
  error?: RecognitionError;
}

export function createResultsScript(
  queuedResults: QueuedRecognitionResult[],
): RecognitionScript {
  let timeMs = 0;
  return {
    results: queuedResults.map(({delayMs, text, isFinal}) => {
      timeMs += delayMs;
      return {timeMs, text, isFinal};
    }),
  };
}

/** Emits one cumulative partial result per word, also in a language without spaces. */
export function createSpeechScript(text: string): RecognitionScript {
  const words = new Intl.Segmenter(undefined, {granularity: 'word'});
  const laterWordIndexes = [...words.segment(text)]
    .filter(({isWordLike}) => isWordLike)
    .slice(1)
    .map(({index}) => index);
  return {
    results: [...laterWordIndexes, text.length].map((endIndex, wordIndex) => ({
      timeMs: (wordIndex + 1) * WORD_DURATION_MS + TEXT_LAG_MS,
      text: text.slice(0, endIndex).trimEnd(),
      isFinal: false,
    })),
    finalText: text,
  };
}

/** Places the words that each result adds `TEXT_LAG_MS` before that result. */
export function getSpeechSegments(results: TimedResult[]): SpeechSegment[] {
  const segments: SpeechSegment[] = [];
  let previousText = '';
  for (const {timeMs, text, isFinal} of results) {
    const isContinuation = previousText !== '' && text.startsWith(previousText);
    const addedText = isContinuation
      ? text.slice(previousText.length)
      : ` ${text}`;
    if (addedText.trim() !== '') {
      const previousEndMs = segments.at(-1)?.endMs ?? 0;
      const endMs = Math.max(timeMs - TEXT_LAG_MS, previousEndMs + 1);
      const startMs = Math.max(endMs - MAX_SEGMENT_DURATION_MS, previousEndMs);
      segments.push({text: addedText, startMs, endMs});
    }
    previousText = isFinal ? '' : text;
  }
  return segments;
}

/** Speeds up `segments` so that they end within `durationMs`. */
export function fitSpeechSegments(
  segments: SpeechSegment[],
  durationMs: number,
): SpeechSegment[] {
  const ratio = Math.min(1, durationMs / (segments.at(-1)?.endMs ?? 1));
  return segments.map(({text, startMs, endMs}) => ({
    text,
    startMs: startMs * ratio,
    endMs: endMs * ratio,
  }));
}
