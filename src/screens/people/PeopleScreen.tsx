import { useIsFocused, useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  EmptyState,
  ErrorState,
  IconButton,
  LargeTitleHeader,
  Screen,
  Text,
} from '@/components';
import { FeedBoundary } from '@/screens/shared/FeedBoundary';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useIndexingOnBattery, usePeople, useScanProgress } from '@/state/people';

import { EmptyPeople } from './EmptyPeople';
import { IndexingCard } from './IndexingCard';
import { PeopleGridSkeleton } from './PeopleGrid';
import { SearchablePeopleGrid } from './SearchablePeopleGrid';

function UnreadableNote(): ReactElement | null {
  const { t } = useTranslation();
  const count = useScanProgress().data?.unreadableCount;
  if (!count) return null;
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {t('people.indexing.unreadable', { count })}
    </Text>
  );
}

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const people = usePeople();
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const [hiddenPeople, visiblePeople] = partition(people.data ?? [], ({ isHidden }) => isHidden);
  const hiddenAction = {
    label: t('people.hidden.title'),
    onPress: () => navigation.navigate('HiddenPeople'),
  };
  useIndexingOnBattery(useIsFocused());

  function renderContent(): ReactElement {
    if (people.isError) return <ErrorState error={people.error} onRetry={() => void people.refetch()} />;
    if (!people.data) return <PeopleGridSkeleton />;
    if (people.data.length === 0) {
      return (
        <FeedBoundary skeleton={<PeopleGridSkeleton />}>
          <EmptyPeople />
        </FeedBoundary>
      );
    }
    if (visiblePeople.length === 0) {
      return (
        <EmptyState
          icon="eye-off-outline"
          title={t('people.allHiddenTitle')}
          message={t('people.allHiddenMessage')}
          action={hiddenAction}
        />
      );
    }
    return (
      <SearchablePeopleGrid
        people={visiblePeople}
        namePrompt={t('people.addName')}
        footer={<UnreadableNote />}
        onPress={({ id }) => navigation.navigate('Person', { personId: id })}
      />
    );
  }

  const header = (
    <>
      <LargeTitleHeader title={t('people.title')}>
        {Boolean(people.data?.length) && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('people.options')}
            onPress={() => setAreOptionsVisible(true)}
          />
        )}
      </LargeTitleHeader>
      <OfflineBanner />
      <IndexingCard />
    </>
  );

  return (
    <Screen header={header}>
      {renderContent()}
      <ActionSheet
        isVisible={areOptionsVisible}
        onClose={() => setAreOptionsVisible(false)}
        title={t('people.options')}
        actions={[
          {
            ...hiddenAction,
            icon: 'eye-off-outline',
            description: t('people.hidden.count', { count: hiddenPeople.length }),
          },
        ]}
      />
    </Screen>
  );
}
