import {StyleSheet, View} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useSessionBanners} from '../../hooks/useSessionBanners';
import {useAppSelector} from '../../redux/hooks';
import {SPEAKER_TONES} from '../../theme/colors';
import type {Speaker} from '../../types/conversation';
import {getOtherSpeaker} from '../../utils/speakers';
import {Banner} from '../common/Banner';
import {Chip} from '../common/Chip';
import {PartialBubble} from './PartialBubble';

/** What follows the turns for one speaker: their partial text, the partner's activity and status messages. */
export function SpeakerStatus({speaker}: {speaker: Speaker}) {
  const t = useAppTranslation('session');
  const banners = useSessionBanners(speaker);
  const isPartnerSpeaking = useAppSelector(
    state => state.session.room?.isPartnerSpeaking,
  );
  return (
    <>
      {isPartnerSpeaking && (
        <Chip
          tone={SPEAKER_TONES[getOtherSpeaker(speaker)]}
          icon="ellipsis-horizontal"
          label={t(
            speaker === 'A' ? 'mic.visitorSpeaking' : 'mic.staffSpeaking',
          )}
          style={[styles.item, styles.chip]}
        />
      )}
      <PartialBubble speaker={speaker} />
      {banners.map(banner => (
        <View key={banner.message} style={styles.item}>
          <Banner {...banner} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  item: {marginBottom: 6},
  chip: {alignSelf: 'flex-start'},
});
