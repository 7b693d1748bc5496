// Plain values only: the share page imports this module too.

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F6F3EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EDE8E0',
  divider: '#E6E0D6',
  textPrimary: '#2A2520',
  textSecondary: '#6B645B',
  accent: '#F5B800',
  textOnAccent: '#2A2520',
  accentText: '#8A5A00',
  accentSurface: '#FDF1CC',
  success: '#1E7339',
  successSurface: '#E3F3E6',
  danger: '#BE2F28',
  dangerSurface: '#FBE9E7',
  /** Text on a fill of `textPrimary`, `accentText`, `success` or `danger`. */
  textInverse: '#FFFFFF',
  sheet: '#F6F3EE',
  scrim: 'rgba(20, 17, 14, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0F0E0D',
  surface: '#1E1C1A',
  surfaceMuted: '#2B2825',
  divider: '#34302C',
  textPrimary: '#EFEBE5',
  textSecondary: '#A8A197',
  accent: '#F5B800',
  textOnAccent: '#2A2520',
  accentText: '#F7C638',
  accentSurface: '#3A2E0A',
  success: '#63CF82',
  successSurface: '#14301C',
  danger: '#FF8A80',
  dangerSurface: '#3B1815',
  textInverse: '#0F0E0D',
  sheet: '#151312',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Colors that are the same in both schemes: charts, file types, the mark, and controls over a picture. */
export const palette = {
  amber: '#F5B800',
  amberLight: '#FFD54A',
  amberDark: '#E69500',
  orange: '#D9622B',
  teal: '#2F8F83',
  indigo: '#5B6BC9',
  stone: '#8C857B',
  ink: '#2A2520',
  white: '#FFFFFF',
  black: '#000000',
  mediaScrim: 'rgba(0, 0, 0, 0.42)',
} as const;

export const typography = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.7 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.4 },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400', letterSpacing: -0.3 },
  subhead: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: -0.2 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: -0.05 },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: 0 },
} as const;

export const MAX_FONT_SCALE = 2;

/** Text in a header bar grows less than body text, so that the title and the actions share one line. */
export const HEADER_MAX_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = {
  thumbnail: 6,
  iconTile: 12,
  field: 14,
  button: 16,
  group: 24,
  sheet: 36,
  pill: 999,
} as const;

export const sizes = { control: 52, iconTile: 40, touchTarget: 44, tabBar: 64 } as const;

export const shadows = { floating: '0 6px 20px rgba(20, 17, 14, 0.14)' } as const;
