import { DEMO_LOGIN } from '@dev/logins';
import { createTestDevice } from '@dev/testing/createTestDevice';

import { refreshDevices } from '@/services/devices/deviceList';

import { changeAccountPassword, changeKeyPassphrase } from './credentialChanges';

const { password, passphrase } = DEMO_LOGIN;
const newPassphrase = 'resin hardens over time';
const newPassword = 'a newer password';

describe('passphrase change', () => {
  test('lets a new device unlock with the new passphrase only', async () => {
    const device = await createTestDevice();
    const newDevice = await device.linkDevice({ isSignedIn: false });

    await changeKeyPassphrase(device.context, { password, passphrase, newPassphrase });

    await expect(newDevice.signIn()).rejects.toMatchObject({ code: 'key_mismatch' });
    await newDevice.app.session.unlockKey(newPassphrase);
    expect(newDevice.context.keys).toEqual(device.context.keys);
  });

  test('keeps linked devices working', async () => {
    const device = await createTestDevice();
    const linkedDevice = await device.linkDevice();

    await changeKeyPassphrase(device.context, { password, passphrase, newPassphrase });
    await linkedDevice.restart();

    expect(await refreshDevices(linkedDevice.context)).toHaveLength(2);
  });

  test('can be repeated', async () => {
    const device = await createTestDevice();
    const newDevice = await device.linkDevice({ isSignedIn: false });
    await changeKeyPassphrase(device.context, { password, passphrase, newPassphrase });

    await changeKeyPassphrase(device.context, {
      password,
      passphrase: newPassphrase,
      newPassphrase: 'a third passphrase',
    });

    await newDevice.signIn({ ...DEMO_LOGIN, passphrase: 'a third passphrase' });
    expect(newDevice.context.keys).toEqual(device.context.keys);
  });

  test.each([
    [{ password: 'wrong password' }, 'wrong_password'],
    [{ passphrase: 'wrong passphrase' }, 'key_mismatch'],
    [{ newPassphrase: password }, 'passphrase_equals_password'],
  ])('rejects %j with %s', async (input, code) => {
    const device = await createTestDevice();

    const change = changeKeyPassphrase(device.context, { password, passphrase, newPassphrase, ...input });

    await expect(change).rejects.toMatchObject({ code });
  });
});

describe('password change', () => {
  test('lets a new device sign in with the new password only', async () => {
    const device = await createTestDevice();
    const newDevice = await device.linkDevice({ isSignedIn: false });

    await changeAccountPassword(device.context, { password, newPassword });

    await expect(newDevice.signIn()).rejects.toMatchObject({ code: 'invalid_credentials' });
    await expect(newDevice.signIn({ ...DEMO_LOGIN, password: newPassword })).resolves.toBeUndefined();
  });

  test('does not send the passphrase as the new password', async () => {
    const device = await createTestDevice();

    const change = changeAccountPassword(device.context, { password, newPassword: passphrase });

    await expect(change).rejects.toMatchObject({ code: 'password_equals_passphrase' });
    expect(device.server.requests.map(({ operation }) => operation)).not.toContain('changePassword');
  });
});
