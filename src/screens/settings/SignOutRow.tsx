import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation, Notice, Row, Sheet } from '@/components';
import { useCurrentJob } from '@/state/jobs';
import { usePendingFileCount, useSignOut } from '@/state/session';

function SignOutQuestion({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { data: pendingFileCount = 0, isPending: isCounting } = usePendingFileCount();
  const jobType = useCurrentJob()?.type;
  const hasUnfinishedBackup = jobType === 'backup' || jobType === 'autoUpload';
  const hasWarning = pendingFileCount > 0 || hasUnfinishedBackup;

  return (
    <Confirmation
      icon="log-out-outline"
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t(hasWarning ? 'settings.signOut.confirmAnyway' : 'settings.signOut.action')}
      onConfirm={signOut.mutate}
      onClose={onClose}
      isLoading={signOut.isPending}
      isConfirmDisabled={isCounting}
      isDestructive
    >
      {pendingFileCount > 0 && (
        <Notice tone="danger" message={t('settings.signOut.pendingFiles', { count: pendingFileCount })} />
      )}
      {hasUnfinishedBackup && <Notice message={t('settings.signOut.unfinishedBackup')} />}
    </Confirmation>
  );
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <Row
        icon="log-out-outline"
        title={t('settings.signOut.action')}
        isDestructive
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} onClose={closeSheet} label={t('settings.signOut.title')}>
        <SignOutQuestion onClose={closeSheet} />
      </Sheet>
    </>
  );
}
