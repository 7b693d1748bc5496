import { createFilePair, syncInOrder } from '@dev/testing/fileDriver';

import { undeleteNodes } from '@/services/files/treeOperations';
import { purgeTrash } from '@/services/trash/purgeTrash';

describe.each(['the edit', 'the delete'])('when %s reaches the server first', (firstChange) => {
  test.each([
    ['the file', 'docs/f.txt', { 'docs/': null, 'docs/f.txt': 'edited', 'docs/g.txt': 'other' }],
    ['its folder', 'docs/', { 'docs/': null, 'docs/f.txt': 'edited' }],
  ])('an edit survives the delete of %s', async (_target, deletedPath, expectedTree) => {
    const [a, b] = await createFilePair({ 'docs/f.txt': 'first', 'docs/g.txt': 'other' });
    await a.writeFile('docs/f.txt', 'edited');
    await b.delete(deletedPath);

    await (firstChange === 'the edit' ? syncInOrder(a, b, a) : syncInOrder(b, a, b));

    expect([await a.readTree(), await b.readTree()]).toEqual([expectedTree, expectedTree]);
  });
});

test('keeps a file that is added between the read of the feed and the delete of its folder', async () => {
  const [a, b] = await createFilePair({ 'docs/f.txt': 'first' });
  await a.delete('docs/');
  await b.writeFile('docs/new.txt', 'new');
  const removeInterceptor = a.device.server.intercept(async ({ operation }, proceed) => {
    if (operation === 'deleteTargets') {
      removeInterceptor();
      await b.device.services.fileSync.syncAll();
    }
    return proceed();
  });

  await syncInOrder(a, b);

  expect(await b.readTree()).toEqual({ 'docs/': null, 'docs/new.txt': 'new' });
});

test('keeps an offline edit of a file whose folder was deleted for good', async () => {
  const [a, b] = await createFilePair({ 'docs/f.txt': 'first', 'docs/g.txt': 'other' });
  await a.writeFile('docs/f.txt', 'edited');
  const { context, services, login } = b.device;
  await b.device.waitFor(purgeTrash(context, services.fileSync, [await b.delete('docs/')], login.password));

  await syncInOrder(a, b);

  expect(await b.readTree()).toEqual({ 'docs/': null, 'docs/f.txt': 'edited' });
});

test('keeps the id of a file whose name changes only in case', async () => {
  const [a, b] = await createFilePair({ 'notes.txt': 'text' });
  const id = await a.getId('notes.txt');

  await a.rename('notes.txt', 'Notes.txt');
  await syncInOrder(a, b);

  expect([await b.readTree(), await b.getId('Notes.txt')]).toEqual([{ 'Notes.txt': 'text' }, id]);
});

test('combines a rename on one device with an edit on the other', async () => {
  const [a, b] = await createFilePair({ 'f.txt': 'first' });
  await a.rename('f.txt', 'g.txt');
  await b.writeFile('f.txt', 'edited');

  await syncInOrder(a, b, a);

  expect(await a.readTree()).toEqual({ 'g.txt': 'edited' });
});

test('merges folders that both devices created under one name', async () => {
  const [a, b] = await createFilePair();
  await a.writeFile('Taxes/a.txt', 'a');
  await b.writeFile('taxes/b.txt', 'b');

  await syncInOrder(a, b, a);

  expect(await a.readTree()).toEqual({ 'Taxes/': null, 'Taxes/a.txt': 'a', 'Taxes/b.txt': 'b' });
});

test('keeps the first of two moves that would form a cycle', async () => {
  const [a, b] = await createFilePair({ 'x/1.txt': '1', 'y/2.txt': '2' });
  await a.move('x/', 'y/');
  await b.move('y/', 'x/');

  await syncInOrder(a, b);

  expect(Object.keys(await b.readTree())).toEqual(['y/', 'y/2.txt', 'y/x/', 'y/x/1.txt']);
});

test('keeps a file that was moved out of a folder before the folder was deleted', async () => {
  const [a, b] = await createFilePair({ 'docs/f.txt': 'kept', 'docs/g.txt': 'deleted' });
  await a.move('docs/f.txt', '');
  await a.delete('docs/');

  await syncInOrder(a, b);

  expect(await b.readTree()).toEqual({ 'f.txt': 'kept' });
});

test('swaps two names without a conflict', async () => {
  const [a, b] = await createFilePair({ 'x.txt': 'X', 'y.txt': 'Y' });
  await a.rename('x.txt', 'z.txt');
  await a.rename('y.txt', 'x.txt');
  await a.rename('z.txt', 'y.txt');

  await syncInOrder(a, b);

  expect(await b.readTree()).toEqual({ 'x.txt': 'Y', 'y.txt': 'X' });
});

test('undeletes a folder with its contents on another device', async () => {
  const [a, b] = await createFilePair({ 'docs/2026/f.txt': 'text' });
  const expectedTree = await a.readTree();
  const id = await a.delete('docs/');
  await syncInOrder(a, b);

  await undeleteNodes(b.device.context, [id]);
  await syncInOrder(b, a);

  expect(await a.readTree()).toEqual(expectedTree);
});
