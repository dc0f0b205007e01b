import {getLanguage} from '../../contract/languages';
import {useInterfaceLanguage} from '../context/LanguageContext';
import {isDisplayLanguage} from '../utils/displayLanguage';
import {useAppTranslation} from './useAppTranslation';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Formats values in the language of the nearest `LanguageScope`. */
export function useFormatters() {
  const {code} = useInterfaceLanguage();
  const t = useAppTranslation('common');
  const tLanguages = useAppTranslation('languages');

  /** Language names exist only in the display languages. Other readers get the native name. */
  function formatLanguageName(tag: string): string {
    const language = getLanguage(tag);
    return isDisplayLanguage(code)
      ? tLanguages(language.code)
      : language.nativeName;
  }

  return {
    formatLanguageName,
    formatLanguagePair: (firstTag: string, secondTag: string) =>
      t('languagePair', {
        first: formatLanguageName(firstTag),
        second: formatLanguageName(secondTag),
      }),
    formatTurnCount: (count: number) => t('turnCount', {count}),
    formatDuration(durationMs: number): string {
      const seconds = Math.max(1, Math.round(durationMs / 1000));
      const minutes = Math.round(seconds / 60);
      if (seconds < 60) {
        return t('seconds', {seconds});
      }
      return minutes < 60
        ? t('minutes', {minutes})
        : t('hoursAndMinutes', {
            hours: Math.floor(minutes / 60),
            minutes: minutes % 60,
          });
    },
    formatSize(sizeBytes: number): string {
      const megabytes =
        sizeBytes > 0 ? Math.max(0.1, sizeBytes / BYTES_PER_MEGABYTE) : 0;
      return t('megabytes', {
        size: megabytes.toLocaleString(`${code}-u-nu-latn`, {
          maximumFractionDigits: 1,
        }),
      });
    },
  };
}
