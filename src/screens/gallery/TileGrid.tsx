import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/lib/gallery/zoomGeometry';

import { TileList, type TileListProps } from './TileList';

/** The month grid of `scope`, filling its parent. */
export function TileGrid(props: TileListProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another can report no size.
        if (layout.width > 0 && layout.height > 0)
          setViewport({ width: layout.width, height: layout.height });
      }}
    >
      {viewport && <TileList {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1, overflow: 'hidden' } });
