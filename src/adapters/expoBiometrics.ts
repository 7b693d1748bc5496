import * as Authentication from 'expo-local-authentication';

import type { Biometrics } from '@/platform/biometrics';

export const expoBiometrics: Biometrics = {
  async getAvailableType() {
    const level = await Authentication.getEnrolledLevelAsync();
    if (level !== Authentication.SecurityLevel.BIOMETRIC_STRONG) return null;
    const types = await Authentication.supportedAuthenticationTypesAsync();
    return types.includes(Authentication.AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async authenticate(promptMessage) {
    // The phone's own passcode must not open the app, which has a separate one.
    const result = await Authentication.authenticateAsync({
      promptMessage,
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    return result.success;
  },
};
