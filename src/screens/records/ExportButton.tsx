import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, showErrorToast, showToast } from '@/components';
import type { Item } from '@/database/schema/items';
import type { RecordKind } from '@/lib/records/recordSummary';
import { useExportRecords } from '@/state/records';

/** Exports `item`, or else every record of `kind`. */
export function ExportButton({ kind, item }: { kind: RecordKind; item?: Item }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useExportRecords(kind);

  function handlePress(): void {
    if (!item) showToast(t('records.exporting'));
    if (isPending) return;
    mutate(item, {
      onSuccess({ omittedCount }) {
        if (omittedCount > 0)
          showToast(t('records.exportOmitted', { count: omittedCount }), { isError: true });
      },
      onError: showErrorToast,
    });
  }

  const label = t(`records.lists.${kind}.${item ? 'exportOne' : 'exportAll'}`);
  return <IconButton icon="share-outline" label={label} onPress={handlePress} />;
}
