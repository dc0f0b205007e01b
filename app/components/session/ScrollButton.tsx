import {StyleSheet} from 'react-native';
import type {Tone} from '../../theme/colors';
import {PAGE_MARGIN} from '../../theme/metrics';
import {IconButton} from '../common/IconButton';

interface ScrollButtonProps {
  tone: Tone;
  label: string;
  onPress(): void;
}

/** Floats at the bottom of its parent, to mark content that continues below. */
export function ScrollButton(props: ScrollButtonProps) {
  return (
    <IconButton
      {...props}
      variant="filled"
      size={36}
      icon="arrow-down"
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', bottom: 8, end: PAGE_MARGIN},
});
