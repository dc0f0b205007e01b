import {StyleSheet, View, type ViewProps} from 'react-native';
import {ROOM_CODE_ALPHABET, ROOM_CODE_LENGTH} from '../../../contract/roomCode';
import {useTheme} from '../../context/ThemeContext';
import {RADII} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../common/AppText';
import {LanguageScope} from '../common/LanguageScope';

interface CodeBoxesProps extends ViewProps {
  code: string;
  /** Outlines the box that the next keystroke changes. */
  isFocused?: boolean;
}

/** A room code, left to right in every language, one character in each box. */
export function CodeBoxes({code, isFocused, ...viewProps}: CodeBoxesProps) {
  const theme = useTheme();
  const characters = [...code];
  const activeIndex = Math.min(characters.length, ROOM_CODE_LENGTH - 1);

  function renderBox(index: number) {
    const character = characters[index] ?? '';
    const isInvalid = !ROOM_CODE_ALPHABET.includes(character);
    const {accent, tint} = theme.tones[isInvalid ? 'danger' : 'staff'];
    const isOutlined = isInvalid || (isFocused && index === activeIndex);
    return (
      <View
        key={index}
        style={[
          styles.box,
          {
            backgroundColor: isInvalid ? tint : theme.background,
            borderColor: isOutlined ? accent : theme.border,
          },
        ]}>
        <AppText
          variant="title"
          isCentered
          color={isInvalid ? 'danger' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {character}
        </AppText>
      </View>
    );
  }

  return (
    <LanguageScope language="en" {...viewProps} style={styles.row}>
      {Array.from({length: ROOM_CODE_LENGTH}, (_, index) => renderBox(index))}
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center', gap: 6},
  box: {
    flex: 1,
    maxWidth: 46,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.tile,
  },
});
