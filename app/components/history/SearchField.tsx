import {StyleSheet, View} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {PAGE_MARGIN} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {IconButton} from '../common/IconButton';
import {TextField} from '../common/TextField';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
}

export function SearchField({value, onChange}: SearchFieldProps) {
  const t = useAppTranslation('history');
  return (
    <View style={styles.container}>
      <TextField
        isLabelHidden
        icon="search"
        label={t('search.label')}
        placeholder={t('search.label')}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        accessory={
          value !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              tone="neutral"
              label={t('search.clear')}
              onPress={() => onChange('')}
              style={styles.clear}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: PAGE_MARGIN, paddingVertical: 4},
  clear: {marginEnd: -12},
});
