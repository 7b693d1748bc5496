import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { ScreenProtection } from '@/platform/screenProtection';

import { reportError } from './reportError';

const MAX_BLUR_INTENSITY = 1;

let androidCoverKey: string | null = null;

function setCaptureBlocked(key: string, isBlocked: boolean): Promise<void> {
  return isBlocked
    ? ScreenCapture.preventScreenCaptureAsync(key)
    : ScreenCapture.allowScreenCaptureAsync(key);
}

/** Android has one flag for screenshots and the app switcher. The library sets it only for a key that it lacks. */
async function setAndroidCover(isCovered: boolean): Promise<void> {
  const previousKey = androidCoverKey;
  androidCoverKey = isCovered ? createUuid() : null;
  if (androidCoverKey) await setCaptureBlocked(androidCoverKey, true);
  if (previousKey) await setCaptureBlocked(previousKey, false);
}

// The flag belongs to the activity, which Android can replace while the process lives on.
AppState.addEventListener('change', (status) => {
  if (status === 'active' && androidCoverKey) setAndroidCover(true).catch(reportError);
});

export const expoScreenProtection: ScreenProtection = {
  setCaptureBlocked,
  setAppSwitcherCovered(isCovered) {
    if (Platform.OS === 'android') return setAndroidCover(isCovered);
    return isCovered
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
