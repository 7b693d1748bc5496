import { alterJson } from '@dev/testing/alteredResponses';
import { getOverview, listStoredItems } from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { createFilePair } from '@dev/testing/fileDriver';
import type { TestDevice } from '@dev/testing/testDevice';

import { PART_BYTES } from '@/lib/crypto/contentLayout';
import type { CheckResult, Upload, WriteResults } from '@/lib/api/generated';

function answerEveryHashAs({ server }: TestDevice, list: keyof CheckResult): void {
  server.intercept(({ operation, body }, proceed) => {
    if (operation !== 'checkItems') return proceed();
    const { contentHashes } = JSON.parse(Buffer.from(body).toString());
    return Response.json({ known: [], deleted: [], [list]: contentHashes });
  });
}

/** The server confirms each write, and then forgets it. */
function discardWrites({ server }: TestDevice): () => void {
  return server.intercept(async ({ operation }, proceed) => {
    if (operation !== 'writeItems') return proceed();
    const snapshot = server.createSnapshot();
    const response = await proceed();
    server.restoreSnapshot(snapshot);
    return response;
  });
}

test.each(['known', 'deleted'] as const)(
  'a photo that is falsely called %s is not backed up',
  async (list) => {
    const device = await createTestDevice({ photoCount: 1 });
    answerEveryHashAs(device, list);

    expect(await device.runBackup()).toMatchObject({ done: 0 });
    expect(await getOverview(device)).toMatchObject({ notBackedUpCount: 1 });
  },
);

test('swapped write results attach no photo to the item of another', async () => {
  const device = await createTestDevice({ photoCount: 2 });
  const originals = await device.phone.mediaLibrary.readAllAssets();
  const unsubscribe = alterJson<WriteResults>(device, 'writeItems', ({ results }) => {
    unsubscribe();
    return { results: results.reverse() };
  });

  expect(await device.runBackup()).toMatchObject({ done: 0, errorCode: 'unexpected_response' });
  expect(await device.runBackup()).toMatchObject({ done: 2 });
  const second = await device.linkDevice();
  await second.runRestore();
  expect(await second.phone.mediaLibrary.readAllAssets()).toEqual(originals);
});

test('a replayed write result does not make a new photo backed up', async () => {
  const device = await createTestDevice({ photoCount: 1 });
  let firstResults: WriteResults | undefined;
  alterJson<WriteResults>(device, 'writeItems', (results) => (firstResults ??= results));
  await device.runBackup();
  device.phone.mediaLibrary.addAsset({});
  discardWrites(device);

  expect(await device.runBackup()).toMatchObject({ done: 0 });
  expect(await getOverview(device)).toMatchObject({ notBackedUpCount: 1 });
});

test('a video is not backed up when the server claims parts that it lacks', async () => {
  const device = await createTestDevice();
  device.phone.mediaLibrary.addAsset({ kind: 'video', sizeBytes: PART_BYTES + 1 });
  alterJson<Upload>(device, 'createUpload', (upload) => ({ ...upload, storedPartIndexes: [0] }));

  expect(await device.runBackup()).toMatchObject({ done: 0, failedCount: 1 });
  expect(await listStoredItems(device)).toEqual([]);
});

test('an edit that the server confirms and discards stays pending, and is sent again', async () => {
  const [first, second] = await createFilePair({ 'a.txt': 'one' });
  await first.writeFile('a.txt', 'two');
  const unsubscribe = discardWrites(first.device);

  await first.sync();
  expect(await first.countPending()).toBe(1);
  unsubscribe();
  await first.sync();
  await second.sync();
  expect(await second.readTree()).toEqual({ 'a.txt': 'two' });
});
