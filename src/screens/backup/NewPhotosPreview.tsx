import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSelectionTest } from '@/lib/jobs/selection';
import { MediaTile } from '@/screens/selection/MediaTile';
import { useSelectionDraft } from '@/screens/selection/selectionDraft';
import { TILE_COLUMN_COUNT, TILE_GRID_PADDING } from '@/screens/shared/SelectableTile';
import { useSelectionRows } from '@/state/selection';

const PREVIEW_COUNT = 2 * TILE_COLUMN_COUNT;

/** The newest photos that are not backed up. The item picker lists the rest. */
export function NewPhotosPreview(): ReactElement | null {
  const { data: rows = [] } = useSelectionRows({ type: 'backup' }, 'photo', '');
  const isSelected = createSelectionTest(useSelectionDraft((selection) => selection.photo));
  const newRows = rows.slice(0, PREVIEW_COUNT).filter((row) => row.isSelectedByDefault);
  if (newRows.length === 0) return null;
  return (
    <View style={styles.grid}>
      {newRows.map((row) => (
        <View key={row.id} style={styles.cell}>
          <MediaTile category="photo" row={row} isSelected={isSelected(row)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: TILE_GRID_PADDING, paddingTop: 0 },
  cell: { width: `${100 / TILE_COLUMN_COUNT}%` },
});
