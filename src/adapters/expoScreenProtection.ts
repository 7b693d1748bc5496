import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '@/platform/screenProtection';

const MAX_BLUR_INTENSITY = 1;

function setCaptureBlocked(key: string, isBlocked: boolean): Promise<void> {
  return isBlocked
    ? ScreenCapture.preventScreenCaptureAsync(key)
    : ScreenCapture.allowScreenCaptureAsync(key);
}

export const expoScreenProtection: ScreenProtection = {
  setCaptureBlocked,
  setAppSwitcherCovered(isCovered) {
    // Android has one flag for both screenshots and the app switcher.
    if (Platform.OS === 'android') return setCaptureBlocked('appSwitcher', isCovered);
    return isCovered
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
