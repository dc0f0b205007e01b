import {StyleSheet, View} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useAppSelector} from '../../redux/hooks';
import {selectProminentTurnId} from '../../redux/turnSelectors';
import type {SessionTurn} from '../../types/session';
import {getOtherSpeaker, getSpeakerLanguage} from '../../utils/speakers';
import {Subtitle} from './Subtitle';
import {TranslationText} from './TranslationText';
import {
  RetryTranslationButton,
  RevisionChip,
  TranslatingChip,
} from './TurnStatus';

/** The other person's turn, in the reader's language. */
export function IncomingTurn({turn}: {turn: SessionTurn}) {
  const sourceLanguage = getSpeakerLanguage(useSessionView(), turn.speaker);
  const isProminent = useAppSelector(
    state =>
      selectProminentTurnId(state, getOtherSpeaker(turn.speaker)) === turn.id,
  );
  return (
    <View style={styles.turn}>
      <RevisionChip turn={turn} />
      {turn.translatedText !== null && (
        <TranslationText
          turn={turn}
          text={turn.translatedText}
          isProminent={isProminent}
        />
      )}
      {turn.translationStatus === 'failed' && (
        <Subtitle
          emphasis="older"
          text={turn.sourceText}
          language={sourceLanguage}
        />
      )}
      <TranslatingChip turn={turn} />
      <RetryTranslationButton turn={turn} />
    </View>
  );
}

const styles = StyleSheet.create({
  turn: {alignItems: 'flex-start', gap: 6},
});
