import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';

export function Divider() {
  return (
    <View style={[styles.divider, {backgroundColor: useTheme().border}]} />
  );
}

const styles = StyleSheet.create({
  divider: {height: 1},
});
