import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';

interface MicPillProps {
  tone: Tone;
  label: string;
  /** The label's language, when it is not the interface language. */
  language?: string;
  icon?: IconName;
  /** Shown instead of `icon`. */
  indicator?: ReactNode;
  isMuted?: boolean;
  isCompact?: boolean;
}

/** The shape of a mic button, without its behaviour. */
export function MicPill({
  tone,
  label,
  language,
  icon,
  indicator,
  isMuted,
  isCompact,
}: MicPillProps) {
  const {accent, tint} = useTheme().tones[tone];
  const color = isMuted ? tone : 'accentForeground';
  return (
    <View
      style={[
        styles.pill,
        isCompact ? styles.compact : styles.regular,
        {backgroundColor: isMuted ? tint : accent},
      ]}>
      {indicator ??
        (icon && <Icon name={icon} size={isCompact ? 16 : 24} color={color} />)}
      <AppText
        isCentered
        variant="button"
        fontSize={isCompact ? 13 : 16}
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
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  regular: {minHeight: 64, gap: 8, paddingHorizontal: 12},
  compact: {minHeight: 34, gap: 6, paddingHorizontal: 16},
});
