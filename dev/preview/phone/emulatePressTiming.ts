import {type ComponentType, useMemo, useRef} from 'react';
import {Pressable, type PressableProps} from 'react-native';
import {interceptProps} from './interceptProps';

/** React Native delays `onPressOut` until this long after `onPressIn`. */
const MIN_PRESS_DURATION_MS = 130;

function useNativePressTiming(props: PressableProps): PressableProps {
  const {onPressIn, onPressOut} = props;
  const pressInTime = useRef(0);
  const timingProps = useMemo<PressableProps & {delayPressIn: number}>(
    () => ({
      delayPressIn: 0,
      onPressIn(event) {
        pressInTime.current = performance.now();
        onPressIn?.(event);
      },
      onPressOut(event) {
        const elapsedMs = performance.now() - pressInTime.current;
        setTimeout(
          () => onPressOut?.(event),
          MIN_PRESS_DURATION_MS - elapsedMs,
        );
      },
    }),
    [onPressIn, onPressOut],
  );
  return {...props, ...timingProps};
}

/** On a quick click react-native-web calls both handlers at once, which no phone does. */
export function emulatePressTiming(): void {
  const memoized = Pressable as unknown as {
    type: ComponentType<PressableProps>;
  };
  interceptProps(memoized.type, useNativePressTiming);
}
