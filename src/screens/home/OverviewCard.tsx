import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Card, TextButton } from '@/components';
import type { BackupOverview } from '@/lib/jobs/backupStatus';
import { StatusHeading } from '@/screens/jobs/StatusHeading';
import { useCurrentTimeMs } from '@/state/currentTime';
import { spacing } from '@/theme';

import { describeOverview } from './describeOverview';

interface OverviewCardProps {
  overview: BackupOverview;
  /** The offer then holds the screen's primary action. */
  hasRestoreOffer: boolean;
  isStarting: boolean;
  onBackUp: () => void;
}

export function OverviewCard({
  overview,
  hasRestoreOffer,
  isStarting,
  onBackUp,
}: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const needsAttention = overview.status === 'needsAttention';
  return (
    <Card style={styles.card}>
      <StatusHeading status={describeOverview(overview, nowMs)} />
      <View style={styles.actions}>
        {needsAttention && (
          <Button
            label={t('home.review', { count: overview.attentionCount })}
            onPress={() => navigation.navigate('Activity')}
          />
        )}
        <ButtonRow
          buttons={[
            {
              label: t('home.backUpNow'),
              icon: 'cloud-upload-outline',
              variant: needsAttention || hasRestoreOffer ? 'secondary' : 'primary',
              isLoading: isStarting,
              onPress: onBackUp,
            },
            { label: t('home.restore'), variant: 'secondary', onPress: () => navigation.navigate('Restore') },
          ]}
        />
      </View>
      <TextButton label={t('home.chooseItems')} onPress={() => navigation.navigate('BackupSelection')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  actions: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 2 },
});
