export const SUBTITLE_SIZES = [1, 2, 3, 4, 5] as const;
export const LAYOUTS = ['splitRotated', 'splitUpright', 'stacked'] as const;
export const MIC_MODES = ['hold', 'toggle'] as const;
export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const DISPLAY_LANGUAGES = [
  'en',
  'ko',
  'es',
  'fr',
  'ar',
  'zh-Hans',
  'ja',
  'vi',
] as const;

export type SubtitleSize = (typeof SUBTITLE_SIZES)[number];
export type Layout = (typeof LAYOUTS)[number];
export type MicMode = (typeof MIC_MODES)[number];
export type ThemeMode = (typeof THEME_MODES)[number];
export type DisplayLanguage = (typeof DISPLAY_LANGUAGES)[number];

export interface LanguagePair {
  mine: string;
  visitor: string;
}

export interface Settings {
  subtitleSize: SubtitleSize;
  layout: Layout;
  micMode: MicMode;
  autoRead: boolean;
  theme: ThemeMode;
  appLanguage: DisplayLanguage | 'system';
  lastPair: LanguagePair | null;
  /** Language tags that this phone's recognizer has refused. */
  languagesWithoutRecognizer: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  subtitleSize: 3,
  layout: 'splitRotated',
  micMode: 'hold',
  autoRead: false,
  theme: 'system',
  appLanguage: 'system',
  lastPair: null,
  languagesWithoutRecognizer: [],
};
