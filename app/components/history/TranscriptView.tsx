import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useReduceMotion} from '../../hooks/useReduceMotion';
import {
  usePlaybackSelector,
  useTranscriptPlayer,
} from '../../hooks/useTranscriptPlayer';
import {PAGE_MARGIN} from '../../theme/metrics';
import type {Turn} from '../../types/conversation';
import type {Transcript} from '../../types/history';
import {PlaybackBar} from './PlaybackBar';
import {SavedTurnCard} from './SavedTurnCard';
import {TranscriptHeader} from './TranscriptHeader';

/** Shows the end of the previous turn above a followed one. A turn of any height opens at its start. */
const FOLLOW_OFFSET = -56;

interface TranscriptViewProps {
  transcript: Transcript;
  /** The turn to open at, and the text to highlight. */
  searchTurnId?: string;
  query: string;
  onRename(): void;
}

export function TranscriptView({
  transcript,
  searchTurnId,
  query,
  onRename,
}: TranscriptViewProps) {
  const {conversation, turns} = transcript;
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const listRef = useRef<FlashListRef<Turn>>(null);
  const player = useTranscriptPlayer(transcript);
  const followedIndex = usePlaybackSelector(
    player,
    ({clip, isContinuous, isPlaying}) =>
      isPlaying && isContinuous ? clip?.turnIndex : undefined,
  );
  const searchIndex = turns.findIndex(turn => turn.id === searchTurnId);
  const hasClips = player.clips.length > 0;

  useEffect(() => {
    if (followedIndex === 0) {
      listRef.current?.scrollToTop({animated: !isMotionReduced});
    } else if (followedIndex !== undefined) {
      listRef.current?.scrollToIndex({
        index: followedIndex,
        viewOffset: FOLLOW_OFFSET,
        animated: !isMotionReduced,
      });
    }
  }, [followedIndex, isMotionReduced]);

  /** `initialScrollIndex` relies on estimated heights, and misses the turn when text is large. */
  function scrollToSearchTurn() {
    if (searchIndex > 0) {
      listRef.current?.scrollToIndex({
        index: searchIndex,
        viewOffset: FOLLOW_OFFSET,
      });
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="history-turns"
        data={turns}
        keyExtractor={turn => turn.id}
        maintainVisibleContentPosition={{disabled: true}}
        onLoad={scrollToSearchTurn}
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom: hasClips ? undefined : insets.bottom,
        }}
        ListHeaderComponent={
          <TranscriptHeader transcript={transcript} onRename={onRename} />
        }
        renderItem={({item: turn}) => (
          <SavedTurnCard
            conversation={conversation}
            turn={turn}
            player={player}
            query={query}
            isSearchTarget={turn.id === searchTurnId}
          />
        )}
      />
      {hasClips && <PlaybackBar player={player} turnCount={turns.length} />}
    </>
  );
}
