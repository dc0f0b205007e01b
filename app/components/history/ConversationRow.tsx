import {memo, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Swipeable} from 'react-native-gesture-handler';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useHistoryFormatters} from '../../hooks/useHistoryFormatters';
import {RADII} from '../../theme/metrics';
import type {HistoryItem} from '../../types/history';
import {AppText} from '../common/AppText';
import {Divider} from '../common/Divider';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {ConversationSummaryView} from './ConversationSummaryView';
import {RowTile} from './RowTile';
import {SwipeToDelete} from './SwipeToDelete';

function UnreadableSummary({startedAt}: {startedAt: number}) {
  const t = useAppTranslation('history');
  const {formatTime} = useHistoryFormatters();
  return (
    <>
      <RowTile tone="warning">
        <Icon name="warning-outline" size={22} color="warning" />
      </RowTile>
      <View style={styles.body}>
        <AppText variant="bodyStrong">{t('unreadable.title')}</AppText>
        <AppText variant="secondary" color="textMuted">
          {t('unreadable.message')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatTime(startedAt)}
        </AppText>
      </View>
    </>
  );
}

interface ConversationRowProps {
  item: HistoryItem;
  query: string;
  /** The rows of one day form one card. */
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  openRowRef: RefObject<Swipeable | null>;
  onOpen(item: HistoryItem): void;
  onDelete(item: HistoryItem): void;
}

export const ConversationRow = memo(function ConversationRowContent({
  item,
  query,
  isFirstOfDay,
  isLastOfDay,
  openRowRef,
  onOpen,
  onDelete,
}: ConversationRowProps) {
  const t = useAppTranslation('history');
  const pressAction = item.summary ? onOpen : onDelete;
  const cardColor = {backgroundColor: useTheme().card};
  return (
    <View
      style={[
        styles.card,
        cardColor,
        isFirstOfDay && styles.first,
        isLastOfDay && styles.last,
      ]}>
      {!isFirstOfDay && <Divider />}
      <SwipeToDelete
        itemId={item.id}
        openRowRef={openRowRef}
        onDelete={() => onDelete(item)}>
        {isSwiped => (
          <View style={cardColor}>
            <Touchable
              testID="history-row"
              accessibilityActions={[
                {name: 'delete', label: t('delete.action')},
              ]}
              onAccessibilityAction={() => onDelete(item)}
              onPress={() => !isSwiped && pressAction(item)}
              style={styles.row}>
              {item.summary ? (
                <ConversationSummaryView
                  summary={item.summary}
                  match={item.match}
                  query={query}
                />
              ) : (
                <UnreadableSummary startedAt={item.startedAt} />
              )}
            </Touchable>
          </View>
        )}
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  first: {borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card},
  last: {
    borderBottomStartRadius: RADII.card,
    borderBottomEndRadius: RADII.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 13,
  },
  body: {flex: 1, gap: 1},
});
