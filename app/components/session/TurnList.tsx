import {FlashList} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useCallback, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useFollowNewest} from '../../hooks/useFollowNewest';
import {useAppSelector} from '../../redux/hooks';
import {selectFocusedTurn, selectTurnIds} from '../../redux/turnSelectors';
import type {Tone} from '../../theme/colors';
import {PAGE_MARGIN} from '../../theme/metrics';
import {ScrollButton} from './ScrollButton';

/** Below the default, because every mounted row runs its selectors on each partial result. */
const DRAW_DISTANCE = 100;
const MAINTAIN_POSITION = {disabled: true};

interface TurnListProps {
  tone: Tone;
  /** Must keep its identity, or every visible turn renders again. */
  renderTurn(turnId: string): ReactElement;
  /** Shown until the first turn. */
  notice: ReactNode;
  footer: ReactNode;
  /** Returns to the newest content when it becomes true. */
  isReaderSpeaking: boolean;
}

export function TurnList({
  tone,
  renderTurn,
  notice,
  footer,
  isReaderSpeaking,
}: TurnListProps) {
  const t = useAppTranslation('session');
  const turnIds = useAppSelector(selectTurnIds);
  const focusedTurn = useAppSelector(selectFocusedTurn);
  const {
    listProps,
    onFooterLayout,
    isFollowing,
    hasMoreBelow,
    resumeFollowing,
    scrollForward,
  } = useFollowNewest(
    focusedTurn ? turnIds.lastIndexOf(focusedTurn.id) : null,
    `${focusedTurn?.id}/${focusedTurn?.translationStatus}`,
  );

  useEffect(() => {
    if (isReaderSpeaking) {
      resumeFollowing();
    }
  }, [isReaderSpeaking, resumeFollowing]);

  const renderItem = useCallback(
    ({item}: {item: string}) => (
      <View style={styles.row}>{renderTurn(item)}</View>
    ),
    [renderTurn],
  );

  return (
    <View style={styles.list}>
      <FlashList
        {...listProps}
        data={turnIds}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={getTurnKey}
        renderItem={renderItem}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<View style={styles.notice}>{notice}</View>}
        ListFooterComponent={<View onLayout={onFooterLayout}>{footer}</View>}
      />
      {hasMoreBelow && (
        <ScrollButton
          tone={tone}
          label={t(isFollowing ? 'turn.showMore' : 'turn.showLatest')}
          onPress={isFollowing ? scrollForward : resumeFollowing}
        />
      )}
    </View>
  );
}

function getTurnKey(turnId: string): string {
  return turnId;
}

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 8,
  },
  row: {paddingBottom: 8},
  notice: {flexGrow: 1, justifyContent: 'center', gap: 12, paddingBottom: 8},
});
