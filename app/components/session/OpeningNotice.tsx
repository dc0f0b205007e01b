import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useFormatters} from '../../hooks/useFormatters';
import {useReadAloud} from '../../hooks/useReadAloud';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {setRecordingDeclined} from '../../redux/thunks/sessionThunks';
import {SPEAKER_TONES} from '../../theme/colors';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {Speaker} from '../../types/conversation';
import {AppText} from '../common/AppText';
import {Banner} from '../common/Banner';
import {Icon, type IconName} from '../common/Icon';
import {PillButton} from '../common/PillButton';

interface NoticeLine {
  icon: IconName;
  text: string;
}

function NoticeText({
  speaker,
  title,
  lines,
}: {
  speaker: Speaker;
  title: string;
  lines: NoticeLine[];
}) {
  return (
    <>
      <AppText
        role="heading"
        variant="title"
        fontSize={22}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {title}
      </AppText>
      {lines.map(({icon, text}) => (
        <View key={icon} style={styles.line}>
          <Icon name={icon} color={SPEAKER_TONES[speaker]} />
          <AppText fontSize={15} color="textMuted">
            {text}
          </AppText>
        </View>
      ))}
    </>
  );
}

function StaffNotice() {
  const t = useAppTranslation('session');
  const {langA, isRoom} = useSessionView();
  const {formatLanguageName} = useFormatters();
  const isFaceToFace = useAppSelector(
    state => !isRoom && state.settings.layout === 'splitRotated',
  );
  const isRecording = useAppSelector(
    state => state.session.recording.A === 'recording',
  );

  const lines: NoticeLine[] = [
    {icon: 'chatbubbles-outline', text: t('notice.shortSentences')},
    {icon: 'repeat', text: t('notice.checkSentence')},
  ];
  if (isFaceToFace) {
    lines.unshift({icon: 'phone-portrait-outline', text: t('notice.layFlat')});
  }
  if (isRecording) {
    lines.push({icon: 'mic-outline', text: t('notice.audioMayBeSaved')});
  }
  return (
    <NoticeText
      speaker="A"
      title={t('notice.staffTitle', {language: formatLanguageName(langA)})}
      lines={lines}
    />
  );
}

function VisitorNotice() {
  const t = useAppTranslation('session');
  const dispatch = useAppDispatch();
  const {langB} = useSessionView();
  const recording = useAppSelector(state => state.session.recording.B);
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false);
  const isDeclined = recording === 'declined';
  const canDecline = recording !== 'unavailable';

  const lines: NoticeLine[] = [
    {icon: 'language', text: t('notice.automatic')},
    {icon: 'cloud-outline', text: t('notice.outsideServices')},
  ];
  if (canDecline) {
    lines.push(
      isDeclined
        ? {icon: 'mic-off-outline', text: t('notice.audioDeclined')}
        : {icon: 'mic-outline', text: t('notice.audioMayBeSaved')},
    );
  }
  const {hasVoice, status, toggleReading} = useReadAloud(
    'notice',
    lines.map(line => line.text).join(' '),
    langB,
  );
  const isReading = status === 'loading' || status === 'playing';

  async function toggleDeclined() {
    setHasDeletionFailed(
      !(await dispatch(setRecordingDeclined('B', !isDeclined))),
    );
  }

  return (
    <>
      <NoticeText speaker="B" title={t('notice.visitorTitle')} lines={lines} />
      <View style={styles.actions}>
        {hasVoice && (
          <PillButton
            tone={status === 'failed' ? 'danger' : 'visitor'}
            icon={isReading ? 'stop' : 'volume-high'}
            label={t(READ_LABEL_KEYS[status])}
            isFilled={isReading}
            isLoading={status === 'loading'}
            onPress={toggleReading}
          />
        )}
        {canDecline && (
          <PillButton
            testID="decline-recording"
            tone="visitor"
            icon={isDeclined ? 'mic-outline' : 'mic-off-outline'}
            label={t(isDeclined ? 'notice.allowAudio' : 'notice.declineAudio')}
            onPress={toggleDeclined}
          />
        )}
      </View>
      {hasDeletionFailed && (
        <Banner tone="warning" message={t('notice.deletionDelayed')} />
      )}
    </>
  );
}

const READ_LABEL_KEYS = {
  idle: 'notice.listen',
  loading: 'notice.stopListening',
  playing: 'notice.stopListening',
  failed: 'turn.readAloudFailed',
} as const;

export function OpeningNotice({speaker}: {speaker: Speaker}) {
  return (
    <View style={styles.notice}>
      {speaker === 'A' ? <StaffNotice /> : <VisitorNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: 6},
  line: {flexDirection: 'row', gap: 10},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 2},
});
