import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, EmptyState, ErrorState, ScrollScreen, SkeletonRows, Text } from '@/components';
import type { Item } from '@/database/schema/items';
import { formatRelativeTime } from '@/lib/format';
import { createSelection, NO_ITEMS } from '@/lib/jobs/selection';
import type { RecordKind } from '@/lib/records/recordSummary';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { CATEGORY_ICONS } from '@/screens/shared/categoryIcons';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import type { StoredRecord } from '@/services/records/browseRecords';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useDevices } from '@/state/devices';

import { ExportButton } from './ExportButton';

function Origin({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const device = useDevices().data?.find(({ id }) => id === item.deviceId)?.name;
  const time = formatRelativeTime(item.updatedAtMs, useCurrentTimeMs());
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {device === undefined
        ? t('records.originWithoutDevice', { time })
        : t('records.origin', { device, time })}
    </Text>
  );
}

function RestoreButton({ kind, item }: { kind: RecordKind; item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { start, isStarting, cellularSheet } = useJobStarter((jobId) =>
    navigation.dispatch(StackActions.push('JobDetails', { jobId })),
  );
  const selection = { ...createSelection([]), [kind]: { ...NO_ITEMS, includedIds: [item.id] } };
  return (
    <>
      <Button
        label={t('records.restore')}
        isLoading={isStarting}
        onPress={() => start({ type: 'restore', sourceDeviceId: item.deviceId, selection })}
      />
      {cellularSheet}
    </>
  );
}

interface RecordDetailScreenProps<Content> {
  kind: RecordKind;
  query: UseQueryResult<StoredRecord<Content> | null>;
  renderContent: (content: Content) => ReactNode;
}

/** The header, actions and states that the details of a contact and an event share. */
export function RecordDetailScreen<Content>({
  kind,
  query,
  renderContent,
}: RecordDetailScreenProps<Content>): ReactElement {
  const { t } = useTranslation();
  const { data: record, error, refetch } = query;
  const header = (
    <>
      <BackHeader>{record && <ExportButton kind={kind} item={record.item} />}</BackHeader>
      <OfflineBanner />
    </>
  );
  return (
    <ScrollScreen header={header} footer={record && <RestoreButton kind={kind} item={record.item} />}>
      {record && renderContent(record.content)}
      {record && <Origin item={record.item} />}
      {record === null && (
        <EmptyState icon={CATEGORY_ICONS[kind]} tone="neutral" title={t('records.removed')} />
      )}
      {record === undefined &&
        (error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonRows />)}
    </ScrollScreen>
  );
}
