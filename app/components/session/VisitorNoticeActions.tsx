import {useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useReadAloud} from '../../hooks/useReadAloud';
import {useVisitorNoticeLines} from '../../hooks/useVisitorNoticeLines';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {setRecordingDeclined} from '../../redux/thunks/sessionThunks';
import {Banner} from '../common/Banner';
import {PillButton} from '../common/PillButton';

/** Keeps both buttons in one row, which takes its height from the notice's text. */
const MAX_FONT_SCALE = 1.15;

const READ_LABEL_KEYS = {
  idle: 'notice.listen',
  loading: 'notice.stopListening',
  playing: 'notice.stopListening',
  failed: 'turn.readAloudFailed',
} as const;

/** Reads the visitor's notice aloud, and declines recording. A pane keeps it outside the scrolling text. */
export function VisitorNoticeActions({style}: {style?: StyleProp<ViewStyle>}) {
  const t = useAppTranslation('session');
  const dispatch = useAppDispatch();
  const {langB} = useSessionView();
  const recording = useAppSelector(state => state.session.recording.B);
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false);
  const {hasVoice, status, toggleReading} = useReadAloud(
    'notice',
    useVisitorNoticeLines()
      .map(line => line.text)
      .join(' '),
    langB,
  );
  const isDeclined = recording === 'declined';
  const isReading = status === 'loading' || status === 'playing';

  async function toggleDeclined() {
    setHasDeletionFailed(
      !(await dispatch(setRecordingDeclined('B', !isDeclined))),
    );
  }

  return (
    <View style={[styles.actions, style]}>
      <View style={styles.buttons}>
        {hasVoice && (
          <PillButton
            tone={status === 'failed' ? 'danger' : 'visitor'}
            icon={isReading ? 'stop' : 'volume-high'}
            label={t(READ_LABEL_KEYS[status])}
            isFilled={isReading}
            isLoading={status === 'loading'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onPress={toggleReading}
            style={styles.listenButton}
          />
        )}
        {recording !== 'unavailable' && (
          <PillButton
            testID="decline-recording"
            tone="visitor"
            icon={isDeclined ? 'mic-outline' : 'mic-off-outline'}
            label={t(isDeclined ? 'notice.allowAudio' : 'notice.declineAudio')}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onPress={toggleDeclined}
            style={styles.declineButton}
          />
        )}
      </View>
      {hasDeletionFailed && (
        <Banner
          tone="warning"
          message={t('notice.deletionDelayed')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {gap: 6},
  buttons: {flexDirection: 'row', gap: 8},
  listenButton: {maxWidth: '50%'},
  declineButton: {flexShrink: 1},
});
