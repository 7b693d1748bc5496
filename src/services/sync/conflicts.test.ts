import { createFilePair, FileDriver, syncInOrder } from '@dev/testing/fileDriver';

import { encodeUtf8 } from '@/lib/bytes/encoding';
import { resolveConflict } from '@/services/files/conflicts';
import { openText } from '@/services/files/readFiles';
import { saveFile } from '@/services/files/writeFiles';

const YEAR_MS = 365 * 24 * 60 * 60_000;
const COPY_OF_A = expect.stringMatching(/^f \(conflict Phone A 2026-06-1\d\)\.txt$/);

/** A edits first and B a second later, each without having seen the other's edit. */
async function createConflict() {
  const [a, b] = await createFilePair({ 'f.txt': 'first' });
  await a.writeFile('f.txt', 'from A');
  await a.device.clock.advance(1_000);
  await b.writeFile('f.txt', 'from B');
  return [a, b] as const;
}

test('lets a later edit win without a conflict when the earlier clock is a year ahead', async () => {
  const [a, b] = await createFilePair({ 'f.txt': 'first' });
  a.device.clock.setTimeMs(a.device.clock.getTimeMs() + YEAR_MS);

  await a.writeFile('f.txt', 'from A');
  await syncInOrder(a, b);
  await b.writeFile('f.txt', 'from B');
  await syncInOrder(b, a);

  expect(await a.readTree()).toEqual({ 'f.txt': 'from B' });
});

test.each(['A', 'B'])('gives the name to the newer edit when %s reconnects first', async (firstName) => {
  const [a, b] = await createConflict();

  await (firstName === 'A' ? syncInOrder(a, b, a) : syncInOrder(b, a, b));

  const tree = await a.readTree();
  expect(Object.entries(tree)).toEqual([
    [COPY_OF_A, 'from A'],
    ['f.txt', 'from B'],
  ]);
  expect(await b.readTree()).toEqual(tree);
});

test('keeps both versions of two conflicts with equal size and time on one day', async () => {
  const [a, b] = await createFilePair({ 'f.txt': 'first' });
  await a.writeFile('f.txt', 'A1');
  await b.writeFile('f.txt', 'B1');
  await syncInOrder(a, b, a);
  const { 'f.txt': firstWinner } = await a.readTree();

  await a.writeFile('f.txt', 'A2');
  await b.writeFile('f.txt', 'B2');
  await syncInOrder(a, b, a);

  const tree = await a.readTree();
  expect(Object.values(tree).sort()).toEqual(['A2', 'B2', firstWinner === 'A1' ? 'B1' : 'A1'].sort());
  expect(await b.readTree()).toEqual(tree);
});

test('keeps three concurrent edits, with one suffix on each conflict copy', async () => {
  const [a, b] = await createConflict();
  const c = new FileDriver(await a.device.linkDevice({ name: 'Phone C' }));
  await c.sync();
  await c.writeFile('f.txt', 'from C');

  await syncInOrder(a, b, c, a);

  const tree = await a.readTree();
  expect(Object.values(tree).sort()).toEqual(['from A', 'from B', 'from C']);
  expect(
    Object.keys(tree)
      .join()
      .match(/conflict/g),
  ).toHaveLength(2);
});

test('makes no copy when both devices save the same text', async () => {
  const [a, b] = await createFilePair({ 'f.txt': 'first' });
  await a.writeFile('f.txt', 'same');
  await b.writeFile('f.txt', 'same');

  await syncInOrder(a, b, a);

  expect(await a.readTree()).toEqual({ 'f.txt': 'same' });
});

test('keeps an edit that arrived while the editor was open', async () => {
  const [a, b] = await createFilePair({ 'f.txt': 'first' });
  const { version } = await openText(a.device.context, await a.getId('f.txt'), a.readOptions);
  await b.writeFile('f.txt', 'from B');
  await syncInOrder(b, a);

  await saveFile(a.device.context, version, encodeUtf8('from A'));
  await syncInOrder(a, b);

  expect(Object.values(await b.readTree()).sort()).toEqual(['from A', 'from B']);
});

test('keeps one file when both create a name in NFC and NFD with equal content', async () => {
  const [a, b] = await createFilePair();
  await a.writeFile('Caf\u00e9.txt', 'menu');
  await b.writeFile('Cafe\u0301.txt', 'menu');

  await syncInOrder(a, b, a);

  expect([await a.readTree(), await b.readTree()]).toEqual(Array(2).fill({ 'Café.txt': 'menu' }));
});

test('keeps two names when both create a name in NFC and NFD with different content', async () => {
  const [a, b] = await createFilePair();
  await a.writeFile('Caf\u00e9.txt', 'from A');
  await b.writeFile('Cafe\u0301.txt', 'from B');

  await syncInOrder(a, b, a);

  expect(Object.keys(await a.readTree())).toEqual([expect.stringContaining('Café (conflict'), 'Café.txt']);
});

test.each([
  ['original', [['f.txt', 'from B']]],
  ['copy', [['f.txt', 'from A']]],
  [
    'both',
    [
      [expect.stringMatching(/^f \(Phone A [\d-]+\)\.txt$/), 'from A'],
      ['f.txt', 'from B'],
    ],
  ],
] as const)('resolves a conflict on every device when the user keeps %s', async (choice, expectedEntries) => {
  const [a, b] = await createConflict();
  await syncInOrder(a, b, a);
  const [copyPath = ''] = Object.keys(await a.readTree());

  await resolveConflict(a.device.context, await a.getId(copyPath), choice);
  await syncInOrder(a, b);

  expect(Object.entries(await b.readTree())).toEqual(expectedEntries);
});
