/** Stored search text records this value. Increment it whenever the output of `foldText` changes. */
export const FOLDING_VERSION = 1;

export interface TextRange {
  start: number;
  end: number;
}

/**
 * Latin, Greek and Cyrillic accents, Arabic vowel marks and tatweel. The marks of Thai, Devanagari,
 * Bengali, Burmese, Khmer and Japanese are absent, because they change the letter.
 */
const IGNORABLE_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g;
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Arabic-Indic and Persian digits. The low four bits of each code point are its value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** The decomposed forms of й and ї, which are letters of their own. */
const CYRILLIC_LETTERS = /\u0438\u0306|\u0456\u0308/g;

/** Variants that Unicode does not decompose, and that readers treat as one character. */
const EQUIVALENTS: Record<string, string> = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʻ: "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '\u0629': '\u0647', // teh marbuta: heh
  '\u0649': '\u064a', // alef maksura: yeh
  '\u0671': '\u0627', // alef wasla: alef
  '\u06a9': '\u0643', // Persian kaf: Arabic kaf
  '\u06cc': '\u064a', // Persian yeh: Arabic yeh
};
const VARIANTS = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

/** Removes differences of case, diacritics, width and spacing. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(CYRILLIC_LETTERS, letter => letter.normalize('NFC'))
    .replace(IGNORABLE_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(VARIANTS, variant => EQUIVALENTS[variant])
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, ' ')
    .normalize('NFC');
}

export function foldQuery(query: string): string {
  return foldText(query).trim();
}

/** Returns the length of the longest prefix of `text` that folds to at most `foldedOffset` code units. */
function findSourceOffset(text: string, foldedOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).length <= foldedOffset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns the range of the first match within the unfolded `text`. */
export function findMatchRange(text: string, query: string): TextRange | null {
  const foldedQuery = foldQuery(query);
  const index = foldedQuery ? foldText(text).indexOf(foldedQuery) : -1;
  if (index === -1) {
    return null;
  }
  const start = findSourceOffset(text, index);
  const end = findSourceOffset(text, index + foldedQuery.length);
  // A query can end inside one character's expansion, such as "s" within "ß".
  return {start, end: Math.max(end, start + 1)};
}

/** Code units kept before a match. Few enough that the match stays visible in two short lines. */
const EXCERPT_LEAD_LENGTH = 20;

/** Drops the start of `text` when the match lies far from it. Cuts at a space, or else at the match. */
export function createExcerpt(text: string, query: string): string {
  const matchStart = findMatchRange(text, query)?.start ?? 0;
  if (matchStart <= EXCERPT_LEAD_LENGTH) {
    return text;
  }
  const wordStart = text.indexOf(' ', matchStart - EXCERPT_LEAD_LENGTH) + 1;
  return `…${text.slice(Math.min(wordStart || matchStart, matchStart))}`;
}
