import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, EmptyState, Notice, SectionTitle } from '@/components';
import { formatBytes } from '@/lib/format';
import type { FreeSpaceCandidates } from '@/lib/jobs/freeSpaceTypes';
import { JobCard } from '@/screens/jobs/JobCard';
import { StatusHeading } from '@/screens/jobs/StatusHeading';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { useCurrentJob } from '@/state/jobs';
import { spacing } from '@/theme';

/** What can be removed, and why the rest cannot. */
export function CandidateSummary({ candidates }: { candidates: FreeSpaceCandidates }): ReactElement {
  const { t } = useTranslation();
  const job = useCurrentJob();
  const { start, cellularSheet } = useJobStarter();
  const { assets, totalBytes, unverifiedCount, partialCount } = candidates;
  const isVerifying = job?.type === 'verify';
  const needsFullCheck = !isVerifying && unverifiedCount > 0;
  const fullCheckProps = {
    message: t('freeSpace.unverified', { count: unverifiedCount }),
    action: { label: t('freeSpace.runFullCheck'), onPress: () => start({ type: 'verify', depth: 'full' }) },
  };
  return (
    <View style={styles.summary}>
      {assets.length > 0 && (
        <Card>
          <StatusHeading
            status={{
              title: t('freeSpace.total', { size: formatBytes(totalBytes) }),
              detail: t('freeSpace.totalDetail', { count: assets.length }),
              fraction: 1,
              ringColor: 'accent',
              icon: 'sparkles',
              iconColor: 'accentText',
            }}
          />
        </Card>
      )}
      {isVerifying && <JobCard job={job} />}
      {needsFullCheck && assets.length > 0 && <Notice icon="shield-checkmark" {...fullCheckProps} />}
      {partialCount > 0 && (
        <Notice tone="neutral" message={t('freeSpace.partial', { count: partialCount })} />
      )}
      {needsFullCheck && assets.length === 0 && (
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('freeSpace.unverifiedTitle')}
          {...fullCheckProps}
        />
      )}
      {unverifiedCount === 0 && assets.length === 0 && (
        <EmptyState icon="sparkles-outline" title={t('freeSpace.empty')} message={t('freeSpace.emptyHint')} />
      )}
      {assets.length > 0 && <SectionTitle title={t('freeSpace.listTitle')} />}
      {cellularSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
