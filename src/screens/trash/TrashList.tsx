import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CheckboxRow,
  EmptyState,
  ErrorState,
  getRowPosition,
  PullToRefresh,
  SkeletonRows,
  Text,
  useFloatingBarClearance,
} from '@/components';
import type { TrashCategory, TrashEntry } from '@/database/files/trashEntries';
import { formatBytes, joinDetails } from '@/lib/format';
import { getTrashDaysLeft, TRASH_RETENTION_DAYS } from '@/lib/sync/syncLimits';
import { FileTile } from '@/screens/files/FileTile';
import { ItemThumbnail } from '@/screens/shared/ItemThumbnail';
import { RecyclingList } from '@/screens/shared/RecyclingList';
import type { MultiSelect } from '@/screens/shared/useMultiSelect';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useSyncNow } from '@/state/fileSync';
import { radii, spacing } from '@/theme';

interface TrashListProps {
  category: TrashCategory;
  entries: UseInfiniteQueryResult<TrashEntry[]>;
  selection: MultiSelect;
}

export function TrashList({ category, entries, selection }: TrashListProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const paddingBottom = useFloatingBarClearance();
  const syncNow = useSyncNow();
  const dayCount = TRASH_RETENTION_DAYS;

  if (entries.isError) return <ErrorState error={entries.error} onRetry={() => void entries.refetch()} />;
  if (entries.isPending) {
    return (
      <View style={styles.list}>
        <SkeletonRows />
      </View>
    );
  }
  const rows = entries.data;
  if (rows.length === 0) {
    const message = t(`trash.emptyMessage.${category}`, { dayCount });
    return <EmptyState icon="trash-outline" tone="neutral" title={t('trash.emptyTitle')} message={message} />;
  }

  function renderRow({ item: entry, index }: { item: TrashEntry; index: number }): ReactElement {
    const { id, name, item } = entry;
    const isFolder = entry.kind === 'folder';
    return (
      <CheckboxRow
        title={name}
        subtitle={joinDetails(
          isFolder ? t('trash.folder') : formatBytes(entry.sizeBytes),
          t('trash.daysLeft', { count: getTrashDaysLeft(entry.deletedAtMs, nowMs) }),
        )}
        leading={
          item ? (
            <ItemThumbnail item={item} style={styles.thumbnail} />
          ) : (
            <FileTile name={name} kind={isFolder ? 'folder' : 'file'} />
          )
        }
        position={getRowPosition(index, rows.length)}
        isSelected={selection.selectedIds?.has(id) ?? false}
        onPress={() => selection.toggleId(id)}
      />
    );
  }

  return (
    <RecyclingList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      ListHeaderComponent={
        <Text variant="caption" color="textSecondary" style={styles.explanation}>
          {t('trash.explanation', { dayCount })}
        </Text>
      }
      onEndReached={() => void entries.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={4}
      refreshControl={<PullToRefresh onRefresh={syncNow.mutateAsync} />}
      contentContainerStyle={{ ...styles.list, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  explanation: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  thumbnail: { width: 56, height: 56, borderRadius: radii.iconTile },
});
