import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHardwareBack } from '@/components';
import type { Breadcrumb } from '@/lib/files/fileEntry';
import { useBreadcrumbs } from '@/state/files';

export interface FolderNavigation {
  /** Null at the top level. */
  folderId: string | null;
  folderName: string;
  breadcrumbs: Breadcrumb[];
  openFolder: (folderId: string | null) => void;
  openParent: () => void;
}

export function useFolderNavigation(initialFolderId: string | null = null): FolderNavigation {
  const { t } = useTranslation();
  const [folderId, openFolder] = useState(initialFolderId);
  const { data } = useBreadcrumbs(folderId);
  // Another device deleted the open folder.
  if (data === null && folderId !== null) openFolder(null);

  const breadcrumbs = folderId === null ? [] : (data ?? []);
  const openParent = (): void => openFolder(breadcrumbs.at(-2)?.id ?? null);
  useHardwareBack(useIsFocused() && folderId !== null, openParent);
  return {
    folderId,
    folderName: breadcrumbs.at(-1)?.name ?? t('files.title'),
    breadcrumbs,
    openFolder,
    openParent,
  };
}
