import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {Touchable} from '../common/Touchable';

interface ToggleSwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** Mirrors with the app language. The native switch mirrors only with the phone's. */
export function ToggleSwitch({label, value, onChange}: ToggleSwitchProps) {
  const {tones, accentForeground} = useTheme();
  const {staff, neutral} = tones;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      hitSlop={8}
      onPress={() => onChange(!value)}
      style={[
        styles.track,
        value && styles.trackOn,
        {backgroundColor: value ? staff.accent : neutral.tint},
      ]}>
      <View
        style={[
          value ? styles.thumbOn : styles.thumbOff,
          {backgroundColor: value ? accentForeground : neutral.accent},
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 52,
    height: 32,
    borderRadius: 16,
  },
  trackOn: {justifyContent: 'flex-end'},
  thumbOn: {width: 26, height: 26, margin: 3, borderRadius: 13},
  thumbOff: {width: 18, height: 18, margin: 7, borderRadius: 9},
});
