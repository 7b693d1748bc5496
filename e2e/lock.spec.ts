import { enterPasscode, getButton, openSettingsRow, PASSCODE, setPasscode } from './support/accountSteps';
import { expect, test as base } from './support/fixtures';
import type { PreviewDevice } from './support/previewDevice';

const test = base.extend<{ device: PreviewDevice }>({
  device: async ({ openDevice }, provide) => {
    const device = await openDevice('a', { library: 3 });
    await device.signUp();
    await provide(device);
  },
});

test('the passcode locks after 61 s, and five wrong entries block input for 60 s', async ({ device }) => {
  const { page } = device;
  await openSettingsRow(page, 'Passcode');
  await page.getByRole('switch', { name: 'Lock with a passcode' }).click();
  await enterPasscode(page, PASSCODE);
  await enterPasscode(page, PASSCODE);
  await expect(getButton(page, 'Change passcode')).toBeVisible();

  await device.leaveInBackground(61_000);
  await expect(page.getByRole('heading', { name: 'Enter your passcode' })).toBeVisible();
  await expect(getButton(page, 'Change passcode')).toHaveCount(0);
  for (let index = 0; index < 5; index += 1) await enterPasscode(page, '000000');

  await expect(page.getByText(/Try again in (1:00|0:5\d)/)).toBeVisible();
  await device.advanceClock(45_000);
  await expect(getButton(page, '1')).toBeDisabled();
  await device.advanceClock(15_000);
  await enterPasscode(page, PASSCODE);
  await expect(getButton(page, 'Change passcode')).toBeVisible();
});

test('a relaunch or a deep link leaves the app locked', async ({ device, server }) => {
  const { page } = device;
  await setPasscode(device);

  await device.restart();
  await device.openDeepLink(`copal://s?url=${encodeURIComponent(`${server.url}/s/unknown`)}#key`);

  await expect(page.getByRole('heading')).toHaveText(['Enter your passcode']);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await device.control(({ phone }) => phone.screenProtection.isCaptureBlocked)).toBe(true);
});

test('the app switcher covers an open sheet', async ({ device }) => {
  const { page } = device;
  await setPasscode(device);
  await openSettingsRow(page, 'Appearance');

  await device.control(({ phone }) => phone.appLifecycle.setState('inactive'));

  await expect(page.getByTestId('cover')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a backup runs while the app is locked', async ({ device }) => {
  await setPasscode(device);
  await device.restart();

  expect(await device.runJob()).toMatchObject({ state: 'done', done: 3 });
  await expect(device.page.getByRole('heading', { name: 'Enter your passcode' })).toBeVisible();
});

test('"Forgot passcode" signs out', async ({ device }) => {
  const { page } = device;
  await setPasscode(device);
  await device.restart();

  await getButton(page, 'Forgot passcode?').click();
  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Create account')).toBeVisible();
  expect(await device.control(({ phone }) => phone.secureStore.entries.size)).toBe(0);
});

test('turning the passcode off asks for it', async ({ device }) => {
  const { page } = device;
  await setPasscode(device);
  await openSettingsRow(page, 'Passcode');
  const passcodeSwitch = page.getByRole('switch', { name: 'Lock with a passcode' });

  await passcodeSwitch.click();
  await enterPasscode(page, '000000');
  await expect(page.getByText('Wrong passcode. 4 tries left.')).toBeVisible();
  await enterPasscode(page, PASSCODE);

  await expect(passcodeSwitch).not.toBeChecked();
});
