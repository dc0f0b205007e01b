import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme/colors';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  variant?: 'filled' | 'tinted' | 'plain';
  size?: number;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  tone = 'staff',
  variant = 'tinted',
  size = MIN_TOUCH_SIZE,
  isLoading = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const activeTone = touchableProps.disabled ? 'neutral' : tone;
  const {accent, tint} = useTheme().tones[activeTone];
  const isFilled = variant === 'filled';
  const color = isFilled ? 'accentForeground' : activeTone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      {...touchableProps}
      style={[
        styles.button,
        {width: size, height: size, borderRadius: size / 2},
        variant !== 'plain' && {backgroundColor: isFilled ? accent : tint},
        style,
      ]}>
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={size / 2} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
