import { DEMO_LOGIN } from '@dev/logins';
import { createTestDevice } from '@dev/testing/createTestDevice';
import type { TestDevice } from '@dev/testing/testDevice';

import { decodeUtf8 } from '@/lib/bytes/encoding';
import { refreshDevices } from '@/services/devices/deviceList';

const { email, password, passphrase } = DEMO_LOGIN;

async function createDeviceAtKeySetup(): Promise<TestDevice> {
  const device = await createTestDevice({ isSignedIn: false });
  await device.app.session.signUp({ email, password });
  return device;
}

async function linkDeviceAtKeyUnlock(firstDevice: TestDevice): Promise<TestDevice> {
  const device = await firstDevice.linkDevice({ isSignedIn: false });
  await device.app.session.signIn({ email, password });
  return device;
}

function loseNextResponse(device: TestDevice, operation: string): void {
  const stopIntercepting = device.server.intercept(async (request, proceed) => {
    const response = await proceed();
    if (request.operation !== operation) return response;
    stopIntercepting();
    throw new Error('connection reset');
  });
}

describe('key setup', () => {
  test('links a new account with one device', async () => {
    const device = await createDeviceAtKeySetup();

    await device.app.session.createKey(passphrase);

    expect(await refreshDevices(device.context)).toMatchObject([{ name: 'Phone A', status: 'active' }]);
  });

  test('never sends or stores the passphrase', async () => {
    const device = await createDeviceAtKeySetup();
    const bodies: string[] = [];
    device.server.intercept((request, proceed) => (bodies.push(decodeUtf8(request.body)), proceed()));

    await device.app.session.createKey(passphrase);

    const { preferences, secureStore } = device.phone;
    expect(
      [...bodies, ...preferences.entries.values(), ...secureStore.entries.values()].join(),
    ).not.toContain(passphrase);
  });

  test('rejects a passphrase that equals the password', async () => {
    const device = await createDeviceAtKeySetup();

    const setup = device.app.session.createKey(` ${password} `);

    await expect(setup).rejects.toMatchObject({ code: 'passphrase_equals_password' });
  });

  test.each(['setKeys', 'registerDevice'])(
    'adds one device when the response of %s is lost',
    async (operation) => {
      const device = await createDeviceAtKeySetup();
      loseNextResponse(device, operation);
      await expect(device.app.session.createKey(passphrase)).rejects.toMatchObject({
        code: 'network_unavailable',
      });

      await device.app.session.createKey(passphrase);

      expect(await refreshDevices(device.context)).toHaveLength(1);
    },
  );

  test('asks to unlock when another device created the key first', async () => {
    const device = await createDeviceAtKeySetup();
    await device.linkDevice();

    await expect(device.app.session.createKey('a different passphrase')).rejects.toMatchObject({
      code: 'key_mismatch',
    });

    expect(device.app.session.state.getState().status).toBe('keyUnlock');
  });

  test('resumes at the next sign-in after the app was closed', async () => {
    const device = await createDeviceAtKeySetup();
    await device.restart();

    await device.app.session.signIn({ email, password });

    expect(device.app.session.state.getState().status).toBe('keySetup');
  });
});

describe('key unlock', () => {
  test('stores nothing and registers nothing for a wrong passphrase', async () => {
    const firstDevice = await createTestDevice();
    const device = await linkDeviceAtKeyUnlock(firstDevice);

    await expect(device.app.session.unlockKey('not the passphrase')).rejects.toMatchObject({
      code: 'key_mismatch',
    });

    expect(device.phone.secureStore.entries.size).toBe(0);
    expect(await refreshDevices(firstDevice.context)).toHaveLength(1);
  });

  test('accepts the passphrase after ten wrong ones', async () => {
    const device = await linkDeviceAtKeyUnlock(await createTestDevice());
    await Promise.allSettled(
      Array.from({ length: 10 }, () => device.app.session.unlockKey('not the passphrase')),
    );

    await device.app.session.unlockKey(passphrase);

    expect(device.app.session.state.getState().status).toBe('signedIn');
  });

  test.each([
    ['in NFD', "Zoë's café is closed".normalize('NFD')],
    ['with a curly apostrophe', 'Zoë’s café is closed'],
    ['with a trailing space', "Zoë's café is closed "],
  ])('accepts the passphrase typed %s', async (_description, typedPassphrase) => {
    const firstDevice = await createDeviceAtKeySetup();
    await firstDevice.app.session.createKey("Zoë's café is closed");
    const device = await linkDeviceAtKeyUnlock(firstDevice);

    await device.app.session.unlockKey(typedPassphrase);

    expect(device.context.keys).toEqual(firstDevice.context.keys);
  });

  test.each([
    { algorithm: 'PBKDF2-SHA256', iterations: 1_000 },
    { algorithm: 'PBKDF2-SHA256', iterations: 2_000_000_000 },
    { algorithm: 'PBKDF2-SHA1', iterations: 310_000 },
  ])('refuses kdfParams %j', async (kdfParams) => {
    const device = await linkDeviceAtKeyUnlock(await createTestDevice());
    device.server.intercept(async (_request, proceed) =>
      Response.json({ ...(await (await proceed()).json()), kdfParams }),
    );

    await expect(device.app.session.unlockKey(passphrase)).rejects.toMatchObject({ code: 'weak_kdf_params' });
  });

  test('succeeds after the sign-in session has expired', async () => {
    const device = await linkDeviceAtKeyUnlock(await createTestDevice());
    device.server.expireTokens('session');

    await device.app.session.unlockKey(passphrase);

    expect(device.app.session.state.getState().status).toBe('signedIn');
  });

  test('is not possible after the sign-in was canceled', async () => {
    const device = await linkDeviceAtKeyUnlock(await createTestDevice());

    await device.app.session.cancelSignIn();

    await expect(device.app.session.unlockKey(passphrase)).rejects.toMatchObject({ code: 'invalid_session' });
  });
});
