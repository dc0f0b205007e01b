import {StyleSheet, View} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useReadAloud} from '../../hooks/useReadAloud';
import {SPEAKER_TONES} from '../../theme/colors';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {SessionTurn} from '../../types/session';
import {getListenerLanguage, getOtherSpeaker} from '../../utils/speakers';
import {IconButton} from '../common/IconButton';
import {PillButton} from '../common/PillButton';
import {Subtitle} from './Subtitle';

interface TranslationTextProps {
  turn: SessionTurn;
  text: string;
  isProminent: boolean;
  scale?: number;
}

/** A turn's translation with its read-aloud control. */
export function TranslationText({
  turn,
  text,
  isProminent,
  scale,
}: TranslationTextProps) {
  const t = useAppTranslation('session');
  const language = getListenerLanguage(useSessionView(), turn.speaker);
  const {hasVoice, status, toggleReading} = useReadAloud(
    turn.id,
    text,
    language,
  );
  const isActive = status === 'loading' || status === 'playing';
  const idleVariant = isProminent ? 'tinted' : 'plain';
  return (
    <View style={styles.translation}>
      <View style={styles.row}>
        <Subtitle
          text={text}
          language={language}
          emphasis={isProminent ? 'latest' : 'older'}
          scale={scale}
          style={styles.text}
        />
        {hasVoice && (
          <IconButton
            size={36}
            icon={
              isActive
                ? 'stop'
                : isProminent
                  ? 'volume-high'
                  : 'volume-medium-outline'
            }
            label={t(isActive ? 'turn.stopReading' : 'turn.readAloud')}
            tone={SPEAKER_TONES[getOtherSpeaker(turn.speaker)]}
            variant={isActive ? 'filled' : idleVariant}
            isLoading={status === 'loading'}
            onPress={toggleReading}
          />
        )}
      </View>
      {hasVoice && status === 'failed' && (
        <PillButton
          tone="danger"
          icon="volume-mute-outline"
          label={t('turn.readAloudFailed')}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          onPress={toggleReading}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  translation: {alignItems: 'flex-start', alignSelf: 'stretch', gap: 6},
  row: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    gap: 8,
  },
  text: {flex: 1, alignSelf: 'center'},
});
