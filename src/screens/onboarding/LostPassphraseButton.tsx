import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, Notice, TextButton } from '@/components';

export function LostPassphraseButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <TextButton label={t('onboarding.lostPassphrase.action')} onPress={() => setIsSheetVisible(true)} />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        icon="key-outline"
        title={t('onboarding.lostPassphrase.title')}
        message={t('onboarding.lostPassphrase.message')}
        confirmLabel={t('onboarding.lostPassphrase.confirm')}
        onConfirm={closeSheet}
        cancelLabel={null}
      >
        <Notice tone="neutral" message={t('onboarding.lostPassphrase.linkedDeviceHint')} />
      </ConfirmationSheet>
    </>
  );
}
