import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { CopalMark } from '@/components';
import { palette, shadows } from '@/theme';

const WIDTH = 340;
const HEIGHT = 270;
const CARD = { width: 126, height: 166, borderWidth: 4, borderRadius: 22 };
const ICON_SIZE = 112;

interface Landscape {
  skyColors: [top: string, bottom: string];
  sun: { cx: number; cy: number; r: number };
  /** From the farthest to the nearest: the upper outline of each, and its color. */
  ridges: [outline: string, color: string][];
  position: ViewStyle;
}

const LANDSCAPES: Landscape[] = [
  {
    skyColors: ['#5AA5DC', '#E2F0F9'],
    sun: { cx: 36, cy: 38, r: 11 },
    ridges: [
      ['M0 92L22 70L34 80L60 54L84 84L98 74L120 94', '#F1F5F9'],
      ['M0 116C18 98 32 104 48 112S88 94 120 108', '#7F9DBB'],
      ['M0 136C24 124 44 140 68 132S102 122 120 130', '#3B5A7A'],
    ],
    position: { left: 10, top: 58, transform: [{ rotate: '-10deg' }] },
  },
  {
    skyColors: ['#F2C46D', '#FCF3DC'],
    sun: { cx: 76, cy: 56, r: 11 },
    ridges: [
      ['M0 96C20 82 40 84 60 96S100 100 120 86', '#DFA75C'],
      ['M0 110C26 122 48 102 72 106S104 122 120 114', '#BC7637'],
      ['M0 140C28 126 52 128 76 136S108 140 120 132', '#7D4A25'],
    ],
    position: { right: 10, top: 46, transform: [{ rotate: '9deg' }] },
  },
  {
    skyColors: ['#F29A6B', '#FDE5B4'],
    sun: { cx: 88, cy: 48, r: 13 },
    ridges: [
      ['M0 96C18 94 28 100 44 86S70 70 84 76S108 84 120 82', '#CF6F5C'],
      ['M0 102C22 96 36 92 58 100S96 94 120 102', '#8C4757'],
      ['M0 130C20 122 38 138 62 132S98 124 120 134', '#472A47'],
    ],
    position: { left: (WIDTH - CARD.width) / 2, top: 2, transform: [{ rotate: '-1deg' }] },
  },
];

function LandscapeCard({
  landscape: { skyColors, sun, ridges, position },
}: {
  landscape: Landscape;
}): ReactElement {
  const gradientId = useId();
  return (
    <View style={[styles.card, position]}>
      <View style={styles.picture}>
        <Svg width="100%" height="100%" viewBox="0 0 120 160" preserveAspectRatio="xMidYMid slice">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.65">
              <Stop offset="0" stopColor={skyColors[0]} />
              <Stop offset="1" stopColor={skyColors[1]} />
            </LinearGradient>
          </Defs>
          <Rect width={120} height={160} fill={`url(#${gradientId})`} />
          <Circle {...sun} fill={palette.white} opacity={0.85} />
          {ridges.map(([outline, color]) => (
            <Path key={color} d={`${outline}V160H0Z`} fill={color} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

/** Three photos behind the app icon, scaled down to fit `maxWidth` and `maxHeight`. */
export function WelcomeIllustration({
  maxWidth,
  maxHeight,
}: {
  maxWidth: number;
  maxHeight: number;
}): ReactElement {
  const scale = Math.min(1, maxWidth / WIDTH, maxHeight / HEIGHT);
  return (
    <View aria-hidden style={[styles.frame, { width: WIDTH * scale, height: HEIGHT * scale }]}>
      <View style={{ width: WIDTH, height: HEIGHT, transform: [{ scale }] }}>
        {LANDSCAPES.map((landscape) => (
          <LandscapeCard key={landscape.skyColors[0]} landscape={landscape} />
        ))}
        <View style={styles.appIcon}>
          <CopalMark size={76} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  card: {
    ...CARD,
    position: 'absolute',
    borderColor: palette.white,
    backgroundColor: palette.white,
    boxShadow: shadows.floating,
  },
  picture: { flex: 1, overflow: 'hidden', borderRadius: CARD.borderRadius - CARD.borderWidth },
  appIcon: {
    position: 'absolute',
    left: (WIDTH - ICON_SIZE) / 2,
    bottom: 0,
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    backgroundColor: palette.ink,
    boxShadow: shadows.floating,
  },
});
