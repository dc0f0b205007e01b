import {StyleSheet, View} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import {selectLastOwnTurnId} from '../../redux/turnSelectors';
import {SPEAKER_TONES} from '../../theme/colors';
import type {SessionTurn} from '../../types/session';
import {getSpeakerLanguage} from '../../utils/speakers';
import {Chip} from '../common/Chip';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {bubbleStyles} from './bubbleStyles';
import {Subtitle} from './Subtitle';
import {RetryTranslationButton, RevisionChip} from './TurnStatus';

interface OwnTurnProps {
  turn: SessionTurn;
  onCheck(turnId: string): void;
}

/** The reader's own sentence as it was recognized. Pressing it opens the sentence check. */
export function OwnTurn({turn, onCheck}: OwnTurnProps) {
  const t = useAppTranslation('session');
  const language = getSpeakerLanguage(useSessionView(), turn.speaker);
  const tone = SPEAKER_TONES[turn.speaker];
  const backgroundColor = useTheme().tones[tone].tint;
  const isLatest = useAppSelector(
    state => selectLastOwnTurnId(state, turn.speaker) === turn.id,
  );
  // Every room turn is unsent for a moment. Only an outage makes that worth showing.
  const isWaitingToSend = useAppSelector(
    ({session}) =>
      turn.isUnsent &&
      (session.connection !== 'connected' || session.room?.partner === 'left'),
  );
  return (
    <View style={styles.turn}>
      <RevisionChip turn={turn} />
      <Touchable
        accessibilityHint={t('check.title')}
        hitSlop={4}
        onPress={() => onCheck(turn.id)}
        style={styles.row}>
        <View style={styles.checkIcon}>
          {isLatest && <Icon name="repeat" color={tone} />}
        </View>
        <View style={[bubbleStyles.bubble, {backgroundColor}]}>
          <Subtitle emphasis="own" text={turn.sourceText} language={language} />
        </View>
      </Touchable>
      {isWaitingToSend && (
        <Chip tone="warning" icon="time-outline" label={t('turn.unsent')} />
      )}
      <RetryTranslationButton turn={turn} />
    </View>
  );
}

const styles = StyleSheet.create({
  turn: {alignItems: 'flex-end', gap: 6},
  row: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  checkIcon: {width: 30, alignItems: 'center'},
});
