import {useState} from 'react';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {
  FIELD_SEPARATOR,
  joinFields,
  useHistoryFormatters,
} from '../../hooks/useHistoryFormatters';
import {useRecoveredTranscripts} from '../../hooks/useRecoveredTranscripts';
import {useAppSelector} from '../../redux/hooks';
import {
  getRecoveredEndTime,
  selectCanSaveRecoveredAudio,
} from '../../redux/thunks/recoveryThunks';
import type {AudioUsage, EndChoice} from '../../types/conversation';
import {AppText} from '../common/AppText';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {SaveSheet} from '../session/SaveSheet';
import {RecoveredTurns} from './RecoveredTurns';
import {UnreadableTurnsBanner} from './UnreadableTurnsBanner';

const NO_AUDIO: AudioUsage = {turnCount: 0, sizeBytes: 0};

/** Asks what to do with each unfinished conversation of the owner, oldest first. */
export function RecoveryPrompt({ownerId}: {ownerId: string}) {
  const t = useAppTranslation('history');
  const tCommon = useAppTranslation('common');
  const formatters = useHistoryFormatters();
  const canSaveAudio = useAppSelector(selectCanSaveRecoveredAudio);
  const recovery = useRecoveredTranscripts(ownerId);
  // Without a way to postpone, a full disk would lock the user out of the app.
  const [canPostpone, setCanPostpone] = useState(false);

  if (recovery.hasFailed) {
    return (
      <Banner
        tone="warning"
        message={t('recovery.loadFailed')}
        actions={[{label: tCommon('retry'), onPress: recovery.retryRecovery}]}
      />
    );
  }
  const [transcript, ...laterTranscripts] = recovery.transcripts;
  if (!transcript) {
    return null;
  }

  async function submitChoice(choice: EndChoice) {
    try {
      await recovery.finishConversation(transcript, choice);
    } catch (error) {
      setCanPostpone(true);
      throw error;
    }
  }

  const {id, startedAt, langA, langB} = transcript.conversation;
  const description = [
    formatters.formatDayAndTime(startedAt),
    joinFields([
      formatters.formatDuration(getRecoveredEndTime(transcript) - startedAt),
      formatters.formatTurnCount(transcript.turns.length),
    ]),
    formatters.formatLanguagePair(langA, langB),
  ].join(FIELD_SEPARATOR);

  return (
    <SaveSheet
      testID="recovery-sheet"
      title={t('recovery.title')}
      description={description}
      audio={canSaveAudio ? transcript.audioUsage : NO_AUDIO}
      onChoose={submitChoice}>
      <RecoveredTurns key={id} transcript={transcript} />
      <UnreadableTurnsBanner count={transcript.unreadableTurnCount} />
      {laterTranscripts.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('recovery.more', {count: laterTranscripts.length})}
        </AppText>
      )}
      {canPostpone && (
        <Button
          variant="tinted"
          label={t('recovery.later')}
          onPress={recovery.postponeRecovery}
        />
      )}
    </SaveSheet>
  );
}
