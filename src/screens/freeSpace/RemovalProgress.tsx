import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, Text } from '@/components';
import { formatBytes, joinDetails } from '@/lib/format';
import type { FreeSpaceProgress } from '@/lib/jobs/freeSpaceTypes';
import { spacing } from '@/theme';

interface RemovalProgressProps {
  progress: FreeSpaceProgress;
  totalCount: number;
  onCancel: () => void;
}

export function RemovalProgress({ progress, totalCount, onCancel }: RemovalProgressProps): ReactElement {
  const { t } = useTranslation();
  const { checkedCount, downloadedBytes } = progress;
  const label = t('freeSpace.checking', { checked: checkedCount, total: totalCount });
  return (
    <View style={styles.progress}>
      <Text variant="subhead" color="textSecondary" isTabular isCentered>
        {joinDetails(
          label,
          downloadedBytes > 0 && t('freeSpace.downloaded', { size: formatBytes(downloadedBytes) }),
        )}
      </Text>
      <ProgressBar fraction={checkedCount / totalCount} label={label} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
