/** The photos and videos that a grid shows, and that its viewer moves through. */
export type TileScope =
  { type: 'all' } | { type: 'device'; deviceId: string } | { type: 'person'; personId: string };

export interface MonthSummary {
  monthIndex: number;
  tileCount: number;
}

/** A multiple of every column count, so that no row spans two pages. */
export const TILES_PER_PAGE = 120;

export const COLUMN_COUNTS = [2, 3, 4, 6] as const;
export type ColumnCount = (typeof COLUMN_COUNTS)[number];
