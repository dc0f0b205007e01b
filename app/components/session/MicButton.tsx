import {Pressable, StyleSheet} from 'react-native';
import {getLanguage} from '../../../contract/languages';
import {useInterfaceLanguage} from '../../context/LanguageContext';
import {useSessionView} from '../../context/SessionContext';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectIsInputEnabled,
  selectMicMode,
} from '../../redux/sessionSelectors';
import {pressMic, releaseMic} from '../../redux/thunks/sessionThunks';
import {SPEAKER_TONES} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import type {Speaker} from '../../types/conversation';
import {getSpeakerLanguage} from '../../utils/speakers';
import {ListeningPill} from './ListeningPill';
import {MicPill} from './MicPill';
import {SPEAKING_LABEL_KEYS} from './PartnerSpeakingChip';

/** A finger that drifts off the button while talking must not close the mic. */
const PRESS_RETENTION_OFFSET = 400;

interface MicButtonProps {
  speaker: Speaker;
  /** Labels the idle button with the speaker's language, where two mics sit side by side. */
  showsLanguage?: boolean;
}

export function MicButton({speaker, showsLanguage = false}: MicButtonProps) {
  const t = useAppTranslation('session');
  const dispatch = useAppDispatch();
  const {code} = useInterfaceLanguage();
  const {tones} = useTheme();
  const language = getLanguage(getSpeakerLanguage(useSessionView(), speaker));
  const mode = useAppSelector(selectMicMode);
  const mic = useAppSelector(state => state.session.mic);
  const isAvailable = useAppSelector(
    state =>
      selectIsInputEnabled(state) &&
      state.session.microphonePermission !== 'denied',
  );

  const tone = SPEAKER_TONES[speaker];
  const isOpen = mic?.speaker === speaker && mic.status !== 'closing';
  const isOtherMicOpen =
    mic !== null && mic.speaker !== speaker && mic.status !== 'closing';
  const instruction = t(`mic.${mode}`);

  function renderPill() {
    if (isOpen) {
      return <ListeningPill mic={mic} />;
    }
    if (isOtherMicOpen && !showsLanguage) {
      return (
        <MicPill
          isMuted
          tone={SPEAKER_TONES[mic.speaker]}
          icon="ellipsis-horizontal"
          label={t(SPEAKING_LABEL_KEYS[mic.speaker])}
        />
      );
    }
    const isMuted = isOtherMicOpen || !isAvailable;
    return (
      <MicPill
        isMuted={isMuted}
        tone={isMuted ? 'neutral' : tone}
        icon={isMuted ? 'mic-off' : 'mic'}
        label={showsLanguage ? language.nativeName : instruction}
        language={showsLanguage ? language.tag : undefined}
      />
    );
  }

  const pressHandlers =
    mode === 'hold'
      ? {
          onPressIn: () => dispatch(pressMic(speaker)),
          onPressOut: () => dispatch(releaseMic(speaker)),
        }
      : {onPress: () => dispatch(pressMic(speaker))};

  // The label stays the same while the mic is open, or the screen reader would speak into it.
  return (
    <Pressable
      testID={`mic-${speaker}`}
      role="button"
      aria-label={`${instruction}: ${language.nativeName}`}
      accessibilityLanguage={code}
      disabled={isOtherMicOpen || !isAvailable}
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      {...pressHandlers}
      style={({pressed}) => [
        styles.halo,
        (isOpen || pressed) && {backgroundColor: tones[tone].tint},
      ]}>
      {renderPill()}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  halo: {flex: 1, maxWidth: 280, padding: 5, borderRadius: RADII.pill},
});
