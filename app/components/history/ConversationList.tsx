import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Swipeable} from 'react-native-gesture-handler';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useHistoryFormatters} from '../../hooks/useHistoryFormatters';
import {useNow} from '../../hooks/useNow';
import type {HistoryList} from '../../redux/slices/historySlice';
import {PAGE_MARGIN} from '../../theme/metrics';
import type {HistoryItem} from '../../types/history';
import {getDayStart} from '../../utils/calendarDays';
import {AppText} from '../common/AppText';
import {Banner} from '../common/Banner';
import {Spinner} from '../common/Spinner';
import {ConversationRow} from './ConversationRow';

const DAY_LABEL_REFRESH_MS = 60_000;

function isSameDay(item: HistoryItem, other: HistoryItem | undefined): boolean {
  return (
    other !== undefined &&
    getDayStart(item.startedAt) === getDayStart(other.startedAt)
  );
}

interface ConversationListProps {
  list: HistoryList;
  onLoadMore(): void;
  onOpen(item: HistoryItem): void;
  onDelete(item: HistoryItem): void;
}

export function ConversationList({
  list,
  onLoadMore,
  onOpen,
  onDelete,
}: ConversationListProps) {
  const {items, query, status, nextCursor, isIncomplete} = list;
  const t = useAppTranslation('history');
  const tCommon = useAppTranslation('common');
  const {formatDay} = useHistoryFormatters();
  const now = useNow(DAY_LABEL_REFRESH_MS);
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const openRowRef = useRef<Swipeable>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query.text]);

  function renderRow({item, index}: ListRenderItemInfo<HistoryItem>) {
    const isFirstOfDay = !isSameDay(item, items[index - 1]);
    return (
      <>
        {isFirstOfDay && (
          <AppText
            role="heading"
            variant="label"
            color="textMuted"
            style={styles.day}>
            {formatDay(item.startedAt, now)}
          </AppText>
        )}
        <ConversationRow
          item={item}
          query={query.text}
          isFirstOfDay={isFirstOfDay}
          isLastOfDay={!isSameDay(item, items[index + 1])}
          openRowRef={openRowRef}
          onOpen={onOpen}
          onDelete={onDelete}
        />
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="history-list"
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderRow}
      onEndReached={() => status === 'loaded' && onLoadMore()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        isIncomplete ? (
          <View style={styles.header}>
            <Banner tone="warning" message={t('unreadable.list')} />
          </View>
        ) : null
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {status === 'failed' ? (
            <Banner
              tone="danger"
              message={t('loadFailed.more')}
              actions={[{label: tCommon('retry'), onPress: onLoadMore}]}
            />
          ) : (
            nextCursor && <Spinner />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: PAGE_MARGIN},
  header: {paddingTop: 8},
  day: {paddingHorizontal: 4, paddingTop: 14, paddingBottom: 10},
  footer: {paddingVertical: 12},
});
