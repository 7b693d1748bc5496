import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/lib/errors';
import { spacing } from '@/theme';

import { Button } from '../buttons/Button';
import { useFloatingBarClearance, useIsInsideTabs } from '../layout/clearance';
import type { IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { Text } from '../text/Text';
import { useIsLargeText } from '../text/useIsLargeText';
import type { Tone } from '../theme/tones';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of an icon. */
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void };
}

/** Fills its parent, and centers its content above the tab bar. Content that does not fit scrolls. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  const isInsideTabs = useIsInsideTabs();
  const tabBarClearance = useFloatingBarClearance();
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      // A bounce would take the pull from a refreshing parent.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isInsideTabs && { paddingBottom: tabBarClearance }]}
    >
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} isLarge />)}
      <View style={[styles.texts, !isLargeText && styles.narrow]}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text variant="subhead" color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.button} />}
    </ScrollView>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { width: '100%', gap: 6 },
  narrow: { maxWidth: 290 },
  button: { minWidth: 190, paddingHorizontal: spacing.xl },
});
