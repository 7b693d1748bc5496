import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useStore } from 'zustand';

import type { BiometricsType } from '@/platform/biometrics';
import type { LockState } from '@/services/lock/lockService';

import { useAppServices } from './services';

export function useLockState<Key extends keyof LockState>(key: Key): LockState[Key] {
  return useStore(useAppServices().lock.state, (state) => state[key]);
}

/** Resolves to whether the passcode was accepted. */
export function useEnterPasscode(): UseMutationResult<boolean, Error, string> {
  return useMutation({ mutationFn: useAppServices().lock.enterPasscode });
}

/** Takes the text of the system's prompt. */
export function useUnlockWithBiometrics(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useAppServices().lock.unlockWithBiometrics });
}

export function useSetPasscode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useAppServices().lock.setPasscode });
}

export function useRemovePasscode(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useAppServices().lock.removePasscode });
}

export function useSetBiometricsEnabled(): UseMutationResult<void, Error, boolean> {
  return useMutation({ mutationFn: useAppServices().lock.setBiometricsEnabled });
}

/** Returns null while loading, and when the phone has none enrolled. */
export function useBiometricsType(): BiometricsType | null {
  const { biometrics } = useAppServices().platform;
  return (
    useQuery({ queryKey: ['biometricsType'], queryFn: () => biometrics.getAvailableType() }).data ?? null
  );
}

/** Blocks screenshots and recordings for as long as the caller is mounted. */
export function useCaptureBlock(): void {
  const { screenProtection, reportError } = useAppServices().platform;
  const key = useId();
  useEffect(() => {
    screenProtection.setCaptureBlocked(key, true).catch(reportError);
    return () => {
      screenProtection.setCaptureBlocked(key, false).catch(reportError);
    };
  }, [key, reportError, screenProtection]);
}

export function useHideSplashScreen(isReady: boolean): void {
  const { systemUi } = useAppServices().platform;
  useEffect(() => {
    if (isReady) systemUi.hideSplashScreen();
  }, [isReady, systemUi]);
}
