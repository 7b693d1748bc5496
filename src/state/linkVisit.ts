import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { parseShareUrl, type ShareAddress } from '@/lib/sharing/shareUrl';
import { createLinkVisit, type VisitState } from '@/services/sharing/linkVisit';
import { createMemoryVisitStorage, type VisitStorage } from '@/services/sharing/visitStorage';

import { useLockState } from './lock';
import { useAppServices } from './services';

export interface IncomingLink {
  address: ShareAddress;
  /** Shared by all links until the app closes, so that opening one again uses no further view. */
  storage: VisitStorage;
}

export interface LinkVisitControls {
  state: VisitState;
  reload(): void;
  passGate(password: string | null): void;
}

/** A link that arrives while the app is locked waits for the passcode, so that it uses no view before then. */
export function useIncomingLink(): { link: IncomingLink | null; closeLink: () => void } {
  const { deepLinks, reportError } = useAppServices().platform;
  const isLocked = useLockState('isLocked');
  const [storage] = useState(createMemoryVisitStorage);
  const [pendingAddress, setPendingAddress] = useState<ShareAddress | null>(null);
  const [link, setLink] = useState<IncomingLink | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const address = url === null ? null : parseShareUrl(url);
      if (address) setPendingAddress(address);
    }
    deepLinks.getInitialUrl().then(receiveUrl, reportError);
    return deepLinks.addUrlListener(receiveUrl);
  }, [deepLinks, reportError]);

  if (pendingAddress && !isLocked) {
    setLink({ address: pendingAddress, storage });
    setPendingAddress(null);
  }
  return { link, closeLink: () => setLink(null) };
}

export function useLinkVisit({ address, storage }: IncomingLink): LinkVisitControls {
  const { platform } = useAppServices();
  const visit = useMemo(() => createLinkVisit(platform, address, storage), [platform, address, storage]);
  useEffect(() => void visit.load(), [visit]);
  return {
    state: useStore(visit.state),
    reload: () => void visit.load(),
    passGate: (password) => void visit.passGate(password),
  };
}
