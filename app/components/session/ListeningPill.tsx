import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useNow} from '../../hooks/useNow';
import {SPEAKER_TONES} from '../../theme/colors';
import type {OpenMic} from '../../types/session';
import {InputLevelBars} from './InputLevelBars';
import {MicPill} from './MicPill';

const COUNTDOWN_SECONDS = 5;

/** An open mic: its input level, and a countdown just before the utterance limit. */
export function ListeningPill({mic}: {mic: OpenMic}) {
  const t = useAppTranslation('session');
  const seconds = Math.max(0, Math.ceil((mic.closesAt - useNow(250)) / 1000));

  function getLabel(): string {
    if (mic.status === 'opening') {
      return t('mic.opening');
    }
    if (seconds <= COUNTDOWN_SECONDS) {
      return t('mic.secondsLeft', {seconds});
    }
    return t(mic.mode === 'toggle' ? 'mic.stop' : 'mic.listening');
  }

  return (
    <MicPill
      tone={SPEAKER_TONES[mic.speaker]}
      label={getLabel()}
      indicator={<InputLevelBars />}
    />
  );
}
