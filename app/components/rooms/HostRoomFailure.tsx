import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

const APPEARANCES = {
  expired: {icon: 'hourglass-outline', tone: 'warning'},
  offline: {icon: 'cloud-offline-outline', tone: 'warning'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
} as const;

interface HostRoomFailureProps {
  cause: keyof typeof APPEARANCES;
  onCreateRoom(): void;
  onUseOnePhone(): void;
}

export function HostRoomFailure({
  cause,
  onCreateRoom,
  onUseOnePhone,
}: HostRoomFailureProps) {
  const t = useAppTranslation('rooms');
  const tCommon = useAppTranslation('common');
  const title = t(`host.${cause}Title`);
  useAnnouncement(title);
  return (
    <EmptyState
      {...APPEARANCES[cause]}
      title={title}
      message={t(`host.${cause}Message`)}>
      <Button
        icon="refresh"
        label={cause === 'expired' ? t('host.newRoom') : tCommon('retry')}
        onPress={onCreateRoom}
      />
      {cause !== 'offline' && (
        <Button
          variant="tinted"
          label={t('host.onePhoneDescription')}
          onPress={onUseOnePhone}
        />
      )}
    </EmptyState>
  );
}
