import { countBy } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import type { Item } from '@/database/schema/items';

export type SelectedTile = Pick<Item, 'id' | 'kind' | 'monthIndex'>;

export interface TileSelection {
  /** Null while the user is not selecting. */
  tilesById: ReadonlyMap<string, SelectedTile> | null;
  /** The number of selected tiles, by `monthIndex`. */
  countsByMonth: Partial<Record<number, number>>;
  begin: () => void;
  end: () => void;
  /** Selects `tiles`, or deselects them if all of them are selected. */
  toggle: (tiles: SelectedTile[]) => void;
}

export function useTileSelection(): TileSelection {
  const [tilesById, setTilesById] = useState<TileSelection['tilesById']>(null);
  const toggle = useCallback((tiles: SelectedTile[]) => {
    setTilesById((previous) => {
      const next = new Map(previous);
      const areAllSelected = tiles.every(({ id }) => next.has(id));
      for (const { id, kind, monthIndex } of tiles) {
        if (areAllSelected) next.delete(id);
        else next.set(id, { id, kind, monthIndex });
      }
      return next;
    });
  }, []);
  return useMemo(
    () => ({
      tilesById,
      countsByMonth: countBy([...(tilesById?.values() ?? [])], ({ monthIndex }) => monthIndex),
      toggle,
      begin: () => setTilesById(new Map()),
      end: () => setTilesById(null),
    }),
    [tilesById, toggle],
  );
}
