import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import type {Tone} from '../../theme/colors';
import {RADII} from '../../theme/metrics';

/** The decorative square at the start of a History row. Large text takes its space. */
export function RowTile({tone, children}: PropsWithChildren<{tone: Tone}>) {
  const backgroundColor = useTheme().tones[tone].tint;
  if (useHasLargeText()) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.tile, {backgroundColor}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 46,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
