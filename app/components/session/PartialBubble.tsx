import {StyleSheet, View} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks';
import {SPEAKER_TONES} from '../../theme/colors';
import type {Speaker} from '../../types/conversation';
import {getSpeakerLanguage} from '../../utils/speakers';
import {bubbleStyles} from './bubbleStyles';
import {Subtitle} from './Subtitle';

const TRAILING_PUNCTUATION = /[.,。、،।]+$/;

/** The only component that renders again on each partial result. */
export function PartialBubble({speaker}: {speaker: Speaker}) {
  const language = getSpeakerLanguage(useSessionView(), speaker);
  const borderColor = useTheme().tones[SPEAKER_TONES[speaker]].accent;
  const text = useAppSelector(({session}) =>
    session.mic?.speaker === speaker ? session.partialText : '',
  );
  if (text === '') {
    return null;
  }
  return (
    <View
      testID={`partial-${speaker}`}
      style={[bubbleStyles.bubble, styles.outline, {borderColor}]}>
      <Subtitle
        emphasis="partial"
        text={`${text.replace(TRAILING_PUNCTUATION, '')}…`}
        language={language}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    marginBottom: 6,
    borderWidth: 2,
  },
});
