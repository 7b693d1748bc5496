import { createFilePair, FileDriver, syncInOrder } from '@dev/testing/fileDriver';

import { getMissingFiles } from '@/database/files/storedContents';
import { PART_BYTES } from '@/lib/crypto/contentLayout';
import { MAX_AUTOMATIC_TRANSFER_BYTES } from '@/lib/sync/syncLimits';
import { clearLocalCache } from '@/services/settings/localCache';

const PART_REQUEST = /^PUT \/uploads/;

function createBytes(sizeBytes: number): Uint8Array {
  return new Uint8Array(sizeBytes).fill(7);
}

describe('in the foreground', () => {
  test('a change reaches another device within a second', async () => {
    const [a, b] = await createFilePair({}, { isStarted: true });

    await a.writeFile('f.txt', 'text');
    await a.device.clock.advance(1_000);

    b.device.phone.network.setConnectionType('none');
    expect(await b.readTree()).toEqual({ 'f.txt': 'text' });
  });

  test('offline changes are sent when the network returns', async () => {
    const [a] = await createFilePair({}, { isStarted: true });
    a.device.phone.network.setConnectionType('none');
    await a.writeFile('docs/f.txt', 'text');
    await a.device.clock.waitUntilIdle();
    expect(await a.countPending()).toBe(2);

    a.device.phone.network.setConnectionType('wifi');
    await a.device.clock.waitUntilIdle();

    expect(await a.countPending()).toBe(0);
  });

  test('a change is sent again after a server outage', async () => {
    const [a] = await createFilePair({}, { isStarted: true });
    const endOutage = a.device.phone.network.injectFault(
      { proxyStatus: 502 },
      { match: /batch/, count: Infinity },
    );
    await a.writeFile('f.txt', 'text');
    await a.device.clock.advance(60_000);
    expect(a.device.services.fileSync.state.getState().errorCode).toBe('server_unavailable');

    endOutage();
    await a.device.clock.advance(5 * 60_000);

    expect([await a.countPending(), a.device.services.fileSync.state.getState().errorCode]).toEqual([
      0,
      null,
    ]);
  });

  test('a stalled large upload does not delay a small edit', async () => {
    const [a, b] = await createFilePair({}, { isStarted: true });
    a.device.phone.network.injectFault('hang', { match: PART_REQUEST, count: Infinity });
    await a.writeFile('video.mp4', createBytes(PART_BYTES + 1));
    await a.device.clock.waitUntilIdle();

    await a.writeFile('f.txt', 'text');
    await a.device.clock.advance(1_000);

    expect(await b.readTree()).toEqual({ 'f.txt': 'text' });
  });

  test('downloads wait for Wi-Fi under "Wi-Fi only"', async () => {
    const [a, b] = await createFilePair({}, { isStarted: true });
    b.device.phone.network.setConnectionType('cellular');
    await a.writeFile('f.txt', 'text');
    await a.device.clock.advance(1_000);
    expect(await getMissingFiles(b.device.context.database)).toHaveLength(1);

    b.device.phone.network.setConnectionType('wifi');
    await a.device.clock.waitUntilIdle();

    expect(await getMissingFiles(b.device.context.database)).toEqual([]);
  });

  test('an idle device sends no write and reads the feed no more', async () => {
    const [a] = await createFilePair({ 'f.txt': 'text' }, { isStarted: true });
    await a.device.clock.advance(2_000);
    const requestCount = a.device.phone.network.countRequests(/items/);

    await a.device.clock.advance(20_000);

    expect(a.device.phone.network.countRequests(/items/)).toBe(requestCount);
  });
});

test.each([0, PART_BYTES, PART_BYTES + 1])(
  'a file of %i bytes opens offline on another device',
  async (sizeBytes) => {
    const [a, b] = await createFilePair();
    await a.writeFile('f.bin', createBytes(sizeBytes));
    await syncInOrder(a, b);

    b.device.phone.network.setConnectionType('none');

    expect(Buffer.compare(await b.readBytes(await b.getId('f.bin')), createBytes(sizeBytes))).toBe(0);
  },
);

