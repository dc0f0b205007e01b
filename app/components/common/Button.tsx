import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Touchable, type TouchableProps} from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  variant?: 'filled' | 'tinted' | 'plain';
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'staff',
  variant = 'filled',
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const activeTone = disabled ? 'neutral' : tone;
  const {accent, tint} = useTheme().tones[activeTone];
  const isFilled = variant === 'filled' && !disabled;
  const color = isFilled ? 'accentForeground' : activeTone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        variant !== 'plain' && {backgroundColor: isFilled ? accent : tint},
        style,
      ]}>
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={22} color={color} />
      )}
      <AppText variant="button" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
});
