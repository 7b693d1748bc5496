import { getButton, openSettingsRow } from './support/accountSteps';
import { corruptStoredPhoto, countAssets, expectHeading } from './support/backupSteps';
import { expect, test } from './support/fixtures';

test('the full check names a corrupted photo, and the next backup repairs it', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice('a', { library: 4 });
  await device.signUp();
  await device.runJob();
  const photoName = await corruptStoredPhoto(device, server.url);
  await openSettingsRow(device.page, 'Verify backup');

  await device.page.getByRole('radio', { name: /^Full check/ }).click();
  await getButton(device.page, 'Run full check').click();
  await getButton(device.page, 'See damaged items').click();
  await expect(device.page.getByText(photoName)).toBeVisible();
  await getButton(device.page, 'Done').click();
  await getButton(device.page, 'Back up now').click();
  await expectHeading(device, 'Damaged items resolved');
  await getButton(device.page, 'Run full check').click();

  await expectHeading(device, 'Full check passed');
});

test('frees space only after a full check, and keeps a deselected photo', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 4 });
  await device.signUp();
  await device.runJob();
  await openSettingsRow(device.page, 'Free up space');
  await device.page.getByRole('radio', { name: 'Any age' }).click();
  await expect(device.page.getByText('4 items can be offered once')).toBeVisible();
  await expect(getButton(device.page, /^Remove/)).toBeHidden();

  await getButton(device.page, 'Run full check').click();
  await expect(getButton(device.page, /^Remove 4 items/)).toBeVisible();
  await device.page.getByRole('checkbox').first().click();
  await getButton(device.page, /^Remove 3 items/).click();

  await expect(device.page.getByText(/^Removed 3 items/)).toBeVisible();
  expect(await countAssets(device)).toBe(1);
});
