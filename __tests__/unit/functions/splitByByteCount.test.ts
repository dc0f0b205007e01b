import fc from 'fast-check';
import {splitByByteCount} from '../../../functions/src/providers/splitByByteCount';

const anyText = fc.string({unit: 'grapheme', maxLength: 200, size: 'max'});
const anyMaxByteCount = fc.integer({min: 4, max: 100});

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

test('a text within the limit stays whole', () => {
  expect(splitByByteCount('Sit down. Breathe in.', 100)).toEqual([
    'Sit down. Breathe in.',
  ]);
});

test('a text is split between sentences where they fit', () => {
  expect(splitByByteCount('Sit down. Breathe in slowly.', 20)).toEqual([
    'Sit down. ',
    'Breathe in slowly.',
  ]);
});

test('a long sentence is split between words, keeping a decimal number whole', () => {
  expect(splitByByteCount('Take about 2.5 mg', 12)).toEqual([
    'Take about ',
    '2.5 mg',
  ]);
});

test('no chunk exceeds maxByteCount', () => {
  fc.assert(
    fc.property(anyText, anyMaxByteCount, (text, maxByteCount) => {
      for (const chunk of splitByByteCount(text, maxByteCount)) {
        expect(Buffer.byteLength(chunk)).toBeLessThanOrEqual(maxByteCount);
      }
    }),
    {seed: 1},
  );
});

test('the chunks lose and repeat no character', () => {
  fc.assert(
    fc.property(anyText, anyMaxByteCount, (text, maxByteCount) => {
      const joinedText = splitByByteCount(text, maxByteCount).join('');
      expect(removeWhitespace(joinedText)).toBe(removeWhitespace(text));
    }),
    {seed: 1},
  );
});
