/** Thai, Myanmar, Khmer, kana and Han, which are written without spaces. */
const UNSPACED =
  '\\u0e00-\\u0e7f\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff';
/** ASCII, Arabic, Persian, Devanagari, Bengali, Thai, Myanmar, Khmer and full-width digits. */
const DIGIT = '[0-9٠-٩۰-۹०-९০-৯๐-๙၀-၉០-៩０-９]';
const LETTER = `[^\\s\\u200b\\p{P}0-9${UNSPACED}]`;

const WORD_PATTERNS = [
  // Punctuation in a number is part of its value: 1.5, 1/2, 10:30, -5, .5, 5%.
  `(?:(?<!\\S)[-.])?${DIGIT}+(?:[-.,:/–٫٬．]${DIGIT}+)*[%％٪]?`,
  // 十 followed by 五 is a different number, not a further word.
  '[〇零一二两兩三四五六七八九十百千万萬点點半]+',
  `(?!\\p{P})[${UNSPACED}]`,
  `${LETTER}+(?:['’]${LETTER}+)*`,
];

const WORD_REGEX = new RegExp(`[¿¡(«“「]*(${WORD_PATTERNS.join('|')})`, 'gu');
const QUESTION_MARK_REGEX = /[?¿？؟]/;

/** The unit in which transcripts are compared. In a script without spaces it is one character. */
export interface Word {
  /** The word without case and surrounding punctuation. */
  key: string;
  /** The offset in the text of the word, or of its opening punctuation. */
  startOffset: number;
  hasQuestionMark: boolean;
}

function createKey(word: string): string {
  // Turkish İ and ı are the capital of i and the lowercase of I.
  return word.replace(/[İı]/g, 'i').replace(/’/g, "'").toLowerCase();
}

export function splitWords(text: string): Word[] {
  const matches = [...text.matchAll(WORD_REGEX)];
  return matches.map((match, index) => ({
    key: createKey(match[1]),
    startOffset: match.index,
    hasQuestionMark: QUESTION_MARK_REGEX.test(
      text.slice(match.index, matches[index + 1]?.index),
    ),
  }));
}

/** Ignores case and punctuation, except a question mark that `previousWords` lacks. */
export function hasSameWords(previousWords: Word[], words: Word[]): boolean {
  const isQuestion = (sentence: Word[]) =>
    sentence.some(word => word.hasQuestionMark);
  return (
    previousWords.length === words.length &&
    previousWords.every((word, index) => word.key === words[index].key) &&
    (isQuestion(previousWords) || !isQuestion(words))
  );
}
