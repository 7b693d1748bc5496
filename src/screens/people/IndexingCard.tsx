import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  IconTile,
  Notice,
  ProgressBar,
  showErrorToast,
  Text,
  useIsLargeText,
  type IconName,
} from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { AppError } from '@/lib/errors/appError';
import { formatPercent } from '@/lib/format';
import { useIsOffline } from '@/state/network';
import { useFaceIndexerState, useIndexFaces, useScanProgress } from '@/state/people';
import { spacing } from '@/theme';

const STATUS_ICONS = {
  running: 'scan-outline',
  waitingForJob: 'pause',
  waitingForNetwork: 'cloud-offline-outline',
  waitingForWifi: 'wifi',
} satisfies Record<string, IconName>;

function useIndexingStatus(): keyof typeof STATUS_ICONS {
  const { isWaitingForJob, errorCode } = useFaceIndexerState();
  if (useIsOffline()) return 'waitingForNetwork';
  if (isWaitingForJob) return 'waitingForJob';
  return errorCode === 'wifi_required' ? 'waitingForWifi' : 'running';
}

/** Renders nothing once every photo is scanned. */
export function IndexingCard(): ReactElement | null {
  const { t } = useTranslation();
  const progress = useScanProgress().data;
  const status = useIndexingStatus();
  const { errorCode } = useFaceIndexerState();
  const indexFaces = useIndexFaces();
  const isLargeText = useIsLargeText();
  if (!progress?.pendingCount) return null;

  if (status === 'running' && errorCode) {
    return (
      <View style={styles.margins}>
        <Notice
          tone="danger"
          title={t('people.indexing.failed')}
          message={getErrorMessage(new AppError(errorCode, 'Face indexing failed'))}
          action={{
            label: t('common.tryAgain'),
            onPress: () => indexFaces.mutate(undefined, { onError: showErrorToast }),
          }}
        />
      </View>
    );
  }

  const title = t(`people.indexing.${status}`);
  const fraction = 1 - progress.pendingCount / progress.totalCount;
  return (
    <Card style={[styles.margins, styles.card]}>
      {!isLargeText && (
        <IconTile icon={STATUS_ICONS[status]} tone={status === 'running' ? 'accent' : 'neutral'} />
      )}
      <View style={styles.body}>
        <Text variant="subhead" weight="semibold">
          {title}
        </Text>
        <ProgressBar fraction={fraction} label={title} />
      </View>
      <Text variant="caption" color="textSecondary" isTabular>
        {formatPercent(fraction)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  body: { flex: 1, gap: 6 },
});
