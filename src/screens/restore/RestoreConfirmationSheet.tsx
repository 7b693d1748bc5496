import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, Notice, showErrorToast } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { formatBytes } from '@/lib/format';
import type { Selection } from '@/lib/jobs/selection';
import type { SelectionSummary } from '@/lib/jobs/selectionTypes';
import { useBackupOverview, useResolveAccess } from '@/state/backupOverview';
import { useRestoreSpaceCheck } from '@/state/restore';

interface RestoreConfirmationSheetProps {
  isVisible: boolean;
  sourceDeviceId: string | null;
  selection: Selection;
  summary: SelectionSummary;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreConfirmationSheet({
  sourceDeviceId,
  selection,
  summary,
  ...sheetProps
}: RestoreConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: space, error, isPending } = useRestoreSpaceCheck(sourceDeviceId, selection);
  const resolveAccess = useResolveAccess();
  const contactTile = useBackupOverview().data?.tiles.find((tile) => tile.category === 'contact');
  const mayDuplicateContacts =
    contactTile?.permission === 'limited' && summary.categories.contact.selectedCount > 0;
  const sizes = {
    required: formatBytes(space?.requiredBytes ?? 0),
    free: formatBytes(space?.freeBytes ?? 0),
  };
  const isSpaceMissing = space?.hasEnoughSpace === false;
  const lines: string[] = [t('restore.confirmation.message')];
  if (space?.hasEnoughSpace && space.requiredBytes > 0) lines.push(t('restore.confirmation.space', sizes));
  return (
    <ConfirmationSheet
      {...sheetProps}
      icon="cloud-download-outline"
      title={t('restore.confirmation.title', { count: summary.selectedCount })}
      message={lines.join('\n')}
      confirmLabel={t('restore.confirmation.confirm')}
      isLoading={isPending}
      isConfirmDisabled={isSpaceMissing}
    >
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {mayDuplicateContacts && (
        <Notice
          message={t('restore.confirmation.limitedContacts')}
          action={{
            label: t('home.limitedAccess.widen.contact'),
            onPress: () => resolveAccess.mutate('contact', { onError: showErrorToast }),
          }}
        />
      )}
      {isSpaceMissing && (
        <Notice
          tone="danger"
          title={t('restore.confirmation.notEnoughSpace')}
          message={t('restore.confirmation.notEnoughSpaceDetail', sizes)}
        />
      )}
    </ConfirmationSheet>
  );
}
