import {StyleSheet, View} from 'react-native';
import {useSessionBanners} from '../../hooks/useSessionBanners';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {Speaker} from '../../types/conversation';
import {Banner} from '../common/Banner';
import {PartialBubble} from './PartialBubble';

/** What follows the turns for one speaker: their partial text and status messages. */
export function SpeakerStatus({speaker}: {speaker: Speaker}) {
  const banners = useSessionBanners(speaker);
  return (
    <>
      <PartialBubble speaker={speaker} />
      {banners.map(banner => (
        <View key={banner.message} style={styles.banner}>
          <Banner {...banner} maxFontSizeMultiplier={COMPACT_FONT_SCALE} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginBottom: 6},
});
