import { setAccountQuota } from '@dev/serverControls';

import {
  addFiles,
  choose,
  chooseFromMenu,
  createFolder,
  editOffline,
  expectStatus,
  getEditor,
  getRow,
  openFilesTab,
  press,
  readMatchingSample,
  submitName,
} from '../support/fileSteps';
import { expect, test } from '../support/fixtures';

const PACKING_LIST =
  'Lisbon, 14 to 18 March\n\nPassport and tickets\nCharger and adapter\nWalking shoes\nRain jacket';
const LONG_NAME = 'Lease agreement for the flat on Rua da Prata, signed by both parties 契約書 final.docx';

test('files', async ({ openDevice, server, login }) => {
  const device = await openDevice('a', { library: 'empty' });
  await device.signUp();
  const page = await openFilesTab(device);
  await expect(page.getByText('No files yet')).toBeVisible();
  await device.capture('files/empty');
  await press(page, 'Add');
  await device.capture('files/add');
  await choose(page, 'New folder');
  await submitName(page, 'Taxes/2026');
  await device.capture('files/invalid-name');
  await submitName(page, 'Taxes 2026');
  await addFiles(page, { 'Packing list.txt': PACKING_LIST });

  const otherDevice = await openDevice('b');
  await otherDevice.signIn();
  await expect(getRow(await openFilesTab(otherDevice), 'Packing list.txt')).toContainText('Just now');
  await editOffline('Packing list.txt', [
    [otherDevice, `${PACKING_LIST}\nSunglasses`],
    [device, `${PACKING_LIST}\nGuide book and map`],
  ]);
  await getRow(page, 'Packing list (conflict').click();
  await device.capture('files/conflict');
  await choose(page, 'Close');
  await getRow(page, 'Packing list.txt').click();
  await getEditor(page).fill(`${PACKING_LIST}\nCamera`);
  await device.capture('files/editor');
  await press(page, 'Back');
  await device.capture('files/unsaved');
  await choose(page, 'Discard changes');

  await createFolder(page, 'Apartment');
  await addFiles(page, { 'Passport scan.pdf': Buffer.alloc(1_200_000), 'Budget.xlsx': Buffer.alloc(84_000) });
  await expectStatus(page, 'Budget.xlsx', 'Synced');
  await expect(page.getByText('2 files added')).toBeHidden({ timeout: 10_000 });
  await device.capture('files/list');
  await press(page, 'More actions for Budget.xlsx');
  await device.capture('files/menu');
  await choose(page, 'Move');
  await device.capture('files/move');
  await press(page, 'Cancel');
  await press(page, 'Sort by');
  await device.capture('files/sort');
  await choose(page, 'Close');
  await press(page, 'Select');
  await page.getByRole('checkbox', { name: 'Budget.xlsx' }).click();
  await device.capture('files/selection');
  await press(page, 'Cancel');
  await page.getByRole('searchbox').fill('pa');
  await device.capture('files/search');
  await page.getByRole('searchbox').fill('invoice');
  await device.capture('files/no-results');
  await press(page, 'Clear search');

  await getRow(page, 'Apartment').click();
  await device.setConnectionType('none');
  await addFiles(page, {
    'Balcony.jpg': readMatchingSample(/\.jpg$/i),
    [LONG_NAME]: 'lease',
    'Keys.png': 'broken',
  });
  await device.capture('files/offline-folder');
  await getRow(page, 'Balcony.jpg').click();
  await device.capture('files/image');
  await press(page, 'Back');
  await getRow(page, 'Keys.png').click();
  await device.capture('files/cannot-show');
  await press(page, 'Back');
  await addFiles(page, { 'Balcony.jpg': 'another' });
  await device.capture('files/duplicate-name');
  await choose(page, 'Cancel');
  await setAccountQuota(server.url, login.email, 1_000);
  await device.setConnectionType('wifi');
  await expect(page.getByText('Manage storage')).toBeVisible();
  await device.capture('files/storage-full');
});

test('recently deleted', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  await device.signUp();
  const page = await openFilesTab(device);
  await press(page, 'Recently deleted');
  await device.capture('trash/empty');
  await press(page, 'Back');
  await createFolder(page, 'Old receipts');
  await addFiles(page, { 'Draft.docx': Buffer.alloc(48_000) });
  await chooseFromMenu(page, 'Draft.docx', 'Delete');
  await device.capture('files/undo');
  await chooseFromMenu(page, 'Old receipts', 'Delete');
  await press(page, 'Recently deleted');
  await page.getByRole('checkbox', { name: 'Draft.docx' }).click();
  await device.capture('trash/files');
  await press(page, 'Delete for good');
  await device.capture('trash/password');
  await choose(page, 'Cancel');

  await device.takePhoto();
  await device.takePhoto();
  await device.runJob();
  await press(page, 'Cancel');
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Gallery' }).click();
  await press(page, 'Select');
  await page.getByRole('button', { name: /^Select all of/ }).click();
  await press(page, 'Delete');
  await choose(page, 'Delete');
  await openFilesTab(device);
  await press(page, 'Recently deleted');
  await page.getByRole('radio', { name: 'Photos and videos' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await device.capture('trash/media');
});
