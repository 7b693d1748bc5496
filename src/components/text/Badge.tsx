import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/theme';

import { useTheme } from '../theme/ThemeProvider';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={{
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors[background],
      }}
    >
      <Text variant="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </View>
  );
}
