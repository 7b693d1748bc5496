import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, showErrorToast } from '@/components';
import type { Category } from '@/lib/jobs/categories';
import type { SelectionTotals } from '@/lib/jobs/selectionTypes';
import { CategoryRow } from '@/screens/selection/CategoryRow';
import { useBackupOverview, useResolveAccess } from '@/state/backupOverview';

interface BackupCategoryRowProps {
  category: Category;
  totals: SelectionTotals;
}

/** A category that the app cannot read offers access instead of a checkbox. */
export function BackupCategoryRow({ category, totals }: BackupCategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const resolveAccess = useResolveAccess();
  const permission = useBackupOverview().data?.tiles.find((tile) => tile.category === category)?.permission;
  if (permission !== 'denied' && permission !== 'undetermined') {
    return <CategoryRow scope={{ type: 'backup' }} category={category} totals={totals} />;
  }
  const color = permission === 'denied' ? 'danger' : 'accentText';
  return (
    <Row
      leading={
        <View style={styles.icon}>
          <Icon name="lock-closed" size={20} color={color} />
        </View>
      }
      title={t(`common.categories.${category}`)}
      subtitle={t(
        permission === 'denied' ? 'selection.summary.accessNeeded' : 'selection.summary.accessUndetermined',
      )}
      subtitleColor={color}
      hasChevron
      onPress={() => resolveAccess.mutate(category, { onError: showErrorToast })}
    />
  );
}

// Aligns the title with those of the rows that have a checkbox.
const styles = StyleSheet.create({ icon: { width: 28, alignItems: 'center' } });
