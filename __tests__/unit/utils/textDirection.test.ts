import {getDirectionMark} from '../../../app/utils/textDirection';

test.each([
  ['B12 مرة يوميًا.', 'rtl', '\u200F'],
  ['15 مرة', 'rtl', ''],
  ['محمد is here', 'ltr', '\u200E'],
  ['Hello', 'ltr', ''],
] as const)('"%s" as %s needs the mark %j', (text, direction, expectedMark) => {
  expect(getDirectionMark(text, direction)).toBe(expectedMark);
});
