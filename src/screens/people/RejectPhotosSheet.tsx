import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, showErrorToast, showToast } from '@/components';
import { usePersonEdits } from '@/state/people';

interface RejectPhotosSheetProps {
  personId: string;
  /** Null hides the sheet. */
  itemIds: string[] | null;
  onClose: () => void;
  onDone?: () => void;
}

/** Confirms "Not this person". */
export function RejectPhotosSheet({
  personId,
  itemIds,
  onClose,
  onDone,
}: RejectPhotosSheetProps): ReactElement {
  const { t } = useTranslation();
  const { rejectPhotos } = usePersonEdits();
  const count = itemIds?.length ?? 0;

  async function confirmRejection(): Promise<void> {
    onClose();
    await rejectPhotos(personId, itemIds ?? []);
    onDone?.();
    showToast(t('people.reject.done', { count }));
  }

  return (
    <ConfirmationSheet
      isVisible={itemIds !== null}
      onClose={onClose}
      icon="person-remove-outline"
      title={t('people.reject.title', { count })}
      message={t('people.reject.message')}
      confirmLabel={t('people.reject.confirm')}
      onConfirm={() => void confirmRejection().catch(showErrorToast)}
    />
  );
}
