import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackHeader, Button, Screen, SearchField, showErrorToast, TextButton } from '@/components';
import { joinDetails } from '@/lib/format';
import type { Category } from '@/lib/jobs/categories';
import { ALL_ITEMS, NO_ITEMS } from '@/lib/jobs/selection';
import {
  useMatchingIds,
  useSelectionRows,
  useSelectionSummary,
  type SelectionScope,
} from '@/state/selection';
import { spacing } from '@/theme';

import { describeSelectedSize } from './describeSelection';
import { ItemPickerList } from './ItemPickerList';
import { setDraftCategory, setDraftItems, useSelectionDraft } from './selectionDraft';

type ItemPickerProps = StaticScreenProps<{ scope: SelectionScope; category: Category }>;

export function ItemPickerScreen({ route }: ItemPickerProps): ReactElement {
  const { scope, category } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText.trim());
  const totals = useSelectionSummary(scope, useSelectionDraft()).data?.categories[category];
  const matchingIds = useMatchingIds();
  const isSearching = searchText !== '';
  const hasNoRows = useSelectionRows(scope, category, searchText).data?.length === 0;
  // Items that are already backed up are left to be picked one by one, or by a search.
  const selectAllLabel = t(
    totals?.defaultCount === totals?.itemCount ? 'common.selectAll' : 'selection.selectNew',
  );

  function setMatchesSelected(ids: string[], isSelected: boolean): void {
    // A search such as "IMG" can match the whole category, which needs no list of ids.
    const coversCategory =
      ids.length === totals?.itemCount && (!isSelected || ids.length === totals.defaultCount);
    if (coversCategory) setDraftCategory(category, isSelected ? ALL_ITEMS : NO_ITEMS);
    else setDraftItems(category, ids, isSelected);
  }

  function setListedItemsSelected(isSelected: boolean): void {
    if (!isSearching) return setDraftCategory(category, isSelected ? ALL_ITEMS : NO_ITEMS);
    matchingIds.mutate(
      { scope, category, searchText },
      { onSuccess: (ids) => setMatchesSelected(ids, isSelected), onError: showErrorToast },
    );
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t(`common.categories.${category}`)}
          subtitle={
            totals &&
            joinDetails(
              t('selection.selectedCount', { count: totals.selectedCount }),
              describeSelectedSize(totals),
            )
          }
        />
      }
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <View style={styles.controls}>
        <SearchField
          placeholder={t(`selection.search.${category}`)}
          value={typedText}
          onChangeText={setTypedText}
        />
        <View style={styles.bulkActions}>
          <TextButton
            label={isSearching ? t('selection.selectMatches') : selectAllLabel}
            isDisabled={hasNoRows || (!isSearching && totals?.defaultCount === 0)}
            onPress={() => setListedItemsSelected(true)}
          />
          <TextButton
            label={t(isSearching ? 'selection.deselectMatches' : 'common.deselectAll')}
            isDisabled={hasNoRows || totals?.selectedCount === 0}
            onPress={() => setListedItemsSelected(false)}
          />
        </View>
      </View>
      <ItemPickerList scope={scope} category={category} searchText={searchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg },
  bulkActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
