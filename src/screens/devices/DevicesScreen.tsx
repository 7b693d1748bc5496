import { orderBy, partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackHeader,
  ErrorState,
  getRowPosition,
  Notice,
  PullToRefresh,
  Screen,
  SectionFooter,
  SectionTitle,
  SkeletonRows,
  useBottomClearance,
  type RowPosition,
} from '@/components';
import type { Device } from '@/lib/api/generated';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { RecyclingList } from '@/screens/shared/RecyclingList';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useDevices, useDevicesRequest, useThisDeviceId } from '@/state/devices';
import { useIsOffline } from '@/state/network';
import { spacing } from '@/theme';

import { DeviceRow } from './DeviceRow';
import { UnlinkSheet } from './UnlinkSheet';

interface Entry {
  device: Device;
  position: RowPosition;
}

/** Linked devices come first, led by this one. Within a group the most recently seen comes first. */
function arrangeDevices(devices: Device[], thisDeviceId: string): Entry[] {
  const sorted = orderBy(devices, [(device) => device.id === thisDeviceId, 'lastSeenAt'], ['desc', 'desc']);
  return partition(sorted, (device) => device.status === 'active').flatMap((group) =>
    group.map((device, index) => ({ device, position: getRowPosition(index, group.length) })),
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const bottomClearance = useBottomClearance();
  const isOffline = useIsOffline();
  const thisDeviceId = useThisDeviceId();
  const entries = arrangeDevices(useDevices().data ?? [], thisDeviceId);
  const request = useDevicesRequest();
  const [deviceToUnlink, setDeviceToUnlink] = useState<Device | null>(null);
  const isOutdated = request.isError && !isOffline && entries.length > 0;

  function renderEntry({ item: { device, position } }: { item: Entry }): ReactElement {
    const isLinked = device.status === 'active';
    return (
      <View>
        {!isLinked && (position === 'first' || position === 'only') && (
          <View style={styles.sectionTitle}>
            <SectionTitle title={t('devices.unlinkedTitle')} />
          </View>
        )}
        <DeviceRow
          device={device}
          isThisDevice={device.id === thisDeviceId}
          nowMs={nowMs}
          position={position}
          onUnlink={setDeviceToUnlink}
        />
        {(position === 'last' || position === 'only') && (
          <SectionFooter text={t(isLinked ? 'devices.footer' : 'devices.unlinkedFooter')} />
        )}
      </View>
    );
  }

  return (
    <Screen header={<BackHeader title={t('devices.title')} />}>
      <OfflineBanner />
      {isOutdated && (
        <View style={styles.notice}>
          <Notice tone="neutral" title={t('devices.outdated')} message={getErrorMessage(request.error)} />
        </View>
      )}
      <RecyclingList
        data={entries}
        keyExtractor={(entry) => entry.device.id}
        renderItem={renderEntry}
        ListEmptyComponent={
          request.isError ? (
            <ErrorState error={request.error} onRetry={() => void request.refetch()} />
          ) : (
            <SkeletonRows rowCount={2} />
          )
        }
        refreshControl={<PullToRefresh onRefresh={request.refetch} />}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomClearance }}
      />
      <UnlinkSheet device={deviceToUnlink} onClose={() => setDeviceToUnlink(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: spacing.lg },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
