import type {TextStyle} from 'react-native';
import type {LanguageCode} from '../../contract/languages';
import type {SubtitleSize} from '../types/settings';

export const TEXT_VARIANTS = {
  display: {fontSize: 32, fontWeight: '700'},
  title: {fontSize: 24, fontWeight: '700'},
  header: {fontSize: 20, fontWeight: '700'},
  button: {fontSize: 17, fontWeight: '700'},
  bodyStrong: {fontSize: 16, fontWeight: '700'},
  bodyMedium: {fontSize: 16, fontWeight: '500'},
  body: {fontSize: 16, fontWeight: '400'},
  label: {fontSize: 14, fontWeight: '500'},
  secondary: {fontSize: 14, fontWeight: '400'},
  captionMedium: {fontSize: 13, fontWeight: '500'},
  caption: {fontSize: 13, fontWeight: '400'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SUBTITLE_FONT_SIZES: Record<SubtitleSize, number> = {
  1: 20,
  2: 24,
  3: 28,
  4: 34,
  5: 42,
};

/** The largest system text scale for labels of controls that must not push content off screen. */
export const COMPACT_FONT_SCALE = 1.3;

const DEFAULT_LINE_HEIGHT_RATIO = 1.3;

/** Scripts whose marks stack above and below the line are clipped at the default ratio. */
const LINE_HEIGHT_RATIOS: Partial<Record<LanguageCode, number>> = {
  ar: 1.55,
  fa: 1.55,
  ur: 1.9,
  hi: 1.55,
  ne: 1.55,
  bn: 1.55,
  th: 1.55,
  km: 1.75,
  my: 1.9,
};

export function getLineHeight(fontSize: number, code: LanguageCode): number {
  return Math.round(
    fontSize * (LINE_HEIGHT_RATIOS[code] ?? DEFAULT_LINE_HEIGHT_RATIO),
  );
}
