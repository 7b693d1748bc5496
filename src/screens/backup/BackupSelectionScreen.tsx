import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, ErrorState, Group, ScrollScreen, SkeletonRows, TextButton } from '@/components';
import { joinDetails } from '@/lib/format';
import { CATEGORIES } from '@/lib/jobs/categories';
import { createSelection } from '@/lib/jobs/selection';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { describeSelectedSize } from '@/screens/selection/describeSelection';
import {
  dropEmptyCategories,
  replaceDraft,
  useOwnedSelectionDraft,
} from '@/screens/selection/selectionDraft';
import { ContactNotesFooter } from '@/screens/shared/ContactNotesFooter';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useLibraryScan, useSelectionSummary } from '@/state/selection';
import { useOperatingSystem } from '@/state/settings';

import { BackupCategoryRow } from './BackupCategoryRow';
import { NewPhotosPreview } from './NewPhotosPreview';

export function BackupSelectionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useOwnedSelectionDraft();
  const isIos = useOperatingSystem() === 'ios';
  const scan = useLibraryScan();
  const summaryQuery = useSelectionSummary({ type: 'backup' }, selection);
  const { start, isStarting, cellularSheet } = useJobStarter(() => navigation.goBack());
  const failedQuery = [scan, summaryQuery].find((query) => query.isError);
  const summary = failedQuery || scan.isPending ? undefined : summaryQuery.data;
  const hasSelection = summary !== undefined && summary.selectedCount > 0;
  const hasDefaultItems = CATEGORIES.some(
    (category) => summary && summary.categories[category].defaultCount > 0,
  );

  return (
    <ScrollScreen
      header={
        <>
          <BackHeader title={t('backup.title')}>
            {hasSelection && (
              <TextButton
                label={t('selection.clear')}
                onPress={() => replaceDraft(createSelection([]))}
                isLarge
              />
            )}
            {!hasSelection && hasDefaultItems && (
              <TextButton label={t('common.selectAll')} onPress={replaceDraft} isLarge />
            )}
          </BackHeader>
          <OfflineBanner />
        </>
      }
      footer={
        summary && (
          <Button
            label={
              hasSelection
                ? joinDetails(
                    t('backup.start', { count: summary.selectedCount }),
                    describeSelectedSize(summary),
                  )
                : t('backup.nothingSelected')
            }
            isDisabled={!hasSelection}
            isLoading={isStarting}
            onPress={() => start({ type: 'backup', selection: dropEmptyCategories(selection, summary) })}
          />
        )
      }
    >
      {failedQuery && <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />}
      {!failedQuery && !summary && <SkeletonRows />}
      {summary && (
        <>
          <Group
            footer={isIos && summary.categories.photo.itemCount > 0 ? t('backup.iosPhotoLimits') : undefined}
          >
            <BackupCategoryRow category="photo" totals={summary.categories.photo} />
            {summary.categories.photo.defaultCount > 0 && <NewPhotosPreview />}
          </Group>
          <Group footer={t('backup.hint')}>
            {CATEGORIES.filter((category) => category !== 'photo').map((category) => (
              <BackupCategoryRow key={category} category={category} totals={summary.categories[category]} />
            ))}
          </Group>
          {summary.categories.contact.itemCount > 0 && <ContactNotesFooter />}
        </>
      )}
      {cellularSheet}
    </ScrollScreen>
  );
}
