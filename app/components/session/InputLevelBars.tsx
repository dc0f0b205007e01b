import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useReduceMotion} from '../../hooks/useReduceMotion';
import {useAppSelector} from '../../redux/hooks';

const BAR_WEIGHTS = [0.4, 0.75, 1, 0.55, 0.85, 0.45];
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 26;
const STATIC_LEVEL = 0.7;

export function InputLevelBars() {
  const backgroundColor = useTheme().accentForeground;
  const isMotionReduced = useReduceMotion();
  const level = useAppSelector(state =>
    isMotionReduced ? STATIC_LEVEL : state.session.inputLevel,
  );
  return (
    <View style={styles.bars}>
      {BAR_WEIGHTS.map((weight, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor,
              height:
                MIN_BAR_HEIGHT +
                (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * weight * level,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    height: MAX_BAR_HEIGHT,
  },
  bar: {width: 3.5, borderRadius: 2},
});
