import { getConflictName, getKeptCopyName, isConflictCopyOf, isConflictName } from './conflictNames';
import { findNameProblem, getNameKey } from './fileNames';

const source = {
  name: 'Packing list.txt',
  kind: 'file',
  modifiedBy: 'Pixel 8',
  modifiedAtMs: new Date(2027, 0, 9, 12).getTime(),
} as const;
const COPY_NAME = 'Packing list (conflict Pixel 8 2027-01-09).txt';

test('puts the device and the date before the extension', () => {
  expect(getConflictName(source, new Set())).toBe(COPY_NAME);
});

test('numbers a second conflict of the same day', () => {
  expect(getConflictName(source, new Set([getNameKey(COPY_NAME)]))).toBe(
    'Packing list (conflict Pixel 8 2027-01-09 2).txt',
  );
});

test('makes a valid conflict name from any device name', () => {
  const name = getConflictName(
    { ...source, name: 'README', modifiedBy: 'A/B (v1.2)\n'.repeat(30) },
    new Set(),
  );

  expect([findNameProblem(name), isConflictName(name, 'file')]).toEqual([null, true]);
});

test('matches a shortened copy with its 255-character original', () => {
  const name = `${'é'.repeat(251)}.txt`;

  expect(isConflictCopyOf(getConflictName({ ...source, name }, new Set()), name, 'file')).toBe(true);
});

test('does not match a copy with another file', () => {
  expect(isConflictCopyOf(COPY_NAME, 'Packing list.md', 'file')).toBe(false);
});

test('drops the conflict mark from a kept copy', () => {
  expect(getKeptCopyName(COPY_NAME, 'file')).toBe('Packing list (Pixel 8 2027-01-09).txt');
});

test('does not take the word "conflict" in a name for a conflict', () => {
  expect(isConflictName('Essay (conflict resolution).txt', 'file')).toBe(false);
});
