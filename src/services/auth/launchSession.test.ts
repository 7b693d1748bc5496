import { createTestDevice } from '@dev/testing/createTestDevice';
import { describeStores, ERASED_STORES, fillStores } from '@dev/testing/deviceStores';

import { getCachedDevices, refreshDevices } from '@/services/devices/deviceList';

test('opens the index offline', async () => {
  const device = await createTestDevice({ isStarted: true });
  await refreshDevices(device.context);
  device.phone.network.setConnectionType('none');

  await device.restart();

  expect(await getCachedDevices(device.context.database)).toHaveLength(1);
  expect(device.phone.reportedErrors).toEqual([]);
});

test('removes plaintext files and keeps ciphertext', async () => {
  const device = await createTestDevice();
  await fillStores(device);

  await device.restart();

  const { fileSystem } = device.phone;
  expect(fileSystem.listFileUris()).toEqual([`${fileSystem.documentDirectoryUri}files/pending`]);
});

test('launches although the system refuses to remove a cache entry', async () => {
  const device = await createTestDevice();
  await fillStores(device);
  jest.spyOn(device.phone.fileSystem, 'remove').mockRejectedValue(new Error('operation not permitted'));

  await device.restart();

  expect(device.app.session.state.getState().status).toBe('signedIn');
});

test('deletes nothing while the secure store is locked', async () => {
  const device = await createTestDevice();
  await fillStores(device);
  const { secretKeys, fileUris } = describeStores(device);
  device.phone.secureStore.isLocked = true;

  await device.restart();

  expect(device.app.session.state.getState()).toEqual({
    status: 'unavailable',
    errorCode: 'secure_store_locked',
  });
  expect(describeStores(device)).toMatchObject({ secretKeys, fileUris, hasIndex: true });
});

test('resumes the session when the app opens after the phone was unlocked', async () => {
  const device = await createTestDevice({ isStarted: true });
  device.phone.appLifecycle.setState('background');
  device.phone.secureStore.isLocked = true;
  await device.restart();

  device.phone.secureStore.isLocked = false;
  device.phone.appLifecycle.setState('active');
  await device.clock.waitUntilIdle();

  expect(device.app.session.state.getState().status).toBe('signedIn');
});

test('erases the secrets that an earlier installation left on iOS', async () => {
  const device = await createTestDevice({ operatingSystem: 'ios' });
  await fillStores(device);

  await device.reinstall();

  expect(describeStores(device)).toEqual(ERASED_STORES);
  expect(device.app.lock.state.getState().isLocked).toBe(false);
});

test('becomes a new device when the app data was cloned without the secure store', async () => {
  const device = await createTestDevice();
  const originalDeviceId = device.context.deviceId;
  device.phone.secureStore.entries.clear();
  await device.restart();

  await device.signIn();

  expect(device.context.deviceId).not.toBe(originalDeviceId);
});

test('replaces an index whose key is absent', async () => {
  const device = await createTestDevice();
  await refreshDevices(device.context);
  device.phone.secureStore.entries.delete('indexKey');

  await device.restart();

  expect(await getCachedDevices(device.context.database)).toEqual([]);
});

test('can sign out of stores that cannot be read', async () => {
  const device = await createTestDevice();
  device.phone.secureStore.entries.set('deviceLink', '{"serv');
  await device.restart();
  expect(device.app.session.state.getState().status).toBe('unavailable');

  await device.app.session.signOut();

  expect(describeStores(device)).toEqual(ERASED_STORES);
});

test('keeps the services when launch is called again', async () => {
  const device = await createTestDevice();
  const { services } = device;

  await device.app.launch();

  expect(device.services).toBe(services);
});
