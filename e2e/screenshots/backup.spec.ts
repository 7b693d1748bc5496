import { getButton, openSettingsRow } from '../support/accountSteps';
import { corruptStoredPhoto, expectHeading, getSheetButton } from '../support/backupSteps';
import { expect, test } from '../support/fixtures';

test('Backup Selection, then Restore on a new phone', async ({ openDevice }) => {
  const source = await openDevice();
  await source.signUp();
  await getButton(source.page, 'Restore').click();
  await source.capture('restore/empty');
  await getButton(source.page, 'Back').click();

  await getButton(source.page, 'Choose what to back up').click();
  await expect(getButton(source.page, /^Photos Allow access/)).toBeVisible();
  await source.capture('selection/no-access');
  for (const category of ['Photos', 'Contacts', 'Calendars']) {
    await getButton(source.page, new RegExp(`^${category} Allow access`)).click();
  }
  await source.page.getByRole('checkbox', { name: /New$/ }).nth(2).click();
  await source.capture('selection/categories');
  await getButton(source.page, /^Photos \d+ of/).click();
  await source.capture('selection/photos');
  await source.page.getByRole('searchbox').fill('sunset');
  await source.capture('selection/no-matches');
  await getButton(source.page, 'Done').click();
  await getButton(source.page, /^Contacts \d+ new/).click();
  await source.capture('selection/contacts');
  await source.runJob();

  const target = await openDevice('b');
  await target.signIn();
  await expect(getButton(target.page, 'Restore to this phone')).toBeVisible();
  await target.capture('home/restore-offer');
  await getButton(target.page, 'Restore to this phone').click();
  await target.capture('restore/confirmation');
  await getSheetButton(target, 'Cancel').click();
  await target.capture('restore/categories');
  await getButton(target.page, /^Calendars All/).click();
  await target.capture('restore/events');
  await getButton(target.page, 'Done').click();
  await getButton(target.page, /^Restore \d+ items/).click();
  await target.control(({ phone: { mediaLibrary } }) => {
    const saveAsset = mediaLibrary.saveAsset.bind(mediaLibrary);
    const unblocked = new Promise((resolve) => addEventListener('unblockSaves', resolve));
    mediaLibrary.saveAsset = async (fileUri, kind) => {
      if (mediaLibrary.assets.size >= 20) await unblocked;
      return saveAsset(fileUri, kind);
    };
  });
  await getSheetButton(target, 'Restore').click();
  await expect(target.page.locator('img[src^="data:image/jpeg"]').nth(3)).toBeAttached({ timeout: 60_000 });
  await target.capture('restore/running');
  await target.control(() => void dispatchEvent(new Event('unblockSaves')));
  await expectHeading(target, 'Restore finished');
  await target.capture('restore/summary');
});

test('Verify backup and Free up space', async ({ openDevice, server }) => {
  const device = await openDevice('a', { library: 20 });
  await device.signUp();
  await device.runJob();
  await openSettingsRow(device.page, 'Free up space');
  await device.page.getByRole('radio', { name: 'Any age' }).click();
  await device.capture('free-space/unverified');
  await getButton(device.page, 'Back').click();

  await openSettingsRow(device.page, 'Verify backup');
  await device.capture('verify/never');
  await getButton(device.page, 'Run quick check').click();
  await expectHeading(device, 'Quick check passed');
  await device.capture('verify/passed');
  await corruptStoredPhoto(device, server.url);
  await device.runJob({ type: 'verify', depth: 'full' });
  await expectHeading(device, '1 item is damaged');
  await device.capture('verify/damaged');
  await getButton(device.page, 'Back').click();

  await openSettingsRow(device.page, 'Free up space');
  await device.page.getByRole('radio', { name: 'Any age' }).click();
  await device.page.getByRole('checkbox').first().click();
  await device.capture('free-space/candidates');
  await getButton(device.page, /^Remove/).click();
  await expect(device.page.getByText(/^Removed/)).toBeVisible();
  await device.capture('free-space/removed');
});
