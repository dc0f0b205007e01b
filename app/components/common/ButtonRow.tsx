import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

/** Buttons side by side, or stacked when their labels do not fit on one line. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  cell: {flexGrow: 1, minWidth: 120, maxWidth: '100%'},
});
