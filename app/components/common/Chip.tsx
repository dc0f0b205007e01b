import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A status label. `PillButton` is its pressable counterpart. */
export function Chip({
  label,
  tone = 'staff',
  icon,
  maxFontSizeMultiplier,
  style,
  testID,
}: ChipProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View testID={testID} style={[styles.chip, {backgroundColor}, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText
        variant="captionMedium"
        color={tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
});
