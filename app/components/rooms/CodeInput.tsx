import {Platform, StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {CodeBoxes} from './CodeBoxes';

interface CodeInputProps {
  code: string;
  isFocused: boolean;
  onFocusChange(isFocused: boolean): void;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** One text input over the six boxes, so that pasting, deleting and screen readers work as in any field. */
export function CodeInput({
  code,
  isFocused,
  onFocusChange,
  onChangeText,
  onSubmit,
}: CodeInputProps) {
  const t = useAppTranslation('rooms');
  const {isDark, card} = useTheme();
  return (
    <View>
      <CodeBoxes aria-hidden code={code} isFocused={isFocused} />
      <TextInput
        aria-label={t('code')}
        value={code}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        // Both open a Latin keyboard without text composition, whatever the phone's language.
        keyboardType={
          Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'
        }
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        allowFontScaling={false}
        // The boxes draw the code, so the input's own text takes the color of the card.
        style={[styles.input, {color: card}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...StyleSheet.absoluteFill,
    // iOS sends no touch to a view whose opacity is 0.01 or less.
    opacity: 0.02,
    // With tiny text at the left edge, a tap on any box puts the caret at the end.
    fontSize: 1,
    textAlign: 'left',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
