import type { EventTime } from './eventTime';
import { getWallClockStart } from './expandRule';
import { COMMON_TIME_ZONES, DAY_MS, getOffsetMs, MINUTE_MS } from './timeZones';

const HOUR_MS = 60 * MINUTE_MS;

/** iOS spells a zone as `GMT+1`, unless the phone's language has an abbreviation for it. */
const OFFSET_HOURS_BY_ABBREVIATION = new Map(
  Object.entries({
    HST: -10,
    AKST: -9,
    PST: -8,
    MST: -7,
    CST: -6,
    EST: -5,
    AST: -4,
    GMT: 0,
    WET: 0,
    CET: 1,
    MEZ: 1,
    EET: 2,
    OEZ: 2,
    AWST: 8,
    JST: 9,
    ACST: 9.5,
    AEST: 10,
    NZST: 12,
  }),
);

function parseStandardOffsetMs(abbreviation: string): number | undefined {
  const [, sign, hours, minutes = '0'] = /^(?:GMT|UTC)([+\-−])(\d+)(?:[:.](\d+))?$/.exec(abbreviation) ?? [];
  const offsetHours = sign
    ? (sign === '+' ? 1 : -1) * (Number(hours) + Number(minutes) / 60)
    : OFFSET_HOURS_BY_ABBREVIATION.get(abbreviation);
  return offsetHours === undefined ? undefined : offsetHours * HOUR_MS;
}

export function getStandardOffsetMs(timeZone: string, year: number): number {
  return Math.min(getOffsetMs(timeZone, Date.UTC(year, 0)), getOffsetMs(timeZone, Date.UTC(year, 6)));
}

/** The `Etc` zones have no clock changes, exist for whole hours, and invert the sign. */
function listFixedTimeZones(offsetMs: number | undefined): string[] {
  if (!offsetMs || offsetMs % HOUR_MS !== 0) return [];
  return [`Etc/GMT${offsetMs > 0 ? '-' : '+'}${Math.abs(offsetMs) / HOUR_MS}`];
}

function hasOneTimeOfDay(starts: EventTime[], timeZone: string): boolean {
  const [firstMs = 0, ...otherTimesMs] = starts.map((start) =>
    getWallClockStart({ start, timeZone }).getTime(),
  );
  return otherTimesMs.every((timeMs) => (timeMs - firstMs) % DAY_MS === 0);
}

/**
 * iOS names the zone of a series only by `abbreviation`. Returns a zone in which all of its `starts` have
 * one time of day: preferably one with the abbreviation's offset, and among those the phone's own.
 */
export function inferTimeZone(starts: EventTime[], abbreviation: string, phoneTimeZone: string): string {
  const offsetMs = parseStandardOffsetMs(abbreviation);
  const year = Number(starts[0]?.slice(0, 4));
  const timeZones = [phoneTimeZone, ...COMMON_TIME_ZONES];
  const candidates = [
    ...timeZones.filter((timeZone) => getStandardOffsetMs(timeZone, year) === offsetMs),
    ...listFixedTimeZones(offsetMs),
    ...timeZones,
  ];
  return candidates.find((timeZone) => hasOneTimeOfDay(starts, timeZone)) ?? phoneTimeZone;
}
