import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { createSelection } from '@/lib/jobs/selection';
import type { RecordKind } from '@/lib/records/recordSummary';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { CATEGORY_ICONS } from '@/screens/shared/categoryIcons';

export function NoRecords({ kind }: { kind: RecordKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Home shows the job's progress, and what to do when access is denied.
  const { start, cellularSheet } = useJobStarter(() => navigation.goBack());
  return (
    <>
      <EmptyState
        icon={CATEGORY_ICONS[kind]}
        title={t(`records.lists.${kind}.empty`)}
        message={t(`records.lists.${kind}.emptyHint`)}
        action={{
          label: t('records.backUpNow'),
          onPress: () => start({ type: 'backup', selection: createSelection([kind]) }),
        }}
      />
      {cellularSheet}
    </>
  );
}
