import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, FloatingButton } from '@/components';
import { normalizeName } from '@/lib/files/fileNames';
import { getTextFileName } from '@/lib/files/fileTypes';
import { useCreateEmptyFile, useCreateFolder } from '@/state/fileActions';

import { NameSheet } from './NameSheet';
import type { FolderNavigation } from './useFolderNavigation';

interface AddButtonProps {
  folder: FolderNavigation;
  onAddFiles: () => void;
}

export function AddButton({ folder, onAddFiles }: AddButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createFolder = useCreateFolder();
  const createEmptyFile = useCreateEmptyFile();
  const [sheet, setSheet] = useState<'menu' | 'folder' | 'textFile' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const parentId = folder.folderId;

  async function createTextFile(name: string): Promise<void> {
    const { id } = await createEmptyFile.mutateAsync({
      parentId,
      name: getTextFileName(normalizeName(name)),
    });
    navigation.navigate('TextEditor', { id });
  }

  return (
    <>
      <FloatingButton icon="add" label={t('files.add.label')} onPress={() => setSheet('menu')} />
      <ActionSheet
        isVisible={sheet === 'menu'}
        onClose={closeSheet}
        title={t('files.add.title', { folderName: folder.folderName })}
        actions={[
          {
            icon: 'cloud-upload-outline',
            label: t('files.add.files'),
            description: t('files.add.filesDescription'),
            onPress: onAddFiles,
          },
          { icon: 'folder-outline', label: t('files.add.folder'), onPress: () => setSheet('folder') },
          { icon: 'create-outline', label: t('files.add.textFile'), onPress: () => setSheet('textFile') },
        ]}
      />
      <NameSheet
        isVisible={sheet === 'folder'}
        onClose={closeSheet}
        title={t('files.add.folder')}
        confirmLabel={t('files.add.create')}
        onSubmit={(name) => createFolder.mutateAsync({ parentId, name })}
      />
      <NameSheet
        isVisible={sheet === 'textFile'}
        onClose={closeSheet}
        title={t('files.add.textFile')}
        confirmLabel={t('files.add.create')}
        onSubmit={createTextFile}
      />
    </>
  );
}
