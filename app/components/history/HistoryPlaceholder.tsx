import {useNavigation} from '@react-navigation/native';
import type {ScreenProps} from '../../navigation/types';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import {selectOnePhoneSessionOptions} from '../../redux/selectors';
import type {HistoryList} from '../../redux/slices/historySlice';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {LoadingState} from './LoadingState';

function NoConversations() {
  const t = useAppTranslation('history');
  const navigation = useNavigation<ScreenProps<'History'>['navigation']>();
  const sessionOptions = useAppSelector(selectOnePhoneSessionOptions);
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('empty.title')}
      message={t('empty.message')}>
      {sessionOptions ? (
        <Button
          variant="tinted"
          label={t('empty.start')}
          onPress={() => navigation.replace('Session', sessionOptions)}
        />
      ) : (
        <Button
          variant="tinted"
          label={t('empty.joinRoom')}
          onPress={() => navigation.popTo('JoinRoom')}
        />
      )}
    </EmptyState>
  );
}

interface HistoryPlaceholderProps {
  list: HistoryList;
  onRetry(): void;
  onClearSearch(): void;
}

/** What History shows while its list has no rows. */
export function HistoryPlaceholder({
  list,
  onRetry,
  onClearSearch,
}: HistoryPlaceholderProps) {
  const t = useAppTranslation('history');
  const tCommon = useAppTranslation('common');
  const isSearch = list.query.text.trim() !== '';

  if (list.status === 'failed' || (list.isIncomplete && !isSearch)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('loadFailed.title')}
        message={t(
          list.isIncomplete ? 'unreadable.list' : 'loadFailed.message',
        )}>
        <Button variant="tinted" label={tCommon('retry')} onPress={onRetry} />
      </EmptyState>
    );
  }
  if (list.status === 'loading' || list.nextCursor) {
    return <LoadingState />;
  }
  if (isSearch) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.noMatchesTitle')}
        message={t(
          list.isIncomplete ? 'unreadable.list' : 'search.noMatchesMessage',
        )}>
        <Button
          variant="tinted"
          label={t('search.clear')}
          onPress={onClearSearch}
        />
      </EmptyState>
    );
  }
  return <NoConversations />;
}
