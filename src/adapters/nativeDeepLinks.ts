import { Linking } from 'react-native';

import type { DeepLinks } from '@/platform/deepLinks';

export const nativeDeepLinks: DeepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
