import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { range } from 'es-toolkit';

import type { DeviceProcess } from './deviceProcess';

const CONTACTS_PER_ROUND = 2;
const EVENT_PROPERTY = /^(SUMMARY|DTSTART|DTEND|RRULE|EXDATE)[:;]/;

const MEETING_TIMES = ['DTSTART:20260302T090000Z', 'DTEND:20260302T100000Z'];
/** The two meetings are identical, so a restore that is resumed between them has to count its matches. */
const EVENTS: [title: string, lines: string[]][] = [
  ['Meeting', MEETING_TIMES],
  ['Meeting', MEETING_TIMES],
  ['Holiday', ['DTSTART;VALUE=DATE:20260704', 'DTEND;VALUE=DATE:20260705']],
  ['Series', [...MEETING_TIMES, 'RRULE:FREQ=WEEKLY;COUNT=5', 'EXDATE:20260316T090000Z']],
];

function writeLines(filePath: string, lines: string[]): Promise<void> {
  return writeFile(filePath, [...lines, ''].join('\r\n'));
}

function describeEvent(lines: string[]): string {
  return lines
    .filter((line) => EVENT_PROPERTY.test(line))
    .sort()
    .join(' ');
}

/** Returns the names, as `listContacts` gives them. */
export async function addContacts(device: DeviceProcess, roundIndex: number): Promise<string[]> {
  const names = range(CONTACTS_PER_ROUND).map((index) => `Contact ${roundIndex}-${index}`);
  for (const name of names) {
    const lines = ['BEGIN:VCARD', 'VERSION:3.0', `UID:${name}`, `N:;${name};;;`, `FN:${name}`, 'END:VCARD'];
    await writeLines(path.join(device.contactDirectory, `${name}.vcf`), lines);
  }
  return names;
}

/** Returns the descriptions, as `listEvents` gives them. */
export async function addEvents(device: DeviceProcess, roundIndex: number): Promise<string[]> {
  const events = EVENTS.map(([title, lines], index) => [
    'BEGIN:VEVENT',
    `UID:${roundIndex}-${index}`,
    `SUMMARY:${title} ${roundIndex}`,
    ...lines,
    'END:VEVENT',
  ]);
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'X-WR-CALNAME:Work', ...events.flat(), 'END:VCALENDAR'];
  await writeLines(path.join(device.calendarDirectory, `${roundIndex}.ics`), lines);
  return events.map(describeEvent);
}

/** Returns the sorted names of the restored contacts. */
export async function listContacts(device: DeviceProcess): Promise<string[]> {
  const vcards = await readFile(path.join(device.contactDirectory, 'restored.vcf'), 'utf8');
  return [...vcards.matchAll(/^FN:(.*)/gm)].map(([, name]) => name!).sort();
}

/** Returns the sorted title, times and recurrence of the restored events, each of which has its own file. */
export async function listEvents(device: DeviceProcess): Promise<string[]> {
  const fileNames = (await readdir(device.calendarDirectory)).filter((name) => name.endsWith('.ics'));
  const texts = await Promise.all(
    fileNames.map((name) => readFile(path.join(device.calendarDirectory, name), 'utf8')),
  );
  return texts.map((text) => describeEvent(text.split('\r\n'))).sort();
}
