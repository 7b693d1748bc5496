import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, EmptyState, ErrorState, Group, ScrollScreen, SkeletonRows } from '@/components';
import { joinDetails } from '@/lib/format';
import { CATEGORIES } from '@/lib/jobs/categories';
import type { RestoreSource } from '@/lib/jobs/restoreTypes';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { CategoryRow } from '@/screens/selection/CategoryRow';
import { describeSelectedSize } from '@/screens/selection/describeSelection';
import { dropEmptyCategories, useOwnedSelectionDraft } from '@/screens/selection/selectionDraft';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useRestoreSources } from '@/state/restore';
import { useSelectionSummary } from '@/state/selection';

import { RejectedItemsNotice } from './RejectedItemsNotice';
import { RestoreConfirmationSheet } from './RestoreConfirmationSheet';
import { SourceGroup } from './SourceGroup';

function RestoreHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BackHeader title={t('restore.title')} />
      <OfflineBanner />
    </>
  );
}

function RestoreForm({ sources, isOffered }: { sources: RestoreSource[]; isOffered: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sourceDeviceId, setSourceDeviceId] = useState(sources[0]?.deviceId ?? null);
  const [isConfirming, setIsConfirming] = useState(isOffered);
  const selection = useOwnedSelectionDraft(sourceDeviceId);
  const scope = { type: 'restore', sourceDeviceId } as const;
  const { data: summary, error, refetch } = useSelectionSummary(scope, selection);
  const { start, isStarting, cellularSheet } = useJobStarter((jobId) =>
    navigation.dispatch(StackActions.replace('JobDetails', { jobId })),
  );
  const hasSelection = summary !== undefined && summary.selectedCount > 0;

  return (
    <ScrollScreen
      header={<RestoreHeader />}
      footer={
        summary && (
          <Button
            label={
              hasSelection
                ? joinDetails(
                    t('restore.start', { count: summary.selectedCount }),
                    describeSelectedSize(summary),
                  )
                : t('restore.nothingSelected')
            }
            isDisabled={!hasSelection}
            isLoading={isStarting}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <RejectedItemsNotice />
      <SourceGroup sources={sources} sourceDeviceId={sourceDeviceId} onChange={setSourceDeviceId} />
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!error && !summary && <SkeletonRows />}
      {summary && (
        <>
          <Group title={t('restore.what')} footer={t('restore.hint')}>
            {CATEGORIES.map((category) => (
              <CategoryRow
                key={category}
                scope={scope}
                category={category}
                totals={summary.categories[category]}
              />
            ))}
          </Group>
          <RestoreConfirmationSheet
            isVisible={isConfirming}
            sourceDeviceId={sourceDeviceId}
            selection={selection}
            summary={summary}
            onClose={() => setIsConfirming(false)}
            onConfirm={() => {
              setIsConfirming(false);
              start({ ...scope, selection: dropEmptyCategories(selection, summary) });
            }}
          />
        </>
      )}
      {cellularSheet}
    </ScrollScreen>
  );
}

/** With `isOffered`, as from Home's offer, it opens on the confirmation. */
export function RestoreScreen({
  route,
}: StaticScreenProps<{ isOffered: boolean } | undefined>): ReactElement {
  const { t } = useTranslation();
  const { data: sources, error, refetch } = useRestoreSources();
  if (sources && sources.length > 0)
    return <RestoreForm sources={sources} isOffered={route.params?.isOffered ?? false} />;
  return (
    <ScrollScreen header={<RestoreHeader />}>
      <RejectedItemsNotice />
      {sources && (
        <EmptyState
          icon="cloud-download-outline"
          title={t('restore.empty')}
          message={t('restore.emptyHint')}
        />
      )}
      {!sources && (error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonRows />)}
    </ScrollScreen>
  );
}
