import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, Row } from '@/components';
import type { Category } from '@/lib/jobs/categories';
import { ALL_ITEMS, NO_ITEMS } from '@/lib/jobs/selection';
import type { SelectionTotals } from '@/lib/jobs/selectionTypes';
import type { SelectionScope } from '@/state/selection';

import { describeTotals, getCheckState } from './describeSelection';
import { setDraftCategory } from './selectionDraft';

interface CategoryRowProps {
  scope: SelectionScope;
  category: Category;
  totals: SelectionTotals;
}

export function CategoryRow({ scope, category, totals }: CategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`common.categories.${category}`);
  const hasItems = totals.itemCount > 0;
  return (
    <Row
      title={title}
      subtitle={describeTotals(scope.type, totals)}
      hasChevron={hasItems}
      onPress={hasItems ? () => navigation.navigate('ItemPicker', { scope, category }) : undefined}
      leadingAction={
        <Checkbox
          label={t('selection.include', { category: title })}
          isLabelHidden
          state={getCheckState(totals)}
          isDisabled={totals.defaultCount === 0 && totals.selectedCount === 0}
          onChange={(isChecked) => setDraftCategory(category, isChecked ? ALL_ITEMS : NO_ITEMS)}
        />
      }
    />
  );
}
