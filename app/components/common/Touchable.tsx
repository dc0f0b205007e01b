import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {useInterfaceLanguage} from '../../context/LanguageContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the interface language, and feedback while pressed. */
export function Touchable({style, ...pressableProps}: TouchableProps) {
  return (
    <Pressable
      role="button"
      accessibilityLanguage={useInterfaceLanguage().code}
      {...pressableProps}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
});
