import { webCipher } from '@/lib/crypto/webCipher';
import type { LinkPlatform } from '@/services/sharing/linkContents';
import { createMemoryVisitStorage, type VisitStorage } from '@/services/sharing/visitStorage';

export const browserPlatform: LinkPlatform = {
  cipher: webCipher,
  clock: {
    getTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
    startTimer(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    // WebCrypto already yields at every call, and a background tab delays timers by up to a minute.
    yieldToEventLoop: () => Promise.resolve(),
  },
  fetch: (url, init) => fetch(url, init),
  // A browser cannot resume a download later, so requests are retried even while it reports no network.
  network: { getConnectionType: () => Promise.resolve('wifi') },
};

/** `sessionStorage` throws when the user blocks site data. A reload then counts as a new view. */
export function openVisitStorage(): VisitStorage {
  try {
    return sessionStorage;
  } catch {
    return createMemoryVisitStorage();
  }
}
