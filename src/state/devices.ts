import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { Device } from '@/lib/api/generated';
import {
  getCachedDevices,
  refreshDevices,
  renameThisDevice,
  unlinkOtherDevice,
} from '@/services/devices/deviceList';

import { useAccountServices } from './services';

/** The request that updates `useDevices`. Its key names no topic, so that its own write does not repeat it. */
export function useDevicesRequest(): UseQueryResult<Device[]> {
  const { context } = useAccountServices();
  return useQuery({ queryKey: ['server', 'devices'], queryFn: () => refreshDevices(context) });
}

/** The last known list, unlinked devices included. Mounting also asks the server. */
export function useDevices(): UseQueryResult<Device[]> {
  const { database } = useAccountServices().context;
  useDevicesRequest();
  return useQuery({ queryKey: ['devices'], queryFn: () => getCachedDevices(database) });
}

export function useThisDeviceId(): string {
  return useAccountServices().context.deviceId;
}

export function useRenameThisDevice(): UseMutationResult<void, Error, string> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: (name) => renameThisDevice(context, name) });
}

export function useUnlinkDevice(): UseMutationResult<void, Error, { deviceId: string; password: string }> {
  const { context } = useAccountServices();
  return useMutation({
    mutationFn: ({ deviceId, password }) => unlinkOtherDevice(context, deviceId, password),
  });
}
