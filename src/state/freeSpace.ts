import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { FreeSpaceCandidates, FreeSpaceProgress, FreeSpaceResult } from '@/lib/jobs/freeSpaceTypes';
import { listFreeSpaceCandidates } from '@/services/freeSpace/freeSpaceCandidates';
import { freeUpSpace, type FreeSpaceRequest } from '@/services/freeSpace/freeUpSpace';

import { useAccountServices } from './services';

export function useFreeSpaceCandidates(minAgeDays: number): UseQueryResult<FreeSpaceCandidates> {
  const { context } = useAccountServices();
  return useQuery({
    queryKey: ['localItems', 'freeSpaceCandidates', minAgeDays],
    meta: { topics: ['items'] },
    queryFn: ({ signal }) => listFreeSpaceCandidates(context, minAgeDays, signal),
    gcTime: 0,
  });
}

const NO_PROGRESS: FreeSpaceProgress = { checkedCount: 0, downloadedBytes: 0 };

/** Unmounting cancels too. */
export function useFreeUpSpace(): UseMutationResult<FreeSpaceResult, Error, FreeSpaceRequest> & {
  progress: FreeSpaceProgress;
  cancel: () => void;
} {
  const services = useAccountServices();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const mutation = useMutation({
    mutationFn(request: FreeSpaceRequest) {
      controllerRef.current = new AbortController();
      setProgress(NO_PROGRESS);
      return freeUpSpace(services, request, {
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
    },
  });
  return { ...mutation, progress, cancel: () => controllerRef.current?.abort() };
}
