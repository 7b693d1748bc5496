import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Sheet, SheetHeader } from '@/components';

import { AutoUploadSwitch, IncludeExistingQuestion, NetworkChoice } from './autoUploadControls';

function AutoUploadOptions({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  if (isAsking) return <IncludeExistingQuestion onClose={() => setIsAsking(false)} />;
  return (
    <>
      <SheetHeader title={t('settings.autoUpload.title')} onClose={onClose} />
      <Group footer={t('settings.autoUpload.footer')}>
        <AutoUploadSwitch onRequestEnable={() => setIsAsking(true)} />
      </Group>
      <NetworkChoice title={t('settings.network.title')} />
    </>
  );
}

/** The switch and the network choice in one sheet, for use outside Settings. */
export function AutoUploadSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} label={t('settings.autoUpload.title')}>
      <AutoUploadOptions onClose={onClose} />
    </Sheet>
  );
}
