import { expect, test } from './support/fixtures';
import { drag, getTiles, openGallery, pinch } from './support/gallery';

const CENTER = { x: 195, y: 420 };

async function openBackedUpGallery(openDevice, library: number | 'sample' = 3) {
  const device = await openDevice('a', { library });
  await device.signUp();
  await device.runJob();
  await openGallery(device.page);
  return device;
}

async function openViewer(page, tile = getTiles(page).first()) {
  await tile.click();
  await page.getByRole('button', { name: 'Details' }).click({ trial: true });
  return page.getByRole('dialog').first();
}

function listViewerFiles(device) {
  return device.control(({ phone }) =>
    phone.fileSystem.listFileUris().filter((uri) => uri.includes('/temporary/')),
  );
}

test('swiping moves to the next photo and back', async ({ openDevice }) => {
  const { page } = await openBackedUpGallery(openDevice);
  const viewer = await openViewer(page);
  const firstName = await viewer.getAttribute('aria-label');

  await drag(page, { ...CENTER, x: 330 }, { x: -260, y: 0 });
  await expect(viewer).not.toHaveAttribute('aria-label', firstName);
  await drag(page, { ...CENTER, x: 60 }, { x: 260, y: 0 });

  await expect(viewer).toHaveAttribute('aria-label', firstName);
});

test('the details export the original under its name', async ({ openDevice }) => {
  const { page } = await openBackedUpGallery(openDevice);
  const name = await (await openViewer(page)).getAttribute('aria-label');
  await page.getByRole('button', { name: 'Details' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export original' }).click();

  expect((await download).suggestedFilename()).toBe(name);
});

test('swiping down closes the viewer', async ({ openDevice }) => {
  const { page } = await openBackedUpGallery(openDevice);
  await openViewer(page);

  await drag(page, CENTER, { x: 0, y: 220 });

  await expect(page.getByTestId('viewer-page')).toBeHidden();
});

test('a double tap loads the original, whose plaintext is removed on close', async ({ openDevice }) => {
  const device = await openBackedUpGallery(openDevice);
  const { page } = device;
  await openViewer(page);

  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect(page.getByTestId('viewer-page').locator('img')).toHaveCount(3);
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await page.getByRole('button', { name: 'Close' }).click();

  await expect.poll(() => listViewerFiles(device)).toEqual([]);
});

test('a pinch zooms the photo', async ({ openDevice }) => {
  const { page } = await openBackedUpGallery(openDevice);
  await openViewer(page);

  await pinch(page, 60, 300);

  const picture = page.getByTestId('viewer-page').locator('img').first();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(600);
});

test('a pinch makes the tiles larger', async ({ openDevice }) => {
  const { page } = await openBackedUpGallery(openDevice);
  await expect(getTiles(page)).toHaveCount(3);

  await pinch(page, 60, 300);

  await expect.poll(async () => Math.round((await getTiles(page).first().boundingBox()).width)).toBe(129);
});

test('a video plays after it has downloaded', async ({ openDevice }) => {
  const { page } = await openBackedUpGallery(openDevice, 'sample');
  await openViewer(page, page.getByLabel(/^Video, /).first());

  await page.getByRole('button', { name: 'Play video' }).click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('the scrubber jumps to the oldest month', async ({ openDevice }) => {
  const { page } = await openBackedUpGallery(openDevice, 'sample');
  await pinch(page, 60, 300);
  await getTiles(page).first().hover();
  await page.mouse.wheel(0, 100);
  const scrubber = page.getByRole('slider');
  await scrubber.hover();
  const { x, y } = await scrubber.boundingBox();

  await drag(page, { x: x + 40, y: y + 20 }, { x: 0, y: 680 });

  const remainingDistance = await page
    .getByTestId('tile-list')
    .evaluate((list) => list.scrollHeight - list.clientHeight - list.scrollTop);
  expect(remainingDistance).toBeLessThan(2);
});

test('deleting in the viewer shows the next photo', async ({ openDevice }) => {
  const { page } = await openBackedUpGallery(openDevice);
  const viewer = await openViewer(page);
  const firstName = await viewer.getAttribute('aria-label');

  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: 'Delete from your backup?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(viewer).not.toHaveAttribute('aria-label', firstName);
});

test('a deleted selection comes back with Undo', async ({ openDevice }) => {
  const { page } = await openBackedUpGallery(openDevice);
  await getTiles(page).first().click({ delay: 700 });
  await getTiles(page).nth(1).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getTiles(page)).toHaveCount(1);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getTiles(page)).toHaveCount(3);
});

test('a selected month offers to deselect itself', async ({ openDevice }) => {
  const { page } = await openBackedUpGallery(openDevice, 1);
  await getTiles(page).first().click({ delay: 700 });

  await page.getByRole('button', { name: /^Deselect all of/ }).click();

  await expect(page.getByRole('heading', { name: '0 selected' })).toBeVisible();
});

test('another device saves a photo to its library', async ({ openDevice }) => {
  await openBackedUpGallery(openDevice);
  const second = await openDevice('b');
  await second.signIn();
  await openGallery(second.page);
  await openViewer(second.page);

  await second.page.getByRole('button', { name: 'Save' }).click();

  await expect(second.page.getByText('Saved to this phone')).toBeVisible();
  expect(await second.control(({ phone }) => phone.mediaLibrary.assets.size)).toBe(1);
});

test('the device filter shows the photos of one device', async ({ openDevice }) => {
  await openBackedUpGallery(openDevice);
  const second = await openDevice('b');
  await second.signIn();
  await second.takePhoto();
  await second.runJob();
  await openGallery(second.page);
  await expect(getTiles(second.page)).toHaveCount(4);

  await second.page.getByRole('radio', { name: /Pixel/ }).click();

  await expect(getTiles(second.page)).toHaveCount(1);
});

test('a library of 100,000 items mounts only the tiles near the screen', async ({ openDevice }) => {
  const device = await openBackedUpGallery(openDevice, 1);
  const { page } = device;
  await device.control(async (controls) => {
    await controls.phone.sqlite.query(`
      with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < 100000)
      insert into items (id, kind, deviceId, version, revision, contentHash, blobId, wrappedKey, hasThumbnail,
        hasPreview, isDamaged, updatedAtMs, name, metadata, sizeBytes, searchText, wallClockTimeMs, monthIndex,
        isLivePhotoVideo, isTile)
      select n, kind, deviceId, 1, n, n, n, '', 0, 0, 0, 0, name, '{}', 1, '', wallClockTimeMs - n,
        monthIndex - n / 1000, 0, 1
      from numbers, (select * from items where isTile = 1 limit 1)`);
    controls.getServices().context.changes.notify('items');
  });
  const list = page.getByTestId('tile-list');
  await expect.poll(() => getTiles(page).count()).toBeGreaterThan(20);

  await list.evaluate((element) => element.scrollTo(0, 1_200_000));

  await expect(getTiles(page).nth(60)).toBeAttached();
  expect(await getTiles(page).count()).toBeLessThan(300);
});
