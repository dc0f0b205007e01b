import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {PAGE_MARGIN} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {Logo} from '../common/Logo';

export function HomeHeader({institutionName}: {institutionName: string}) {
  const navigation = useNavigation();
  const t = useAppTranslation('account');
  return (
    <View style={styles.header}>
      <Logo size={44} />
      <View style={styles.labels}>
        <AppText
          role="heading"
          variant="header"
          language="en"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Maju
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {institutionName}
        </AppText>
      </View>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 8,
  },
  labels: {flex: 1},
});
