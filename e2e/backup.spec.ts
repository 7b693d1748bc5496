import { setAccountQuota } from '@dev/serverControls';

import { getButton } from './support/accountSteps';
import { blockAssetReads, expectHeading, getSheetButton, setAssetsUnreadable } from './support/backupSteps';
import { expect, test } from './support/fixtures';

test('backs up only the selected photos, and counts the others as not backed up', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 6 });
  await device.signUp();
  await getButton(device.page, 'Choose what to back up').click();
  await getButton(device.page, /^Photos Allow access/).click();

  await device.page.getByRole('checkbox', { name: /New$/ }).nth(0).click();
  await device.page.getByRole('checkbox', { name: /New$/ }).nth(1).click();
  await expect(device.page.getByRole('checkbox', { name: 'Include Photos' })).toHaveAttribute(
    'aria-checked',
    'mixed',
  );
  await getButton(device.page, /^Back up 4 items/).click();

  await expectHeading(device, '2 items not backed up');
  await expect(getButton(device.page, 'Photos, 4 items, 2 not backed up')).toBeVisible();
});

test('selects the matches of a search', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 6 });
  await device.signUp();
  await device.control(({ phone }) => phone.mediaLibrary.addAsset({ fileName: 'Café terrace.JPG' }));
  await getButton(device.page, 'Choose what to back up').click();
  await getButton(device.page, /^Photos Allow access/).click();
  await getButton(device.page, 'Clear').click();

  await getButton(device.page, /^Photos 0 of 7/).click();
  await device.page.getByRole('searchbox').fill(' CAFE ');
  await getButton(device.page, 'Select matches').click();
  await getButton(device.page, 'Done').click();

  await expect(getButton(device.page, /^Back up 1 item/)).toBeEnabled();
});

test('a denied category opens the system settings and does not stop the others', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 3 });
  await device.signUp();
  await device.control(({ phone }) => void (phone.calendars.permission.promptResponse = 'denied'));

  await getButton(device.page, 'Back up now').click();
  await expect(getButton(device.page, 'Photos, 3 items, Just now')).toBeVisible();
  await getButton(device.page, 'Calendars, 0 items, Access needed').click();

  await expect.poll(() => device.control(({ phone }) => phone.systemUi.appSettingsOpenCount)).toBe(1);
});

test('limited photo access is shown and can be widened', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 8 });
  await device.signUp();
  await device.control(({ phone }) => void (phone.mediaLibrary.permission.promptResponse = 'limited'));

  await getButton(device.page, 'Back up now').click();
  await expect(getButton(device.page, 'Photos, 3 items, Limited access')).toBeVisible();
  await getButton(device.page, 'Allow more photos').click();

  await expectHeading(device, '5 items not backed up');
});

test('a paused backup stays paused after a restart, and finishes when resumed', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 10 });
  await device.signUp();
  await blockAssetReads(device, 4);
  await getButton(device.page, 'Back up now').click();
  await expectHeading(device, 'Backing up photos');

  await getButton(device.page, 'Pause').click();
  await expectHeading(device, 'Backup paused');
  await device.restart();
  await getButton(device.page, 'Resume').click();

  await expectHeading(device, 'Backed up');
  await expect(getButton(device.page, /^Photos, 10 items/)).toBeVisible();
});

test('a backup over the quota pauses, and continues once the account has free quota', async ({
  openDevice,
  server,
  login,
}) => {
  const device = await openDevice('a', { library: 10 });
  await device.signUp();
  await setAccountQuota(server.url, login.email, 1_000);

  await getButton(device.page, 'Back up now').click();
  await expectHeading(device, 'Storage full');
  await expect(device.page.getByText(/^Needs [\d.]+ [KM]B more/)).toBeVisible();
  await setAccountQuota(server.url, login.email, 1e9);
  await device.leaveInBackground(1_000);

  await expectHeading(device, 'Backed up');
});

test('asks before the first backup on cellular, and not before the second', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 2 });
  await device.signUp();
  await device.setConnectionType('cellular');

  await getButton(device.page, 'Back up now').click();
  await getSheetButton(device, 'Use cellular data').click();
  await expectHeading(device, 'Backed up');
  await device.takePhoto();
  await getButton(device.page, 'Back up now').click();

  await expect(getButton(device.page, /^Photos, 3 items/)).toBeVisible();
});

test('a backup without a network waits, and continues by itself', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 2 });
  await device.signUp();
  await device.setConnectionType('none');

  await getButton(device.page, 'Back up now').click();
  await expectHeading(device, 'Waiting for network');
  await device.setConnectionType('wifi');

  await expectHeading(device, 'Backed up');
});

test('failed items are listed with their reason, and can be retried or skipped', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 5 });
  await device.signUp();
  await setAssetsUnreadable(device, 2, true);
  await getButton(device.page, 'Back up now').click();
  await getButton(device.page, 'Review 2 items').click();
  await expect(device.page.getByText('The phone could not read it.')).toHaveCount(2);
  await setAssetsUnreadable(device, 2, false);

  await getButton(device.page, /^Skip IMG/)
    .first()
    .click();
  await expect(getButton(device.page, /^Retry IMG/)).toHaveCount(1);
  await getButton(device.page, /^Retry IMG/).click();
  await getButton(device.page, 'Back').click();

  await expect(getButton(device.page, /^Photos, 4 items/)).toBeVisible();
  await expect(getButton(device.page, /^Review/)).toBeHidden();
});

test('Home warns when no backup has succeeded for seven days', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 2 });
  await device.signUp();
  await device.runJob();

  await device.leaveInBackground(8 * 24 * 3_600_000);

  await expectHeading(device, 'No backup for 8 days');
});
