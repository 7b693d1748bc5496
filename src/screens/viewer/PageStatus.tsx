import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, createStyles, ProgressRing, Text } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { formatBytes, formatPercent } from '@/lib/format';
import type { Original } from '@/state/originals';
import { radii, spacing } from '@/theme';

function StatusCard({ message, children }: { message: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.card}>
      <Text variant="subhead" isCentered isTabular>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function UnsupportedFormatStatus(): ReactElement {
  return <StatusCard message={useTranslation().t('gallery.viewer.cannotShow')} />;
}

/** The progress or the failure of a download. */
export function DownloadStatus({
  original,
  sizeBytes,
}: {
  original: Original;
  sizeBytes: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (original.status === 'error') {
    return (
      <StatusCard message={getErrorMessage(original.error)}>
        <Button label={t('common.tryAgain')} onPress={() => original.download()} style={styles.button} />
      </StatusCard>
    );
  }
  if (original.status !== 'pending') return null;
  return (
    <StatusCard
      message={t('gallery.viewer.downloading', {
        percent: formatPercent(original.fraction),
        size: formatBytes(sizeBytes),
      })}
    >
      <ProgressRing fraction={original.fraction || null} size={44} />
    </StatusCard>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignSelf: 'stretch' },
  card: {
    maxWidth: 280,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
}));
