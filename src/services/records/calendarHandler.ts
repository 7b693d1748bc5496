import { once, uniq } from 'es-toolkit';

import type { CalendarEvent } from '@/lib/calendars/calendarEvent';
import { getEventKey } from '@/lib/calendars/eventMatching';
import { iterateOccurrences, listOccurrences } from '@/lib/calendars/occurrences';
import { AppError, hasErrorCode, throwIfAborted } from '@/lib/errors/appError';
import type { CreatedRecord } from '@/lib/records/createdRecord';
import { createTimeSlicer, mapInSlices } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';
import type { CategoryHandler, RestoreRun } from '@/services/jobs/categoryHandler';

import { backUpRecords } from './backUpRecords';
import { eventType } from './eventType';
import { planEventRestore } from './planEventRestore';
import { restoreEach } from '@/services/restore/restoreEach';
import { rememberRestoredRecords, scanRecords } from './scanRecords';
import { takeAllItems } from './takeAllItems';

async function restoreEvents(context: AccountContext, run: RestoreRun): Promise<void> {
  const { calendars, clock, deviceInfo } = context.platform;
  const items = await takeAllItems(run);
  const { plansByItemId, missingParts, existingEvents, endMs } = await planEventRestore(context, run, items);
  const timeZone = deviceInfo.getTimeZone();
  const getKey = (event: CalendarEvent): string => getEventKey(event, timeZone);
  const getExistingKeys = once(async () => {
    const yieldIfDue = createTimeSlicer(clock);
    const keyLists: string[][] = [];
    for (const event of existingEvents)
      keyLists.push(await mapInSlices(iterateOccurrences(event, endMs), yieldIfDue, getKey));
    return new Set(keyLists.flat());
  });

  /** The first occurrence is written last: the skip rule takes it to mean that the series is complete. */
  async function writeOccurrences(series: CalendarEvent): Promise<CreatedRecord[]> {
    const existingKeys = await getExistingKeys();
    const occurrences = listOccurrences(series, endMs).filter((event) => !existingKeys.has(getKey(event)));
    const createdRecords: CreatedRecord[] = [{ unsupportedFields: ['recurrence'] }];
    for (const occurrence of occurrences.reverse()) createdRecords.push(...(await writeEvent(occurrence)));
    return createdRecords;
  }

  async function writeEvent(event: CalendarEvent): Promise<CreatedRecord[]> {
    throwIfAborted(run.signal);
    try {
      return [await calendars.createEvent(event)];
    } catch (error) {
      if (!event.recurrence || !hasErrorCode(error, 'unsupported_format')) throw error;
      return writeOccurrences(event);
    }
  }

  const originalHashesById = new Map<string, string>();
  await restoreEach(context, run, items, async (item) => {
    const plan = plansByItemId.get(item.id) ?? new AppError('unknown', `Item ${item.id} has no plan`);
    if (plan instanceof AppError) throw plan;
    const parts = plan.parts.filter((part) => missingParts.has(part));
    if (parts.length === 0) return 'duplicate';
    const createdRecords: CreatedRecord[] = [];
    for (const part of parts) createdRecords.push(...(await writeEvent(part)));
    for (const { localId } of createdRecords)
      if (localId !== undefined) originalHashesById.set(localId, item.contentHash);
    return uniq([
      ...plan.unsupportedFields,
      ...createdRecords.flatMap(({ unsupportedFields }) => unsupportedFields),
    ]);
  });

  await rememberRestoredRecords(context, eventType, { originalHashesById, signal: run.signal });
}

export function createCalendarHandler(context: AccountContext): CategoryHandler {
  return {
    scan: (signal) => scanRecords(context, eventType, signal),
    backUp: (run) => backUpRecords(context, eventType, run),
    restore: (run) => restoreEvents(context, run),
  };
}
