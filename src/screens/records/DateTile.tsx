import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, Text } from '@/components';
import { palette, sizes } from '@/theme';

interface DateTileProps {
  timeMs: number;
  /** What stands above the day: the weekday within a month's section, and otherwise the month. */
  caption: 'weekday' | 'month';
  /** The calendar's color. */
  color?: string;
  size?: number;
}

export function DateTile({
  timeMs,
  caption,
  color = palette.amber,
  size = sizes.touchTarget,
}: DateTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.27 }]}>
      <View style={[styles.band, { height: size * 0.1, backgroundColor: color }]} />
      <Text
        weight="semibold"
        color="textSecondary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.23, lineHeight: size * 0.28 }}
      >
        {format(timeMs, caption === 'weekday' ? 'EEE' : 'MMM').toUpperCase()}
      </Text>
      <Text
        weight="semibold"
        isTabular
        allowFontScaling={false}
        style={{ fontSize: size * 0.41, lineHeight: size * 0.46 }}
      >
        {format(timeMs, 'd')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { alignItems: 'center', overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  band: { alignSelf: 'stretch', marginBottom: '7%' },
}));
