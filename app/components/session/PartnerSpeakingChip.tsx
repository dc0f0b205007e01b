import {StyleSheet} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import {SPEAKER_TONES} from '../../theme/colors';
import {PAGE_MARGIN} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {Speaker} from '../../types/conversation';
import {Chip} from '../common/Chip';

export const SPEAKING_LABEL_KEYS = {
  A: 'mic.staffSpeaking',
  B: 'mic.visitorSpeaking',
} as const;

/** Shown while the mic of a room's other phone is open. */
export function PartnerSpeakingChip({partner}: {partner: Speaker}) {
  const t = useAppTranslation('session');
  const isSpeaking = useAppSelector(
    state => state.session.room?.isPartnerSpeaking,
  );
  return (
    isSpeaking && (
      <Chip
        tone={SPEAKER_TONES[partner]}
        icon="ellipsis-horizontal"
        label={t(SPEAKING_LABEL_KEYS[partner])}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.chip}
      />
    )
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexShrink: 0,
    marginHorizontal: PAGE_MARGIN,
    marginBottom: 6,
  },
});
