import type { PermissionStatus } from '@/platform/permissions';

interface ExpoPermissionResponse {
  status: 'granted' | 'denied' | 'undetermined';
  accessPrivileges?: 'all' | 'limited' | 'none';
}

/** Expo reports limited access as granted. */
export function toPermissionStatus({ status, accessPrivileges }: ExpoPermissionResponse): PermissionStatus {
  return status === 'granted' && accessPrivileges === 'limited' ? 'limited' : status;
}
