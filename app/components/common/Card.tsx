import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {RADII} from '../../theme/metrics';

export function Card({style, ...viewProps}: ViewProps) {
  const theme = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        {backgroundColor: theme.card, boxShadow: theme.cardShadow},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card},
});
