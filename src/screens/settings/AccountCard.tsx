import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components';
import { formatBytes } from '@/lib/format';
import { useSessionEmail } from '@/state/session';
import { useStorageUsage } from '@/state/storage';
import { palette, radii, sizes, spacing } from '@/theme';

export function AccountCard({ hasChevron }: { hasChevron?: boolean }): ReactElement {
  const { t } = useTranslation();
  const email = useSessionEmail();
  const { data: usage } = useStorageUsage();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text weight="bold" allowFontScaling={false} style={styles.initial}>
          {Array.from(email)[0]?.toUpperCase()}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={hasChevron ? 1 : undefined} ellipsizeMode="middle">
          {email}
        </Text>
        {usage && (
          <Text variant="caption" color="textSecondary">
            {t('settings.usage', {
              used: formatBytes(usage.usedBytes),
              quota: formatBytes(usage.quotaBytes),
            })}
          </Text>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.ink,
  },
  initial: { color: palette.amber },
  texts: { flex: 1 },
});
