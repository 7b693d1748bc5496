import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, StorageBar, Text, Touchable } from '@/components';
import { formatBytes } from '@/lib/format';
import { useStorageUsage } from '@/state/storage';
import { spacing } from '@/theme';

/** Renders nothing until the server has reported the quota once. */
export function StorageCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: usage } = useStorageUsage();
  if (!usage) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Storage')}>
      <Card>
        <View style={styles.heading}>
          <Text weight="semibold">{t('home.storage.title')}</Text>
          <Text variant="subhead" color="textSecondary">
            {t('home.storage.usage', {
              used: formatBytes(usage.usedBytes),
              quota: formatBytes(usage.quotaBytes),
            })}
          </Text>
        </View>
        <StorageBar bytesByCategory={usage.bytesByCategory} quotaBytes={usage.quotaBytes} hasLegend />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
