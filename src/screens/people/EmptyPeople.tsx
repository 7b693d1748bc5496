import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { createSelection } from '@/lib/jobs/selection';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { useScanProgress } from '@/state/people';

import { PeopleIllustration } from './PeopleIllustration';

export function EmptyPeople(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { totalCount, pendingCount } = useScanProgress().data ?? { totalCount: 0, pendingCount: 0 };
  const { start, cellularSheet } = useJobStarter(() => navigation.navigate('Tabs', { screen: 'Home' }));
  const backUpAction = {
    label: t('gallery.backUpNow'),
    onPress: () => start({ type: 'backup', selection: createSelection(['photo', 'video']) }),
  };
  return (
    <>
      <EmptyState
        illustration={<PeopleIllustration />}
        title={t('people.emptyTitle')}
        message={t(totalCount > 0 && pendingCount === 0 ? 'people.noFacesMessage' : 'people.emptyMessage')}
        action={pendingCount === 0 ? backUpAction : undefined}
      />
      {cellularSheet}
    </>
  );
}
