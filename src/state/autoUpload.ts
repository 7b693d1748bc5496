import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getAutoUploadStatus, type AutoUploadStatus } from '@/lib/jobs/autoUploadStatus';
import type { AutoUploadChange } from '@/services/autoUpload/autoUploadService';
import { hasAccess } from '@/services/jobs/categoryAccess';

import { useAccountServices } from './services';
import { useSetting } from './settings';

export function useAutoUploadStatus(): AutoUploadStatus {
  const { context, jobs } = useAccountServices();
  const access = useQuery({
    queryKey: ['localItems', 'mediaAccess'],
    queryFn: () => hasAccess(context.platform, 'photo'),
  });
  return getAutoUploadStatus({
    isEnabled: useSetting('autoUpload'),
    network: useSetting('network'),
    hasAccess: access.data ?? true,
    unfinishedJobs: useStore(jobs.state, (state) => state.unfinishedJobs),
  });
}

/** Turning it on rejects with `permission_denied` without access to the library. */
export function useSetAutoUpload(): UseMutationResult<void, Error, AutoUploadChange> {
  const { autoUpload } = useAccountServices();
  return useMutation({ mutationFn: (change) => autoUpload.setEnabled(change) });
}
