import {StyleSheet} from 'react-native';
import {RADII} from '../../theme/metrics';

export const bubbleStyles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.card,
    borderEndEndRadius: 5,
  },
});
