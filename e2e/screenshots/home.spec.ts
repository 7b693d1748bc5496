import { setAccountQuota } from '@dev/serverControls';

import { getButton } from '../support/accountSteps';
import { blockAssetReads, expectHeading, getSheetButton, setAssetsUnreadable } from '../support/backupSteps';
import { expect, test } from '../support/fixtures';

test('Home through a first backup', async ({ openDevice }) => {
  const device = await openDevice();
  await device.signUp();
  await expectHeading(device, 'Nothing backed up yet');
  await device.capture('home/empty');

  await device.setConnectionType('cellular');
  await getButton(device.page, 'Back up now').click();
  await device.capture('home/cellular-confirmation');
  await getSheetButton(device, 'Wait for Wi-Fi').click();
  await expectHeading(device, 'Waiting for Wi-Fi');
  await device.capture('home/waiting-for-wifi');

  // Little free space makes the batches small, so that some finish before the reads block.
  await device.control(({ phone }) => void (phone.fileSystem.capacityBytes = 15_000_000));
  const unblockAssetReads = await blockAssetReads(device, 40);
  await device.setConnectionType('wifi');
  await expect(getButton(device.page, /^Photos, [1-9]\d items/)).toBeVisible({ timeout: 60_000 });
  await device.capture('home/running');
  await getButton(device.page, 'Pause').click();
  await expectHeading(device, 'Backup paused');
  await device.capture('home/paused');

  await device.setConnectionType('none');
  await unblockAssetReads();
  await getButton(device.page, 'Resume').click();
  await expectHeading(device, 'Waiting for network');
  await device.capture('home/waiting-for-network');
  await device.setConnectionType('wifi');
  await expectHeading(device, 'Backed up');
  await device.capture('home/backed-up');

  await device.takePhoto();
  await expectHeading(device, '1 item not backed up');
  await device.capture('home/incomplete');
  await device.leaveInBackground(9 * 24 * 3_600_000);
  await expectHeading(device, 'No backup for 9 days');
  await device.capture('home/overdue');
});

test('Home and Activity with problems', async ({ openDevice, server, login }) => {
  const device = await openDevice('a', { library: 8 });
  await device.signUp();
  await getButton(device.page, 'Activity').click();
  await expectHeading(device, 'No activity yet');
  await device.capture('activity/empty');
  await getButton(device.page, 'Back').click();

  await setAccountQuota(server.url, login.email, 1_000);
  await device.control(({ phone }) => {
    phone.calendars.permission.promptResponse = 'denied';
    phone.mediaLibrary.permission.promptResponse = 'limited';
  });
  await getButton(device.page, 'Back up now').click();
  await expectHeading(device, 'Storage full');
  await device.capture('home/storage-full-limited-access');
  await getButton(device.page, 'Cancel').click();

  await setAccountQuota(server.url, login.email, 5_000_000);
  await device.control(({ phone }) => void (phone.mediaLibrary.permission.status = 'granted'));
  await setAssetsUnreadable(device, 2, true);
  await getButton(device.page, 'Back up now').click();
  await expectHeading(device, '2 items need attention');
  await device.capture('home/needs-attention');
  await getButton(device.page, 'Review 2 items').click();
  await device.capture('activity/needs-attention');
  await getButton(device.page, /^Backup finished with problems/)
    .last()
    .click();
  await device.capture('activity/summary-with-failures');
});

test('Home while it scans', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 1 });
  await device.signUp();
  await device.control(
    ({ phone }) => void (phone.mediaLibrary.listAssets = () => new Promise(() => undefined)),
  );
  await getButton(device.page, 'Back up now').click();
  await expectHeading(device, 'Looking for new items');
  await device.capture('home/scanning');
});
