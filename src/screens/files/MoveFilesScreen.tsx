import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackHeader,
  Button,
  EmptyState,
  ErrorState,
  getRowPosition,
  IconButton,
  Row,
  Screen,
  showErrorToast,
  showToast,
  SkeletonRows,
} from '@/components';
import { RecyclingList } from '@/screens/shared/RecyclingList';
import { useCreateFolder, useMoveNodes } from '@/state/fileActions';
import { useFileEntries } from '@/state/files';
import { spacing } from '@/theme';

import { Breadcrumbs } from './Breadcrumbs';
import { FileTile } from './FileTile';
import { NameSheet } from './NameSheet';
import { useFolderNavigation } from './useFolderNavigation';

type MoveFilesProps = StaticScreenProps<{ ids: string[]; folderId: string | null }>;

export function MoveFilesScreen({ route }: MoveFilesProps): ReactElement {
  const { ids } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { folderId, folderName, breadcrumbs, openFolder } = useFolderNavigation(route.params.folderId);
  const moveNodes = useMoveNodes();
  const createFolder = useCreateFolder();
  const [isNaming, setIsNaming] = useState(false);

  function handleMoved(): void {
    showToast(t('files.move.done', { folderName }));
    navigation.goBack();
  }

  const header = (
    <>
      <BackHeader
        title={t('files.move.title', { count: ids.length })}
        backIcon="close"
        backLabel={t('common.cancel')}
      >
        <IconButton icon="add" label={t('files.add.folder')} onPress={() => setIsNaming(true)} />
      </BackHeader>
      <Breadcrumbs breadcrumbs={breadcrumbs} onOpenFolder={openFolder} />
    </>
  );
  const footer = (
    <Button
      label={t('files.move.confirm')}
      isLoading={moveNodes.isPending}
      onPress={() =>
        moveNodes.mutate({ ids, parentId: folderId }, { onSuccess: handleMoved, onError: showErrorToast })
      }
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <FolderChoices key={folderId} folderId={folderId} movedIds={ids} onOpenFolder={openFolder} />
      <NameSheet
        isVisible={isNaming}
        onClose={() => setIsNaming(false)}
        title={t('files.add.folder')}
        confirmLabel={t('files.add.create')}
        onSubmit={(name) => createFolder.mutateAsync({ parentId: folderId, name }).then(openFolder)}
      />
    </Screen>
  );
}

interface FolderChoicesProps {
  folderId: string | null;
  movedIds: string[];
  onOpenFolder: (folderId: string) => void;
}

function FolderChoices({ folderId, movedIds, onOpenFolder }: FolderChoicesProps): ReactElement {
  const { t } = useTranslation();
  const folders = useFileEntries({ folderId, searchText: '', sortOrder: 'name', kind: 'folder' });
  const disabledIds = useMemo(() => new Set(movedIds), [movedIds]);

  if (folders.isError) return <ErrorState error={folders.error} onRetry={() => void folders.refetch()} />;
  if (folders.isPending) {
    return (
      <View style={styles.list}>
        <SkeletonRows />
      </View>
    );
  }
  if (folders.data.length === 0) {
    return (
      <EmptyState
        icon="folder-open-outline"
        title={t('files.move.emptyTitle')}
        message={t('files.move.emptyMessage')}
      />
    );
  }
  return (
    <RecyclingList
      data={folders.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, name, childCount }, index }) => (
        <Row
          title={name}
          subtitle={t('common.itemCount', { count: childCount })}
          leading={<FileTile name={name} kind="folder" />}
          position={getRowPosition(index, folders.data.length)}
          isDisabled={disabledIds.has(id)}
          onPress={() => onOpenFolder(id)}
          hasChevron
        />
      )}
      onEndReached={() => void folders.fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
