import type { ConnectionType } from '@/platform/network';

/** `isInternetReachable` plays no part: Android reports false on a LAN that only reaches the server. */
export function toConnectionType(state: { type?: string; isConnected?: boolean }): ConnectionType {
  if (state.type === 'NONE' || state.isConnected === false) return 'none';
  return state.type === 'WIFI' || state.type === 'ETHERNET' ? 'wifi' : 'cellular';
}
