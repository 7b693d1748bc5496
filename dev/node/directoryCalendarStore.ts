import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { formatIcalendar } from '@/lib/calendars/icalendar/formatIcalendar';
import { parseIcalendar } from '@/lib/calendars/icalendar/parseIcalendar';
import type { CalendarStore } from '@/platform/calendars';

import { grantedPermission, readRecordFiles } from './recordFiles';

/** The calendars in the `.ics` files in `directory`. Each new event gets a file of its own, as in CalDAV. */
export function createDirectoryCalendarStore(directory: string): CalendarStore {
  return {
    ...grantedPermission,
    recurrenceSupport: 'complete',
    listEvents: () => readRecordFiles(directory, '.ics', parseIcalendar),
    prepareCalendar: async ({ title }) => title,

    async createEvent(event) {
      const uid = randomUUID();
      const path = join(directory, `${uid}.ics`);
      mkdirSync(directory, { recursive: true });
      writeFileSync(`${path}.part`, [...formatIcalendar([{ uid, event }], Date.now())].join(''));
      renameSync(`${path}.part`, path);
      return { unsupportedFields: [] };
    },
  };
}
