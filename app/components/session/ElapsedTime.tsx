import {StyleSheet, View} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../redux/hooks';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {formatClock} from '../../utils/formatClock';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

export function ElapsedTime() {
  const t = useAppTranslation('session');
  const now = useNow(1000);
  const startedAt =
    useAppSelector(state => state.session.conversation?.startedAt) ?? now;
  const time = formatClock(now - startedAt, 2);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('bar.elapsed', {time})}
      style={styles.timer}>
      <Icon name="time-outline" size={16} color="textMuted" />
      <AppText
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.time}>
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {flexDirection: 'row', alignItems: 'center', gap: 5},
  time: {fontVariant: ['tabular-nums']},
});
