import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, showErrorToast } from '@/components';
import { AppError } from '@/lib/errors/appError';
import { createSelection } from '@/lib/jobs/selection';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { useFeedState, usePullFeed } from '@/state/items';

import { GridSkeleton } from './GridSkeleton';

/** An empty index means "no photos" only once the account has been read. */
export function EmptyGallery(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLoaded, isPulling, errorCode } = useFeedState();
  const pullFeed = usePullFeed();
  const { start, cellularSheet } = useJobStarter(() => navigation.navigate('Tabs', { screen: 'Home' }));

  if (!hasLoaded && errorCode && !isPulling) {
    const error = new AppError(errorCode, 'The first read of the feed failed');
    return (
      <ErrorState error={error} onRetry={() => pullFeed.mutate(undefined, { onError: showErrorToast })} />
    );
  }
  if (!hasLoaded) return <GridSkeleton />;
  return (
    <>
      <EmptyState
        icon="images-outline"
        title={t('gallery.emptyTitle')}
        message={t('gallery.emptyMessage')}
        action={{
          label: t('gallery.backUpNow'),
          onPress: () => start({ type: 'backup', selection: createSelection(['photo', 'video']) }),
        }}
      />
      {cellularSheet}
    </>
  );
}
