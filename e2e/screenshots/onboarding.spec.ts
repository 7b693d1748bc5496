import { advanceServerClock } from '@dev/serverControls';

import { fillFields, getButton, submitSignIn, submitSignUp } from '../support/accountSteps';
import { test } from '../support/fixtures';

const DAY_SECONDS = 86_400;

test('welcome and the account forms', async ({ openDevice, login }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await device.capture('onboarding/welcome');

  await getButton(page, 'Change server').click();
  await fillFields(page, { 'Server address': 'my server' });
  await getButton(page, 'Connect').click();
  await device.capture('onboarding/server-invalid');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Create account').click();
  await fillFields(page, { 'E-mail': 'sam', Password: 'short', 'Repeat password': 'shorter' });
  await getButton(page, 'Create account').click();
  await device.capture('onboarding/sign-up-invalid');

  await getButton(page, 'I already have an account').click();
  await device.setConnectionType('none');
  await fillFields(page, { 'E-mail': login.email, Password: login.password });
  await getButton(page, 'Sign in').click();
  await device.capture('onboarding/sign-in-offline');
});

test('key setup and key unlock', async ({ openDevice, login }) => {
  const device = await openDevice('a', { library: 'empty' });
  await submitSignUp(device);
  await fillFields(device.page, { Passphrase: login.passphrase, 'Repeat passphrase': login.passphrase });
  await device.page.getByRole('checkbox').click();
  await device.capture('onboarding/key-setup');
  await getButton(device.page, 'Create key').click();
  await device.page.getByRole('tab', { name: 'Home' }).waitFor();

  const secondDevice = await openDevice('b');
  await submitSignIn(secondDevice);
  await fillFields(secondDevice.page, { Passphrase: 'not the right passphrase' });
  await getButton(secondDevice.page, 'Unlock').click();
  await secondDevice.page.getByText('Key does not match').waitFor();
  await secondDevice.capture('onboarding/key-mismatch');
  await getButton(secondDevice.page, 'I lost my passphrase').click();
  await secondDevice.capture('onboarding/lost-passphrase');
});

test('expired session', async ({ openDevice, server }) => {
  const device = await openDevice('a', { library: 'empty' });
  await device.signUp();
  await advanceServerClock(server.url, 181 * DAY_SECONDS);
  await device.restart();
  await device.page.getByText('Your session has expired.').waitFor();
  await fillFields(device.page, { 'E-mail': 'kim@example.org' });
  await device.capture('onboarding/session-expired');
});
