import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components';
import { listPeople, type CalendarEvent } from '@/lib/calendars/calendarEvent';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useCalendarEvent } from '@/state/records';
import { spacing } from '@/theme';

import { DateTile } from './DateTile';
import {
  describeAlarm,
  describeDates,
  describeRecurrence,
  describeTimes,
  toLocalTimeMs,
} from './describeEvent';
import { FieldGroup, type Field } from './FieldGroup';
import { RecordDetailScreen } from './RecordDetailScreen';

const TILE_SIZE = 80;

function EventDetails({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const startMs = toLocalTimeMs(event.start);
  const fields: Field[] = [
    { icon: 'calendar-outline', label: t('records.event.calendar'), value: event.calendar.title },
    {
      icon: 'repeat',
      value: undefined,
      ...(event.recurrence && describeRecurrence(event.recurrence, nowMs)),
    },
    { icon: 'location-outline', label: t('records.event.location'), value: event.location },
    { icon: 'link', label: t('records.event.link'), value: event.url },
  ];
  return (
    <>
      <View style={styles.heading}>
        <DateTile timeMs={startMs} caption="month" color={event.calendar.color} size={TILE_SIZE} />
        <View style={styles.titles}>
          <Text variant="title" role="heading" isCentered>
            {event.title ?? t('records.event.untitled')}
          </Text>
          <Text variant="subhead" color="textSecondary" isCentered>
            {`${describeDates(event, nowMs)}\n${describeTimes(event, nowMs)}`}
          </Text>
        </View>
        {event.status !== 'confirmed' && (
          <View>
            <Badge label={t(`records.event.statuses.${event.status}`)} tone="neutral" />
          </View>
        )}
      </View>
      <FieldGroup fields={fields} />
      <FieldGroup
        title={t('records.event.alerts')}
        fields={event.alarms.map((alarm) => ({
          icon: 'notifications-outline',
          value: describeAlarm(alarm, nowMs),
        }))}
      />
      <FieldGroup
        title={t('records.event.people')}
        fields={listPeople(event).map(({ name, email }) => ({
          icon: 'person-outline',
          value: name ?? email,
          label: name && email,
        }))}
      />
      <FieldGroup title={t('records.event.notes')} fields={[{ value: event.notes }]} />
    </>
  );
}

export function CalendarEventScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactElement {
  const query = useCalendarEvent(route.params.itemId);
  return (
    <RecordDetailScreen
      kind="calendarEvent"
      query={query}
      renderContent={(event) => <EventDetails event={event} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  titles: { alignSelf: 'stretch', gap: spacing.xs },
});
