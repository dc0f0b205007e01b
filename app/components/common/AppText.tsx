import {StyleSheet, Text, type TextProps} from 'react-native';
import {getLanguage} from '../../../contract/languages';
import {useInterfaceLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {
  getLineHeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../theme/typography';
import {type ColorName, getColor} from '../../theme/colors';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's size. The line height follows it. */
  fontSize?: number;
  /** The text's language, when it is not the interface language. It does not change the alignment. */
  language?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  fontSize = TEXT_VARIANTS[variant].fontSize,
  language,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  const interfaceLanguage = useInterfaceLanguage();
  const {code} = language ? getLanguage(language) : interfaceLanguage;
  // With a fixed line height, a rounding error can make iOS shrink the text to 4 points.
  const lineHeight = textProps.adjustsFontSizeToFit
    ? undefined
    : getLineHeight(fontSize, code);
  return (
    <Text
      accessibilityLanguage={code}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        isCentered ? styles.centered : styles.startAligned,
        {
          color: getColor(theme, color),
          fontSize,
          lineHeight,
          writingDirection: interfaceLanguage.direction,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, minWidth: 0, maxWidth: '100%'},
  // Both platforms mirror `left` in a right-to-left layout. On iOS, `auto` follows the phone's language.
  startAligned: {textAlign: 'left'},
  centered: {textAlign: 'center'},
});
