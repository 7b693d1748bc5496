import { groupBy } from 'es-toolkit';

import { listHoldingDevices } from '@/database/records/recordItems';
import type { Item } from '@/database/schema/items';
import type { CalendarEvent } from '@/lib/calendars/calendarEvent';
import { selectMissingEvents, type EventCandidate } from '@/lib/calendars/eventMatching';
import { getBackupRange, getRangeAround, type TimeRange } from '@/lib/calendars/eventTime';
import { isRecurrenceReduced, splitEvent } from '@/lib/calendars/splitEvent';
import { AppError, throwIfAborted, toAppError } from '@/lib/errors/appError';
import type { UnsupportedField } from '@/lib/records/createdRecord';
import { getReadableContents } from '@/lib/records/localRecord';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';
import type { RestoreRun } from '@/services/jobs/categoryHandler';

import { eventType } from './eventType';
import { loadRecords } from './loadRecords';

interface EventPlan {
  /** The events to write for one item. */
  parts: CalendarEvent[];
  unsupportedFields: UnsupportedField[];
}

interface RestorePlan {
  plansByItemId: Map<string, EventPlan | AppError>;
  missingParts: Set<CalendarEvent>;
  existingEvents: CalendarEvent[];
  /** How far series are followed. */
  endMs: number;
}

/** A backup from years ago can hold events from before today's range. */
function widenRange(range: TimeRange, events: CalendarEvent[]): TimeRange {
  return events
    .map(({ start }) => getRangeAround(start))
    .reduce(
      (wide, next) => ({
        startMs: Math.min(wide.startMs, next.startMs),
        endMs: Math.max(wide.endMs, next.endMs),
      }),
      range,
    );
}

/** Decides for each of `items` which events to write. Creates the calendars that they need. */
export async function planEventRestore(
  context: AccountContext,
  run: RestoreRun,
  items: Item[],
): Promise<RestorePlan> {
  const { calendars, clock, deviceInfo } = context.platform;
  const range = getBackupRange(clock.getTimeMs());
  // What an interrupted run has written is on the phone now, and must not cancel the events that remain.
  const jobItems = [...(await run.listFinishedItems()), ...items];
  const getEvent = await loadRecords(context, eventType, jobItems, run.transferOptions);
  const holdersByHash = groupBy(
    await listHoldingDevices(context.database, eventType.kind),
    ({ contentHash }) => contentHash,
  );
  const targetTitles = new Map<string, string>();

  async function planItem(item: Item): Promise<EventPlan> {
    const event = getEvent(item);
    if (event instanceof AppError) throw event;
    const title = targetTitles.get(event.calendar.title) ?? (await calendars.prepareCalendar(event.calendar));
    targetTitles.set(event.calendar.title, title);
    const parts = splitEvent(
      { ...event, calendar: { ...event.calendar, title } },
      calendars.recurrenceSupport,
      range.endMs,
    );
    const unsupportedFields: UnsupportedField[] = [];
    if (title !== event.calendar.title) unsupportedFields.push('calendar');
    if (isRecurrenceReduced(event, parts)) unsupportedFields.push('recurrence');
    return { parts, unsupportedFields };
  }

  const plansByItemId = new Map<string, EventPlan | AppError>();
  const candidates: EventCandidate[] = [];
  const yieldIfDue = createTimeSlicer(clock);
  for (const item of jobItems) {
    await yieldIfDue();
    throwIfAborted(run.signal);
    const plan = await planItem(item).catch((error: unknown) => toAppError(error, 'save_failed'));
    plansByItemId.set(item.id, plan);
    if (plan instanceof AppError) continue;
    const deviceIds = (holdersByHash[item.contentHash] ?? [item]).map(({ deviceId }) => deviceId);
    for (const event of plan.parts) candidates.push({ event, deviceIds });
  }

  const records = await calendars.listEvents(
    widenRange(
      range,
      candidates.map(({ event }) => event),
    ),
    run.signal,
  );
  // Without a calendar's events, the restore would add them a second time.
  for (const record of records) {
    if ('error' in record && record.error.code === 'source_unreadable') throw record.error;
  }
  const existingEvents = getReadableContents(records);
  const scope = { timeZone: deviceInfo.getTimeZone(), endMs: range.endMs };
  const missing = await selectMissingEvents(candidates, existingEvents, scope, yieldIfDue);
  return {
    plansByItemId,
    missingParts: new Set([...missing].map(({ event }) => event)),
    existingEvents,
    endMs: range.endMs,
  };
}
