import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import type {RootState} from '../../redux/rootReducer';
import {Chip} from '../common/Chip';

/** The largest text scale at which the chip and End fit side by side on the narrowest phone. */
export const ROOM_BAR_FONT_SCALE = 1.1;

const APPEARANCES = {
  connected: {tone: 'success', icon: 'checkmark-circle'},
  reconnecting: {tone: 'warning', icon: 'sync'},
  lost: {tone: 'danger', icon: 'cloud-offline-outline'},
  partnerLeft: {tone: 'neutral', icon: 'exit-outline'},
} as const;

function selectChipStatus({
  session: {room, connection},
}: RootState): keyof typeof APPEARANCES {
  // A late heartbeat says nothing about the partner while this phone is the one that is offline.
  const hasPartnerLeft =
    room?.partner === 'left' ||
    (room?.partner === 'absent' && connection === 'connected');
  return hasPartnerLeft ? 'partnerLeft' : connection;
}

export function RoomStatusChip() {
  const t = useAppTranslation('session');
  const status = useAppSelector(selectChipStatus);
  return (
    <Chip
      testID="room-status"
      {...APPEARANCES[status]}
      label={t(`bar.${status}`)}
      maxFontSizeMultiplier={ROOM_BAR_FONT_SCALE}
    />
  );
}
