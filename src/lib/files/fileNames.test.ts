import {
  addNameSuffix,
  findFreeName,
  findNameProblem,
  getImportedName,
  getNameKey,
  normalizeName,
  splitName,
} from './fileNames';

test.each(['Отчёт 2026.pdf', '家族の写真', 'مرحبا.txt', '👩‍👩‍👧 trip', 'a: b? <c> \\ 100%', '😀'.repeat(255)])(
  'accepts the name %s',
  (name) => {
    expect(findNameProblem(name)).toBeNull();
  },
);

test.each([
  ['  ', 'empty'],
  ['a'.repeat(256), 'tooLong'],
  ['../secret', 'separator'],
  [' .. ', 'reserved'],
])('rejects the name %j as %s', (name, expectedProblem) => {
  expect(findNameProblem(name)).toBe(expectedProblem);
});

test('stores a pasted name in NFC without surrounding white space', () => {
  expect(normalizeName(' Cafe\u0301.txt\r\n')).toBe('Café.txt');
});

test.each([
  ['Café.TXT', 'cafe\u0301.txt'],
  ['STRASSE', 'straße'],
  ['ΟΔΟΣ', 'οδοσ'],
])('gives %s and %s the same key', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test('gives names that differ in an accent different keys', () => {
  expect(getNameKey('résumé')).not.toBe(getNameKey('resume'));
});

test.each([
  ['notes.v2.txt', '.txt'],
  ['backup.tar.gz', '.tar.gz'],
  ['.profile', ''],
  ['Dr. Ada notes', ''],
  ['README', ''],
])('finds the extension of %s', (name, expectedExtension) => {
  expect(splitName(name, 'file').extension).toBe(expectedExtension);
});

test('shortens the stem by whole code points to fit a suffix', () => {
  expect(addNameSuffix(`${'😀'.repeat(251)}.txt`, 'file', ' (2)')).toBe(`${'😀'.repeat(247)} (2).txt`);
});

test('numbers a name past every used one, ignoring case', () => {
  expect(findFreeName('A.txt', 'file', new Set(['a.txt', 'a (2).txt']))).toBe('A (3).txt');
});

test('numbers a folder after its whole name', () => {
  expect(findFreeName('v1.0', 'folder', new Set(['v1.0']))).toBe('v1.0 (2)');
});

test.each(['', '..', 'a/b.txt', `${'x'.repeat(300)}.pdf`])('makes the imported name %j valid', (name) => {
  expect(findNameProblem(getImportedName(name))).toBeNull();
});
