import { getButton, openSettingsRow } from './support/accountSteps';
import { corruptStoredPhoto, countAssets, expectHeading, getSheetButton } from './support/backupSteps';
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
  await expect(device.page.getByText('4 items must pass a full check')).toBeVisible();
  await expect(getButton(device.page, /^Remove/)).toBeHidden();

  await getButton(device.page, 'Run full check').click();
  await expect(getButton(device.page, /^Remove 4 items/)).toBeVisible();
  await device.page.getByRole('checkbox').first().click();
  await getButton(device.page, /^Remove 3 items/).click();

  await expect(device.page.getByText(/^Removed 3 items/)).toBeVisible();
  expect(await countAssets(device)).toBe(1);
});

test('downloads an older backup again, on confirmed cellular data, until it is canceled', async ({
  openDevice,
}) => {
  const device = await openDevice('a', { library: 4 });
  await device.signUp();
  await device.runJob();
  await device.runJob({ type: 'verify', depth: 'full' });
  await device.advanceClock(2 * 60 * 60_000);
  await device.setConnectionType('cellular');
  await device.control(({ phone }) => {
    phone.network.injectFault('hang', { match: /^(GET|POST) \/blobs\/(?!confirm)/, count: Infinity });
  });
  await openSettingsRow(device.page, 'Free up space');
  await device.page.getByRole('radio', { name: 'Any age' }).click();

  await getButton(device.page, /^Remove 4 items/).click();
  await getSheetButton(device, 'Use cellular data').click();
  await expect(device.page.getByRole('progressbar', { name: 'Comparing 0 of 4' })).toBeVisible();
  await getButton(device.page, 'Cancel').click();

  await expect(getButton(device.page, /^Remove 4 items/)).toBeVisible();
  expect(await countAssets(device)).toBe(4);
});

test('Restore warns of an item that fails authentication, and lists it as failed', async ({ openDevice }) => {
  const first = await openDevice('a', { library: 2 });
  await first.signUp();
  await first.runJob();
  const second = await openDevice('b');
  await second.control(({ phone }) => {
    phone.network.addInterceptor(async ({ line }, send) => {
      const response = await send();
      if (line !== 'GET /items') return response;
      return new Response((await response.text()).replace('"version":1', '"version":2'), {
        headers: { 'Content-Type': 'application/json' },
      });
    });
  });
  await second.signIn();

  await getButton(second.page, 'Restore').last().click();
  await expect(second.page.getByText('1 item in your backup can’t be restored.')).toBeVisible();
  await getButton(second.page, /^Restore 1 item/).click();
  await getSheetButton(second, 'Restore').click();

  await expectHeading(second, 'Restore finished with problems');
  await expect(second.page.getByText('The stored copy is damaged or was altered')).toBeVisible();
});
