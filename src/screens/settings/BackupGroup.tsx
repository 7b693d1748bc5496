import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Row, Sheet, SheetHeader } from '@/components';
import { VerifyBackupRow } from '@/screens/verify/VerifyBackupRow';
import { useSetting } from '@/state/settings';

import { AutoUploadSwitch, IncludeExistingQuestion, NetworkChoice } from './autoUploadControls';

export function BackupGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const network = useSetting('network');
  const [openSheet, setOpenSheet] = useState<'question' | 'network' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Group title={t('settings.sections.backup')}>
      <AutoUploadSwitch onRequestEnable={() => setOpenSheet('question')} />
      <Row
        icon="wifi-outline"
        title={t('settings.network.title')}
        value={t(`settings.network.${network}`)}
        hasChevron
        onPress={() => setOpenSheet('network')}
      />
      <Row
        icon="pulse-outline"
        title={t('home.activity')}
        hasChevron
        onPress={() => navigation.navigate('Activity')}
      />
      <VerifyBackupRow />
      <Sheet isVisible={openSheet === 'question'} onClose={closeSheet} label={t('settings.autoUpload.title')}>
        <IncludeExistingQuestion onClose={closeSheet} />
      </Sheet>
      <Sheet isVisible={openSheet === 'network'} onClose={closeSheet} label={t('settings.network.title')}>
        <SheetHeader title={t('settings.network.title')} onClose={closeSheet} />
        <NetworkChoice onChosen={closeSheet} />
      </Sheet>
    </Group>
  );
}
