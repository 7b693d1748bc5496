import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import {
  countUnreadablePhotos,
  getScanProgress,
  type ScanProgress,
} from '@/database/faces/pendingPhotoQueries';
import { findPerson, listPeople, type Person } from '@/database/faces/personQueries';
import {
  mergePeople,
  rejectPhotos,
  renamePerson,
  setPersonHidden,
  undoMerge,
} from '@/services/faces/editPeople';
import type { FaceIndexerState } from '@/services/faces/faceIndexer';

import { useAccountServices } from './services';

export function usePeople(): UseQueryResult<Person[]> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['people', 'all'],
    queryFn: () => listPeople(database),
    meta: { topics: ['items'] },
  });
}

/** The data is null once the person is in no photo. */
export function usePerson(personId: string): UseQueryResult<Person | null> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['people', 'byId', personId],
    queryFn: () => findPerson(database, personId),
    meta: { topics: ['items'] },
  });
}

export function useScanProgress(): UseQueryResult<ScanProgress & { unreadableCount: number }> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['people', 'scanProgress'],
    queryFn: async () => ({
      ...(await getScanProgress(database)),
      unreadableCount: await countUnreadablePhotos(database),
    }),
    meta: { topics: ['items'] },
  });
}

export function useFaceIndexerState(): FaceIndexerState {
  return useStore(useAccountServices().faceIndexer.state);
}

export function useIndexFaces(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useAccountServices().faceIndexer.indexAll });
}

export function useIndexingOnBattery(isAllowed: boolean): void {
  const { faceIndexer } = useAccountServices();
  useEffect(() => (isAllowed ? faceIndexer.allowOnBattery() : undefined), [faceIndexer, isAllowed]);
}

interface PersonEdits {
  rename: (personId: string, name: string) => Promise<void>;
  setHidden: (personId: string, isHidden: boolean) => Promise<void>;
  merge: (sourceId: string, targetId: string) => Promise<void>;
  undoMerge: (sourceId: string, targetId: string) => Promise<void>;
  rejectPhotos: (personId: string, itemIds: string[]) => Promise<void>;
}

/** Each edit writes only to the index, so it needs no pending state and works offline. */
export function usePersonEdits(): PersonEdits {
  const { context } = useAccountServices();
  return {
    rename: renamePerson.bind(null, context),
    setHidden: setPersonHidden.bind(null, context),
    merge: mergePeople.bind(null, context),
    undoMerge: undoMerge.bind(null, context),
    rejectPhotos: rejectPhotos.bind(null, context),
  };
}
