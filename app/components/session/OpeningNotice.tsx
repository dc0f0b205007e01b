import {StyleSheet, View} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useFormatters} from '../../hooks/useFormatters';
import {
  type NoticeLine,
  useVisitorNoticeLines,
} from '../../hooks/useVisitorNoticeLines';
import {useAppSelector} from '../../redux/hooks';
import {SPEAKER_TONES} from '../../theme/colors';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {Speaker} from '../../types/conversation';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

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
  const lines = useVisitorNoticeLines();
  return (
    <NoticeText speaker="B" title={t('notice.visitorTitle')} lines={lines} />
  );
}

/** The notice's text. The visitor's buttons are in `VisitorNoticeActions`. */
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
});
