import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { palette } from '@/theme';

// The same outlines as assets/mark.svg.
const DROP_PATH = 'M50 3C61 20 85 41 85 63A35 34 0 0 1 15 63C15 41 39 20 50 3Z';
const KEYHOLE_PATH = 'M45 64.7A10.5 10.5 0 1 1 55 64.7L58.5 81H41.5Z';

export function CopalMark({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset="0" stopColor={palette.amberLight} />
          <Stop offset="1" stopColor={palette.amberDark} />
        </LinearGradient>
      </Defs>
      <Path d={DROP_PATH} fill={`url(#${gradientId})`} />
      <Path d={KEYHOLE_PATH} fill={palette.ink} />
    </Svg>
  );
}
