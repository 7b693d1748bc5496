import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { listBlobObjectPaths } from '@dev/serverControls';

import { getButton } from './support/accountSteps';
import { expectHeading } from './support/backupSteps';
import { expect, test } from './support/fixtures';
import { getTiles, openGallery } from './support/gallery';
import type { PreviewDevice } from './support/previewDevice';

/** Returns the columns of the device's newest job. */
async function getLatestJob(device: PreviewDevice) {
  const [state, done, total, bytesUploaded] = await device.control(
    ({ phone }) =>
      phone.sqlite.query('select state, done, total, bytesUploaded from jobs order by sequence desc')[0] ??
      [],
  );
  return { state, done, total, bytesUploaded };
}

test('photo backup: the job reaches 10 of 10, and Gallery shows 10 items', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 10 });
  await device.signUp();

  await getButton(device.page, 'Back up now').click();

  await expectHeading(device, 'Backed up');
  expect(await getLatestJob(device)).toMatchObject({ state: 'done', done: 10, total: 10 });
  await openGallery(device.page);
  await expect(getTiles(device.page)).toHaveCount(10);
});

test('dedup: a second backup uploads 0 bytes and leaves the item count unchanged', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 10 });
  await device.signUp();
  await device.runJob();

  await getButton(device.page, 'Back up now').click();

  await expect.poll(() => getLatestJob(device)).toMatchObject({ state: 'done', bytesUploaded: 0 });
  await expect(getButton(device.page, /^Photos, 10 items/)).toBeVisible();
  await openGallery(device.page);
  await expect(getTiles(device.page)).toHaveCount(10);
});

test('ciphertext at rest: the stored object is no image, and the name is not readable', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice('a', { library: 1 });
  await device.signUp();
  await device.runJob();
  const [name, blobId] = await device.control(
    ({ phone }) => phone.sqlite.query('select name, blobId from items')[0] ?? [],
  );

  const [objectPath] = await listBlobObjectPaths(server.url, String(blobId));
  const storedBytes = await readFile(objectPath!);

  await expect(sharp(storedBytes).metadata()).rejects.toThrow('unsupported image format');
  const databaseDump = execFileSync('pg_dump', [server.databaseUrl], { maxBuffer: 2 ** 30 });
  expect(databaseDump.includes(String(blobId))).toBe(true);
  expect(Buffer.concat([Buffer.from(objectPath!), storedBytes, databaseDump]).includes(String(name))).toBe(
    false,
  );
});

test('Wi-Fi-only auto-upload: a photo taken on cellular waits, then uploads on Wi-Fi', async ({
  openDevice,
}) => {
  const device = await openDevice('a', { library: 2 });
  await device.signUp();
  await getButton(device.page, /^Auto-upload off/).click();
  await device.page.getByRole('switch', { name: 'Auto-upload' }).click();
  await getButton(device.page, 'Only new photos').click();
  await expect(device.page.getByRole('radio', { name: 'Wi-Fi only' })).toBeChecked();
  await device.page.getByRole('dialog').getByRole('button', { name: 'Close' }).first().click();
  await device.setConnectionType('cellular');

  await device.takePhoto();

  await expectHeading(device, 'Waiting for Wi-Fi');
  await expect(getButton(device.page, /^Auto-upload needs Wi-Fi/)).toBeVisible();
  expect(await getLatestJob(device)).toMatchObject({ state: 'waitingNetwork', bytesUploaded: 0 });
  await device.setConnectionType('wifi');
  await expect(getButton(device.page, /^Photos, 1 item/)).toBeVisible();
  await expect(getButton(device.page, /^Auto-upload on Wi-Fi/)).toBeVisible();
});
