import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Confirmation, Group, Notice, RadioRow, SwitchRow, showErrorToast } from '@/components';
import { hasErrorCode } from '@/lib/errors/appError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { useSetAutoUpload } from '@/state/autoUpload';
import { useOpenSystemSettings, useSetting, useUpdateSettings } from '@/state/settings';

const NETWORK_OPTIONS = [
  { value: 'wifi', icon: 'wifi-outline' },
  { value: 'any', icon: 'cellular-outline' },
] as const;

/** Turning it off takes effect at once. Turning it on only calls `onRequestEnable`, which asks the question. */
export function AutoUploadSwitch({ onRequestEnable }: { onRequestEnable: () => void }): ReactElement {
  const { t } = useTranslation();
  const setAutoUpload = useSetAutoUpload();
  return (
    <SwitchRow
      icon="cloud-upload-outline"
      title={t('settings.autoUpload.title')}
      isOn={useSetting('autoUpload')}
      onChange={(isOn) =>
        isOn ? onRequestEnable() : setAutoUpload.mutate({ isEnabled: false }, { onError: showErrorToast })
      }
    />
  );
}

/** A sheet's content. Either answer turns auto-upload on. */
export function IncludeExistingQuestion({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate: setAutoUpload, isPending, error } = useSetAutoUpload();
  const openSystemSettings = useOpenSystemSettings();
  const settingsAction = {
    label: t('settings.autoUpload.openSettings'),
    onPress: () => openSystemSettings.mutate(undefined, { onError: showErrorToast }),
  };

  function enableAutoUpload(includesExisting: boolean): void {
    setAutoUpload({ isEnabled: true, includesExisting }, { onSuccess: onClose });
  }

  return (
    <Confirmation
      icon="images-outline"
      title={t('settings.autoUpload.questionTitle')}
      message={t('settings.autoUpload.questionMessage')}
      confirmLabel={t('settings.autoUpload.includeExisting')}
      onConfirm={() => enableAutoUpload(true)}
      alternative={{ label: t('settings.autoUpload.onlyNew'), onPress: () => enableAutoUpload(false) }}
      onClose={onClose}
      isLoading={isPending}
    >
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={hasErrorCode(error, 'permission_denied') ? settingsAction : undefined}
        />
      )}
    </Confirmation>
  );
}

export function NetworkChoice({ title, onChosen }: { title?: string; onChosen?: () => void }): ReactElement {
  const { t } = useTranslation();
  const network = useSetting('network');
  const updateSettings = useUpdateSettings();
  return (
    <View role="radiogroup" aria-label={t('settings.network.title')}>
      <Group title={title} footer={t('settings.network.footer')}>
        {NETWORK_OPTIONS.map(({ value, icon }) => (
          <RadioRow
            key={value}
            icon={icon}
            title={t(`settings.network.${value}`)}
            isSelected={value === network}
            onPress={() =>
              updateSettings.mutate({ network: value }, { onSuccess: onChosen, onError: showErrorToast })
            }
          />
        ))}
      </Group>
    </View>
  );
}
