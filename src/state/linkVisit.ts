import { useStore } from 'zustand';

import type { IncomingLink } from '@/services/sharing/incomingLinks';
import type { LinkVisit, VisitState } from '@/services/sharing/linkVisit';

import { useAppServices } from './services';

export function useIncomingLink(): { link: IncomingLink | null; closeLink: () => void } {
  const { state, closeLink } = useAppServices().incomingLinks;
  return { link: useStore(state), closeLink };
}

export function useVisitState(visit: LinkVisit): VisitState {
  return useStore(visit.state);
}
