import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptSheet, showToast } from '@/components';
import { passwordSchema } from '@/lib/account/formSchemas';
import type { Device } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/format';
import { PASSWORD_INPUT_PROPS } from '@/screens/onboarding/secretFields';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useUnlinkDevice } from '@/state/devices';

/** Visible while `device` is not null. */
export function UnlinkSheet({
  device,
  onClose,
}: {
  device: Device | null;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const unlinkDevice = useUnlinkDevice();

  async function handleSubmit(password: string): Promise<void> {
    if (device === null) return;
    await unlinkDevice.mutateAsync({ deviceId: device.id, password });
    showToast(t('devices.unlink.done', { name: device.name }));
  }

  return (
    <PromptSheet
      isVisible={device !== null}
      onClose={onClose}
      icon="unlink-outline"
      title={t('devices.unlink.title', { name: device?.name ?? '' })}
      message={
        device
          ? t('devices.unlink.message', { date: formatShortDate(Date.parse(device.linkedAt), nowMs) })
          : ''
      }
      field={{ ...PASSWORD_INPUT_PROPS, label: t('onboarding.fields.accountPassword') }}
      schema={passwordSchema}
      confirmLabel={t('devices.unlink.action')}
      onSubmit={handleSubmit}
      isDestructive
    />
  );
}
