import type { ReactElement, ReactNode } from 'react';

import { ErrorState, showErrorToast } from '@/components';
import { AppError } from '@/lib/errors/appError';
import { useFeedState, usePullFeed } from '@/state/items';

interface FeedBoundaryProps {
  skeleton: ReactElement;
  children: ReactNode;
}

/** Holds back an empty state, because an empty index means an empty account only once the feed has been read. */
export function FeedBoundary({ skeleton, children }: FeedBoundaryProps): ReactNode {
  const { hasLoaded, isPulling, errorCode } = useFeedState();
  const pullFeed = usePullFeed();
  if (hasLoaded) return children;
  if (!errorCode || isPulling) return skeleton;
  const error = new AppError(errorCode, 'The first read of the feed failed');
  return <ErrorState error={error} onRetry={() => pullFeed.mutate(undefined, { onError: showErrorToast })} />;
}
