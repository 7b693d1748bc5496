import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import {
  ActionBar,
  BackHeader,
  ChipGroup,
  PromptSheet,
  Screen,
  showErrorToast,
  showToast,
  TextButton,
} from '@/components';
import type { TrashCategory } from '@/database/files/trashEntries';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { SelectionHeader } from '@/screens/shared/SelectionHeader';
import { useMultiSelect } from '@/screens/shared/useMultiSelect';
import {
  useListTrashIds,
  usePurgeTrash,
  useTrashEntries,
  useUndeleteMedia,
  useUndeleteNodes,
} from '@/state/trash';
import { spacing } from '@/theme';

import { TrashList } from './TrashList';

const CATEGORIES = ['files', 'media'] as const;

export function TrashScreen({ route }: StaticScreenProps<{ category: TrashCategory }>): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState(route.params.category);
  const [isConfirmingPurge, setIsConfirmingPurge] = useState(false);
  const selection = useMultiSelect();
  const entries = useTrashEntries(category);
  const listIds = useListTrashIds();
  const undelete = { files: useUndeleteNodes(), media: useUndeleteMedia() }[category];
  const purge = usePurgeTrash();
  const rows = entries.data ?? [];
  const ids = [...(selection.selectedIds ?? [])];
  const count = ids.length;

  function selectAll(): void {
    listIds.mutate(category, { onSuccess: selection.setSelectedIds, onError: showErrorToast });
  }

  function changeCategory(value: TrashCategory): void {
    selection.endSelection();
    setCategory(value);
  }

  function finishAction(message: string): void {
    selection.endSelection();
    showToast(message);
  }

  function restoreSelected(): void {
    undelete.mutate(ids, {
      onSuccess: () => finishAction(t('trash.restored', { count })),
      onError: showErrorToast,
    });
  }

  async function purgeSelected(password: string): Promise<void> {
    await purge.mutateAsync({ ids, password });
    finishAction(t('trash.purged', { count }));
  }

  const header = (
    <>
      {count > 0 ? (
        <SelectionHeader
          selection={selection}
          isAllSelected={rows.every(({ id }) => selection.selectedIds?.has(id))}
          onSelectAll={selectAll}
        />
      ) : (
        <BackHeader title={t('trash.title')}>
          {rows.length > 0 && <TextButton isInHeader label={t('common.selectAll')} onPress={selectAll} />}
        </BackHeader>
      )}
      <OfflineBanner />
      <View style={styles.categories}>
        <ChipGroup
          label={t('trash.category')}
          options={CATEGORIES.map((value) => ({ value, label: t(`trash.${value}`) }))}
          value={category}
          onChange={changeCategory}
        />
      </View>
    </>
  );
  const isDisabled = count === 0 || undelete.isPending;
  return (
    <Screen header={header}>
      <TrashList key={category} category={category} entries={entries} selection={selection} />
      {rows.length > 0 && (
        <ActionBar
          actions={[
            { icon: 'arrow-undo-outline', label: t('trash.restore'), onPress: restoreSelected, isDisabled },
            {
              icon: 'trash-outline',
              label: t('trash.purge'),
              onPress: () => setIsConfirmingPurge(true),
              isDestructive: true,
              isDisabled,
            },
          ]}
        />
      )}
      <PromptSheet
        isVisible={isConfirmingPurge && count > 0}
        onClose={() => setIsConfirmingPurge(false)}
        icon="trash-outline"
        title={t('trash.purgeTitle', { count })}
        message={t('trash.purgeMessage')}
        field={{ label: t('trash.password'), isPassword: true, autoComplete: 'current-password' }}
        schema={z.string().min(1, t('trash.passwordRequired'))}
        confirmLabel={t('trash.purge')}
        onSubmit={purgeSelected}
        isDestructive
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
