import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {RADII} from '../../theme/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** A fixed size, for a label that illustrates a text size. */
  fontSize?: number;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, {backgroundColor: theme.background}]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            hitSlop={{top: 3, bottom: 3}}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isSelected && {backgroundColor: theme.tones.staff.accent},
            ]}>
            <AppText
              variant="label"
              isCentered
              fontSize={segment.fontSize}
              allowFontScaling={segment.fontSize === undefined}
              color={isSelected ? 'accentForeground' : 'textMuted'}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    padding: 3,
    borderRadius: RADII.tile + 3,
  },
  segment: {
    flexGrow: 1,
    minWidth: 44,
    minHeight: 38,
    paddingHorizontal: 12,
    borderRadius: RADII.tile,
    justifyContent: 'center',
  },
});
