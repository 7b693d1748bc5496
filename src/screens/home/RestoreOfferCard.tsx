import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, createStyles, IconButton, IconTile, showErrorToast, Text } from '@/components';
import { useDismissRestoreOffer, useRestoreOffer } from '@/state/restore';
import { palette, spacing } from '@/theme';

export function RestoreOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: source } = useRestoreOffer();
  const dismissOffer = useDismissRestoreOffer();
  if (!source) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="cloud-download" fill={palette.amber} />
        <View style={styles.texts}>
          <Text weight="semibold" role="heading">
            {t('home.restoreOffer.title', { name: source.name ?? t('restore.unnamedDevice') })}
          </Text>
          <Text variant="subhead" color="textSecondary">
            {t('home.restoreOffer.message', { count: source.itemCount })}
          </Text>
        </View>
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            label={t('home.restoreOffer.dismiss')}
            onPress={() => dismissOffer.mutate(undefined, { onError: showErrorToast })}
            isPlain
          />
        </View>
      </View>
      <Button
        label={t('home.restoreOffer.accept')}
        onPress={() => navigation.navigate('Restore', { isOffered: true })}
        isCompact
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.accentSurface },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  dismiss: { alignSelf: 'flex-start', margin: -spacing.sm },
}));
