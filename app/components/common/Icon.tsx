import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {StyleSheet} from 'react-native';
import {useInterfaceLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {type ColorName, getColor} from '../../theme/colors';

export type IconName = IoniconsIconName;

/** Icons that point along the reading direction. */
const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-forward',
  'chevron-back',
  'chevron-forward',
  'log-out-outline',
  'send',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({name, size = 20, color = 'text'}: IconProps) {
  const theme = useTheme();
  const isMirrored =
    useInterfaceLanguage().direction === 'rtl' &&
    DIRECTIONAL_ICONS.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getColor(theme, color)}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
