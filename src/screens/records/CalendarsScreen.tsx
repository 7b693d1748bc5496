import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, EmptyState, Row, type RowPosition } from '@/components';
import { joinDetails } from '@/lib/format';
import { createSectionEntries, SectionedList } from '@/screens/shared/SectionedList';
import { useCurrentTimeMs } from '@/state/currentTime';
import { spacing } from '@/theme';

import { DateTile } from './DateTile';
import { describeTimes } from './describeEvent';
import { createEventSections, PERIODS, toEventRows, type EventRow, type Period } from './eventSections';
import { RecordListScreen, type RecordListProps } from './RecordListScreen';

function EventListRow({
  row,
  position,
  nowMs,
}: {
  row: EventRow;
  position: RowPosition;
  nowMs: number;
}): ReactElement {
  const navigation = useNavigation();
  const { start, end, detail, color } = row.summary ?? {};
  return (
    <Row
      title={row.name}
      subtitle={joinDetails(start && end && describeTimes({ start, end }, nowMs), detail)}
      leading={
        <DateTile
          timeMs={row.startMs}
          caption={row.period === 'repeating' ? 'month' : 'weekday'}
          color={color}
        />
      }
      position={position}
      hasChevron
      onPress={() => navigation.navigate('CalendarEvent', { itemId: row.itemId })}
    />
  );
}

function EventList({ rows, searchText, onRefresh }: RecordListProps): ReactElement {
  const { t } = useTranslation();
  // The time at which the screen opened, so that no row changes its section while it is being read.
  const [nowMs] = useState(useCurrentTimeMs());
  const [chosenPeriod, setChosenPeriod] = useState<Period>();
  const eventRows = useMemo(() => toEventRows(rows, nowMs), [rows, nowMs]);
  const period =
    chosenPeriod ?? PERIODS.find((value) => eventRows.some((row) => row.period === value)) ?? 'upcoming';
  const isSearching = searchText !== '';

  const entries = useMemo(
    () =>
      (isSearching ? PERIODS : [period]).flatMap((value) =>
        createEventSections(eventRows, value).flatMap(({ title, items }) =>
          createSectionEntries({
            title: isSearching ? joinDetails(t(`records.event.periods.${value}`), title) : title,
            items,
            rowType: 'event',
            getKey: ({ itemId }) => itemId,
            renderRow: (row, position) => <EventListRow row={row} position={position} nowMs={nowMs} />,
          }),
        ),
      ),
    [eventRows, isSearching, nowMs, period, t],
  );

  const options = PERIODS.map((value) => ({ value, label: t(`records.event.periods.${value}`) }));
  return (
    <>
      {!isSearching && (
        <View style={styles.periods}>
          <ChipGroup
            label={t('records.event.period')}
            options={options}
            value={period}
            onChange={setChosenPeriod}
          />
        </View>
      )}
      {entries.length === 0 ? (
        <EmptyState icon="calendar" tone="neutral" title={t(`records.event.emptyPeriods.${period}`)} />
      ) : (
        <SectionedList key={`${period} ${searchText}`} entries={entries} onRefresh={onRefresh} />
      )}
    </>
  );
}

export function CalendarsScreen(): ReactElement {
  return <RecordListScreen kind="calendarEvent" List={EventList} />;
}

const styles = StyleSheet.create({ periods: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs } });
