import { enterPasscode, getButton, openSettingsRow, PASSCODE } from '../support/accountSteps';
import { test } from '../support/fixtures';

test('passcode', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  const { page } = device;
  await device.signUp();
  await openSettingsRow(page, 'Passcode');
  await page.getByRole('switch').click();
  await enterPasscode(page, PASSCODE);
  await enterPasscode(page, '000000');
  await device.capture('lock/mismatch');
  await enterPasscode(page, PASSCODE);
  await enterPasscode(page, PASSCODE);
  await page.getByRole('switch', { name: 'Unlock with face' }).click();
  await device.capture('lock/settings');

  await device.control(({ phone }) => void (phone.biometrics.isRecognized = false));
  await device.leaveInBackground(61_000);
  await enterPasscode(page, '246');
  await device.capture('lock/locked');
  for (const digit of '000') await getButton(page, digit).click();
  for (let index = 0; index < 4; index += 1) await enterPasscode(page, '000000');
  await page.getByText('Too many tries.').waitFor();
  await device.capture('lock/blocked');
  await getButton(page, 'Forgot passcode?').click();
  await device.capture('lock/forgot');
});

test('unreadable stores', async ({ openDevice }) => {
  const device = await openDevice('a', { library: 'empty' });
  await device.control(({ app, phone }) => {
    phone.secureStore.isLocked = true;
    app.session.state.setState({ status: 'loading' });
    return app.launch();
  });
  await getButton(device.page, 'Try again').waitFor();
  await device.capture('lock/unavailable');
});
