import { groupBy } from 'es-toolkit';

import { normalizeForMatching } from '@/lib/records/matchingText';

import type { CalendarEvent } from './calendarEvent';
import { getTimeForm, parseEventTime, toEpochMs } from './eventTime';
import { listExceptionStarts, listOccurrences } from './occurrences';

/** One event that a restore could write. */
export interface EventCandidate {
  event: CalendarEvent;
  /** The devices whose backup holds it. */
  deviceIds: string[];
}

interface MatchingScope {
  timeZone: string;
  /** How far series are followed. */
  endMs: number;
}

/** The spec's identity of an event: calendar, title and start. */
export function getEventKey({ calendar, title = '', start }: CalendarEvent, timeZone: string): string {
  const time = getTimeForm(start) === 'date' ? start : toEpochMs(start, timeZone);
  return JSON.stringify([calendar.title.normalize('NFC'), normalizeForMatching(title), time]);
}

/** A restore appends to the notes, so the phone's copy starts with the original. */
function hasEqualDetails(event: CalendarEvent, existing: CalendarEvent): boolean {
  const getDurationMs = ({ start, end }: CalendarEvent): number =>
    parseEventTime(end) - parseEventTime(start);
  return (
    event.location === existing.location &&
    getDurationMs(event) === getDurationMs(existing) &&
    (event.notes === undefined
      ? existing.notes === undefined
      : existing.notes?.startsWith(event.notes) === true)
  );
}

/** A series also answers for its own start, which can be a deleted or moved occurrence. */
function listMatchTargets(event: CalendarEvent, endMs: number): CalendarEvent[] {
  const occurrences = listOccurrences(event, endMs);
  const hasOwnStart = occurrences.some(({ start, title }) => start === event.start && title === event.title);
  return hasOwnStart ? occurrences : [event, ...occurrences];
}

function listCandidateKeys(event: CalendarEvent, { timeZone, endMs }: MatchingScope): string[] {
  const isStartReplaced = event.recurrence && listExceptionStarts(event.recurrence).includes(event.start);
  if (!isStartReplaced) return [getEventKey(event, timeZone)];
  const [firstOccurrence = event] = listOccurrences(event, endMs);
  return [getEventKey(event, timeZone), getEventKey(firstOccurrence, timeZone)];
}

/**
 * Returns the candidates that the phone lacks. Each existing occurrence cancels one candidate of each
 * device, preferably one with equal details, and otherwise the first in order. A device's missing
 * events count as existing for the next device, so that two backups of one calendar restore it once.
 */
export function selectMissingEvents<Candidate extends EventCandidate>(
  candidates: Candidate[],
  existingEvents: CalendarEvent[],
  scope: MatchingScope,
): Set<Candidate> {
  const getKey = (event: CalendarEvent): string => getEventKey(event, scope.timeZone);
  const listTargets = (event: CalendarEvent): CalendarEvent[] => listMatchTargets(event, scope.endMs);
  const missingCandidates = new Set<Candidate>();
  let targets = existingEvents.flatMap(listTargets);

  for (const deviceId of new Set(candidates.flatMap(({ deviceIds }) => deviceIds))) {
    const unclaimedByKey = groupBy(targets, getKey);

    const claimTarget = ({ event }: Candidate, isAcceptable: typeof hasEqualDetails): boolean =>
      listCandidateKeys(event, scope).some((key) => {
        const targetIndex = unclaimedByKey[key]?.findIndex((target) => isAcceptable(event, target)) ?? -1;
        if (targetIndex >= 0) unclaimedByKey[key]?.splice(targetIndex, 1);
        return targetIndex >= 0;
      });

    const unmatched = candidates
      .filter(({ deviceIds }) => deviceIds.includes(deviceId))
      .filter((candidate) => !claimTarget(candidate, hasEqualDetails))
      .filter((candidate) => !claimTarget(candidate, () => true))
      .filter((candidate) => !missingCandidates.has(candidate));
    for (const candidate of unmatched) missingCandidates.add(candidate);
    targets = [...targets, ...unmatched.flatMap(({ event }) => listTargets(event))];
  }
  return missingCandidates;
}

/** Tells an edit from another event under a local id that the phone has reused. */
export function isEditedEvent(previous: CalendarEvent, current: CalendarEvent): boolean {
  return previous.title === current.title || previous.start === current.start;
}
