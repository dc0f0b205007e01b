import {useSessionView} from '../../context/SessionContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../redux/hooks';
import {selectTurnIds} from '../../redux/turnSelectors';
import type {AudioUsage, EndChoice} from '../../types/conversation';
import {Banner} from '../common/Banner';
import {SaveSheet} from './SaveSheet';

interface EndSheetProps {
  audio: AudioUsage;
  onChoose(choice: EndChoice): Promise<void>;
  onKeepTalking(): void;
}

export function EndSheet(props: EndSheetProps) {
  const t = useAppTranslation('session');
  const {langA, langB} = useSessionView();
  const {formatTurnCount, formatDuration, formatLanguagePair} = useFormatters();
  const now = useNow(60_000);
  const startedAt = useAppSelector(
    state => state.session.conversation?.startedAt,
  );
  const turnCount = useAppSelector(state => selectTurnIds(state).length);
  const isRoomUnreachable = useAppSelector(
    ({session: {room, connection}}) =>
      room !== null && room.partner !== 'left' && connection !== 'connected',
  );
  if (startedAt === undefined) {
    return null;
  }
  const summary = [
    formatTurnCount(turnCount),
    formatDuration(now - startedAt),
    formatLanguagePair(langA, langB),
  ];
  return (
    <SaveSheet
      {...props}
      testID="end-sheet"
      title={t('end.title')}
      description={summary.join(' · ')}>
      {isRoomUnreachable && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('end.roomOffline')}
        />
      )}
    </SaveSheet>
  );
}
