import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { FreeSpaceCandidates, FreeSpaceResult } from '@/lib/jobs/freeSpaceTypes';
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

/** `checkedCount` is how many assets have been compared with their stored copy. Unmounting stops the comparison. */
export function useFreeUpSpace(): UseMutationResult<FreeSpaceResult, Error, FreeSpaceRequest> & {
  checkedCount: number;
} {
  const services = useAccountServices();
  const [checkedCount, setCheckedCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const mutation = useMutation({
    mutationFn(request: FreeSpaceRequest) {
      controllerRef.current = new AbortController();
      setCheckedCount(0);
      return freeUpSpace(services, request, {
        signal: controllerRef.current.signal,
        onProgress: setCheckedCount,
      });
    },
  });
  return { ...mutation, checkedCount };
}
