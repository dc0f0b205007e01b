import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {useServices} from '../context/ServicesContext';
import {
  TranscriptPlayer,
  type TranscriptPlayback,
} from '../interpretation/playback/TranscriptPlayer';
import type {Transcript} from '../types/history';
import {listAudioClips} from '../utils/audioClips';

/** The player pauses when the screen loses focus, and when the app goes to the background. */
export function useTranscriptPlayer({
  turns,
  missingAudioPaths,
}: Transcript): TranscriptPlayer {
  const {player, isAppInForeground} = useServices();
  const transcriptPlayer = useMemo(
    () =>
      new TranscriptPlayer(player, listAudioClips({turns, missingAudioPaths})),
    [missingAudioPaths, player, turns],
  );

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = isAppInForeground.subscribe(isInForeground => {
        if (!isInForeground) {
          transcriptPlayer.pause();
        }
      });
      return () => {
        unsubscribe();
        transcriptPlayer.pause();
      };
    }, [isAppInForeground, transcriptPlayer]),
  );

  return transcriptPlayer;
}

/** Renders only when the selected value changes, because the position changes ten times a second. */
export function usePlaybackSelector<Value>(
  player: TranscriptPlayer,
  selectValue: (playback: TranscriptPlayback) => Value,
): Value {
  return useSyncExternalStore(player.subscribe, () =>
    selectValue(player.getState()),
  );
}
