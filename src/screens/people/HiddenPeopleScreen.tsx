import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, ErrorState, Screen } from '@/components';
import { usePeople } from '@/state/people';

import { PeopleGridSkeleton } from './PeopleGrid';
import { SearchablePeopleGrid } from './SearchablePeopleGrid';

export function HiddenPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const people = usePeople();
  const hiddenPeople = people.data?.filter(({ isHidden }) => isHidden);

  function renderContent(): ReactElement {
    if (people.isError) return <ErrorState error={people.error} onRetry={() => void people.refetch()} />;
    if (!hiddenPeople) return <PeopleGridSkeleton />;
    if (hiddenPeople.length === 0) {
      return (
        <EmptyState
          icon="eye-outline"
          title={t('people.hidden.emptyTitle')}
          message={t('people.hidden.emptyMessage')}
        />
      );
    }
    return (
      <SearchablePeopleGrid
        people={hiddenPeople}
        onPress={({ id }) => navigation.navigate('Person', { personId: id })}
      />
    );
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t('people.hidden.title')}
          subtitle={
            hiddenPeople?.length ? t('people.hidden.count', { count: hiddenPeople.length }) : undefined
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
