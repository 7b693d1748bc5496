import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Group, IconTile, RadioRow } from '@/components';
import { formatShortDate, joinDetails } from '@/lib/format';
import type { RestoreSource } from '@/lib/jobs/restoreTypes';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useDevicesRequest } from '@/state/devices';

interface SourceGroupProps {
  sources: RestoreSource[];
  /** Null means all devices. */
  sourceDeviceId: string | null;
  onChange: (sourceDeviceId: string | null) => void;
}

export function SourceGroup({ sources, sourceDeviceId, onChange }: SourceGroupProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  // Names and link states come from the device list.
  useDevicesRequest();
  return (
    <View role="radiogroup" aria-label={t('restore.from')}>
      <Group title={t('restore.from')}>
        {sources.map(({ deviceId, name, isThisDevice, isUnlinked, itemCount, lastBackupAtMs }) => (
          <RadioRow
            key={deviceId}
            leading={
              <IconTile
                icon="phone-portrait-outline"
                tone={deviceId === sourceDeviceId ? 'accent' : 'neutral'}
              />
            }
            title={name ?? t('restore.unnamedDevice')}
            subtitle={joinDetails(
              isThisDevice && t('restore.thisDevice'),
              isUnlinked && t('restore.unlinked'),
              !isThisDevice && !isUnlinked && t('common.itemCount', { count: itemCount }),
              lastBackupAtMs !== null &&
                t('restore.lastBackup', { date: formatShortDate(lastBackupAtMs, nowMs) }),
            )}
            isSelected={deviceId === sourceDeviceId}
            onPress={() => onChange(deviceId)}
          />
        ))}
        {sources.length > 1 && (
          <RadioRow
            leading={<IconTile icon="layers-outline" tone={sourceDeviceId === null ? 'accent' : 'neutral'} />}
            title={t('restore.allDevices')}
            subtitle={t('restore.allDevicesDetail')}
            isSelected={sourceDeviceId === null}
            onPress={() => onChange(null)}
          />
        )}
      </Group>
    </View>
  );
}
