import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackHeader,
  ButtonRow,
  ConfirmationSheet,
  EmptyState,
  ErrorState,
  Screen,
  showErrorToast,
  showToast,
  SkeletonRows,
} from '@/components';
import type { AttentionItem } from '@/lib/jobs/backupStatus';
import { hasJobEnded } from '@/screens/jobs/describeOutcome';
import { JobCard } from '@/screens/jobs/JobCard';
import { createSectionEntries, SectionedList } from '@/screens/shared/SectionedList';
import { useAttentionItems, useResolveAttention } from '@/state/attention';
import { useCurrentJob, useJobHistory } from '@/state/jobs';
import { spacing } from '@/theme';

import { AttentionRow } from './AttentionRow';
import { HistoryRow } from './HistoryRow';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const currentJob = useCurrentJob();
  const attention = useAttentionItems();
  const history = useJobHistory();
  const resolveAttention = useResolveAttention();
  const [isConfirmingSkipAll, setIsConfirmingSkipAll] = useState(false);
  const attentionItems = attention.data ?? [];
  const failedQuery = [attention, history].find((query) => query.isError);

  function resolveItems(action: 'retry' | 'skip', items: AttentionItem[] | 'all'): void {
    setIsConfirmingSkipAll(false);
    const onSuccess =
      action === 'skip' && items !== 'all' ? () => showToast(t('activity.skipped')) : undefined;
    resolveAttention.mutate({ action, items }, { onSuccess, onError: showErrorToast });
  }

  const entries = [
    ...createSectionEntries({
      title: t('activity.needsAttention'),
      items: attentionItems,
      getKey: (item) => `${item.category}:${item.localId}`,
      renderRow: (item, position) => (
        <AttentionRow item={item} position={position} onResolve={(action) => resolveItems(action, [item])} />
      ),
    }),
    ...createSectionEntries({
      title: t('activity.history'),
      items: history.data?.filter(hasJobEnded) ?? [],
      getKey: (job) => job.id,
      renderRow: (job, position) => <HistoryRow job={job} position={position} />,
    }),
  ];

  function renderBody(): ReactElement {
    if (failedQuery)
      return <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />;
    if (attention.isPending || history.isPending) {
      return (
        <View style={styles.skeleton}>
          <SkeletonRows />
        </View>
      );
    }
    if (entries.length === 0 && !currentJob) {
      return <EmptyState icon="time-outline" title={t('activity.empty')} message={t('activity.emptyHint')} />;
    }
    return (
      <SectionedList
        entries={entries}
        header={currentJob && <JobCard job={currentJob} />}
        onEndReached={() => void attention.fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  return (
    <Screen
      header={<BackHeader title={t('activity.title')} />}
      footer={
        attentionItems.length > 1 && (
          <ButtonRow
            buttons={[
              { label: t('activity.retryAll'), icon: 'refresh', onPress: () => resolveItems('retry', 'all') },
              {
                label: t('activity.skipAll'),
                variant: 'secondary',
                onPress: () => setIsConfirmingSkipAll(true),
              },
            ]}
          />
        )
      }
    >
      {renderBody()}
      <ConfirmationSheet
        isVisible={isConfirmingSkipAll}
        onClose={() => setIsConfirmingSkipAll(false)}
        icon="play-skip-forward-outline"
        title={t('activity.skipAllConfirmation.title')}
        message={t('activity.skipAllConfirmation.message')}
        confirmLabel={t('activity.skipAll')}
        onConfirm={() => resolveItems('skip', 'all')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.lg } });
