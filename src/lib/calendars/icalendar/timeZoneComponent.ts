import { formatEventTime, type TimeRange } from '../eventTime';
import { DAY_MS, getOffsetMs, MINUTE_MS } from '../timeZones';

export type JcalProperty = [name: string, parameters: Record<string, string>, type: string, value: unknown];
export type JcalComponent = [name: string, properties: JcalProperty[], components: JcalComponent[]];

const SEARCH_STEP_MS = 14 * DAY_MS;

function formatOffset(offsetMs: number): string {
  return (offsetMs < 0 ? '-' : '+') + new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
}

/** Returns the first minute after `beforeMs` that has the offset of `afterMs`. */
function findClockChangeMs(timeZone: string, beforeMs: number, afterMs: number): number {
  if (afterMs - beforeMs <= MINUTE_MS) return afterMs;
  const middleMs = beforeMs + Math.floor((afterMs - beforeMs) / MINUTE_MS / 2) * MINUTE_MS;
  return getOffsetMs(timeZone, middleMs) === getOffsetMs(timeZone, afterMs)
    ? findClockChangeMs(timeZone, beforeMs, middleMs)
    : findClockChangeMs(timeZone, middleMs, afterMs);
}

function createObservance(startMs: number, fromOffsetMs: number, toOffsetMs: number): JcalComponent {
  return [
    toOffsetMs > fromOffsetMs ? 'daylight' : 'standard',
    [
      ['dtstart', {}, 'date-time', formatEventTime(startMs + fromOffsetMs, 'floating')],
      ['tzoffsetfrom', {}, 'utc-offset', formatOffset(fromOffsetMs)],
      ['tzoffsetto', {}, 'utc-offset', formatOffset(toOffsetMs)],
    ],
    [],
  ];
}

/** Returns a VTIMEZONE with every clock change within `range`, whose bounds are whole minutes. */
export function createTimeZoneComponent(timeZone: string, range: TimeRange): JcalComponent {
  let offsetMs = getOffsetMs(timeZone, range.startMs);
  const observances = [createObservance(range.startMs, offsetMs, offsetMs)];
  for (let timeMs = range.startMs; timeMs < range.endMs; timeMs += SEARCH_STEP_MS) {
    const nextOffsetMs = getOffsetMs(timeZone, timeMs + SEARCH_STEP_MS);
    if (nextOffsetMs === offsetMs) continue;
    observances.push(
      createObservance(findClockChangeMs(timeZone, timeMs, timeMs + SEARCH_STEP_MS), offsetMs, nextOffsetMs),
    );
    offsetMs = nextOffsetMs;
  }
  return ['vtimezone', [['tzid', {}, 'text', timeZone]], observances];
}
