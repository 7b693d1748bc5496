import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Group, IconTile, Notice, Row, STORAGE_COLORS, StorageBar, Text } from '@/components';
import { formatBytes } from '@/lib/format';
import { useCurrentJob } from '@/state/jobs';
import type { StorageUsage } from '@/state/storage';
import { spacing } from '@/theme';

const ALMOST_FULL_FRACTION = 0.9;

const CATEGORY_ROWS = [
  { category: 'photos', icon: 'image', titleKey: 'common.storage.photos' },
  { category: 'videos', icon: 'videocam', titleKey: 'common.storage.videos' },
  { category: 'files', icon: 'folder', titleKey: 'common.storage.files' },
  { category: 'other', icon: 'people', titleKey: 'settings.storage.contactsAndCalendars' },
] as const;

export function StorageUsageSummary({ usage }: { usage: StorageUsage }): ReactElement {
  const { t } = useTranslation();
  const { usedBytes, quotaBytes, bytesByCategory } = usage;
  // An upload can be refused while some room is left.
  const isFull = useCurrentJob()?.errorCode === 'quota_exceeded' || usedBytes >= quotaBytes;
  return (
    <>
      <Card>
        <View style={styles.total}>
          <Text variant="title">{formatBytes(usedBytes)}</Text>
          <Text variant="subhead" color="textSecondary">
            {t('settings.storage.of', { quota: formatBytes(quotaBytes) })}
          </Text>
        </View>
        <StorageBar bytesByCategory={bytesByCategory} quotaBytes={quotaBytes} />
        <Text variant="caption" color="textSecondary">
          {t('settings.storage.free', { size: formatBytes(Math.max(0, quotaBytes - usedBytes)) })}
        </Text>
      </Card>
      {(isFull || usedBytes >= quotaBytes * ALMOST_FULL_FRACTION) && (
        <Notice
          tone={isFull ? 'danger' : 'accent'}
          title={t(isFull ? 'settings.storage.fullTitle' : 'settings.storage.almostFullTitle')}
          message={t('settings.storage.fullMessage')}
        />
      )}
      <Group title={t('settings.storage.accountSection')}>
        {CATEGORY_ROWS.map(({ category, icon, titleKey }) => (
          <Row
            key={category}
            leading={<IconTile icon={icon} fill={STORAGE_COLORS[category]} />}
            title={t(titleKey)}
            value={formatBytes(bytesByCategory[category])}
          />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
