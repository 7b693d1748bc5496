import type { QueryExecutor } from '@/database/database';
import { defineProperty } from '@/database/properties';
import { listDevices, renameDevice, unlinkDevice, type Device } from '@/lib/api/generated';
import type { AccountContext } from '@/services/account/accountContext';

const devicesProperty = defineProperty<Device[]>('devices');

/** Returns the last known list, oldest first. It includes unlinked devices, which remain restore sources. */
export async function getCachedDevices(database: QueryExecutor): Promise<Device[]> {
  return (await devicesProperty.get(database)) ?? [];
}

async function storeDevices({ database, changes }: AccountContext, devices: Device[]): Promise<void> {
  await devicesProperty.set(database, devices);
  changes.notify('devices');
}

async function updateCachedDevice(
  context: AccountContext,
  deviceId: string,
  changes: Partial<Device>,
): Promise<void> {
  const devices = await getCachedDevices(context.database);
  await storeDevices(
    context,
    devices.map((device) => (device.id === deviceId ? { ...device, ...changes } : device)),
  );
}

export async function refreshDevices(context: AccountContext): Promise<Device[]> {
  const { devices } = await listDevices({ client: context.api });
  await storeDevices(context, devices);
  return devices;
}

export async function renameThisDevice(context: AccountContext, name: string): Promise<void> {
  const device = await renameDevice({ client: context.api, path: { id: context.deviceId }, body: { name } });
  await updateCachedDevice(context, device.id, device);
}

export async function unlinkOtherDevice(
  context: AccountContext,
  deviceId: string,
  password: string,
): Promise<void> {
  await unlinkDevice({ client: context.api, path: { id: deviceId }, body: { password } });
  await updateCachedDevice(context, deviceId, { status: 'unlinked' });
}
