import {StyleSheet, View} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useFormatters} from '../../hooks/useFormatters';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

export function StorageNote({audioSizeBytes}: {audioSizeBytes: number}) {
  const t = useAppTranslation('history');
  const {formatSize} = useFormatters();
  return (
    <View style={styles.note}>
      <Icon name="lock-closed" size={14} color="textMuted" />
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {audioSizeBytes > 0
          ? t('storageWithAudio', {size: formatSize(audioSizeBytes)})
          : t('storage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
