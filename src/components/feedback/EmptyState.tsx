import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/lib/errors';
import { spacing } from '@/theme';

import { Button } from '../buttons/Button';
import type { IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { Text } from '../text/Text';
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

/** Fills its parent, and centers its content. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} isLarge />)}
      <View style={styles.texts}>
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
    </View>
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
  texts: { width: '100%', maxWidth: 290, gap: 6 },
  button: { minWidth: 190, paddingHorizontal: spacing.xl },
});
