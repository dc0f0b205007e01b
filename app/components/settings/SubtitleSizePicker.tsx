import {StyleSheet, View} from 'react-native';
import {useInterfaceLanguage} from '../../context/LanguageContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {SUBTITLE_SIZES, type SubtitleSize} from '../../types/settings';
import {SegmentedControl} from '../common/SegmentedControl';
import {Subtitle} from '../session/Subtitle';

interface SubtitleSizePickerProps {
  value: SubtitleSize;
  onChange(size: SubtitleSize): void;
}

export function SubtitleSizePicker({value, onChange}: SubtitleSizePickerProps) {
  const t = useAppTranslation('account');
  const tSession = useAppTranslation('session');
  // The control comes first, so that it stays under the finger while the sample changes height.
  return (
    <View style={styles.picker}>
      <SegmentedControl
        isStretched
        label={t('settings.subtitleSize')}
        segments={SUBTITLE_SIZES.map(size => ({
          value: size,
          label: 'A',
          accessibilityLabel: t('settings.subtitleSizeStep', {size}),
          fontSize: 9 + size * 3,
        }))}
        value={value}
        onChange={onChange}
      />
      <Subtitle
        isCentered
        emphasis="latest"
        language={useInterfaceLanguage().tag}
        text={tSession('sample')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: 10, paddingHorizontal: 16, paddingVertical: 12},
});
