import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, getRowPosition, SkeletonRows } from '@/components';
import { isMediaCategory, type Category } from '@/lib/jobs/categories';
import { createSelectionTest } from '@/lib/jobs/selection';
import { CATEGORY_ICONS } from '@/screens/shared/categoryIcons';
import { RecyclingList } from '@/screens/shared/RecyclingList';
import { TILE_COLUMN_COUNT, TILE_GRID_PADDING } from '@/screens/shared/SelectableTile';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useSelectionRows, type SelectionScope } from '@/state/selection';
import { spacing } from '@/theme';

import { MediaTile } from './MediaTile';
import { RecordRow } from './RecordRow';
import { useSelectionDraft } from './selectionDraft';

interface ItemPickerListProps {
  scope: SelectionScope;
  category: Category;
  searchText: string;
}

export function ItemPickerList({ scope, category, searchText }: ItemPickerListProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const {
    data: rows,
    error,
    isPlaceholderData,
    refetch,
    fetchNextPage,
  } = useSelectionRows(scope, category, searchText);
  const categorySelection = useSelectionDraft((selection) => selection[category]);
  const isSelected = useMemo(() => createSelectionTest(categorySelection), [categorySelection]);
  const isMedia = isMediaCategory(category);
  // Each result gets a new list, which starts at the top.
  const [listedSearchText, setListedSearchText] = useState(searchText);
  if (!isPlaceholderData && listedSearchText !== searchText) setListedSearchText(searchText);

  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!rows) {
    return (
      <View style={styles.list}>
        <SkeletonRows rowCount={6} />
      </View>
    );
  }
  if (rows.length === 0 && listedSearchText === '') {
    return <EmptyState icon={CATEGORY_ICONS[category]} tone="neutral" title={t('selection.empty')} />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('selection.noMatches', { searchText: listedSearchText })}
        message={t('selection.noMatchesHint')}
      />
    );
  }
  return (
    <RecyclingList
      key={listedSearchText}
      data={rows}
      numColumns={isMedia ? TILE_COLUMN_COUNT : 1}
      keyExtractor={(row) => row.id}
      renderItem={({ item: row, index }) =>
        isMedia ? (
          <MediaTile category={category} row={row} isSelected={isSelected(row)} />
        ) : (
          <RecordRow
            category={category}
            row={row}
            isSelected={isSelected(row)}
            position={getRowPosition(index, rows.length)}
            nowMs={nowMs}
          />
        )
      }
      onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isMedia ? styles.grid : styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  grid: { paddingHorizontal: TILE_GRID_PADDING, paddingBottom: spacing.sm },
});
