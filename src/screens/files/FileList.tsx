import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FLOATING_BUTTON_CLEARANCE,
  getRowPosition,
  PullToRefresh,
  type RowPosition,
  SectionTitle,
  useBottomClearance,
} from '@/components';
import type { FileEntry } from '@/lib/files/fileEntry';
import type { NodeKind } from '@/lib/files/fileNames';
import { RecyclingList } from '@/screens/shared/RecyclingList';
import { useCurrentTimeMs } from '@/state/currentTime';
import { spacing } from '@/theme';

import { FileRow } from './FileRow';
import { SyncNotice } from './SyncNotice';

type ListItem = { type: 'title'; kind: NodeKind } | { type: 'row'; entry: FileEntry; position: RowPosition };

type RowOptions = Pick<
  ComponentProps<typeof FileRow>,
  'showsLocation' | 'onOpen' | 'onOpenMenu' | 'onToggle'
>;

interface FileListProps extends RowOptions {
  entries: FileEntry[];
  selectedIds: ReadonlySet<string> | null;
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
}

function createListItems(entries: FileEntry[]): ListItem[] {
  return (['folder', 'file'] as const).flatMap((kind): ListItem[] => {
    const section = entries.filter((entry) => entry.kind === kind);
    const rows = section.map((entry, index): ListItem => ({
      type: 'row',
      entry,
      position: getRowPosition(index, section.length),
    }));
    return rows.length > 0 ? [{ type: 'title', kind }, ...rows] : [];
  });
}

export function FileList({
  entries,
  selectedIds,
  onRefresh,
  onEndReached,
  ...rowOptions
}: FileListProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const paddingBottom = useBottomClearance() + FLOATING_BUTTON_CLEARANCE;
  const listItems = useMemo(() => createListItems(entries), [entries]);

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (item.type === 'row') {
      const { entry, position } = item;
      return (
        <FileRow
          {...rowOptions}
          entry={entry}
          position={position}
          nowMs={nowMs}
          isSelected={selectedIds?.has(entry.id)}
        />
      );
    }
    return (
      <View style={index > 0 && styles.laterTitle}>
        <SectionTitle title={t(item.kind === 'folder' ? 'files.folders' : 'files.title')} />
      </View>
    );
  }

  return (
    <RecyclingList
      data={listItems}
      renderItem={renderItem}
      ListHeaderComponent={SyncNotice}
      keyExtractor={(item) => (item.type === 'row' ? item.entry.id : item.kind)}
      getItemType={(item) => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={4}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ laterTitle: { paddingTop: spacing.md } });
