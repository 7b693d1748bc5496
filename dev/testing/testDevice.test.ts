import { createTestDevice } from './createTestDevice';

test('links a second device to the same account', async () => {
  const first = await createTestDevice();

  const second = await first.linkDevice({ operatingSystem: 'android' });

  expect(second.context.accountId).toBe(first.context.accountId);
});

test('stays signed in across a restart', async () => {
  const device = await createTestDevice();
  const { deviceId } = device.context;

  await device.restart();

  expect(device.context.deviceId).toBe(deviceId);
});

test('ignores writes from a killed process', async () => {
  const device = await createTestDevice();
  const { preferences } = device.platform;

  await device.restart();
  void preferences.setItem('late', 'value');

  expect(device.phone.preferences.entries.has('late')).toBe(false);
});

test('rolls back the transaction that a kill interrupts', async () => {
  const device = await createTestDevice();
  device.phone.sqlite.query('BEGIN');
  device.phone.sqlite.query('CREATE TABLE interrupted (id)');

  await device.restart();

  expect(device.phone.sqlite.query("SELECT name FROM sqlite_master WHERE name = 'interrupted'")).toEqual([]);
});
