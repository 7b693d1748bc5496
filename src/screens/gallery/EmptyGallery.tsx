import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { createSelection } from '@/lib/jobs/selection';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { FeedBoundary } from '@/screens/shared/FeedBoundary';

import { GridSkeleton } from './GridSkeleton';

export function EmptyGallery(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { start, cellularSheet } = useJobStarter(() => navigation.navigate('Tabs', { screen: 'Home' }));

  return (
    <FeedBoundary skeleton={<GridSkeleton />}>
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
    </FeedBoundary>
  );
}
