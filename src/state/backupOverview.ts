import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { BackupOverview } from '@/lib/jobs/backupStatus';
import { CATEGORIES, isMediaCategory, type Category } from '@/lib/jobs/categories';
import { getBackupOverview } from '@/services/backup/backupOverview';
import { refreshUsage } from '@/services/devices/accountUsage';
import { widenAccess } from '@/services/jobs/categoryAccess';

import { useAccountServices } from './services';

export function useBackupOverview(): UseQueryResult<BackupOverview> {
  const { context } = useAccountServices();
  return useQuery({
    queryKey: ['localItems', 'overview'],
    meta: { topics: ['items'] },
    queryFn: () => getBackupOverview(context),
  });
}

export function useRefreshBackupOverview(): UseMutationResult<void, Error, void> {
  const { context, feed, jobs, autoUpload } = useAccountServices();
  return useMutation({
    async mutationFn() {
      await jobs.scan(CATEGORIES);
      await Promise.all([
        autoUpload.checkLibrary(),
        jobs.retryWaitingJobs(),
        feed.pull(),
        refreshUsage(context),
      ]);
    },
    onSettled: () => context.changes.notify('localItems'),
  });
}

/** Shows the permission prompt, the picker of a limited permission, or the system settings. */
export function useResolveAccess(): UseMutationResult<void, Error, Category> {
  const { context, jobs, autoUpload } = useAccountServices();
  return useMutation({
    async mutationFn(category) {
      await widenAccess(context, category);
      await (isMediaCategory(category) ? autoUpload.checkLibrary() : jobs.scan([category]));
    },
    onSettled: () => context.changes.notify('localItems'),
  });
}
