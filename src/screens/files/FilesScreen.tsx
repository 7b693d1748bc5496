import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, Screen, SearchField, SelectionBar, showErrorToast } from '@/components';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { SelectionHeader } from '@/screens/shared/SelectionHeader';
import { useMultiSelect } from '@/screens/shared/useMultiSelect';
import { useFileEntries, useListEntryIds, useSortOrder } from '@/state/files';
import { useSyncNow } from '@/state/fileSync';
import { spacing } from '@/theme';

import { AddButton } from './AddButton';
import { Breadcrumbs } from './Breadcrumbs';
import { FileList } from './FileList';
import { FilesHeader } from './FilesHeader';
import { FilesPlaceholder } from './FilesPlaceholder';
import { useBulkActions } from './useBulkActions';
import { useEntryActions } from './useEntryActions';
import { useFileImport } from './useFileImport';
import { useFolderNavigation } from './useFolderNavigation';

export function FilesScreen(): ReactElement {
  const { t } = useTranslation();
  const folder = useFolderNavigation();
  const { folderId } = folder;
  const selection = useMultiSelect();
  const { selectedIds } = selection;
  // A search belongs to the folder in which it was typed.
  const [search, setSearch] = useState({ folderId, text: '' });
  if (search.folderId !== folderId) setSearch({ folderId, text: '' });

  const query = { folderId, searchText: search.text, sortOrder: useSortOrder() };
  const entries = useFileEntries(query);
  const listEntryIds = useListEntryIds();
  const syncNow = useSyncNow();
  const fileImport = useFileImport(folderId);
  const bulkActions = useBulkActions(folderId, selection.endSelection);
  const entryActions = useEntryActions({
    folderId,
    onOpenFolder: openFolder,
    getBulkActions: bulkActions.getActions,
  });
  const rows = entries.data ?? [];
  const { progress } = fileImport;
  // The list returns to the top when the rows of another query arrive, and shows the previous rows until then.
  const queryKey = JSON.stringify(query);
  const [listKey, setListKey] = useState(queryKey);
  if (!entries.isPlaceholderData && listKey !== queryKey) setListKey(queryKey);

  function openFolder(id: string | null): void {
    selection.endSelection();
    setSearch({ folderId: id, text: '' });
    folder.openFolder(id);
  }

  const header = (
    <>
      {selectedIds ? (
        <SelectionHeader
          selection={selection}
          isAllSelected={rows.length > 0 && rows.every(({ id }) => selectedIds.has(id))}
          onSelectAll={() =>
            listEntryIds.mutate(query, { onSuccess: selection.setSelectedIds, onError: showErrorToast })
          }
        />
      ) : (
        <FilesHeader
          folder={folder}
          hasEntries={rows.length > 0}
          onStartSelection={() => selection.setSelectedIds([])}
        />
      )}
      {folderId !== null && <Breadcrumbs breadcrumbs={folder.breadcrumbs} onOpenFolder={openFolder} />}
      <OfflineBanner />
      <View style={styles.controls}>
        <SearchField
          placeholder={t('files.search')}
          value={search.text}
          onChangeText={(text) => setSearch({ folderId, text })}
        />
        {progress && (
          <Notice
            tone="neutral"
            icon="lock-closed"
            message={t('files.add.progress', {
              number: progress.doneCount + 1,
              totalCount: progress.totalCount,
            })}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen header={header}>
      {rows.length > 0 ? (
        <FileList
          key={listKey}
          entries={rows}
          selectedIds={selectedIds}
          showsLocation={search.text.trim() !== ''}
          onOpen={entryActions.openEntry}
          onOpenMenu={entryActions.openMenu}
          onToggle={selection.toggleId}
          onRefresh={syncNow.mutateAsync}
          onEndReached={() => void entries.fetchNextPage({ cancelRefetch: false })}
        />
      ) : (
        <FilesPlaceholder query={query} entries={entries} onAddFiles={fileImport.startImport} />
      )}
      {selectedIds ? (
        <SelectionBar
          actions={Object.values(bulkActions.getActions([...selectedIds]))}
          onCancel={selection.endSelection}
        />
      ) : (
        !entries.isError && <AddButton folder={folder} onAddFiles={fileImport.startImport} />
      )}
      {fileImport.sheets}
      {entryActions.sheets}
      {bulkActions.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
