import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import {
  EmptyState,
  ErrorState,
  FLOATING_BUTTON_CLEARANCE,
  PullToRefresh,
  showErrorToast,
  SkeletonRows,
} from '@/components';
import { AppError } from '@/lib/errors/appError';
import type { EntryQuery, FileEntry } from '@/lib/files/fileEntry';
import { useSyncErrorCode, useSyncNow, useSyncState } from '@/state/fileSync';
import { useIsOffline } from '@/state/network';
import { spacing } from '@/theme';

import { SyncNotice } from './SyncNotice';

interface FilesPlaceholderProps {
  query: EntryQuery;
  entries: UseInfiniteQueryResult<FileEntry[]>;
  onAddFiles: () => void;
}

/** What the Files tab shows while it has no rows. */
export function FilesPlaceholder(props: FilesPlaceholderProps): ReactElement {
  const syncNow = useSyncNow();
  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={syncNow.mutateAsync} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: spacing.lg,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
      }}
    >
      {!props.entries.isError && <SyncNotice />}
      <PlaceholderContent {...props} onRetry={() => syncNow.mutate(undefined, { onError: showErrorToast })} />
    </ScrollView>
  );
}

function PlaceholderContent({
  query,
  entries,
  onAddFiles,
  onRetry,
}: FilesPlaceholderProps & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasLoaded = useSyncState((state) => state.hasLoaded);
  const errorCode = useSyncErrorCode();
  const isOffline = useIsOffline();
  const searchText = query.searchText.trim();

  if (entries.isError) return <ErrorState error={entries.error} onRetry={() => void entries.refetch()} />;
  if (entries.isPending) return <SkeletonRows rowCount={6} />;
  if (searchText !== '') {
    const message = t('files.empty.searchMessage', { searchText });
    return <EmptyState icon="search" tone="neutral" title={t('files.empty.searchTitle')} message={message} />;
  }
  if (!hasLoaded && query.folderId === null) {
    if (isOffline) {
      const texts = { title: t('files.empty.offlineTitle'), message: t('files.empty.offlineMessage') };
      return <EmptyState icon="cloud-offline-outline" tone="neutral" {...texts} />;
    }
    return errorCode ? (
      <ErrorState error={new AppError(errorCode, errorCode)} onRetry={onRetry} />
    ) : (
      <SkeletonRows rowCount={6} />
    );
  }
  const isTopLevel = query.folderId === null;
  return (
    <EmptyState
      icon="folder-open-outline"
      title={t(isTopLevel ? 'files.empty.title' : 'files.empty.folderTitle')}
      message={t(isTopLevel ? 'files.empty.message' : 'files.empty.folderMessage')}
      action={{ label: t('files.add.files'), onPress: onAddFiles }}
    />
  );
}
