import {useCallback, useState} from 'react';
import {Screen} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {ConversationList} from '../components/history/ConversationList';
import {DeleteAllButton} from '../components/history/DeleteAllButton';
import {
  DeleteSheet,
  type DeleteTarget,
} from '../components/history/DeleteSheet';
import {HistoryPlaceholder} from '../components/history/HistoryPlaceholder';
import {SearchField} from '../components/history/SearchField';
import {StorageNote} from '../components/history/StorageNote';
import {useAppTranslation} from '../hooks/useAppTranslation';
import {useHistoryList} from '../hooks/useHistoryList';
import type {ScreenProps} from '../navigation/types';
import {selectHistoryTotals} from '../redux/historySelectors';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {loadMoreHistory, reloadHistory} from '../redux/thunks/historyThunks';
import type {HistoryItem} from '../types/history';

export function HistoryScreen({navigation}: ScreenProps<'History'>) {
  const dispatch = useAppDispatch();
  const t = useAppTranslation('history');
  const [searchText, setSearchText] = useState('');
  const [deleteTarget, setDeleteTarget] = useState<DeleteTarget | null>(null);
  const list = useHistoryList(searchText);
  const {conversationCount = 0, audioSizeBytes = 0} =
    useAppSelector(selectHistoryTotals) ?? {};
  const hasRows = list.items.length > 0;
  const isSearching = searchText !== '';
  // "Delete all" is absent from search results, where it could be read as "delete these".
  const showsAll = conversationCount > 0 && !isSearching;

  const openConversation = useCallback(
    ({id, match}: HistoryItem) =>
      navigation.navigate('HistoryDetail', {
        conversationId: id,
        turnId: match?.turnId,
      }),
    [navigation],
  );
  const requestDeletion = useCallback(
    (conversation: HistoryItem) => setDeleteTarget({kind: 'one', conversation}),
    [],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('title')}
          action={
            showsAll && (
              <DeleteAllButton
                onPress={() =>
                  setDeleteTarget({kind: 'all', conversationCount})
                }
              />
            )
          }
        />
      }
      footer={showsAll && <StorageNote audioSizeBytes={audioSizeBytes} />}>
      {(conversationCount > 0 || isSearching) && (
        <SearchField value={searchText} onChange={setSearchText} />
      )}
      {hasRows ? (
        <ConversationList
          list={list}
          onLoadMore={() => dispatch(loadMoreHistory())}
          onOpen={openConversation}
          onDelete={requestDeletion}
        />
      ) : (
        <HistoryPlaceholder
          list={list}
          onRetry={() => dispatch(reloadHistory())}
          onClearSearch={() => setSearchText('')}
        />
      )}
      {deleteTarget && (
        <DeleteSheet
          target={deleteTarget}
          onDeleted={() => setDeleteTarget(null)}
          onCancel={() => setDeleteTarget(null)}
        />
      )}
    </Screen>
  );
}
