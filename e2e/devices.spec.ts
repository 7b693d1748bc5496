import type { Page } from '@playwright/test';

import { fillFields, getButton, openSettingsRow, setPasscode } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import type { PreviewDevice } from './support/previewDevice';

function describeStores(device: PreviewDevice): Promise<Record<string, unknown>> {
  return device.control(({ phone, app }) => ({
    secretKeys: [...phone.secureStore.entries.keys()],
    hasIndex: phone.sqlite.exists,
    fileUris: phone.fileSystem.listFileUris(),
    preferences: [...phone.preferences.entries.values()].join(),
    autoUpload: app.settings.getState().autoUpload,
    isBackgroundTaskEnabled: phone.backgroundScheduler.isEnabled,
  }));
}

async function confirmUnlink(page: Page, password: string): Promise<void> {
  await fillFields(page, { 'Account password': password });
  await getButton(page.getByRole('dialog'), 'Unlink').click();
}

test('an unlinked device shows sign-in and has erased every store', async ({ openDevice, login }) => {
  const owner = await openDevice('a', { library: 3 });
  await owner.signUp();
  await owner.runJob();
  const lostDevice = await openDevice('b');
  await lostDevice.signIn();
  await lostDevice.page.getByRole('tab', { name: 'Gallery' }).click();
  await expect.poll(async () => (await describeStores(lostDevice)).fileUris).not.toEqual([]);
  await setPasscode(lostDevice);
  await lostDevice.setConnectionType('none');
  await lostDevice.control(({ app }) => app.settings.update({ autoUpload: true }));

  await openSettingsRow(owner.page, 'Devices');
  await owner.page.getByRole('button', { name: /^Unlink / }).click();
  await confirmUnlink(owner.page, login.password);
  await expect(owner.page.getByText('No longer linked')).toBeVisible();
  await lostDevice.restart();
  await expect(lostDevice.page.getByText('Enter your passcode')).toBeVisible();
  await lostDevice.setConnectionType('wifi');

  await expect(lostDevice.page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(lostDevice.page.getByText('This device was unlinked.')).toBeVisible();
  expect(await describeStores(lostDevice)).toEqual({
    secretKeys: [],
    hasIndex: false,
    fileUris: [],
    preferences: expect.not.stringContaining(login.email),
    autoUpload: false,
    isBackgroundTaskEnabled: false,
  });
  expect(await lostDevice.control(({ phone }) => phone.systemUi.imageCacheClearCount)).toBeGreaterThan(0);
});

test('a wrong password unlinks nothing, and repeated ones are rate-limited', async ({ openDevice }) => {
  const owner = await openDevice('a', { library: 'empty' });
  const { page } = owner;
  await owner.signUp();
  await (await openDevice('b')).signIn();
  await openSettingsRow(page, 'Devices');
  await page.getByRole('button', { name: /^Unlink / }).click();

  await confirmUnlink(page, 'wrong password');
  await expect(page.getByText('That is not your account password.')).toBeVisible();

  await expect(async () => {
    await confirmUnlink(page, 'wrong password');
    await expect(page.getByText('Too many attempts.')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect(page.getByText('No longer linked')).toHaveCount(0);
});
