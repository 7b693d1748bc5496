import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar, BackHeader, IconButton, useFloatingBarClearance } from '@/components';
import { formatMediumDate, formatTime, joinDetails } from '@/lib/format';
import type { TileScope } from '@/lib/gallery/tileScope';
import { toWallClockDate } from '@/lib/items/wallClock';
import { useTileActions } from '@/screens/gallery/useTileActions';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useGalleryDevices } from '@/state/gallery';
import { palette, spacing } from '@/theme';

import { DetailsSheet } from './DetailsSheet';
import { Filmstrip } from './Filmstrip';
import type { ViewerPosition } from './useViewerPosition';

const ACTION_WIDTH = 90;

interface ViewerControlsProps {
  scope: TileScope;
  position: ViewerPosition;
  width: number;
  onClose: () => void;
}

export function ViewerControls({ scope, position, width, onClose }: ViewerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { current } = position;
  const nowMs = useCurrentTimeMs();
  const { top } = useSafeAreaInsets();
  const barClearance = useFloatingBarClearance();
  const deviceName = useGalleryDevices().find(({ id }) => id === current.deviceId)?.name;
  const { actions, sheets } = useTileActions(scope, [current]);
  const [isDetailsVisible, setIsDetailsVisible] = useState(false);
  const takenAt = toWallClockDate(current.wallClockTimeMs);
  const barMargin = Math.max((width - actions.length * ACTION_WIDTH) / 2, spacing.sm);

  return (
    <>
      <View style={[styles.header, { paddingTop: top }]}>
        <BackHeader
          title={formatMediumDate(takenAt, nowMs)}
          subtitle={joinDetails(formatTime(takenAt), deviceName)}
          backIcon="chevron-down"
          backLabel={t('common.close')}
          onBack={onClose}
        >
          <IconButton
            icon="information-circle-outline"
            label={t('gallery.viewer.details')}
            onPress={() => setIsDetailsVisible(true)}
          />
        </BackHeader>
      </View>
      <View style={[styles.footer, { paddingBottom: barClearance }]}>
        <Filmstrip
          tiles={position.nearbyTiles}
          currentId={current.id}
          width={width}
          onSelect={position.jumpTo}
        />
        <ActionBar actions={actions} style={{ left: barMargin, right: barMargin }} />
      </View>
      <DetailsSheet
        item={current}
        deviceName={deviceName}
        isVisible={isDetailsVisible}
        onClose={() => setIsDetailsVisible(false)}
      />
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: palette.mediaScrim },
  footer: { position: 'absolute', bottom: 0, left: 0, right: 0 },
});
