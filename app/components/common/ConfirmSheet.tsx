import {useAppTranslation} from '../../hooks/useAppTranslation';
import {Banner} from './Banner';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Shown when the confirmed action has failed. */
  errorMessage?: string;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  errorMessage,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const t = useAppTranslation('common');
  return (
    <BottomSheet title={title} description={message} onClose={onCancel}>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <ButtonRow>
        <Button
          variant="tinted"
          label={cancelLabel ?? t('cancel')}
          onPress={onCancel}
        />
        <Button
          tone="danger"
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
