import {Children, Fragment, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {RADII} from '../../theme/metrics';
import {Divider} from './Divider';

/** A bordered radio group with a divider between its options. */
export function OptionList({
  label,
  children,
}: PropsWithChildren<{label: string}>) {
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.list,
        {backgroundColor: theme.card, borderColor: theme.border},
      ]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden'},
});
