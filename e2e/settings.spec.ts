import { fillFields, getButton, openSettingsRow, submitSignIn } from './support/accountSteps';
import { expect, test } from './support/fixtures';

const NEW_PASSPHRASE = 'resin hardens over time';

test('after a passphrase change, a new device restores with the new one only', async ({
  openDevice,
  login,
}) => {
  const device = await openDevice('a', { library: 2 });
  await device.signUp();
  await device.runJob();

  await openSettingsRow(device.page, 'Change passphrase');
  await fillFields(device.page, {
    'Account password': login.password,
    'Current passphrase': login.passphrase,
    'New passphrase': NEW_PASSPHRASE,
    'Repeat new passphrase': NEW_PASSPHRASE,
  });
  await device.page.getByRole('checkbox').click();
  await getButton(device.page, 'Change passphrase').click();
  await expect(device.page.getByText('Passphrase changed')).toBeVisible();

  const newDevice = await openDevice('b');
  await submitSignIn(newDevice);
  await fillFields(newDevice.page, { Passphrase: login.passphrase });
  await getButton(newDevice.page, 'Unlock').click();
  await expect(newDevice.page.getByText('Key does not match')).toBeVisible();
  await fillFields(newDevice.page, { Passphrase: NEW_PASSPHRASE });
  await getButton(newDevice.page, 'Unlock').click();
  await expect(getButton(newDevice.page, 'Restore to this phone')).toBeVisible();
  expect(await device.runJob()).toMatchObject({ state: 'done', bytesUploaded: 0 });
});

test('a changed password replaces the old one', async ({ openDevice, login }) => {
  const device = await openDevice('a', { library: 'empty' });
  await device.signUp();

  await openSettingsRow(device.page, login.email);
  await getButton(device.page, 'Change password').click();
  await fillFields(device.page, {
    'Current password': login.password,
    'New password': 'a newer password',
    'Repeat new password': 'a newer password',
  });
  await getButton(device.page, 'Change password').click();
  await expect(device.page.getByText('Password changed')).toBeVisible();

  const newDevice = await openDevice('b');
  await submitSignIn(newDevice);
  await expect(newDevice.page.getByText('The e-mail address or password is wrong.')).toBeVisible();
});

test('deleting the account returns to Welcome', async ({ openDevice, login }) => {
  const device = await openDevice('a', { library: 2 });
  const { page } = device;
  await device.signUp();
  await device.runJob();

  await openSettingsRow(page, login.email);
  await getButton(page, 'Delete account').click();
  await fillFields(page, { 'Account password': login.password });
  await page.getByRole('checkbox').click();
  await getButton(page, 'Delete account').click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await submitSignIn(device);
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible();
});

test('signing out warns about an unfinished backup', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 2 });
  const { page } = device;
  await device.signUp();
  await device.setConnectionType('none');
  await device.runJob();

  await openSettingsRow(page, 'Sign out');
  await expect(page.getByText('A backup has not finished.')).toBeVisible();
  await getButton(page, 'Sign out anyway').click();

  await expect(getButton(page, 'Create account')).toBeVisible();
});

test('the device name, network and auto-upload survive a restart', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await device.signUp();

  await openSettingsRow(page, 'Device name');
  await fillFields(page, { Name: '  Zoë’s <b>phone</b> ' });
  await getButton(page, 'Save').click();
  await openSettingsRow(page, 'Network');
  await page.getByRole('radio', { name: 'Wi-Fi and cellular' }).click();
  await page.getByRole('switch', { name: 'Auto-upload' }).click();
  await getButton(page, 'Only new photos').click();
  await expect(page.getByRole('switch', { name: 'Auto-upload' })).toBeChecked();
  await device.restart();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getButton(page, 'Device name Zoë’s <b>phone</b>')).toBeVisible();
  await expect(getButton(page, 'Network Wi-Fi and cellular')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Auto-upload' })).toBeChecked();
});

test('clearing the cache removes the cached renditions', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 3 });
  const { page } = device;
  const countFiles = (): Promise<number> =>
    device.control(({ phone }) => phone.fileSystem.listFileUris().length);
  await device.signUp();
  await device.runJob();
  await page.getByRole('tab', { name: 'Gallery' }).click();
  await expect.poll(countFiles).toBeGreaterThanOrEqual(3);

  await openSettingsRow(page, 'Storage');
  await getButton(page, 'Clear cache').click();

  await expect(getButton(page, 'Clear cache')).toBeDisabled();
  await expect.poll(countFiles).toBe(0);
});
