import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/theme';

import { Text } from '../text/Text';
import { createStyles } from '../theme/createStyles';

export function SectionTitle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="caption" weight="semibold" color="textSecondary" role="heading" style={styles.title}>
      {title}
    </Text>
  );
}

export function SectionFooter({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="caption" color="textSecondary" style={styles.footer}>
      {text}
    </Text>
  );
}

interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** An inset group of rows. Inside a FlashList, give each row a `position` instead. */
export function Group({ title, footer, children }: GroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title ? <SectionTitle title={title} /> : null}
      <View style={styles.group}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footer ? <SectionFooter text={footer} /> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  title: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    textTransform: 'uppercase',
    letterSpacing: 0.3,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  group: { overflow: 'hidden', borderRadius: radii.group, backgroundColor: colors.surface },
  // Every row draws a divider above itself; the offset clips the first one.
  rows: { marginTop: -1 },
}));
