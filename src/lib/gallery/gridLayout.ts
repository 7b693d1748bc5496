import type { MonthSummary } from './tileScope';

interface GridMetrics {
  columnCount: number;
  headerHeight: number;
  rowHeight: number;
}

/** A month's header row, followed by its rows of tiles. */
export interface GridSection extends MonthSummary {
  firstRowIndex: number;
  offset: number;
}

/** Holds one entry per month, and computes rows on demand: its size does not depend on the tile count. */
export interface GridLayout extends GridMetrics {
  sections: GridSection[];
  rowCount: number;
  height: number;
}

export interface GridRow {
  section: GridSection;
  /** The index within the month of the row's first tile. Null for the header. */
  firstTileIndex: number | null;
  offset: number;
  height: number;
}

export function createGridLayout(months: readonly MonthSummary[], metrics: GridMetrics): GridLayout {
  const sections: GridSection[] = [];
  let rowCount = 0;
  let height = 0;
  for (const month of months) {
    sections.push({ ...month, firstRowIndex: rowCount, offset: height });
    const tileRowCount = Math.ceil(month.tileCount / metrics.columnCount);
    rowCount += 1 + tileRowCount;
    height += metrics.headerHeight + tileRowCount * metrics.rowHeight;
  }
  return { ...metrics, sections, rowCount, height };
}

/** Returns the last section whose `field` is at most `value`, or the first section. */
function findSection(
  { sections }: GridLayout,
  field: 'firstRowIndex' | 'offset',
  value: number,
): GridSection {
  const section = sections.findLast((candidate) => candidate[field] <= value) ?? sections[0];
  if (!section) throw new RangeError(`An empty grid has no section at ${field} ${value}`);
  return section;
}

export function getGridRow(layout: GridLayout, rowIndex: number): GridRow {
  const section = findSection(layout, 'firstRowIndex', rowIndex);
  const tileRowIndex = rowIndex - section.firstRowIndex - 1;
  if (tileRowIndex < 0)
    return { section, firstTileIndex: null, offset: section.offset, height: layout.headerHeight };
  return {
    section,
    firstTileIndex: tileRowIndex * layout.columnCount,
    offset: section.offset + layout.headerHeight + tileRowIndex * layout.rowHeight,
    height: layout.rowHeight,
  };
}

export function getSectionAtOffset(layout: GridLayout, offset: number): GridSection {
  return findSection(layout, 'offset', offset);
}

/** Returns the offset at which `next` shows the tiles that `previous` shows at `offset`. */
export function convertOffset(previous: GridLayout, next: GridLayout, offset: number): number {
  const section = getSectionAtOffset(previous, offset);
  const nextSection = next.sections.find(({ monthIndex }) => monthIndex <= section.monthIndex);
  if (!nextSection) return next.height;
  if (nextSection.monthIndex !== section.monthIndex) return nextSection.offset;
  const tilesOffset = offset - section.offset - previous.headerHeight;
  if (tilesOffset <= 0) return nextSection.offset + offset - section.offset;
  const scale = next.rowHeight / next.columnCount / (previous.rowHeight / previous.columnCount);
  return nextSection.offset + next.headerHeight + tilesOffset * scale;
}
