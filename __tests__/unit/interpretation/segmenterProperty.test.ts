import fc from 'fast-check';
import type {RecognitionResult} from '../../../app/services/interfaces/audio';
import {createTestSegmenter} from './testSegmenter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const RUN_OPTIONS = {seed: 20_270_110, numRuns: 300};

/** The vocabularies are small, and hold words that begin with other words, to provoke false matches. */
const LANGUAGES = [
  {
    tag: 'en',
    separator: ' ',
    period: '.',
    words: ['no', 'not', 'a', 'arm', '1', '15', '1.5', "can't"],
  },
  {
    tag: 'ko',
    separator: ' ',
    period: '.',
    words: ['네', '약', '약을', '두', '두통', '2알'],
  },
  {
    tag: 'ar',
    separator: ' ',
    period: '،',
    words: ['لا', 'لان', 'ألم', 'يوميًا', '١٥'],
  },
  {
    tag: 'zh',
    separator: '',
    period: '。',
    words: ['不', '不是', '头', '头疼', '两片', '1.5片'],
  },
  {
    tag: 'ja',
    separator: '',
    period: '。',
    words: ['は', 'はい', '薬', '痛い', 'アレルギー'],
  },
  {
    tag: 'th',
    separator: '',
    period: '',
    words: ['ไม่', 'ไม่มี', 'ยา', 'ปวด', 'น้ำ'],
  },
];

type Language = (typeof LANGUAGES)[number];

interface RecognizerPattern {
  name: string;
  hasSegmentFinals: boolean;
  /** What follows `stop()`. */
  lastResults: ('final' | 'emptyFinal' | 'none')[];
  /** Android 12 restarts after each final, and a restarted recognition begins with an empty partial. */
  startsSegmentEmpty?: boolean;
  /** iOS 18 puts a space before every segment but the first. */
  segmentPrefix?: string;
}

const PATTERNS: RecognizerPattern[] = [
  {
    name: 'Android 12',
    hasSegmentFinals: true,
    lastResults: ['final', 'none'],
    startsSegmentEmpty: true,
  },
  {name: 'Android 13+', hasSegmentFinals: true, lastResults: ['final', 'none']},
  {name: 'iOS 17', hasSegmentFinals: false, lastResults: ['final', 'none']},
  {
    name: 'iOS 18+',
    hasSegmentFinals: true,
    lastResults: ['final', 'emptyFinal'],
    segmentPrefix: ' ',
  },
];

function createPressArbitrary(
  language: Language,
  pattern: RecognizerPattern,
  canMishear: boolean,
) {
  const word = fc.constantFrom(...language.words);
  const spokenWord = fc.record({
    word,
    /** Reported in the partial results, until the segment's final result. */
    misheardWord: canMishear ? fc.option(word, {freq: 2}) : fc.constant(null),
    gapMs: fc.oneof(
      fc.integer({min: 0, max: 799}),
      fc.integer({min: 790, max: 2000}),
    ),
    endsSegment: fc.boolean(),
    finalDelayMs: fc.integer({min: 0, max: 1200}),
  });
  return fc.record({
    words: fc.array(spokenWord, {minLength: 1, maxLength: 20, size: 'max'}),
    lastResult: fc.constantFrom(...pattern.lastResults),
  });
}

type Press =
  ReturnType<typeof createPressArbitrary> extends fc.Arbitrary<infer Value>
    ? Value
    : never;

/** Plays `press` into a segmenter. `expectedWords` is the recognizer's last result for every word. */
function playPress(
  press: Press,
  language: Language,
  pattern: RecognizerPattern,
) {
  const {segmenter, output} = createTestSegmenter();
  const expectedWords: string[] = [];
  let segment: Press['words'] = [];

  const getPartialWords = () =>
    segment.map(({word, misheardWord}) => misheardWord ?? word);

  function emitResult({text, isFinal}: RecognitionResult): void {
    const prefix =
      expectedWords.length > 0 ? (pattern.segmentPrefix ?? '') : '';
    segmenter.addResult({text: prefix + text, isFinal});
  }

  function emitFinal(): void {
    const words = segment.map(({word}) => word);
    const text = words.join(language.separator);
    emitResult({
      text: text.charAt(0).toUpperCase() + text.slice(1) + language.period,
      isFinal: true,
    });
    expectedWords.push(...words);
    segment = [];
  }

  for (const spokenWord of press.words) {
    if (segment.length === 0 && pattern.startsSegmentEmpty) {
      emitResult({text: '', isFinal: false});
    }
    jest.advanceTimersByTime(spokenWord.gapMs);
    segment.push(spokenWord);
    emitResult({
      text: getPartialWords().join(language.separator),
      isFinal: false,
    });
    jest.advanceTimersByTime(spokenWord.finalDelayMs);
    if (spokenWord.endsSegment && pattern.hasSegmentFinals) {
      emitFinal();
    }
  }
  segmenter.releaseMic();
  if (press.lastResult === 'final') {
    emitFinal();
  } else if (press.lastResult === 'emptyFinal') {
    emitResult({text: '', isFinal: true});
  }
  segmenter.finishSentence();
  return {...output, expectedWords: [...expectedWords, ...getPartialWords()]};
}

/** Removes what the comparison may ignore: case, the period after a segment, and spaces where words have none. */
function normalizeSentences(
  sentences: string[],
  {separator}: Language,
): string {
  return sentences
    .join(' ')
    .toLowerCase()
    .replace(/[.،。](?=\s|$)/g, '')
    .replace(/\s+/g, separator);
}

describe.each(PATTERNS)('$name', pattern => {
  test.each(LANGUAGES)('loses and repeats no word in $tag', language => {
    const property = fc.property(
      createPressArbitrary(language, pattern, true),
      press => {
        const {sentences, expectedWords} = playPress(press, language, pattern);

        expect(normalizeSentences(sentences, language)).toBe(
          expectedWords.join(language.separator),
        );
      },
    );

    fc.assert(property, RUN_OPTIONS);
  });

  test.each(LANGUAGES)(
    'corrects nothing in $tag when no word changes',
    language => {
      const property = fc.property(
        createPressArbitrary(language, pattern, false),
        press => {
          expect(playPress(press, language, pattern).correctionCount).toBe(0);
        },
      );

      fc.assert(property, RUN_OPTIONS);
    },
  );
});
