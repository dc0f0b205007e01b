import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme/colors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Touchable, type TouchableProps} from './Touchable';

interface PillButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  isFilled?: boolean;
  isLoading?: boolean;
  maxFontSizeMultiplier?: number;
}

export function PillButton({
  label,
  icon,
  tone = 'staff',
  isFilled = false,
  isLoading = false,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}: PillButtonProps) {
  const {accent, tint} = useTheme().tones[tone];
  const color = isFilled ? 'accentForeground' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={2}
      {...touchableProps}
      style={[styles.pill, {backgroundColor: isFilled ? accent : tint}, style]}>
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={17} color={color} />
      )}
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 20,
  },
});
