import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/theme';

import { createStyles } from '../theme/createStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.group, backgroundColor: colors.surface },
}));
