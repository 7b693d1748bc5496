import sharp from 'sharp';

import { expect, test } from './support/fixtures';

test('the preview keeps a device’s session and library across a reload', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 2 });
  await device.signUp();
  await device.takePhoto();
  await device.runJob();

  await device.restart();

  expect(await device.control(({ phone }) => phone.mediaLibrary.assets.size)).toBe(3);
  expect(await device.runJob()).toMatchObject({ state: 'done', bytesUploaded: 0 });
});

test('the panel signs in as the demo account and takes a photo', async ({ openPage, server }) => {
  const page = await openPage();
  await page.setViewportSize({ width: 1_100, height: 900 });
  await page.goto(`${process.env.PREVIEW_URL}?library=3&server=${server.url}`);
  const phone = page.frameLocator('iframe');

  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('button', { name: 'Sign in as the demo account' }).click();

  await expect(page.getByText('Camera roll (4)')).toBeVisible();
  await expect(phone.getByText('Nothing backed up yet').first()).toBeVisible();
});

test('the sample library backs up, with a rendition of every photo and video', async ({ openDevice }) => {
  const device = await openDevice('a');
  await device.signUp();

  const job = await device.runJob();

  expect(job).toMatchObject({ state: 'done', failedCount: 0 });
  const rows = await device.control(({ phone }) =>
    phone.sqlite.query('SELECT hasThumbnail FROM items WHERE isTile'),
  );
  expect(rows.flat()).toEqual(Array(63).fill(1));
});

test('a rendition follows the EXIF orientation of its photo', async ({ openDevice }) => {
  const device = await openDevice('b');
  const photo = await sharp({ create: { width: 800, height: 400, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const thumbnail = await device.control(
    async ({ phone }, bytes) => {
      const fileUri = `${phone.fileSystem.documentDirectoryUri}rotated.jpg`;
      await phone.fileSystem.append(fileUri, Uint8Array.from(bytes));
      return [...(await phone.renditionRenderer.render({ kind: 'photo', fileUri })).thumbnail];
    },
    [...photo],
  );

  expect(await sharp(Buffer.from(thumbnail)).metadata()).toMatchObject({ width: 320, height: 640 });
});
