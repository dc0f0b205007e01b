import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {type ColorName, getColor} from '../../theme/colors';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({color = 'staff', size = 'small'}: SpinnerProps) {
  const t = useAppTranslation('common');
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={getColor(useTheme(), color)}
      size={size}
    />
  );
}
