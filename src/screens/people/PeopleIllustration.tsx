import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '@/components';
import { palette } from '@/theme';

const SHORT_HAIR = 'M30 46C26 14 74 14 70 46Z';
const LONG_HAIR = 'M26 72V44C26 12 74 12 74 44V72Z';

/** In drawing order. Each is drawn in a square of 100 and then scaled. */
const PORTRAITS = [
  { x: 2, y: 16, scale: 0.7, hair: SHORT_HAIR, colors: ['#F29B6B', '#1B1512', '#8D5A3B', palette.teal] },
  { x: 140, y: 16, scale: 0.7, hair: LONG_HAIR, colors: ['#F3C878', '#A9522A', '#D9A074', palette.indigo] },
  { x: 58, y: 3, scale: 0.96, hair: LONG_HAIR, colors: ['#8FC4E8', '#3A2A20', '#F1C6A4', '#30365E'] },
];

export function PeopleIllustration(): ReactElement {
  const { colors: themeColors } = useTheme();
  return (
    <Svg width={212} height={102} aria-hidden>
      {PORTRAITS.map(({ x, y, scale, hair, colors: [sky, hairColor, skin, shirt] }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Circle cx={50} cy={50} r={53} fill={themeColors.background} />
          <Circle cx={50} cy={50} r={50} fill={sky} />
          <Path d={hair} fill={hairColor} />
          <Path d="M20 90Q26 76 50 76T80 90A50 50 0 0 1 20 90Z" fill={shirt} />
          <Path d="M43 62H57V76A7 7 0 0 1 43 76Z" fill={skin} />
          <Ellipse cx={50} cy={48} rx={19} ry={23} fill={skin} />
          <Path d="M30 44C28 18 72 18 70 44C62 30 38 30 30 44Z" fill={hairColor} />
          <Circle cx={42.5} cy={48} r={2} fill={palette.ink} />
          <Circle cx={57.5} cy={48} r={2} fill={palette.ink} />
          <Path
            d="M44 58Q50 63 56 58"
            stroke={palette.ink}
            strokeWidth={1.8}
            strokeLinecap="round"
            fill="none"
          />
        </G>
      ))}
    </Svg>
  );
}
