import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  getRowPosition,
  PullToRefresh,
  SectionTitle,
  useBottomClearance,
  type RowPosition,
} from '@/components';
import { spacing } from '@/theme';

import { RecyclingList } from './RecyclingList';

interface ListEntry {
  key: string;
  /** Entries of one type share recycled cells. */
  type: string;
  render: () => ReactElement;
}

interface Section<Item> {
  title: string;
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, position: RowPosition) => ReactElement;
  /** Sections with the same kind of row pass the same value. Defaults to `title`. */
  rowType?: string;
}

/** Flattens a titled inset group into list entries. An empty section gives none. */
export function createSectionEntries<Item>({
  title,
  items,
  getKey,
  renderRow,
  rowType = title,
}: Section<Item>): ListEntry[] {
  if (items.length === 0) return [];
  return [
    { key: `${title}:title`, type: 'title', render: () => <SectionTitle title={title} /> },
    ...items.map((item, index) => ({
      key: `${title}:row:${getKey(item)}`,
      type: rowType,
      render: () => renderRow(item, getRowPosition(index, items.length)),
    })),
    {
      key: `${title}:footer`,
      type: 'footer',
      render: () => <View style={{ height: spacing.md }} />,
    },
  ];
}

interface SectionedListProps {
  entries: ListEntry[];
  header?: ReactElement | null;
  onEndReached?: () => void;
  onRefresh?: () => Promise<unknown>;
}

export function SectionedList({
  entries,
  header,
  onEndReached,
  onRefresh,
}: SectionedListProps): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <RecyclingList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) => entry.render()}
      ListHeaderComponent={
        header && <View style={{ gap: spacing.md, paddingBottom: spacing.md }}>{header}</View>
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}
