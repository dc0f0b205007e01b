import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {
  FIELD_SEPARATOR,
  useHistoryFormatters,
} from '../../hooks/useHistoryFormatters';
import {usePlaybackSelector} from '../../hooks/useTranscriptPlayer';
import type {TranscriptPlayer} from '../../interpretation/playback/TranscriptPlayer';
import {SPEAKER_TONES} from '../../theme/colors';
import type {Conversation, Turn} from '../../types/conversation';
import {formatClock} from '../../utils/formatClock';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon, type IconName} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {TurnTexts} from './TurnTexts';

function TurnNotice({icon, message}: {icon: IconName; message: string}) {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={15} color="warning" />
      <AppText variant="captionMedium" color="warning">
        {message}
      </AppText>
    </View>
  );
}

interface SavedTurnCardProps {
  conversation: Conversation;
  turn: Turn;
  player: TranscriptPlayer;
  query: string;
  /** Marks the turn that a search led to. */
  isSearchTarget: boolean;
}

export const SavedTurnCard = memo(function SavedTurnCardContent({
  conversation,
  turn,
  player,
  query,
  isSearchTarget,
}: SavedTurnCardProps) {
  const theme = useTheme();
  const t = useAppTranslation('history');
  const {formatSpeaker} = useHistoryFormatters();
  const hasLargeText = useHasLargeText();
  const clip = player.clips.find(({turnId}) => turnId === turn.id);
  const isCurrent = usePlaybackSelector(player, playback =>
    playback.clip ? playback.clip === clip : isSearchTarget,
  );
  const isPlaying = usePlaybackSelector(
    player,
    playback => playback.isPlaying && playback.clip === clip,
  );
  const hasPlaybackFailed = usePlaybackSelector(player, playback =>
    playback.failedTurnIds.includes(turn.id),
  );
  const tone = SPEAKER_TONES[turn.speaker];
  const borderColor = isCurrent ? theme.tones[tone].accent : theme.card;
  const isUnsent = conversation.mode === 'room' && turn.roomSeq === null;

  const heading = (
    <AppText variant="caption" color="textMuted">
      <AppText variant="captionMedium" color={tone}>
        {formatSpeaker(conversation, turn.speaker)}
      </AppText>
      {FIELD_SEPARATOR}
      {formatClock(turn.createdAt - conversation.startedAt)}
    </AppText>
  );
  const playButton = clip && (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      variant={isPlaying ? 'filled' : 'tinted'}
      tone={tone}
      label={t(isPlaying ? 'turn.pause' : 'turn.play', {
        number: clip.turnIndex + 1,
      })}
      onPress={() => player.toggleClip(clip)}
    />
  );

  return (
    <Card testID="history-turn" style={[styles.card, {borderColor}]}>
      <View style={styles.body}>
        <View style={styles.heading}>
          {heading}
          {hasLargeText && playButton}
        </View>
        <TurnTexts conversation={conversation} turn={turn} query={query} />
        {!turn.translatedText && (
          <TurnNotice
            icon="language-outline"
            message={t('turn.noTranslation')}
          />
        )}
        {isUnsent && (
          <TurnNotice icon="cloud-offline-outline" message={t('turn.unsent')} />
        )}
        {turn.audioPath !== null && !clip && (
          <TurnNotice icon="mic-off-outline" message={t('turn.audioMissing')} />
        )}
        {hasPlaybackFailed && (
          <TurnNotice
            icon="alert-circle-outline"
            message={t('turn.audioFailed')}
          />
        )}
      </View>
      {!hasLargeText && playButton}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 10,
    marginBottom: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderWidth: 2,
  },
  body: {flex: 1, gap: 3},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  notice: {flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2},
});
