import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/theme';

import { createStyles } from '../theme/createStyles';

export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

interface RowSurfaceProps {
  position?: RowPosition;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** One row's share of an inset group: background, corners and divider. */
export function RowSurface({ position = 'middle', isHighlighted, children }: RowSurfaceProps): ReactElement {
  const styles = useStyles();
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  return (
    <View
      style={[
        styles.surface,
        isFirst && styles.first,
        isLast && styles.last,
        isHighlighted && styles.highlighted,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  last: { borderBottomLeftRadius: radii.group, borderBottomRightRadius: radii.group },
  highlighted: { backgroundColor: colors.surfaceMuted },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
}));
