import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Row, Sheet, SheetHeader } from '@/components';
import type { Item } from '@/database/schema/items';
import { formatBytes, formatDuration } from '@/lib/format';
import { formatTakenAt } from '@/screens/gallery/describeTile';
import { useCurrentTimeMs } from '@/state/currentTime';

import { ExportOriginalButton } from './ExportOriginalButton';

interface DetailsSheetProps {
  item: Item;
  deviceName: string | undefined;
  isVisible: boolean;
  onClose: () => void;
}

export function DetailsSheet({ item, deviceName, isVisible, onClose }: DetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const { width, height, durationMs, pairedItemId } = item.metadata;
  const details = [
    { title: t('gallery.viewer.size'), value: formatBytes(item.sizeBytes) },
    {
      title: t('gallery.viewer.dimensions'),
      value: width && height && t('gallery.viewer.dimensionsValue', { width, height }),
    },
    { title: t('gallery.viewer.duration'), value: durationMs && formatDuration(durationMs) },
    { title: t('gallery.viewer.livePhoto'), value: pairedItemId && t('gallery.viewer.livePhotoValue') },
    { title: t('gallery.viewer.device'), value: deviceName },
  ];
  return (
    <Sheet isVisible={isVisible} onClose={onClose} label={t('gallery.viewer.details')}>
      <SheetHeader title={item.name} subtitle={formatTakenAt(item, nowMs)} onClose={onClose} />
      <Group footer={t('gallery.viewer.encrypted')}>
        {details.flatMap(({ title, value }) =>
          value ? <Row key={title} title={title} value={value} /> : [],
        )}
      </Group>
      <ExportOriginalButton item={item} />
    </Sheet>
  );
}
