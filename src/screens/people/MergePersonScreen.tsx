import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, ErrorState, Screen } from '@/components';
import type { Person } from '@/database/faces/personQueries';
import { usePeople, usePerson } from '@/state/people';

import { MergeSheet } from './MergeSheet';
import { PeopleGridSkeleton } from './PeopleGrid';
import { SearchablePeopleGrid } from './SearchablePeopleGrid';

export function MergePersonScreen({ route }: StaticScreenProps<{ personId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = usePerson(route.params.personId).data;
  const people = usePeople();
  const [target, setTarget] = useState<Person | null>(null);
  const candidates = people.data?.filter(({ id, isHidden }) => id !== source?.id && !isHidden);

  function renderContent(): ReactElement {
    if (people.isError) return <ErrorState error={people.error} onRetry={() => void people.refetch()} />;
    if (!candidates || source === undefined) return <PeopleGridSkeleton />;
    if (candidates.length === 0 || source === null) {
      return (
        <EmptyState
          icon="people-outline"
          title={t('people.merge.emptyTitle')}
          message={t('people.merge.emptyMessage')}
        />
      );
    }
    return <SearchablePeopleGrid people={candidates} onPress={setTarget} />;
  }

  return (
    <Screen header={<BackHeader title={t('people.merge.title')} subtitle={t('people.merge.subtitle')} />}>
      {renderContent()}
      {source && (
        <MergeSheet
          source={source}
          target={target}
          onClose={() => setTarget(null)}
          onMerge={navigation.goBack}
        />
      )}
    </Screen>
  );
}
