import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, showErrorToast, type IconName } from '@/components';
import type { AutoUploadStatus } from '@/lib/jobs/autoUploadStatus';
import { AutoUploadSheet } from '@/screens/settings/AutoUploadSheet';
import { useAutoUploadStatus } from '@/state/autoUpload';
import { useResolveAccess } from '@/state/backupOverview';
import type { ColorName } from '@/theme';

const STATUS_ICONS: Record<AutoUploadStatus, { icon: IconName; iconColor: ColorName }> = {
  off: { icon: 'pause-circle-outline', iconColor: 'textSecondary' },
  accessNeeded: { icon: 'alert-circle', iconColor: 'danger' },
  uploading: { icon: 'arrow-up-circle', iconColor: 'success' },
  paused: { icon: 'pause-circle', iconColor: 'accentText' },
  waitingForWifi: { icon: 'time', iconColor: 'accentText' },
  waitingForNetwork: { icon: 'cloud-offline', iconColor: 'accentText' },
  storageFull: { icon: 'alert-circle', iconColor: 'danger' },
  onWifi: { icon: 'wifi', iconColor: 'success' },
  onAnyNetwork: { icon: 'checkmark-circle', iconColor: 'success' },
};

export function AutoUploadChip(): ReactElement {
  const { t } = useTranslation();
  const status = useAutoUploadStatus();
  const resolveAccess = useResolveAccess();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handlePress(): void {
    if (status === 'accessNeeded') resolveAccess.mutate('photo', { onError: showErrorToast });
    else setIsSheetVisible(true);
  }

  return (
    <>
      <Chip {...STATUS_ICONS[status]} label={t(`home.autoUpload.${status}`)} onPress={handlePress} />
      <AutoUploadSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
