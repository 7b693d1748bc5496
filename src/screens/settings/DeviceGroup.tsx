import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet, Group, PromptSheet, Row, showErrorToast } from '@/components';
import { deviceNameSchema } from '@/lib/account/formSchemas';
import { formatServerUrl } from '@/lib/api/serverUrl';
import { ServerSheet } from '@/screens/onboarding/ServerSheet';
import { useDevices, useRenameThisDevice, useThisDeviceId } from '@/state/devices';
import { useSetting, useUpdateSettings } from '@/state/settings';

const APPEARANCE_OPTIONS = [
  { value: 'system', icon: 'contrast-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function DeviceGroup(): ReactElement {
  const { t } = useTranslation();
  const deviceId = useThisDeviceId();
  const deviceName = useDevices().data?.find((device) => device.id === deviceId)?.name;
  const appearance = useSetting('appearance');
  const serverUrl = useSetting('serverUrl');
  const renameThisDevice = useRenameThisDevice();
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<'name' | 'appearance' | 'server' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Group title={t('settings.sections.device')}>
      <Row
        icon="create-outline"
        title={t('devices.name.title')}
        value={deviceName}
        hasChevron
        onPress={() => setOpenSheet('name')}
      />
      <Row
        icon="contrast-outline"
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${appearance}`)}
        hasChevron
        onPress={() => setOpenSheet('appearance')}
      />
      <Row
        icon="server-outline"
        title={t('settings.rows.server')}
        value={formatServerUrl(serverUrl ?? '')}
        hasChevron
        onPress={() => setOpenSheet('server')}
      />
      <PromptSheet
        isVisible={openSheet === 'name'}
        onClose={closeSheet}
        title={t('devices.name.title')}
        message={t('devices.name.message')}
        field={{ label: t('devices.name.field'), selectTextOnFocus: true }}
        initialValue={deviceName}
        schema={deviceNameSchema}
        confirmLabel={t('common.save')}
        onSubmit={renameThisDevice.mutateAsync}
      />
      <ChoiceSheet
        isVisible={openSheet === 'appearance'}
        onClose={closeSheet}
        title={t('settings.appearance.title')}
        options={APPEARANCE_OPTIONS.map((option) => ({
          ...option,
          label: t(`settings.appearance.${option.value}`),
        }))}
        value={appearance}
        onChange={(value) => updateSettings.mutate({ appearance: value }, { onError: showErrorToast })}
      />
      <ServerSheet
        isVisible={openSheet === 'server'}
        onClose={closeSheet}
        title={t('settings.server.title')}
        message={t('settings.server.message')}
      />
    </Group>
  );
}
