import { sortBy } from 'es-toolkit';

import { decodeCalendarEvent, describePeople, type CalendarEvent } from '@/lib/calendars/calendarEvent';
import { isEditedEvent } from '@/lib/calendars/eventMatching';
import { getBackupRange } from '@/lib/calendars/eventTime';
import { i18n } from '@/locales';

import type { RecordType } from './recordType';

export const eventType: RecordType<CalendarEvent> = {
  kind: 'calendarEvent',
  mimeType: 'application/vnd.copal.event+json',
  decode: decodeCalendarEvent,

  summarize: ({ title, calendar, start, end, recurrence }) => ({
    title: title ?? i18n.t('records.event.untitled'),
    detail: calendar.title,
    start,
    end,
    color: calendar.color,
    frequency: recurrence && (recurrence.rule?.frequency ?? 'irregular'),
  }),

  listSearchTexts: (event) => [event.calendar.title, event.location, event.notes, ...describePeople(event)],

  isEdit: (_platform, previous, current) => isEditedEvent(previous, current),

  async readAll({ calendars, clock }, signal, onRecord) {
    const records = await calendars.listEvents(getBackupRange(clock.getTimeMs()), signal);
    const copyCountsByJson = new Map<string, number>();
    for (const record of sortBy(records, ['localId'])) {
      if (!('content' in record)) {
        await onRecord(record);
        continue;
      }
      const json = JSON.stringify(record.content);
      const copyIndex = copyCountsByJson.get(json);
      copyCountsByJson.set(json, (copyIndex ?? 0) + 1);
      await onRecord({ ...record, content: { ...record.content, copyIndex } });
    }
  },
};
