import { expect, test } from '../support/fixtures';
import { getTiles, openGallery } from '../support/gallery';

test('gallery and viewer', async ({ openDevice }) => {
  const first = await openDevice('a');
  await first.signUp();
  await openGallery(first.page);
  await expect(first.page.getByText('No photos yet')).toBeVisible();
  await first.capture('gallery/empty');
  await first.runJob();

  const device = await openDevice('b');
  const { page } = device;
  await device.signIn();
  await device.takePhoto();
  await device.runJob();
  await openGallery(page);
  await expect(getTiles(page).last().locator('img')).toBeAttached();
  await device.capture('gallery/grid');

  await page.getByRole('button', { name: 'Gallery options' }).click();
  await device.capture('gallery/options');
  await page.getByRole('button', { name: 'Thumbnail size' }).click();
  await device.capture('gallery/tile-size');
  await page.getByRole('radio', { name: 'Large', exact: true }).click();
  await getTiles(page).first().hover();
  await page.mouse.wheel(0, 500);
  await page.getByRole('slider').hover();
  await page.mouse.down();
  await device.capture('gallery/scrubber');
  await page.mouse.up();

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page
    .getByRole('button', { name: /^Select all of/ })
    .nth(1)
    .click();
  await device.capture('gallery/selection');
  await page.getByRole('button', { name: 'Delete' }).click();
  await device.capture('gallery/delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await getTiles(page).nth(7).click();
  await device.capture('gallery/viewer');
  await page.getByRole('button', { name: 'Details' }).click();
  await device.capture('gallery/details');
  await page.getByRole('dialog', { name: 'Details' }).getByRole('button', { name: 'Close' }).click();
  await page
    .getByRole('group')
    .getByLabel(/^Video, /)
    .first()
    .click();
  await device.capture('gallery/video');
  await device.setConnectionType('none');
  await page.getByRole('button', { name: 'Play video' }).click();
  await device.capture('gallery/video-offline');
  await page.getByRole('button', { name: 'Close' }).click();
  await device.capture('gallery/offline');
});
