import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {usePlaybackSelector} from '../../hooks/useTranscriptPlayer';
import type {TranscriptPlayer} from '../../interpretation/playback/TranscriptPlayer';
import {PAGE_MARGIN, RADII} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {getTimelinePosition} from '../../utils/audioClips';
import {formatClock} from '../../utils/formatClock';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';

interface PlaybackBarProps {
  /** Must have at least one clip. */
  player: TranscriptPlayer;
  turnCount: number;
}

export function PlaybackBar({player, turnCount}: PlaybackBarProps) {
  const theme = useTheme();
  const t = useAppTranslation('history');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  const {clip, positionMs, isPlaying} = usePlaybackSelector(
    player,
    playback => playback,
  );
  const lastClip = player.clips[player.clips.length - 1];
  const totalMs = getTimelinePosition(lastClip, lastClip.endMs);
  const elapsedMs = clip ? getTimelinePosition(clip, positionMs) : 0;
  const percent = (100 * elapsedMs) / Math.max(totalMs, 1);
  const startLabel = t(clip ? 'playback.resume' : 'playback.playAll');
  const statusLabel = clip
    ? t(isPlaying ? 'playback.playing' : 'playback.paused', {
        number: clip.turnIndex + 1,
        total: turnCount,
      })
    : startLabel;

  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: theme.card, borderColor: theme.border, paddingBottom},
      ]}>
      <IconButton
        size={52}
        variant="filled"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? t('playback.pause') : startLabel}
        onPress={() => player.toggleAll()}
      />
      <View style={styles.body}>
        <View style={styles.labels}>
          <AppText
            variant="captionMedium"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {statusLabel}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.clock}>
            {`${formatClock(elapsedMs)} / ${formatClock(totalMs)}`}
          </AppText>
        </View>
        <View
          accessible
          role="progressbar"
          aria-label={t('playback.progress')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(percent)}
          style={[styles.track, {backgroundColor: theme.border}]}>
          <View
            style={[
              styles.track,
              {width: `${percent}%`, backgroundColor: theme.tones.staff.accent},
            ]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 12,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
  },
  body: {flex: 1, gap: 8},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  clock: {fontVariant: ['tabular-nums']},
  track: {height: 6, borderRadius: 3, overflow: 'hidden'},
});
