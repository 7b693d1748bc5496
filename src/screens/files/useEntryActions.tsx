import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, ActionSheet } from '@/components';
import type { FileEntry } from '@/lib/files/fileEntry';
import { getFileViewer } from '@/lib/files/fileTypes';
import type { SyncNode } from '@/lib/sync/syncNode';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useRenameNode } from '@/state/fileActions';

import { ConflictSheet } from './ConflictSheet';
import { describeContents } from './describeEntry';
import { FileTile } from './FileTile';
import { NameSheet } from './NameSheet';
import type { BulkActions } from './useBulkActions';
import { useFileExport } from './useFileExport';

interface EntryActionOptions {
  folderId: string | null;
  onOpenFolder: (folderId: string | null) => void;
  getBulkActions: BulkActions['getActions'];
}

interface EntryActions {
  openEntry: (entry: FileEntry) => void;
  openMenu: (entry: FileEntry) => void;
  sheets: ReactElement;
}

/** What a tap on one row, or on its menu, leads to. */
export function useEntryActions({
  folderId,
  onOpenFolder,
  getBulkActions,
}: EntryActionOptions): EntryActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const renameNode = useRenameNode();
  const fileExport = useFileExport();
  const [entry, setEntry] = useState<FileEntry | null>(null);
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'conflict' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function openSheet(name: 'menu' | 'conflict', target: FileEntry): void {
    setEntry(target);
    setSheet(name);
  }

  function viewEntry({
    id,
    kind,
    name,
    sizeBytes,
  }: Pick<FileEntry, 'id' | 'kind' | 'name' | 'sizeBytes'>): void {
    if (kind === 'folder') return onOpenFolder(id);
    const viewer = getFileViewer(name, sizeBytes);
    if (viewer === 'system') fileExport.startExport({ id, name });
    else if (viewer === 'text') navigation.navigate('TextEditor', { id });
    else navigation.navigate('FileViewer', { id, kind: viewer });
  }

  function viewVersion({ id, kind, local }: SyncNode): void {
    closeSheet();
    viewEntry({ id, kind, name: local.name, sizeBytes: local.content?.sizeBytes ?? 0 });
  }

  function getMenuActions(target: FileEntry): Action[] {
    const bulkActions = getBulkActions([target.id]);
    return compact<Action | false>([
      target.isConflictCopy && {
        icon: 'git-compare-outline',
        label: t('files.actions.resolve'),
        onPress: () => setSheet('conflict'),
      },
      target.parentId !== folderId && {
        icon: 'folder-outline',
        label: t('files.actions.showInFolder'),
        onPress: () => onOpenFolder(target.parentId),
      },
      bulkActions.share,
      target.kind === 'file' && {
        icon: 'download-outline',
        label: t('files.actions.download'),
        onPress: () => fileExport.startExport(target),
      },
      { icon: 'pencil-outline', label: t('files.actions.rename'), onPress: () => setSheet('rename') },
      bulkActions.move,
      bulkActions.delete,
    ]);
  }

  const sheets = (
    <>
      {entry && (
        <>
          <ActionSheet
            isVisible={sheet === 'menu'}
            onClose={closeSheet}
            title={entry.name}
            subtitle={describeContents(entry, nowMs)}
            leading={<FileTile name={entry.name} kind={entry.kind} />}
            actions={getMenuActions(entry)}
          />
          <NameSheet
            isVisible={sheet === 'rename'}
            onClose={closeSheet}
            title={t('files.actions.rename')}
            confirmLabel={t('common.save')}
            initialValue={entry.name}
            onSubmit={(name) => renameNode.mutateAsync({ id: entry.id, name })}
          />
          <ConflictSheet
            copyId={sheet === 'conflict' ? entry.id : null}
            onClose={closeSheet}
            onView={viewVersion}
          />
        </>
      )}
      {fileExport.sheet}
    </>
  );
  return {
    openEntry: (target) => (target.isConflictCopy ? openSheet('conflict', target) : viewEntry(target)),
    openMenu: (target) => openSheet('menu', target),
    sheets,
  };
}
