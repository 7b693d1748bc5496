import type { Device, DeviceList, DeviceRegistration } from '@/lib/api/generated';
import { zPasswordRequest, zRegisterDeviceRequest, zRenameDeviceRequest } from '@/lib/api/generated/zod.gen';

import { ApiError, requireFound } from '../errors';
import { defineRoute, getParameter, parseBody } from '../route';
import { getTimestamp } from '../state';
import {
  authenticateDevice,
  authenticateSession,
  checkPassword,
  issueAccessToken,
  issueToken,
  removeTokens,
} from '../tokens';
import { checkDeviceAuthKey } from './accountRoutes';

export const deviceRoutes = {
  registerDevice: defineRoute('POST', '/devices', (request): DeviceRegistration => {
    const { server } = request;
    const account = authenticateSession(request);
    const { id, name, platform, deviceAuthKey } = parseBody(request, zRegisterDeviceRequest);
    checkDeviceAuthKey(account, deviceAuthKey);
    const now = getTimestamp(server);
    const device = account.devices.get(id) ?? {
      id,
      name: name.trim(),
      platform,
      status: 'active',
      linkedAt: now,
      lastSeenAt: now,
    };
    if (device.status === 'unlinked') throw new ApiError('device_revoked');
    account.devices.set(id, device);
    removeTokens(
      server,
      (row) => row.type === 'refresh' && row.accountId === account.id && row.deviceId === id,
    );
    const refreshToken = issueToken(server, 'refresh', account.id, id);
    return { ...issueAccessToken({ server, account, device }), device, refreshToken };
  }),

  listDevices: defineRoute('GET', '/devices', (request): DeviceList => ({
    devices: [...authenticateDevice(request).account.devices.values()],
  })),

  renameDevice: defineRoute('PATCH', '/devices/{id}', (request): Device => {
    const device = requireFound(authenticateDevice(request).account.devices.get(getParameter(request, 'id')));
    device.name = parseBody(request, zRenameDeviceRequest).name.trim();
    return device;
  }),

  unlinkDevice: defineRoute('POST', '/devices/{id}/unlink', (request) => {
    const { account, device } = authenticateDevice(request);
    const id = getParameter(request, 'id');
    checkPassword(account, parseBody(request, zPasswordRequest).password);
    if (id === device.id) throw new ApiError('cannot_unlink_self');
    requireFound(account.devices.get(id)).status = 'unlinked';
  }),
};
