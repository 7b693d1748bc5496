import { getButton } from './support/accountSteps';
import { addFiles, chooseFromMenu, openFilesTab } from './support/fileSteps';
import { expect, test } from './support/fixtures';
import { openGallery } from './support/gallery';
import { enlargeText } from './support/scaleText';
import { SMALL_VIEWPORT } from './support/screenshots';

test('the Add button rises above a toast of several lines', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  await device.signUp();
  const page = await openFilesTab(device);
  await addFiles(page, { 'Draft.txt': 'a' });
  await chooseFromMenu(page, 'Draft.txt', 'Delete');
  await expect(getButton(page, 'Undo')).toBeVisible();

  await enlargeText(page);

  const toast = page.getByRole('status').filter({ hasText: 'Moved to Recently deleted' });
  await expect(async () => {
    const buttonBox = (await getButton(page, 'Add').boundingBox())!;
    expect(buttonBox.y + buttonBox.height).toBeLessThan((await toast.boundingBox())!.y);
  }).toPass();
});

test('the action of an empty state scrolls clear of the tab bar on a small phone', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await device.signUp();
  await page.setViewportSize(SMALL_VIEWPORT);
  await openGallery(page);
  await page.getByText('No photos yet').hover();
  await enlargeText(page);

  await page.mouse.wheel(0, 1_000);

  const tabBox = (await page.getByRole('tab', { name: 'Gallery' }).boundingBox())!;
  await expect(async () => {
    const buttonBox = (await getButton(page, 'Back up now').boundingBox())!;
    expect(buttonBox.y + buttonBox.height).toBeLessThan(tabBox.y);
  }).toPass();
});
