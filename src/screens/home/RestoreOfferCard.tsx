import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, createStyles, IconButton, IconTile, showErrorToast, Text } from '@/components';
import type { RestoreSource } from '@/lib/jobs/restoreTypes';
import { useDevicesRequest } from '@/state/devices';
import { useDismissRestoreOffer } from '@/state/restore';
import { palette, spacing } from '@/theme';

export function RestoreOfferCard({ source }: { source: RestoreSource }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  // The source's name comes from the device list, which a new phone has not loaded yet.
  useDevicesRequest();
  const dismissOffer = useDismissRestoreOffer();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="cloud-download" fill={palette.amber} />
        <View style={styles.texts}>
          <Text weight="semibold" role="heading">
            {source.name === null
              ? t('home.restoreOffer.unnamedTitle')
              : t('home.restoreOffer.title', { name: source.name })}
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
