import { fillFields, getButton, openSettingsRow, submitSignIn, submitSignUp } from './support/accountSteps';
import { expect, test } from './support/fixtures';

test('a new account shows empty tiles and lists one device', async ({ openDevice, login }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;

  await submitSignUp(device);
  await fillFields(page, { Passphrase: login.passphrase, 'Repeat passphrase': login.passphrase });
  await page.getByRole('checkbox', { name: 'I have saved my passphrase' }).click();
  await getButton(page, 'Create key').click();

  await expect(page.getByText('Nothing backed up yet')).toBeVisible();
  for (const category of ['Contacts', 'Photos', 'Videos', 'Calendars']) {
    await expect(
      page.getByRole('button', { name: new RegExp(`(^0 ${category}|^${category}\\W+0\\b)`) }),
    ).toBeVisible();
  }
  await openSettingsRow(page, 'Devices');
  await expect(page.getByTestId('device-row')).toHaveText([/This device/]);
});

test('a wrong passphrase shows "Key does not match" and no data', async ({ openDevice, login }) => {
  const firstDevice = await openDevice('a', { library: 2 });
  await firstDevice.signUp();
  await firstDevice.runJob();
  const device = await openDevice('b');
  const { page } = device;
  await submitSignIn(device);

  await fillFields(page, { Passphrase: 'not the right passphrase' });
  await getButton(page, 'Unlock').click();

  await expect(page.getByText('Key does not match')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await device.control(({ phone }) => phone.sqlite.exists)).toBe(false);
  expect(await device.control(({ phone }) => phone.screenProtection.isCaptureBlocked)).toBe(true);

  await fillFields(page, { Passphrase: login.passphrase });
  await getButton(page, 'Unlock').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a server address is checked before it is saved', async ({ openDevice, server }) => {
  const { page } = await openDevice('a', { library: 'empty' });
  await getButton(page, 'Change server').click();

  await fillFields(page, { 'Server address': `${server.url}/photos` });
  await getButton(page, 'Connect').click();
  await expect(page.getByText('No Copal server answered at this address.')).toBeVisible();

  await fillFields(page, { 'Server address': ` ${new URL(server.url).host}/ ` });
  await getButton(page, 'Connect').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
