import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseShareUrl, type ShareAddress } from '@/lib/sharing/shareUrl';
import type { Unsubscribe } from '@/platform/clock';
import type { Platform } from '@/platform/platform';
import type { SessionState } from '@/services/auth/sessionState';
import type { LockState } from '@/services/lock/lockService';

import { createLinkVisit, type LinkVisit } from './linkVisit';
import { createMemoryVisitStorage } from './visitStorage';

export interface IncomingLink {
  address: ShareAddress;
  visit: LinkVisit;
}

export interface IncomingLinks {
  /** The link to show. */
  state: StoreApi<IncomingLink | null>;
  start(): Unsubscribe;
  closeLink(): void;
}

function hasLaunched({ status }: SessionState): boolean {
  return status !== 'loading' && status !== 'unavailable';
}

/** A link that arrives during launch or while the app is locked waits, and uses no view until then. */
export function createIncomingLinks(
  platform: Platform,
  session: StoreApi<SessionState>,
  lock: StoreApi<LockState>,
): IncomingLinks {
  const state = createStore<IncomingLink | null>(() => null);
  let pendingAddress: ShareAddress | null = null;
  // Shared by all visits, so that opening a link again uses no further view.
  let storage = createMemoryVisitStorage();

  function closeLink(): void {
    state.setState(null, true);
  }

  function openPendingLink(): void {
    if (!pendingAddress || !hasLaunched(session.getState()) || lock.getState().isLocked) return;
    const visit = createLinkVisit(platform, pendingAddress, storage);
    state.setState({ address: pendingAddress, visit }, true);
    pendingAddress = null;
    void visit.load();
  }

  function receiveUrl(url: string | null): void {
    pendingAddress = parseShareUrl(url ?? '') ?? pendingAddress;
    openPendingLink();
  }

  function handleSessionChange({ status }: SessionState, previous: SessionState): void {
    // Erasing the account removes the passcode, which must not reveal what the lock was covering.
    if (status === 'loading' && hasLaunched(previous)) {
      pendingAddress = null;
      storage = createMemoryVisitStorage();
      closeLink();
    }
    openPendingLink();
  }

  return {
    state,
    closeLink,
    start() {
      platform.deepLinks.getInitialUrl().then(receiveUrl, platform.reportError);
      const subscriptions = [
        platform.deepLinks.addUrlListener(receiveUrl),
        session.subscribe(handleSessionChange),
        lock.subscribe(openPendingLink),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
