import type {TextDirection} from '../../contract/languages';

const DIRECTION_MARKS: Record<TextDirection, string> = {
  ltr: '\u200E',
  rtl: '\u200F',
};
const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF]/;

/**
 * Returns the prefix that gives `text` the paragraph direction `direction`, or an empty string.
 * Android takes the direction from the first letter, which is wrong for "B12 مرة يوميًا."
 */
export function getDirectionMark(
  text: string,
  direction: TextDirection,
): string {
  const firstLetter = FIRST_LETTER.exec(text)?.[0] ?? '';
  const detectedDirection = RIGHT_TO_LEFT_LETTER.test(firstLetter)
    ? 'rtl'
    : 'ltr';
  return detectedDirection === direction ? '' : DIRECTION_MARKS[direction];
}
