import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Button,
  ErrorState,
  Notice,
  Row,
  Screen,
  ScrollScreen,
  showErrorToast,
  SkeletonRows,
  type RowPosition,
} from '@/components';
import { getErrorCodeMessage } from '@/lib/errors/getErrorMessage';
import type { JobItemResult, JobSummary } from '@/lib/jobs/summaryTypes';
import { hasJobEnded } from '@/screens/jobs/describeOutcome';
import { JobCard } from '@/screens/jobs/JobCard';
import { CATEGORY_ICONS } from '@/screens/shared/categoryIcons';
import { createSectionEntries, SectionedList } from '@/screens/shared/SectionedList';
import { useCurrentJob, useJobControl, useJobItemResults, useJobSummary } from '@/state/jobs';

import { CategoryCounts } from './CategoryCounts';
import { JobOutcome } from './JobOutcome';

function ResultRow({ result, position }: { result: JobItemResult; position: RowPosition }): ReactElement {
  const { t } = useTranslation();
  const { skipReason, errorCode } = result;
  return (
    <Row
      position={position}
      icon={CATEGORY_ICONS[result.category]}
      title={result.name || t('selection.unnamed')}
      subtitle={
        skipReason ? t(`activity.skipReasons.${skipReason}`) : getErrorCodeMessage(errorCode ?? 'unknown')
      }
      subtitleColor={skipReason ? 'textSecondary' : 'danger'}
    />
  );
}

function EndedJob({ summary }: { summary: JobSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobId = summary.job.id;
  const failedResults = useJobItemResults(jobId, 'failed');
  const skippedResults = useJobItemResults(jobId, 'skipped');
  const { mutate: controlJob } = useJobControl();
  useEffect(() => controlJob({ jobId, action: 'dismiss' }, { onError: showErrorToast }), [controlJob, jobId]);

  const sectionProps = {
    getKey: (result: JobItemResult) => `${result.category}:${result.id}`,
    renderRow: (result: JobItemResult, position: RowPosition) => (
      <ResultRow result={result} position={position} />
    ),
  };
  // Skipped items follow only after the last failed one, so that one list pages at a time.
  const pagedResults = failedResults.hasNextPage ? failedResults : skippedResults;
  const skippedItems = failedResults.hasNextPage ? [] : (skippedResults.data ?? []);
  return (
    <Screen
      header={<BackHeader title={t('activity.details.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <SectionedList
        header={<JobOutcome summary={summary} />}
        entries={[
          ...createSectionEntries({
            ...sectionProps,
            title: t('activity.details.failed'),
            items: failedResults.data ?? [],
          }),
          ...createSectionEntries({
            ...sectionProps,
            title: t('activity.details.skipped'),
            items: skippedItems,
          }),
        ]}
        onEndReached={() => void pagedResults.fetchNextPage({ cancelRefetch: false })}
      />
    </Screen>
  );
}

/** A job's progress while it lasts, and then its summary. */
export function JobDetailsScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const { t } = useTranslation();
  const currentJob = useCurrentJob();
  const { data: summary, error, refetch } = useJobSummary(route.params.jobId);
  if (summary && hasJobEnded(summary.job)) return <EndedJob summary={summary} />;
  const isQueuedBehindCurrentJob = currentJob?.id !== route.params.jobId;
  return (
    <ScrollScreen header={<BackHeader title={summary && t(`jobs.types.${summary.job.type}`)} />}>
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!error && !currentJob && <SkeletonRows />}
      {!error && currentJob && (
        <>
          <JobCard job={currentJob} />
          {summary && !isQueuedBehindCurrentJob && <CategoryCounts summary={summary} />}
          <Notice
            tone="neutral"
            message={t(isQueuedBehindCurrentJob ? 'activity.details.queued' : 'activity.details.keepOpen')}
          />
        </>
      )}
    </ScrollScreen>
  );
}
