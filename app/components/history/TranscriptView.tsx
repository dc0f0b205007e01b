import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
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

/**
 * FlashList reaches a distant row by estimated heights, which is slow and can miss. A search
 * result therefore opens with only this many turns above it, and a button reveals earlier ones.
 */
const CONTEXT_TURN_COUNT = 5;
const EARLIER_TURN_INCREMENT = 20;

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

  const [firstIndex, setFirstIndex] = useState(
    Math.max(0, searchIndex - CONTEXT_TURN_COUNT),
  );
  const listedTurns = useMemo(
    () => turns.slice(firstIndex),
    [firstIndex, turns],
  );

  const scrollToTurn = useCallback(
    (turnIndex: number, animated: boolean) => {
      if (turnIndex < firstIndex) {
        setFirstIndex(0);
      } else if (turnIndex === 0) {
        listRef.current?.scrollToTop({animated});
      } else {
        listRef.current?.scrollToIndex({
          index: turnIndex - firstIndex,
          viewOffset: FOLLOW_OFFSET,
          animated,
        });
      }
    },
    [firstIndex],
  );

  useEffect(() => {
    if (followedIndex !== undefined) {
      scrollToTurn(followedIndex, !isMotionReduced);
    }
  }, [followedIndex, isMotionReduced, scrollToTurn]);

  function showEarlierTurns() {
    setFirstIndex(Math.max(0, firstIndex - EARLIER_TURN_INCREMENT));
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="history-turns"
        data={listedTurns}
        keyExtractor={turn => turn.id}
        maintainVisibleContentPosition={{disabled: true}}
        onLoad={() => searchIndex > 0 && scrollToTurn(searchIndex, false)}
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom: hasClips ? undefined : insets.bottom,
        }}
        ListHeaderComponent={
          <TranscriptHeader
            transcript={transcript}
            onRename={onRename}
            onShowEarlier={firstIndex > 0 ? showEarlierTurns : undefined}
          />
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
