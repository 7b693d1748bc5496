import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, ErrorState, Screen, SelectionBar } from '@/components';
import type { ColumnCount, TileScope } from '@/lib/gallery/tileScope';
import { GridSkeleton } from '@/screens/gallery/GridSkeleton';
import { TileGrid } from '@/screens/gallery/TileGrid';
import { useTileSelection } from '@/screens/gallery/tileSelection';
import { useTileActions } from '@/screens/gallery/useTileActions';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useMonths } from '@/state/gallery';
import { usePerson } from '@/state/people';

import { PersonHeader } from './PersonHeader';

export function PersonScreen({ route }: StaticScreenProps<{ personId: string }>): ReactElement {
  const { personId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useMemo<TileScope>(() => ({ type: 'person', personId }), [personId]);
  const person = usePerson(personId);
  const months = useMonths(scope);
  const selection = useTileSelection();
  const [columnCount, setColumnCount] = useState<ColumnCount>(3);
  const { actions, sheets } = useTileActions(
    scope,
    [...(selection.tilesById?.values() ?? [])],
    selection.end,
  );

  function renderContent(): ReactElement {
    const failedQuery = [person, months].find(({ isError }) => isError);
    if (failedQuery)
      return <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />;
    if (!months.data) return <GridSkeleton />;
    if (months.data.length === 0) {
      return (
        <EmptyState
          icon="person-outline"
          title={t('people.person.goneTitle')}
          message={t('people.person.goneMessage')}
          action={{ label: t('people.person.leave'), onPress: navigation.goBack }}
        />
      );
    }
    return (
      <TileGrid
        scope={scope}
        months={months.data}
        columnCount={columnCount}
        onColumnCountChange={setColumnCount}
        selection={selection}
      />
    );
  }

  const header = (
    <>
      {person.data ? <PersonHeader person={person.data} selection={selection} /> : <BackHeader />}
      <OfflineBanner />
    </>
  );

  return (
    <Screen header={header}>
      {renderContent()}
      {selection.tilesById && <SelectionBar actions={actions} onCancel={selection.end} />}
      {sheets}
    </Screen>
  );
}
