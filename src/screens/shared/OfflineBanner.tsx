import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Icon, Text } from '@/components';
import { useIsOffline } from '@/state/network';
import { HEADER_MAX_FONT_SCALE, radii, spacing } from '@/theme';

/** Belongs below a screen's header, and renders nothing while there is a network. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.text}
      >
        {t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.iconTile,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));
