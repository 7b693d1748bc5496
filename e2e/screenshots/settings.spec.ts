import { setAccountQuota } from '@dev/serverControls';

import { fillFields, getButton, openSettingsRow } from '../support/accountSteps';
import { test } from '../support/fixtures';

test('settings and its sheets', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 4 });
  const { page } = device;
  await device.signUp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await device.capture('settings/top');

  await page.getByRole('switch', { name: 'Auto-upload' }).click();
  await device.capture('settings/include-existing');
  await getButton(page, 'Cancel').click();
  for (const [row, name, closeLabel] of [
    ['Network', 'network', 'Close'],
    ['Device name', 'device-name', 'Cancel'],
    ['Appearance', 'appearance', 'Close'],
    ['Licenses', 'licenses', 'Back'],
  ] as const) {
    await openSettingsRow(page, row);
    await device.capture(`settings/${name}`);
    await getButton(page, closeLabel).click();
  }

  await device.setConnectionType('none');
  await device.runJob();
  await page.getByText('Sign out', { exact: true }).evaluate((element) => element.scrollIntoView());
  await device.capture('settings/bottom-offline');
  await getButton(page, 'Sign out').click();
  await device.capture('settings/sign-out-warning');
});

test('account', async ({ openDevice, login }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await device.signUp();
  await openSettingsRow(page, login.email);
  await device.capture('settings/account');
  for (const [row, name] of [
    ['Change password', 'change-password'],
    ['Change passphrase', 'change-passphrase'],
    ['Delete account', 'delete-account'],
  ] as const) {
    await getButton(page, row).click();
    await device.capture(`settings/${name}`);
    await getButton(page, 'Back').click();
  }
});

test('storage', async ({ openDevice, server, login }) => {
  const device = await openDevice('a', { library: 12 });
  const { page } = device;
  await device.signUp();
  const { bytesUploaded } = await device.runJob();
  await openSettingsRow(page, 'Storage');
  await device.capture('settings/storage');

  await setAccountQuota(server.url, login.email, bytesUploaded);
  await getButton(page, 'Back').click();
  await openSettingsRow(page, 'Storage');
  await page.getByText('Storage full.').waitFor();
  await device.capture('settings/storage-full');
});

test('devices', async ({ openDevice, login }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await device.signUp();
  const lostDevice = await openDevice('b');
  await lostDevice.signIn();
  await (await openDevice('c')).signIn();
  await openSettingsRow(page, 'Devices');
  await page
    .getByRole('button', { name: /^Unlink / })
    .last()
    .click();
  await fillFields(page, { 'Account password': login.password });
  await device.capture('devices/unlink');
  await getButton(page, 'Unlink').click();
  await page.getByText('No longer linked').waitFor();
  await device.capture('devices/list');
  await lostDevice.page.getByText('This device was unlinked.').waitFor();
  await lostDevice.capture('devices/unlinked');
});

test('many devices, and a server that stops answering', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await device.control(({ phone }) => {
    phone.network.addInterceptor(async ({ line }, send) => {
      const response = await send();
      if (line !== 'GET /devices') return response;
      const { devices } = (await response.json()) as { devices: object[] };
      const otherDevices = Array.from({ length: 200 }, (_, index) => ({
        ...devices[0],
        id: crypto.randomUUID(),
        name: index === 0 ? 'The tablet in the kitchen that everyone in the family uses' : `Phone ${index}`,
        lastSeenAt: new Date(Date.now() - index * 86_400_000).toISOString(),
      }));
      return Response.json({ devices: [...devices, ...otherDevices] });
    });
  });
  await device.signUp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Devices 201').waitFor();
  await device.control(
    ({ phone }) => void phone.network.injectFault('connectionFailure', { count: Infinity }),
  );
  await openSettingsRow(page, 'Devices');
  await page.getByText('This list may be out of date.').waitFor();
  await device.capture('devices/many-outdated');
});
