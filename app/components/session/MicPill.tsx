import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme/colors';
import {NARROW_WIDTH, RADII} from '../../theme/metrics';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';

const SIZES = {
  regular: {
    iconSize: 24,
    fontSize: 16,
    shape: {flexDirection: 'row', minHeight: 64, gap: 8, paddingHorizontal: 14},
  },
  // The label goes beneath the icon, where it has the pill's full width.
  narrow: {
    iconSize: 20,
    fontSize: 13,
    shape: {minHeight: 56, paddingHorizontal: 8, paddingVertical: 2},
  },
  preview: {
    iconSize: 16,
    fontSize: 13,
    shape: {flexDirection: 'row', minHeight: 34, gap: 6, paddingHorizontal: 16},
  },
} as const;

interface MicPillProps {
  tone: Tone;
  label: string;
  /** The label's language, when it is not the interface language. */
  language?: string;
  icon?: IconName;
  /** Shown instead of `icon`. */
  indicator?: ReactNode;
  isMuted?: boolean;
  isPreview?: boolean;
}

/** The shape of a mic button, without its behavior. */
export function MicPill({
  tone,
  label,
  language,
  icon,
  indicator,
  isMuted,
  isPreview,
}: MicPillProps) {
  const {accent, tint} = useTheme().tones[tone];
  const buttonSize =
    useWindowDimensions().width < NARROW_WIDTH ? 'narrow' : 'regular';
  const {iconSize, fontSize, shape} = SIZES[isPreview ? 'preview' : buttonSize];
  const color = isMuted ? tone : 'accentForeground';
  return (
    <View
      style={[styles.pill, shape, {backgroundColor: isMuted ? tint : accent}]}>
      {indicator ??
        (icon && <Icon name={icon} size={iconSize} color={color} />)}
      <AppText
        isCentered
        adjustsFontSizeToFit
        numberOfLines={2}
        variant="button"
        fontSize={fontSize}
        color={color}
        language={language}
        selectable={false}
        maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
