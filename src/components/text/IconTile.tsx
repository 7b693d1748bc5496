import type { ReactElement } from 'react';
import { View } from 'react-native';

import { palette, sizes } from '@/theme';

import { useTheme } from '../theme/ThemeProvider';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** A solid `palette` color, as for a file type. Overrides `tone`. */
  fill?: string;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', fill, isLarge }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const size = isLarge ? 72 : sizes.iconTile;
  const { foreground, background } = TONE_COLORS[tone];
  const colorOnFill = fill === palette.amber ? palette.ink : palette.white;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: fill ?? colors[background],
      }}
    >
      <Icon name={icon} size={size / 2} color={foreground} fixedColor={fill && colorOnFill} />
    </View>
  );
}
