import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceSheet, IconButton, LargeTitleHeader, showErrorToast, Text } from '@/components';
import { SORT_ORDERS } from '@/lib/files/fileEntry';
import { useSetSortOrder, useSortOrder } from '@/state/files';
import { HEADER_MAX_FONT_SCALE, spacing } from '@/theme';

import type { FolderNavigation } from './useFolderNavigation';

interface FilesHeaderProps {
  folder: FolderNavigation;
  hasEntries: boolean;
  onStartSelection: () => void;
}

export function FilesHeader({ folder, hasEntries, onStartSelection }: FilesHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSorting, setIsSorting] = useState(false);
  const sortOrder = useSortOrder();
  const setSortOrder = useSetSortOrder();

  const listActions = hasEntries && (
    <>
      <IconButton icon="swap-vertical" label={t('files.sort.title')} onPress={() => setIsSorting(true)} />
      <IconButton icon="checkmark-circle-outline" label={t('files.select')} onPress={onStartSelection} />
    </>
  );
  return (
    <>
      {folder.folderId === null ? (
        <LargeTitleHeader title={t('files.title')}>
          <IconButton
            icon="trash-outline"
            label={t('trash.title')}
            onPress={() => navigation.navigate('Trash', { category: 'files' })}
          />
          {listActions}
        </LargeTitleHeader>
      ) : (
        <View style={styles.header}>
          <IconButton icon="chevron-back" label={t('common.back')} onPress={folder.openParent} />
          <Text
            variant="heading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            style={styles.title}
          >
            {folder.folderName}
          </Text>
          {listActions}
        </View>
      )}
      <ChoiceSheet
        isVisible={isSorting}
        onClose={() => setIsSorting(false)}
        title={t('files.sort.title')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`files.sort.${value}`) }))}
        value={sortOrder}
        onChange={(value) => setSortOrder.mutate(value, { onError: showErrorToast })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
