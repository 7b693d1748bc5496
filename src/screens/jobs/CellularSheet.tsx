import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components';
import { useCellularConfirmation } from '@/state/jobs';

interface CellularSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called once cellular data is allowed until the app closes. */
  onConfirm: () => void;
  /** Adds the choice to wait for Wi-Fi. */
  onWait?: () => void;
}

export function CellularSheet({ isVisible, onClose, onConfirm, onWait }: CellularSheetProps): ReactElement {
  const { t } = useTranslation();
  const cellularConfirmation = useCellularConfirmation();
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      icon="cellular"
      title={t('jobs.cellular.title')}
      message={t('jobs.cellular.message')}
      confirmLabel={t('jobs.cellular.confirm')}
      onConfirm={() => {
        cellularConfirmation.confirm();
        onConfirm();
      }}
      alternative={onWait && { label: t('jobs.cellular.wait'), onPress: onWait }}
    />
  );
}
