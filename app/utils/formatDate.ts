import type {LanguageCode} from '../../contract/languages';

const DATE_FORMATS = {
  time: {hour: 'numeric', minute: '2-digit'},
  dayOfThisYear: {weekday: 'short', month: 'long', day: 'numeric'},
  dayOfOtherYear: {year: 'numeric', month: 'long', day: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Hermes creates a native formatter for each instance, which is too slow for every list row. */
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  time: number,
  format: keyof typeof DATE_FORMATS,
  code: LanguageCode,
): string {
  // A formatter keeps the time zone in which it was created.
  const key = `${code}/${format}/${new Date().getTimezoneOffset()}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(`${code}-u-nu-latn`, DATE_FORMATS[format]);
  formatters.set(key, formatter);
  return formatter.format(time);
}
