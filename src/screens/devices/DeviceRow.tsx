import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, Row, TextButton, type RowPosition } from '@/components';
import type { Device } from '@/lib/api/generated';
import { formatShortDate, formatTime } from '@/lib/format';

const ACTIVE_DURATION_MS = 5 * 60_000;
const PLATFORM_ICONS = { ios: 'logo-apple', android: 'logo-android' } as const;

interface DeviceRowProps {
  device: Device;
  isThisDevice: boolean;
  nowMs: number;
  position: RowPosition;
  onUnlink: (device: Device) => void;
}

function describeActivity(t: TFunction, { device, isThisDevice, nowMs }: DeviceRowProps): string {
  const platform = t(`devices.platforms.${device.platform}`);
  const lastSeenMs = Date.parse(device.lastSeenAt);
  const isRecent = device.status === 'active' && nowMs - lastSeenMs < ACTIVE_DURATION_MS;
  if (isThisDevice || isRecent) return t('devices.activeNow', { platform });
  const dayCount = differenceInCalendarDays(nowMs, lastSeenMs);
  if (dayCount === 0) return t('devices.lastSeenToday', { platform, time: formatTime(lastSeenMs) });
  if (dayCount === 1) return t('devices.lastSeenYesterday', { platform });
  return t('devices.lastSeen', { platform, date: formatShortDate(lastSeenMs, nowMs) });
}

export function DeviceRow(props: DeviceRowProps): ReactElement {
  const { device, isThisDevice, position, onUnlink } = props;
  const { t } = useTranslation();
  const canUnlink = !isThisDevice && device.status === 'active';
  return (
    <Row
      testID="device-row"
      position={position}
      leading={<IconTile icon={PLATFORM_ICONS[device.platform]} tone={isThisDevice ? 'accent' : 'neutral'} />}
      title={device.name}
      subtitle={describeActivity(t, props)}
      trailing={isThisDevice && <Badge label={t('devices.thisDevice')} tone="success" />}
      action={
        canUnlink && (
          <TextButton
            label={t('devices.unlink.action')}
            accessibilityLabel={t('devices.unlink.label', { name: device.name })}
            onPress={() => onUnlink(device)}
            isDestructive
          />
        )
      }
    />
  );
}
