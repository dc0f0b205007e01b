import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {getLanguage} from '../../../contract/languages';
import {useSessionView} from '../../context/SessionContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import {selectMicMode} from '../../redux/sessionSelectors';
import {SPEAKER_TONES} from '../../theme/colors';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import type {Speaker} from '../../types/conversation';
import {getSpeakerLanguage} from '../../utils/speakers';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface SpeakerLabelProps {
  speaker: Speaker;
  /** Names the mic gesture instead of the language, beneath a mic that names the language. */
  showsMicMode?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Names the speaker's language, reopens the opening notice, and shows whether their voice is recorded. */
export function SpeakerLabel({
  speaker,
  showsMicMode,
  onPress,
  style,
}: SpeakerLabelProps) {
  const t = useAppTranslation('session');
  const {tag, nativeName} = getLanguage(
    getSpeakerLanguage(useSessionView(), speaker),
  );
  const isRecording = useAppSelector(
    state => state.session.recording[speaker] === 'recording',
  );
  const micMode = useAppSelector(selectMicMode);
  const tone = SPEAKER_TONES[speaker];
  return (
    <Touchable
      testID={`notice-${speaker}`}
      aria-label={
        isRecording
          ? `${t('notice.open')}. ${t('notice.recording')}`
          : t('notice.open')
      }
      onPress={onPress}
      style={[styles.label, style]}>
      <AppText
        variant="captionMedium"
        fontSize={12}
        color={tone}
        language={showsMicMode ? undefined : tag}
        allowFontScaling={false}>
        {showsMicMode ? t(`mic.${micMode}`) : nativeName}
      </AppText>
      <View style={styles.icons}>
        <Icon name="information-circle-outline" size={18} color={tone} />
        {isRecording && (
          <View testID={`recording-${speaker}`}>
            <Icon name="radio-button-on" size={14} color="danger" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', columnGap: 6},
  icons: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
