import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme';

import { useTheme } from '../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A `palette` value, which overrides `color`. */
  fixedColor?: string;
  /** Without a label the icon is decorative, and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'textPrimary', fixedColor, label }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={fixedColor ?? colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
