import { normalizeForMatching } from '@/lib/records/matchingText';
import { mapInSlices, type TimeSlicer } from '@/lib/time/timers';

import type { CalendarEvent } from './calendarEvent';
import { getTimeForm, parseEventTime, toEpochMs } from './eventTime';
import { iterateOccurrences, listExceptionStarts, listOccurrences } from './occurrences';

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
function* iterateMatchTargets(events: CalendarEvent[], endMs: number): Generator<CalendarEvent> {
  for (const event of events) {
    let hasOwnStart = false;
    for (const occurrence of iterateOccurrences(event, endMs)) {
      hasOwnStart ||= occurrence.start === event.start && occurrence.title === event.title;
      yield occurrence;
    }
    if (!hasOwnStart) yield event;
  }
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
export async function selectMissingEvents<Candidate extends EventCandidate>(
  candidates: Candidate[],
  existingEvents: CalendarEvent[],
  scope: MatchingScope,
  yieldIfDue: TimeSlicer,
): Promise<Set<Candidate>> {
  const targetsByKey = new Map<string, CalendarEvent[]>();
  const claimedTargets = new Set<CalendarEvent>();
  const missingCandidates = new Set<Candidate>();

  async function addTargets(events: CalendarEvent[]): Promise<void> {
    for (const target of iterateMatchTargets(events, scope.endMs)) {
      await yieldIfDue();
      const key = getEventKey(target, scope.timeZone);
      targetsByKey.set(key, [...(targetsByKey.get(key) ?? []), target]);
    }
  }

  /** Returns those of `claimants` that found no target. */
  async function claimTargets(
    claimants: Candidate[],
    isAcceptable: typeof hasEqualDetails,
  ): Promise<Candidate[]> {
    const claims = await mapInSlices(claimants, yieldIfDue, ({ event }) => {
      const target = listCandidateKeys(event, scope)
        .flatMap((key) => targetsByKey.get(key) ?? [])
        .find((existing) => !claimedTargets.has(existing) && isAcceptable(event, existing));
      if (target) claimedTargets.add(target);
      return target;
    });
    return claimants.filter((_, index) => !claims[index]);
  }

  let addedEvents = existingEvents;
  for (const deviceId of new Set(candidates.flatMap(({ deviceIds }) => deviceIds))) {
    await addTargets(addedEvents);
    claimedTargets.clear();
    const ownCandidates = candidates.filter(({ deviceIds }) => deviceIds.includes(deviceId));
    const unmatched = await claimTargets(await claimTargets(ownCandidates, hasEqualDetails), () => true);
    const newlyMissing = unmatched.filter((candidate) => !missingCandidates.has(candidate));
    for (const candidate of newlyMissing) missingCandidates.add(candidate);
    addedEvents = newlyMissing.map(({ event }) => event);
  }
  return missingCandidates;
}

/** Tells an edit from another event under a local id that the phone has reused. */
export function isEditedEvent(previous: CalendarEvent, current: CalendarEvent): boolean {
  return previous.title === current.title || previous.start === current.start;
}
