import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  ErrorState,
  Group,
  Row,
  ScrollScreen,
  showErrorToast,
  showToast,
  SkeletonRows,
  TextButton,
} from '@/components';
import { formatBytes } from '@/lib/format';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import {
  useClearLocalCache,
  useLocalCacheBytes,
  useStorageUsage,
  useStorageUsageRequest,
} from '@/state/storage';

import { RecentlyDeletedRow } from './RecentlyDeletedRow';
import { StorageUsageSummary } from './StorageUsageSummary';
import { useRefetchOnFocus } from './useRefetchOnFocus';

function LocalCacheGroup(): ReactElement {
  const { t } = useTranslation();
  const { data: cacheBytes } = useLocalCacheBytes();
  const clearLocalCache = useClearLocalCache();

  function handleClear(): void {
    clearLocalCache.mutate(undefined, {
      onSuccess: () => showToast(t('settings.storage.cacheCleared')),
      onError: showErrorToast,
    });
  }

  return (
    <Group title={t('settings.storage.deviceSection')} footer={t('settings.storage.cacheFooter')}>
      <Row
        icon="albums-outline"
        title={t('settings.storage.cache')}
        subtitle={cacheBytes === undefined ? t('common.loading') : formatBytes(cacheBytes)}
        action={
          <TextButton
            label={t('settings.storage.clearCache')}
            onPress={handleClear}
            isDisabled={cacheBytes === 0 || clearLocalCache.isPending}
          />
        }
      />
    </Group>
  );
}

export function StorageScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: usage } = useStorageUsage();
  const request = useStorageUsageRequest();
  useRefetchOnFocus(request);

  return (
    <ScrollScreen
      header={
        <>
          <BackHeader title={t('settings.storage.title')} />
          <OfflineBanner />
        </>
      }
      onRefresh={() => request.refetch({ throwOnError: true })}
    >
      {usage && <StorageUsageSummary usage={usage} />}
      {!usage &&
        (request.isError ? (
          <ErrorState error={request.error} onRetry={() => void request.refetch()} />
        ) : (
          <SkeletonRows />
        ))}
      <Group footer={t('settings.storage.accountFooter')}>
        <RecentlyDeletedRow />
      </Group>
      <LocalCacheGroup />
    </ScrollScreen>
  );
}
