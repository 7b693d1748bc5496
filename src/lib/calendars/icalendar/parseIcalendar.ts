import { groupBy, partition } from 'es-toolkit';
import ICAL from 'ical.js';

import { AppError } from '@/lib/errors/appError';
import { readLocalRecord, type LocalRecord } from '@/lib/records/localRecord';
import { normalizeLines, splitBlocks } from '@/lib/records/textBlocks';

import { createCalendarEvent, type Calendar, type CalendarEvent } from '../calendarEvent';
import { getTimeForm } from '../eventTime';
import { assertRuleTerminates } from '../expandRule';
import {
  alignTime,
  getStart,
  getText,
  parsePeople,
  listTimes,
  parseDetails,
  parseRule,
} from './parseEventComponent';
import { createTimeReader, type TimeReader } from './timeReader';

/** Reads a value without parsing the block, so that it works for a malformed one too. */
function findValue(block: string, name: string): string | undefined {
  const value = new RegExp(`^${name}(?:;[^:\\n]*)?:(.*)$`, 'im').exec(block)?.[1];
  return value?.trim().replace(/\\([\\,;])/g, '$1') || undefined;
}

function parseComponent(block: string): ICAL.Component {
  try {
    // RFC 5545 gives no meaning to an RDATE without a date, and calendar apps ignore it.
    return ICAL.Component.fromString(block.replace(/^RDATE[^:\n]*;VALUE=TIME[;:].*\n/gim, ''));
  } catch {
    // The library's error quotes the line, which is the user's content.
    throw new AppError('malformed_record', 'The VEVENT has an invalid line or no END:VEVENT');
  }
}

function parseEvent(
  block: string,
  overrideBlocks: string[],
  calendar: Calendar,
  readTime: TimeReader,
): CalendarEvent {
  const component = parseComponent(block);
  const start = getStart(component, readTime);
  const listStarts = (source: ICAL.Component, name: string): string[] =>
    listTimes(source, name, readTime).map((time) => alignTime(time, start));

  const [cancellations, overrides] = partition(
    overrideBlocks.map(parseComponent),
    (override) => getText(override, 'status')?.toUpperCase() === 'CANCELLED',
  );
  const recurrence = {
    rule: parseRule(component, start, readTime),
    additionalStarts: listStarts(component, 'rdate'),
    excludedStarts: [
      ...listStarts(component, 'exdate'),
      ...cancellations.flatMap((cancellation) => listStarts(cancellation, 'recurrence-id')),
    ],
    overrides: overrides.map((override) => ({
      originalStart: listStarts(override, 'recurrence-id')[0] ?? '',
      ...parseDetails(override, readTime),
    })),
  };
  if (recurrence.rule) assertRuleTerminates(recurrence.rule);
  const isSeries = recurrence.rule || recurrence.additionalStarts.length > 0 || overrides.length > 0;
  return createCalendarEvent({
    calendar,
    ...parseDetails(component, readTime),
    timeZone: getTimeForm(start.time) === 'instant' ? start.timeZone : undefined,
    isPrivate: /^(PRIVATE|CONFIDENTIAL)$/i.test(getText(component, 'class') ?? '') || undefined,
    organizer: parsePeople(component, 'organizer')[0],
    attendees: parsePeople(component, 'attendee'),
    recurrence: isSeries ? recurrence : undefined,
  });
}

function parseCalendar(text: string, defaultTitle: string): LocalRecord<CalendarEvent>[] {
  const calendar = {
    title: findValue(text, 'X-WR-CALNAME') ?? defaultTitle,
    color: findValue(text, 'X-APPLE-CALENDAR-COLOR')?.slice(0, 7).toUpperCase(),
  };
  const readTime = createTimeReader(splitBlocks(text, 'VTIMEZONE'));
  // An alarm can have a UID too.
  const blocks = splitBlocks(text, 'VEVENT').map((block, blockIndex) => ({
    block,
    uid: findValue(block.replace(/^BEGIN:VALARM[^]*?^END:VALARM/gim, ''), 'UID') ?? String(blockIndex + 1),
  }));

  return Object.entries(groupBy(blocks, ({ uid }) => `#${uid}`)).flatMap(([key, group]) => {
    const [overrideBlocks, mainBlocks] = partition(
      group.map(({ block }) => block),
      (block) => findValue(block, 'RECURRENCE-ID') !== undefined,
    );
    // An invitation to single occurrences has overrides without their series.
    const eventBlocks = mainBlocks.length > 0 ? mainBlocks : overrideBlocks;
    return eventBlocks.map((block) => {
      // Exports of several calendars name each event's own.
      const eventCalendar = { ...calendar, title: findValue(block, 'X-COPAL-CALENDAR') ?? calendar.title };
      return readLocalRecord(key.slice(1), findValue(block, 'SUMMARY') ?? '', () =>
        parseEvent(block, block === mainBlocks[0] ? overrideBlocks : [], eventCalendar, readTime),
      );
    });
  });
}

/** A record's `localId` is its UID, or else its position from 1. `defaultTitle` names a calendar that has no name. */
export function parseIcalendar(text: string, defaultTitle: string): LocalRecord<CalendarEvent>[] {
  const unfoldedText = normalizeLines(text)
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n');
  return splitBlocks(unfoldedText, 'VCALENDAR').flatMap((block) => parseCalendar(block, defaultTitle));
}
