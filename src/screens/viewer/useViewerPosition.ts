import { useState } from 'react';

import type { Item } from '@/database/schema/items';
import type { TileScope } from '@/lib/gallery/tileScope';
import { useTilesAround } from '@/state/gallery';

export interface ViewerPosition {
  current: Item;
  previous: Item | undefined;
  next: Item | undefined;
  /** The tiles around the current one, newest first. */
  nearbyTiles: Item[];
  /** The number of pages swiped since the viewer opened, negative toward newer tiles. */
  pageOffset: number;
  /** True once the last tile of the scope has been deleted. */
  isEmpty: boolean;
  step: (step: number) => void;
  jumpTo: (item: Item) => void;
}

/** Follows an item, not an index, so that a running backup cannot shift the picture on screen. */
export function useViewerPosition(scope: TileScope, initialItem: Item): ViewerPosition {
  const [{ anchor, pageOffset }, setPosition] = useState({ anchor: initialItem, pageOffset: 0 });
  const nearbyTiles = useTilesAround(scope, anchor).data ?? [anchor];
  let index = nearbyTiles.findIndex(({ id }) => id === anchor.id);
  // After the anchor is deleted, the next older tile takes over, or else the oldest one.
  if (index < 0)
    index = nearbyTiles.findIndex(({ wallClockTimeMs }) => wallClockTimeMs <= anchor.wallClockTimeMs);
  if (index < 0) index = nearbyTiles.length - 1;

  return {
    current: nearbyTiles[index] ?? anchor,
    previous: nearbyTiles[index - 1],
    next: nearbyTiles[index + 1],
    nearbyTiles,
    pageOffset,
    isEmpty: nearbyTiles.length === 0,
    step: (step) =>
      setPosition({ anchor: nearbyTiles[index + step] ?? anchor, pageOffset: pageOffset + step }),
    jumpTo: (item) => setPosition({ anchor: item, pageOffset }),
  };
}
