import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {MIN_TOUCH_SIZE, PAGE_MARGIN} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** A control at the end of the header. */
  action?: ReactNode;
}

export function ScreenHeader({title, action}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const t = useAppTranslation('common');
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon="chevron-back"
          label={t('back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        role="heading"
        variant="header"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.side, styles.endSide]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 8,
  },
  side: {flex: 1, minWidth: MIN_TOUCH_SIZE},
  endSide: {alignItems: 'flex-end'},
  title: {maxWidth: '70%'},
});
