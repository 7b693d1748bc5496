import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showErrorToast } from '@/components';
import type { Item } from '@/database/schema/items';
import { formatBytes, formatPercent } from '@/lib/format';
import { useExportOriginal } from '@/state/originals';

export function ExportOriginalButton({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { start, isPending, bytesDone } = useExportOriginal(item);
  const progress = {
    percent: formatPercent(bytesDone / Math.max(1, item.sizeBytes)),
    size: formatBytes(item.sizeBytes),
  };
  return (
    <Button
      label={isPending ? t('gallery.viewer.downloading', progress) : t('gallery.viewer.exportOriginal')}
      icon="share-outline"
      variant="secondary"
      isDisabled={isPending}
      onPress={() => void start().catch(showErrorToast)}
    />
  );
}
