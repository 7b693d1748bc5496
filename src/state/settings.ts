import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { DeviceInfo } from '@/platform/deviceInfo';
import type { Settings } from '@/services/settings/settingsStore';

import { useAppServices } from './services';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppServices().settings, (settings) => settings[key]);
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useMutation({ mutationFn: useAppServices().settings.update });
}

export function useAppVersion(): string {
  return useAppServices().platform.deviceInfo.appVersion;
}

export function useOperatingSystem(): DeviceInfo['operatingSystem'] {
  return useAppServices().platform.deviceInfo.operatingSystem;
}

export function useOpenSystemSettings(): UseMutationResult<void, Error, void> {
  const { systemUi } = useAppServices().platform;
  return useMutation({ mutationFn: () => systemUi.openAppSettings() });
}
