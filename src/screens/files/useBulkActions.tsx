import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, showErrorToast, showToast } from '@/components';
import type { ShareTarget } from '@/lib/sharing/shareTarget';
import { ShareLinkSheet } from '@/screens/sharing/ShareLinkSheet';
import { useDeleteNodes, usePrepareShare } from '@/state/fileActions';
import { useUndeleteNodes } from '@/state/trash';

export interface BulkActions {
  /** The actions that apply to any number of files and folders. */
  getActions: (ids: string[]) => Record<'share' | 'move' | 'delete', Action>;
  sheet: ReactElement;
}

export function useBulkActions(folderId: string | null, onStart: () => void): BulkActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prepareShare = usePrepareShare();
  const deleteNodes = useDeleteNodes();
  const undeleteNodes = useUndeleteNodes();
  const [shareTarget, setShareTarget] = useState<ShareTarget | null>(null);

  function shareEntries(ids: string[]): void {
    prepareShare.mutate(ids, { onSuccess: setShareTarget, onError: showErrorToast });
  }

  function moveEntries(ids: string[]): void {
    navigation.navigate('MoveFiles', { ids, folderId });
  }

  function deleteEntries(ids: string[]): void {
    const onUndo = (): void => undeleteNodes.mutate(ids, { onError: showErrorToast });
    deleteNodes.mutate(ids, {
      onSuccess: () => showToast(t('files.deleted', { count: ids.length }), { onUndo }),
      onError: showErrorToast,
    });
  }

  function getActions(ids: string[]): ReturnType<BulkActions['getActions']> {
    const bindAction = (runAction: (ids: string[]) => void): Pick<Action, 'onPress' | 'isDisabled'> => ({
      isDisabled: ids.length === 0,
      onPress() {
        onStart();
        runAction(ids);
      },
    });
    return {
      share: { icon: 'link-outline', label: t('files.actions.shareLink'), ...bindAction(shareEntries) },
      move: { icon: 'folder-open-outline', label: t('files.actions.move'), ...bindAction(moveEntries) },
      delete: {
        icon: 'trash-outline',
        label: t('files.actions.delete'),
        isDestructive: true,
        ...bindAction(deleteEntries),
      },
    };
  }

  return { getActions, sheet: <ShareLinkSheet target={shareTarget} onClose={() => setShareTarget(null)} /> };
}
