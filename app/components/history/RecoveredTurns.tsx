import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useHistoryFormatters} from '../../hooks/useHistoryFormatters';
import {SPEAKER_TONES} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import type {Transcript} from '../../types/history';
import {getOwnerText} from '../../utils/turnTexts';
import {AppText} from '../common/AppText';
import {PillButton} from '../common/PillButton';
import {SentenceText} from '../common/SentenceText';

/** Few enough that the save options stay on screen. */
const INITIAL_TURN_COUNT = 3;
const TURN_COUNT_INCREMENT = 20;

export function RecoveredTurns({transcript}: {transcript: Transcript}) {
  const {conversation, turns} = transcript;
  const theme = useTheme();
  const t = useAppTranslation('history');
  const {formatSpeaker} = useHistoryFormatters();
  const hasLargeText = useHasLargeText();
  const [visibleCount, setVisibleCount] = useState(INITIAL_TURN_COUNT);
  if (turns.length === 0) {
    return null;
  }

  return (
    <View style={[styles.panel, {backgroundColor: theme.background}]}>
      {turns.slice(0, visibleCount).map(turn => {
        const {text, languageTag} = getOwnerText(conversation, turn);
        return (
          <View
            key={turn.id}
            accessible
            testID="recovered-turn"
            style={!hasLargeText && styles.row}>
            <AppText
              variant="label"
              color={SPEAKER_TONES[turn.speaker]}
              style={styles.speaker}>
              {formatSpeaker(conversation, turn.speaker)}
            </AppText>
            <SentenceText
              variant="secondary"
              text={text}
              language={languageTag}
            />
          </View>
        );
      })}
      {turns.length > visibleCount && (
        <PillButton
          icon="chevron-down"
          label={t('recovery.showMore')}
          onPress={() => setVisibleCount(visibleCount + TURN_COUNT_INCREMENT)}
          style={styles.showMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADII.input,
  },
  row: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
  speaker: {flexShrink: 0, minWidth: 44},
  showMore: {alignSelf: 'flex-start'},
});
