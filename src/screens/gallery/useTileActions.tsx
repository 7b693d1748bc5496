import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, showErrorToast, showToast, type Action } from '@/components';
import type { TileScope } from '@/lib/gallery/tileScope';
import type { ShareTarget } from '@/lib/sharing/shareTarget';
import { RejectPhotosSheet } from '@/screens/people/RejectPhotosSheet';
import { ShareLinkSheet } from '@/screens/sharing/ShareLinkSheet';
import { useDeleteMedia, useUndeleteMedia } from '@/state/trash';

import type { SelectedTile } from './tileSelection';
import { useSaveTiles } from './useSaveTiles';

interface TileActions {
  actions: Action[];
  /** The caller renders them. */
  sheets: ReactElement;
}

/** Save, share, delete and "Not this person", for a selection or for the tile in the viewer. */
export function useTileActions(scope: TileScope, tiles: SelectedTile[], onDone?: () => void): TileActions {
  const { t } = useTranslation();
  const deleteMedia = useDeleteMedia();
  const undeleteMedia = useUndeleteMedia();
  const { save, cellularSheet } = useSaveTiles(scope, onDone);
  const [shareTarget, setShareTarget] = useState<ShareTarget | null>(null);
  const [idsToDelete, setIdsToDelete] = useState<string[] | null>(null);
  const [idsToReject, setIdsToReject] = useState<string[] | null>(null);
  const itemIds = tiles.map(({ id }) => id);
  const isDisabled = tiles.length === 0;

  async function deleteTiles(ids: string[]): Promise<void> {
    await deleteMedia.mutateAsync(ids).finally(() => setIdsToDelete(null));
    onDone?.();
    showToast(t('gallery.deleted', { count: ids.length }), {
      onUndo: () => void undeleteMedia.mutateAsync(ids).catch(showErrorToast),
    });
  }

  const rejectAction: Action = {
    icon: 'person-remove-outline',
    label: t('people.reject.action'),
    isDisabled,
    onPress: () => setIdsToReject(itemIds),
  };
  const actions: Action[] = [
    ...(scope.type === 'person' ? [rejectAction] : []),
    { icon: 'download-outline', label: t('gallery.save'), isDisabled, onPress: () => save(tiles) },
    {
      icon: 'link-outline',
      label: t('gallery.share'),
      isDisabled,
      onPress: () => setShareTarget({ itemIds, folderIds: [] }),
    },
    { icon: 'trash-outline', label: t('gallery.delete'), isDisabled, onPress: () => setIdsToDelete(itemIds) },
  ];
  const sheets = (
    <>
      {cellularSheet}
      <ShareLinkSheet target={shareTarget} onClose={() => setShareTarget(null)} />
      {scope.type === 'person' && (
        <RejectPhotosSheet
          personId={scope.personId}
          itemIds={idsToReject}
          onClose={() => setIdsToReject(null)}
          onDone={onDone}
        />
      )}
      <ConfirmationSheet
        isVisible={idsToDelete !== null}
        onClose={() => setIdsToDelete(null)}
        icon="trash-outline"
        title={t('gallery.deleteTitle', { count: idsToDelete?.length ?? 0 })}
        message={t('gallery.deleteMessage')}
        confirmLabel={t('gallery.delete')}
        isDestructive
        isLoading={deleteMedia.isPending}
        onConfirm={() => void deleteTiles(idsToDelete ?? []).catch(showErrorToast)}
      />
    </>
  );
  return { actions, sheets };
}
