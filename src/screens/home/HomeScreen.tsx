import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Group, LargeTitleHeader, Row, ScrollScreen } from '@/components';
import type { BackupOverview } from '@/lib/jobs/backupStatus';
import type { Category } from '@/lib/jobs/categories';
import type { CurrentJob } from '@/lib/jobs/jobProgress';
import { createSelection } from '@/lib/jobs/selection';
import { JobCard } from '@/screens/jobs/JobCard';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useBackupOverview, useRefreshBackupOverview } from '@/state/backupOverview';
import { useCurrentJob } from '@/state/jobs';
import { useRestoreOffer } from '@/state/restore';

import { AutoUploadChip } from './AutoUploadChip';
import { CategoryTiles } from './CategoryTiles';
import { HomeSkeleton } from './HomeSkeleton';
import { JobResultRow, LimitedAccessNotice } from './notices';
import { OverviewCard } from './OverviewCard';
import { RestoreOfferCard } from './RestoreOfferCard';
import { StorageCard } from './StorageCard';

function getUploadingCategory(job: CurrentJob | null): Category | null {
  const isUploading = job?.state === 'running' && (job.type === 'backup' || job.type === 'autoUpload');
  return isUploading ? job.progress.category : null;
}

function HomeContent({ overview }: { overview: BackupOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = useCurrentJob();
  const { data: offeredSource } = useRestoreOffer();
  const { start, isStarting, cellularSheet } = useJobStarter();
  const backUp = (): void => start({ type: 'backup', selection: createSelection() });
  return (
    <>
      {job ? (
        <JobCard job={job} />
      ) : (
        <>
          <JobResultRow />
          {offeredSource && <RestoreOfferCard source={offeredSource} />}
          <OverviewCard
            overview={overview}
            hasRestoreOffer={Boolean(offeredSource)}
            isStarting={isStarting}
            onBackUp={backUp}
          />
        </>
      )}
      <LimitedAccessNotice category="photo" tiles={overview.tiles} />
      <LimitedAccessNotice category="contact" tiles={overview.tiles} />
      <CategoryTiles tiles={overview.tiles} uploadingCategory={getUploadingCategory(job)} />
      <StorageCard />
      <Group>
        {/* Auto-upload can wait for days, and must not block the manual actions that its card replaces. */}
        {job?.type === 'autoUpload' && (
          <>
            <Row icon="cloud-upload-outline" title={t('home.backUpNow')} onPress={backUp} />
            <Row
              icon="cloud-download-outline"
              title={t('home.restore')}
              hasChevron
              onPress={() => navigation.navigate('Restore')}
            />
          </>
        )}
        <Row
          icon="time-outline"
          title={t('home.activity')}
          hasChevron
          onPress={() => navigation.navigate('Activity')}
        />
      </Group>
      {cellularSheet}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const overview = useBackupOverview();
  const refreshOverview = useRefreshBackupOverview();
  return (
    <ScrollScreen
      onRefresh={() => refreshOverview.mutateAsync()}
      header={
        <>
          <LargeTitleHeader title={t('home.title')} isWrapping>
            <AutoUploadChip />
          </LargeTitleHeader>
          <OfflineBanner />
        </>
      }
    >
      {overview.isPending && <HomeSkeleton />}
      {overview.isLoadingError && (
        <ErrorState error={overview.error} onRetry={() => void overview.refetch()} />
      )}
      {overview.data && <HomeContent overview={overview.data} />}
    </ScrollScreen>
  );
}
