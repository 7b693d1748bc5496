import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName } from '@/theme';

import { useTheme } from '../theme/ThemeProvider';

const FONT_WEIGHTS = { medium: '500', semibold: '600', bold: '700' } as const;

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
  const isTitle = variant === 'largeTitle' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? 1.4 : 2}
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
