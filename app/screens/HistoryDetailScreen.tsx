import {useState} from 'react';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {DeleteSheet} from '../components/history/DeleteSheet';
import {LoadingState} from '../components/history/LoadingState';
import {RenameSheet} from '../components/history/RenameSheet';
import {TranscriptView} from '../components/history/TranscriptView';
import {useAppTranslation} from '../hooks/useAppTranslation';
import {useHistoryFormatters} from '../hooks/useHistoryFormatters';
import {useTranscript} from '../hooks/useTranscript';
import type {ScreenProps} from '../navigation/types';
import {useAppSelector} from '../redux/hooks';

export function HistoryDetailScreen({
  navigation,
  route,
}: ScreenProps<'HistoryDetail'>) {
  const {conversationId, turnId} = route.params;
  const t = useAppTranslation('history');
  const tCommon = useAppTranslation('common');
  const {formatLanguages} = useHistoryFormatters();
  const query = useAppSelector(state => state.history.list.query.text);
  const {status, transcript, loadTranscript, saveTitle} =
    useTranscript(conversationId);
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  if (!transcript) {
    return (
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader title={status === 'loading' ? '' : t('detail.title')} />
        }>
        {status === 'loading' && <LoadingState />}
        {status === 'notFound' && (
          <EmptyState icon="chatbubbles-outline" title={t('detail.notFound')}>
            <Button
              variant="tinted"
              label={t('detail.backToHistory')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        )}
        {status === 'failed' && (
          <EmptyState
            icon="alert-circle-outline"
            tone="warning"
            title={t('detail.loadFailed')}
            message={t('loadFailed.message')}>
            <Button
              variant="tinted"
              label={tCommon('retry')}
              onPress={loadTranscript}
            />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const {conversation} = transcript;
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={conversation.title ?? formatLanguages(conversation)}
          action={
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('delete.conversation')}
              onPress={() => setOpenSheet('delete')}
            />
          }
        />
      }>
      <TranscriptView
        transcript={transcript}
        searchTurnId={turnId}
        query={query}
        onRename={() => setOpenSheet('rename')}
      />
      {openSheet === 'rename' && (
        <RenameSheet
          initialTitle={conversation.title ?? ''}
          onSave={saveTitle}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteSheet
          target={{kind: 'one', conversation}}
          onDeleted={() => {
            closeSheet();
            navigation.goBack();
          }}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}
