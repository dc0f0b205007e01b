import {useAppTranslation} from '../../hooks/useAppTranslation';
import {ConfirmSheet} from '../common/ConfirmSheet';

interface CloseRoomSheetProps {
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a deep link leaves a waiting room. */
export function CloseRoomSheet(props: CloseRoomSheetProps) {
  const t = useAppTranslation('rooms');
  return (
    <ConfirmSheet
      title={t('link.closeRoomTitle')}
      message={t('link.closeRoomMessage')}
      confirmLabel={t('link.closeRoom')}
      cancelLabel={t('link.keepWaiting')}
      {...props}
    />
  );
}
