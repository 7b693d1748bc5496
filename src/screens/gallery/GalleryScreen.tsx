import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  ErrorState,
  IconButton,
  LargeTitleHeader,
  Screen,
  SelectionBar,
  TextButton,
} from '@/components';
import type { ColumnCount, TileScope } from '@/lib/gallery/tileScope';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useGalleryDevices, useMonths } from '@/state/gallery';

import { EmptyGallery } from './EmptyGallery';
import { GalleryOptions } from './GalleryOptions';
import { GridSkeleton } from './GridSkeleton';
import { TileGrid } from './TileGrid';
import { useTileSelection } from './tileSelection';
import { useTileActions } from './useTileActions';

export function GalleryScreen(): ReactElement {
  const { t } = useTranslation();
  const devices = useGalleryDevices();
  const [chosenDeviceId, setChosenDeviceId] = useState<string | null>(null);
  const [columnCount, setColumnCount] = useState<ColumnCount>(4);
  const hasDeviceFilter = devices.length > 1;
  // The filter ends by itself when the chosen device's last photo is deleted.
  const deviceId = hasDeviceFilter && devices.some(({ id }) => id === chosenDeviceId) ? chosenDeviceId : null;
  const scope = useMemo<TileScope>(
    () => (deviceId ? { type: 'device', deviceId } : { type: 'all' }),
    [deviceId],
  );
  const months = useMonths(scope);
  const selection = useTileSelection();
  const { actions, sheets } = useTileActions(
    scope,
    [...(selection.tilesById?.values() ?? [])],
    selection.end,
  );

  function renderContent(): ReactElement {
    if (months.isError) return <ErrorState error={months.error} onRetry={() => void months.refetch()} />;
    if (!months.data) return <GridSkeleton />;
    if (months.data.length === 0) return <EmptyGallery />;
    return (
      <TileGrid
        key={deviceId}
        scope={scope}
        months={months.data}
        columnCount={columnCount}
        onColumnCountChange={setColumnCount}
        selection={selection}
      />
    );
  }

  const header = (
    <>
      {selection.tilesById ? (
        <LargeTitleHeader title={t('gallery.selectedCount', { count: selection.tilesById.size })} isWrapping>
          <TextButton label={t('common.done')} isLarge onPress={selection.end} />
        </LargeTitleHeader>
      ) : (
        <LargeTitleHeader title={t('gallery.title')}>
          {Boolean(months.data?.length) && (
            <IconButton
              icon="checkmark-circle-outline"
              label={t('gallery.select')}
              onPress={selection.begin}
            />
          )}
          <GalleryOptions columnCount={columnCount} onColumnCountChange={setColumnCount} />
        </LargeTitleHeader>
      )}
      <OfflineBanner />
      {hasDeviceFilter && (
        <ChipGroup
          label={t('gallery.deviceFilter')}
          options={[
            { value: null, label: t('gallery.allDevices') },
            ...devices.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={deviceId}
          onChange={setChosenDeviceId}
          isScrollable
        />
      )}
    </>
  );

  return (
    <Screen header={header}>
      {renderContent()}
      {selection.tilesById && <SelectionBar actions={actions} onCancel={selection.end} />}
      {sheets}
    </Screen>
  );
}
