import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useNow} from '../../hooks/useNow';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {HostedRoomState} from '../../types/rooms';
import {formatClock} from '../../utils/formatClock';
import {Banner} from '../common/Banner';
import {Chip} from '../common/Chip';

function Countdown({expiresAt}: {expiresAt: number}) {
  const t = useAppTranslation('rooms');
  const time = formatClock(expiresAt - useNow(1000));
  useAnnouncement(t('host.waiting'));
  return (
    <Chip
      tone="warning"
      icon="time-outline"
      label={t('host.waitingWithTime', {time})}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.chip}
    />
  );
}

interface WaitingStatusProps {
  state: HostedRoomState;
  onRetryConnection(): void;
}

export function WaitingStatus({state, onRetryConnection}: WaitingStatusProps) {
  const t = useAppTranslation('rooms');
  const tSession = useAppTranslation('session');
  const tCommon = useAppTranslation('common');

  if (state.status !== 'waiting') {
    return (
      <Chip
        tone="neutral"
        label={
          state.status === 'joined'
            ? tSession('bar.connected')
            : t('host.creating')
        }
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.chip}
      />
    );
  }
  switch (state.connection) {
    case 'connected':
      return <Countdown expiresAt={state.expiresAt} />;
    case 'reconnecting':
      return (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          message={tSession('status.reconnecting')}
        />
      );
    case 'lost':
      return (
        <Banner
          tone="danger"
          icon="cloud-offline-outline"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          message={tSession('status.lost')}
          actions={[{label: tCommon('retry'), onPress: onRetryConnection}]}
        />
      );
  }
}

const styles = StyleSheet.create({
  chip: {alignSelf: 'center', marginBottom: 4},
});