test('a file above 100 MB downloads only when it is opened', async () => {
  const [a, b] = await createFilePair();
  await a.writeFile('f.bin', createBytes(MAX_AUTOMATIC_TRANSFER_BYTES + 1));
  await syncInOrder(a, b);
  expect(b.device.phone.network.countRequests(/blobs/)).toBe(0);

  const bytes = await b.readBytes(await b.getId('f.bin'));

  expect(bytes.length).toBe(MAX_AUTOMATIC_TRANSFER_BYTES + 1);
});

test('a file above 100 MB waits for Wi-Fi under "Wi-Fi only"', async () => {
  const [a] = await createFilePair();
  a.device.phone.network.setConnectionType('cellular');
  await a.writeFile('f.bin', createBytes(MAX_AUTOMATIC_TRANSFER_BYTES + 1));

  await a.sync();

  expect(Object.values(a.device.services.fileSync.state.getState().failures)).toEqual(['wifi_required']);
  expect(a.device.phone.network.countRequests(PART_REQUEST)).toBe(0);
});

test('"Clear cache" keeps a file above 100 MB that the server has lost', async () => {
  const [a] = await createFilePair();
  const snapshot = a.device.server.createSnapshot();
  await a.writeFile('f.bin', createBytes(MAX_AUTOMATIC_TRANSFER_BYTES + 1));
  await syncInOrder(a, a);
  a.device.server.restoreSnapshot(snapshot);
  a.device.phone.network.setConnectionType('cellular');
  await a.sync();

  await clearLocalCache(a.device.platform);

  expect((await a.readBytes(await a.getId('f.bin'))).length).toBe(MAX_AUTOMATIC_TRANSFER_BYTES + 1);
});

test('deleting a file during its upload releases the reserved quota', async () => {
  const [a] = await createFilePair();
  await a.writeFile('video.mp4', createBytes(PART_BYTES + 1));
  a.device.phone.network.injectFault('connectionFailure', { match: PART_REQUEST, count: Infinity });
  await expect(a.sync()).rejects.toMatchObject({ code: 'network_unavailable' });

  await a.delete('video.mp4');
  await a.sync();

  expect(a.device.phone.network.countRequests(/^DELETE \/uploads/)).toBe(1);
});

test('a full quota holds back only the new content', async () => {
  const [a, b] = await createFilePair({ 'old.txt': 'old', 'gone.txt': 'gone' });
  a.device.server.setQuota(100);
  await a.writeFile('big.bin', createBytes(1_000));
  await a.rename('old.txt', 'renamed.txt');
  await a.delete('gone.txt');

  await syncInOrder(a, b);

  expect(await b.readTree()).toEqual({ 'renamed.txt': 'old' });
  expect(a.device.services.fileSync.state.getState().failures).toEqual({
    [await a.getId('big.bin')]: 'quota_exceeded',
  });
});

test('a file that exceeded the quota is sent again only once it fits', async () => {
  const [a] = await createFilePair();
  a.device.server.setQuota(100);
  await a.writeFile('big.bin', createBytes(1_000));
  await syncInOrder(a, a, a);

  a.device.server.setQuota(2_000);
  await a.sync();

  expect([a.device.phone.network.countRequests(/batch/), await a.countPending()]).toEqual([2, 0]);
});

test('a rename sends no content', async () => {
  const [a] = await createFilePair({ 'f.txt': 'x'.repeat(100_000) });
  const { requests } = a.device.phone.network;
  requests.length = 0;

  await a.rename('f.txt', 'g.txt');
  await a.sync();

  expect(Math.max(...requests.map(({ bodyBytes }) => bodyBytes))).toBeLessThan(2_000);
});

test('an altered download is refused, and the other files arrive', async () => {
  const [a] = await createFilePair({ 'bad.txt': 'bad' });
  const [blobId = ''] = [...a.device.server.getState().accounts.values()][0]!.blobs.keys();
  a.device.server.corruptObject(blobId);
  await a.writeFile('good.txt', 'good');
  const c = new FileDriver(await a.device.linkDevice());

  await syncInOrder(a, c);

  const badId = await c.getId('bad.txt');
  expect(await getMissingFiles(c.device.context.database)).toEqual([{ id: badId, sizeBytes: 3 }]);
  await expect(c.readBytes(badId)).rejects.toMatchObject({ code: 'integrity_failure' });
});
