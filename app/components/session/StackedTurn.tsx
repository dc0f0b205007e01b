import {StyleSheet, View} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import {selectTurn} from '../../redux/turnSelectors';
import {SPEAKER_TONES} from '../../theme/colors';
import type {SessionTurn} from '../../types/session';
import {
  getListenerLanguage,
  getOtherSpeaker,
  getSpeakerLanguage,
} from '../../utils/speakers';
import {Icon} from '../common/Icon';
import {LanguageScope} from '../common/LanguageScope';
import {Touchable} from '../common/Touchable';
import type {DialogContent} from './SpeakerDialog';
import {Subtitle} from './Subtitle';
import {TranslationText} from './TranslationText';
import {TurnCard} from './TurnCard';
import {
  RetryTranslationButton,
  RevisionChip,
  TranslatingChip,
} from './TurnStatus';

/** Every card is prominent, so its text is a little smaller than a pane's newest subtitle. */
const CARD_SCALE = 0.85;

interface SourceTextProps {
  turn: SessionTurn;
  onPress(): void;
}

function SourceText({turn, onPress}: SourceTextProps) {
  const t = useAppTranslation('session');
  const language = getSpeakerLanguage(useSessionView(), turn.speaker);
  return (
    <Touchable
      accessibilityHint={t('check.title')}
      hitSlop={{top: 8, bottom: 14}}
      onPress={onPress}
      style={styles.source}>
      <Subtitle
        emphasis="older"
        scale={CARD_SCALE}
        text={turn.sourceText}
        language={language}
        style={styles.sourceText}
      />
      <View style={styles.checkIcon}>
        <Icon name="repeat" size={18} color={SPEAKER_TONES[turn.speaker]} />
      </View>
    </Touchable>
  );
}

interface StackedTurnProps {
  turnId: string;
  onCheck(dialog: DialogContent): void;
}

/** The translation and its controls are in the listener's language, and the source in the speaker's. */
export function StackedTurn({turnId, onCheck}: StackedTurnProps) {
  const view = useSessionView();
  const turn = useAppSelector(state => selectTurn(state, turnId));
  if (!turn) {
    return null;
  }
  const {speaker, translatedText} = turn;
  return (
    <TurnCard
      speaker={speaker}
      sourceLanguage={getSpeakerLanguage(view, speaker)}
      targetLanguage={getListenerLanguage(view, speaker)}>
      <LanguageScope
        language={view.interfaceLanguages[getOtherSpeaker(speaker)]}
        style={styles.part}>
        <RevisionChip turn={turn} />
        {translatedText !== null && (
          <TranslationText
            isProminent
            turn={turn}
            text={translatedText}
            scale={CARD_SCALE}
          />
        )}
        <TranslatingChip turn={turn} />
        <RetryTranslationButton turn={turn} />
      </LanguageScope>
      <LanguageScope
        language={view.interfaceLanguages[speaker]}
        style={styles.part}>
        <SourceText turn={turn} onPress={() => onCheck({speaker, turnId})} />
        <RevisionChip turn={turn} />
      </LanguageScope>
    </TurnCard>
  );
}

const styles = StyleSheet.create({
  part: {alignItems: 'flex-start', gap: 4},
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 8,
  },
  sourceText: {flex: 1},
  checkIcon: {width: 36, alignItems: 'center'},
});
