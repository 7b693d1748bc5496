import { AppState, Linking } from 'react-native';

import type { DeepLinks } from '@/platform/deepLinks';

import { reportError } from './reportError';

const deliveredUrls = new Set<string>();

/** Returns the URL that opened the current activity, unless it was delivered already. */
async function takeLaunchUrl(): Promise<string | null> {
  const url = await Linking.getInitialURL();
  if (url === null || deliveredUrls.has(url)) return null;
  deliveredUrls.add(url);
  return url;
}

export const nativeDeepLinks: DeepLinks = {
  getInitialUrl: takeLaunchUrl,
  addUrlListener(listener) {
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => {
        deliveredUrls.add(url);
        listener(url);
      }),
      // Android sends no `url` event for a link that starts a new activity in a running process.
      AppState.addEventListener('change', (status) => {
        if (status === 'active') takeLaunchUrl().then((url) => url && listener(url), reportError);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
