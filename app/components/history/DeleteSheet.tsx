import {useState} from 'react';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useHistoryFormatters} from '../../hooks/useHistoryFormatters';
import {useToast} from '../../hooks/useToast';
import {useAppDispatch} from '../../redux/hooks';
import {
  deleteAllConversations,
  deleteConversation,
} from '../../redux/thunks/historyThunks';
import type {ConversationRef} from '../../types/history';
import {ConfirmSheet} from '../common/ConfirmSheet';

export type DeleteTarget =
  | {kind: 'one'; conversation: ConversationRef}
  | {kind: 'all'; conversationCount: number};

interface DeleteSheetProps {
  target: DeleteTarget;
  onDeleted(): void;
  onCancel(): void;
}

/** Confirms and runs a deletion. It stays open when the deletion fails. */
export function DeleteSheet({target, onDeleted, onCancel}: DeleteSheetProps) {
  const dispatch = useAppDispatch();
  const t = useAppTranslation('history');
  const {formatDayAndTime} = useHistoryFormatters();
  const showToast = useToast();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const section = target.kind === 'all' ? 'deleteAll' : 'delete';

  async function confirmDeletion() {
    setStatus('deleting');
    try {
      await dispatch(
        target.kind === 'all'
          ? deleteAllConversations()
          : deleteConversation(target.conversation),
      );
    } catch {
      setStatus('failed');
      return;
    }
    showToast('success', t(`${section}.done`));
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t(`${section}.title`)}
      message={
        target.kind === 'all'
          ? t('deleteAll.message', {count: target.conversationCount})
          : `${formatDayAndTime(target.conversation.startedAt)}\n${t('delete.message')}`
      }
      confirmLabel={t(`${section}.action`)}
      errorMessage={status === 'failed' ? t('delete.failed') : undefined}
      isLoading={status === 'deleting'}
      onConfirm={confirmDeletion}
      onCancel={() => status !== 'deleting' && onCancel()}
    />
  );
}
