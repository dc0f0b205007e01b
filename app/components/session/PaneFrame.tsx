import {StyleSheet, type ViewProps} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Speaker} from '../../types/conversation';
import {LanguageScope} from '../common/LanguageScope';

interface PaneFrameProps extends ViewProps {
  speaker: Speaker;
  language: string;
  isRotated: boolean;
}

/** One speaker's part of the screen: their color, interface language and orientation. */
export function PaneFrame({
  speaker,
  isRotated,
  style,
  ...scopeProps
}: PaneFrameProps) {
  const backgroundColor = useTheme().panes[speaker];
  return (
    <LanguageScope
      {...scopeProps}
      style={[{backgroundColor}, isRotated && styles.rotated, style]}
    />
  );
}

const styles = StyleSheet.create({
  rotated: {transform: [{rotate: '180deg'}]},
});
