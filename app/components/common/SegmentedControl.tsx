import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useHasLargeText} from '../../hooks/useHasLargeText';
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
  /** Fills the parent's width. With large text the control always does. */
  isStretched?: boolean;
  /** True where the control is on the page background instead of a card. */
  isOnPage?: boolean;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  isStretched = false,
  isOnPage = false,
  onChange,
}: SegmentedControlProps<Value>) {
  const theme = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.control,
        {backgroundColor: isOnPage ? theme.card : theme.background},
      ]}>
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
              (isStretched || hasLargeText) && styles.stretchedSegment,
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
    minWidth: 44,
    minHeight: 38,
    paddingHorizontal: 12,
    borderRadius: RADII.tile,
    justifyContent: 'center',
  },
  // Unlike in CSS, in Yoga a growing child also widens its parent to the available width.
  stretchedSegment: {flexGrow: 1},
});
