import {useAppSelector} from '../../redux/hooks';
import {SUBTITLE_FONT_SIZES} from '../../theme/typography';
import type {AppTextProps} from '../common/AppText';
import {SentenceText} from '../common/SentenceText';

const MIN_FONT_SIZE = 15;

const EMPHASES = {
  latest: {sizeRatio: 1, variant: 'title', color: 'text'},
  older: {sizeRatio: 0.66, variant: 'body', color: 'textMuted'},
  own: {sizeRatio: 0.62, variant: 'body', color: 'text'},
  partial: {sizeRatio: 0.72, variant: 'bodyMedium', color: 'text'},
} as const;

interface SubtitleProps extends AppTextProps {
  text: string;
  language: string;
  emphasis: keyof typeof EMPHASES;
  scale?: number;
}

/** A sentence at the subtitle size setting. The system text size multiplies it. */
export function Subtitle({emphasis, scale = 1, ...textProps}: SubtitleProps) {
  const baseSize = useAppSelector(
    state => SUBTITLE_FONT_SIZES[state.settings.subtitleSize],
  );
  const {sizeRatio, variant, color} = EMPHASES[emphasis];
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.round(baseSize * sizeRatio * scale),
  );
  return (
    <SentenceText
      variant={variant}
      color={color}
      fontSize={fontSize}
      {...textProps}
    />
  );
}
