import { createPendingPromise } from '@dev/fakes/pendingPromise';
import { DEMO_LOGIN } from '@dev/logins';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { describeStores, ERASED_STORES, fillStores } from '@dev/testing/deviceStores';
import type { TestDevice } from '@dev/testing/testDevice';

import { getCachedDevices, refreshDevices, unlinkOtherDevice } from '@/services/devices/deviceList';

const { email, password } = DEMO_LOGIN;
const OTHER_LOGIN = {
  email: 'kim@example.org',
  password: 'another password',
  passphrase: 'another passphrase',
};

function getState(device: TestDevice): unknown {
  return device.app.session.state.getState();
}

async function expireSession(device: TestDevice): Promise<void> {
  device.server.expireTokens('access');
  device.server.expireTokens('refresh');
  await device.app.session.checkDevice();
}

/** Returns a device with full stores that does not know yet that it was unlinked. */
async function createUnlinkedDevice(options = {}): Promise<TestDevice> {
  const owner = await createTestDevice();
  const device = await owner.linkDevice(options);
  await fillStores(device);
  await unlinkOtherDevice(owner.context, device.context.deviceId, password);
  return device;
}

describe('an unlinked device', () => {
  test('erases every store at its next request', async () => {
    const device = await createUnlinkedDevice();

    await expect(refreshDevices(device.context)).rejects.toMatchObject({ code: 'device_revoked' });
    await device.app.session.waitUntilIdle();

    expect(describeStores(device)).toEqual(ERASED_STORES);
    expect(getState(device)).toEqual({ status: 'signedOut', reason: 'deviceRevoked', email: null });
  });

  test('is erased at launch, behind the passcode', async () => {
    const device = await createUnlinkedDevice();
    await device.restart();
    expect(device.app.lock.state.getState().isLocked).toBe(true);

    device.app.start();
    await device.clock.waitUntilIdle();

    expect(describeStores(device)).toEqual(ERASED_STORES);
    expect(device.app.lock.state.getState().isLocked).toBe(false);
  });

  test('is erased behind the sign-in screen of an expired session', async () => {
    const owner = await createTestDevice();
    const device = await owner.linkDevice({ isStarted: true });
    const { deviceId } = device.context;
    await expireSession(device);
    await expireSession(owner);
    await owner.signIn();
    await unlinkOtherDevice(owner.context, deviceId, password);

    await device.restart();

    expect(describeStores(device)).toEqual(ERASED_STORES);
  });

  test.each([
    ['secureStore', 'removeItem'],
    ['fileSystem', 'remove'],
    ['systemUi', 'clearImageCache'],
    ['sqlite', 'remove'],
    ['backgroundScheduler', 'setEnabled'],
  ] as const)(
    'finishes an erase that was killed after the first %s.%s, offline',
    async (capability, method) => {
      const device = await createUnlinkedDevice();
      const store = device.phone[capability] as unknown as Record<
        string,
        (...values: unknown[]) => Promise<void>
      >;
      const spy = jest.spyOn(store, method).mockImplementationOnce(async (...values) => {
        spy.mockRestore();
        await store[method]?.(...values);
        return createPendingPromise();
      });
      void device.app.session.checkDevice();
      await device.clock.waitUntilIdle();
      device.phone.network.setConnectionType('none');

      await device.restart();

      expect(describeStores(device)).toEqual(ERASED_STORES);
      expect(getState(device)).toMatchObject({ reason: 'deviceRevoked' });
    },
  );

  test('can be linked again as a new device', async () => {
    const device = await createUnlinkedDevice();

    await device.signIn();

    const statuses = (await refreshDevices(device.context)).map(({ status }) => status);
    expect(statuses).toEqual(['active', 'unlinked', 'active']);
  });
});

describe('an expired session', () => {
  test('shows sign-in, also after a restart, and keeps the stores', async () => {
    const device = await createTestDevice();
    const stores = describeStores(device);

    await expireSession(device);
    await device.restart();

    expect(getState(device)).toEqual({ status: 'signedOut', reason: 'sessionExpired', email });
    expect(describeStores(device)).toEqual(stores);
  });

  test('continues as the same device with the password alone', async () => {
    const device = await createTestDevice();
    const devices = await refreshDevices(device.context);
    await expireSession(device);

    await device.app.session.signIn({ email: ` ${email.toUpperCase()} `, password });

    expect(device.context.deviceId).toBe(devices[0]?.id);
    expect(await getCachedDevices(device.context.database)).toEqual(devices);
  });

  test('leaves nothing to a second account', async () => {
    const device = await createTestDevice();
    await refreshDevices(device.context);
    await fillStores(device);
    const firstSecrets = [...device.phone.secureStore.entries.values()];
    await expireSession(device);

    await device.signUp(OTHER_LOGIN);

    expect(describeStores(device)).toMatchObject({ fileUris: [], autoUpload: false, network: 'wifi' });
    expect(await getCachedDevices(device.context.database)).toEqual([]);
    expect(
      [...device.phone.secureStore.entries.values()].filter((value) => firstSecrets.includes(value)),
    ).toEqual([]);
    expect(device.app.lock.state.getState().isEnabled).toBe(false);
  });

  test("keeps its stores when a second account's sign-up is abandoned", async () => {
    const device = await createTestDevice();
    await expireSession(device);
    const stores = describeStores(device);

    await device.app.session.signUp(OTHER_LOGIN);
    await device.app.session.cancelSignIn();

    expect(describeStores(device)).toEqual(stores);
  });
});

