import type {Speaker} from '../types/conversation';

export type Tone =
  'staff' | 'visitor' | 'danger' | 'success' | 'warning' | 'neutral';

export interface Theme {
  isDark: boolean;
  background: string;
  card: string;
  text: string;
  textMuted: string;
  border: string;
  /** Text and icons on a tone's `accent`. */
  accentForeground: string;
  backdrop: string;
  cardShadow: string;
  floatingShadow: string;
  /** `accent` has a contrast of at least 4.5 on `tint`, `card`, `background` and both panes. */
  tones: Record<Tone, {accent: string; tint: string}>;
  panes: Record<Speaker, string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  background: '#F6F6F9',
  card: '#FFFFFF',
  text: '#2C2C47',
  textMuted: '#62627C',
  border: '#E6E6F0',
  accentForeground: '#FFFFFF',
  backdrop: 'rgba(18, 18, 42, 0.52)',
  cardShadow: '0 1px 3px rgba(44, 44, 71, 0.08)',
  floatingShadow: '0 6px 20px rgba(44, 44, 71, 0.24)',
  tones: {
    staff: {accent: '#2468C4', tint: '#EAF1FD'},
    visitor: {accent: '#6A3DE8', tint: '#E6DEFD'},
    danger: {accent: '#B3261E', tint: '#FCEAEA'},
    success: {accent: '#1B7040', tint: '#E3F5EA'},
    warning: {accent: '#8A5200', tint: '#FFF1DB'},
    neutral: {accent: '#62627C', tint: '#E6E6F0'},
  },
  panes: {A: '#FFFFFF', B: '#F3EFFE'},
};

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#12122A',
  card: '#23233F',
  text: '#FFFFFF',
  textMuted: '#B0B3C7',
  border: '#32324F',
  accentForeground: '#12122A',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.24)',
  floatingShadow: '0 6px 20px rgba(0, 0, 0, 0.6)',
  tones: {
    staff: {accent: '#7DB3F5', tint: '#1F3358'},
    visitor: {accent: '#B9A2FF', tint: '#352B66'},
    danger: {accent: '#FF9B94', tint: '#46222B'},
    success: {accent: '#7FD8A0', tint: '#17382C'},
    warning: {accent: '#FFC673', tint: '#40301A'},
    neutral: {accent: '#B0B3C7', tint: '#32324F'},
  },
  panes: {A: '#16213E', B: '#231D45'},
};

/** Colors that are the same in both themes. */
export const FIXED_COLORS = {
  logoStart: '#6A3DE8',
  logoEnd: '#2F86E8',
  white: '#FFFFFF',
  ink: '#1A1A2E',
};

export const SPEAKER_TONES: Record<Speaker, Tone> = {A: 'staff', B: 'visitor'};

/** A foreground color: a text color, or a tone's accent. */
export type ColorName = Tone | 'text' | 'textMuted' | 'accentForeground';

export function getColor(theme: Theme, name: ColorName): string {
  return name === 'text' || name === 'textMuted' || name === 'accentForeground'
    ? theme[name]
    : theme.tones[name].accent;
}
