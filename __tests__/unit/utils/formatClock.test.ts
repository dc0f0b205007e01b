import {formatClock} from '../../../app/utils/formatClock';

test.each([
  [-500, '0:00'],
  [59_999, '0:59'],
  [134_000, '2:14'],
  [3_725_000, '1:02:05'],
])('%d ms is %s', (durationMs, expectedText) => {
  expect(formatClock(durationMs)).toBe(expectedText);
});