test.each([502, 403, 401, 200, 413])(
  'stays signed in when a proxy answers with HTML and status %d',
  async (status) => {
    const device = await createTestDevice();
    device.server.intercept(
      () => new Response('<html></html>', { status, headers: { 'Content-Type': 'text/html' } }),
    );

    await Promise.allSettled([device.app.session.checkDevice(), refreshDevices(device.context)]);
    await device.app.session.waitUntilIdle();

    expect(getState(device)).toMatchObject({ status: 'signedIn' });
  },
);

describe('sign-out', () => {
  test('unlinks the device on the server', async () => {
    const owner = await createTestDevice();
    const device = await owner.linkDevice({ isStarted: true });

    await device.app.session.signOut();
    await device.clock.waitUntilIdle();

    expect((await refreshDevices(owner.context))[1]?.status).toBe('unlinked');
    expect(getState(device)).toEqual({ status: 'signedOut', reason: null, email: null });
  });

  test('unlinks the device when the network returns', async () => {
    const owner = await createTestDevice();
    const device = await owner.linkDevice({ isStarted: true });
    device.phone.network.setConnectionType('none');
    await device.waitFor(device.app.session.signOut());

    device.phone.network.setConnectionType('wifi');
    await device.clock.waitUntilIdle();

    expect((await refreshDevices(owner.context))[1]?.status).toBe('unlinked');
  });

  test('erases every store offline, and keeps the appearance', async () => {
    const device = await createTestDevice();
    await fillStores(device);
    await device.app.settings.update({ appearance: 'dark' });
    device.phone.network.setConnectionType('none');

    await device.app.session.signOut();

    expect(describeStores(device)).toEqual(ERASED_STORES);
    expect(device.app.settings.getState().appearance).toBe('dark');
  });
});

describe('account deletion', () => {
  test('removes the account, and erases each of its devices', async () => {
    const device = await createTestDevice({ isStarted: true });
    const otherDevice = await device.linkDevice();

    await device.app.session.deleteAccount(password);
    await otherDevice.app.session.checkDevice();

    expect(device.server.getState().accounts.size).toBe(0);
    expect(getState(device)).toMatchObject({ reason: 'accountDeleted' });
    expect([device, otherDevice].map(describeStores)).toEqual([ERASED_STORES, ERASED_STORES]);
  });

  test('changes nothing for a wrong password', async () => {
    const device = await createTestDevice();

    await expect(device.app.session.deleteAccount('wrong')).rejects.toMatchObject({ code: 'wrong_password' });

    expect(getState(device)).toMatchObject({ status: 'signedIn' });
  });
});

describe('server address', () => {
  test('keeps the old address when another service answers', async () => {
    const device = await createTestDevice({ isSignedIn: false });
    device.server.intercept(() => Response.json({ status: 'ok' }));

    await expect(device.app.session.setServerUrl('other.test')).rejects.toMatchObject({
      code: 'not_copal_server',
    });

    expect(device.app.settings.getState().serverUrl).toBe('https://copal.test');
  });

  test('follows a server that moved, also after a restart', async () => {
    const device = await createTestDevice();

    await device.app.session.setServerUrl('Moved.test/');
    await device.restart();
    await refreshDevices(device.context);

    expect(device.server.requests.at(-1)?.url.origin).toBe('https://moved.test');
  });

  test('stays with its server when the new one refuses the device', async () => {
    const device = await createTestDevice();
    device.server.intercept((request, proceed) =>
      request.operation === 'refreshAccessToken'
        ? Response.json({ code: 'device_revoked', message: '' }, { status: 403 })
        : proceed(),
    );

    await expect(device.app.session.setServerUrl('other.test')).rejects.toMatchObject({
      code: 'different_server',
    });

    expect(getState(device)).toMatchObject({ status: 'signedIn' });
  });
});
