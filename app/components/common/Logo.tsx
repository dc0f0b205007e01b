import {useId} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {FIXED_COLORS} from '../../theme/colors';

export function Logo({size}: {size: number}) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={FIXED_COLORS.logoStart} />
          <Stop offset="1" stopColor={FIXED_COLORS.logoEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" rx="24" fill={`url(#${gradientId})`} />
      <Path
        d="M20 23h41a12 12 0 0 1 0 24H32a12 12 0 0 1-12-12z"
        fill={FIXED_COLORS.white}
        fillOpacity={0.7}
      />
      <Path
        d="M80 77H41a12 12 0 0 1 0-24h27a12 12 0 0 1 12 12z"
        fill={FIXED_COLORS.white}
      />
    </Svg>
  );
}
