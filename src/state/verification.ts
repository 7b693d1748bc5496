import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LastVerification } from '@/lib/jobs/verificationTypes';
import { getLastVerification } from '@/services/verify/lastVerification';

import { useAccountServices } from './services';

export function useLastVerification(): UseQueryResult<LastVerification | null> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['jobs', 'lastVerification'],
    meta: { topics: ['items', 'localItems'] },
    queryFn: () => getLastVerification(database),
  });
}
