import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, type ColorName } from '@/theme';

import { useTheme } from '../theme/ThemeProvider';

const FONT_WEIGHTS = { medium: '500', semibold: '600', bold: '700' } as const;
/** Titles start large, so they grow less. */
const MAX_TITLE_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  largeTitle: 1.4,
  title: 1.4,
  heading: 1.8,
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  isCentered?: boolean;
  /** Gives all digits one width, so that a changing number does not shift the layout. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
