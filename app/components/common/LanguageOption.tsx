import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme/colors';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface LanguageOptionProps {
  /** The language that `name` is written in. */
  language: string;
  name: string;
  description?: string;
  isSelected: boolean;
  tone?: Tone;
  onPress(): void;
}

/** One row of a language list. Its parent has the `radiogroup` role. */
export function LanguageOption({
  language,
  name,
  description,
  isSelected,
  tone = 'staff',
  onPress,
}: LanguageOptionProps) {
  const {tint} = useTheme().tones[tone];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && {backgroundColor: tint}]}>
      <View style={styles.labels}>
        <AppText variant="header" language={language}>
          {name}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark-circle" size={26} color={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  labels: {flex: 1},
});
