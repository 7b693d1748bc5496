import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { VirtualizedList } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { PullToRefresh, useFloatingBarClearance } from '@/components';
import {
  convertOffset,
  createGridLayout,
  getGridRow,
  type GridLayout,
  type GridRow,
} from '@/lib/gallery/gridLayout';
import type { ColumnCount, MonthSummary, TileScope } from '@/lib/gallery/tileScope';
import type { Size } from '@/lib/gallery/zoomGeometry';
import { useCurrentTimeMs } from '@/state/currentTime';
import { usePullFeed } from '@/state/items';

import { DateScrubber } from './DateScrubber';
import { MONTH_HEADER_HEIGHT, MonthHeader } from './MonthHeader';
import { PinchableGrid } from './PinchableGrid';
import { TILE_GAP, TileRow } from './TileRow';
import type { TileSelection } from './tileSelection';

const MIN_SCREEN_COUNT_FOR_SCRUBBER = 2;

export interface TileListProps {
  scope: TileScope;
  /** Not empty. */
  months: MonthSummary[];
  columnCount: ColumnCount;
  onColumnCountChange: (columnCount: ColumnCount) => void;
  selection: TileSelection;
}

function getRowKey({ section, firstTileIndex }: GridRow): string {
  return `${section.monthIndex}/${firstTileIndex}`;
}

function getRowLayout(layout: GridLayout, index: number): { index: number; offset: number; length: number } {
  const { offset, height } = getGridRow(layout, index);
  return { index, offset, length: height };
}

/** Uses VirtualizedList, whose exact row offsets let the scrubber jump without measuring anything. */
export function TileList({ viewport, ...props }: TileListProps & { viewport: Size }): ReactElement {
  const { scope, months, columnCount, onColumnCountChange, selection } = props;
  const nowMs = useCurrentTimeMs();
  const pullFeed = usePullFeed();
  const bottomClearance = useFloatingBarClearance();
  const listRef = useRef<VirtualizedList<GridRow>>(null);
  const scrollOffset = useSharedValue(0);
  const tileSize = (viewport.width - (columnCount - 1) * TILE_GAP) / columnCount;
  const layout = useMemo(
    () =>
      createGridLayout(months, {
        columnCount,
        headerHeight: MONTH_HEADER_HEIGHT,
        rowHeight: tileSize + TILE_GAP,
      }),
    [months, columnCount, tileSize],
  );

  // Keeps the visible month in view when the tile size changes, or when a backup adds rows above it.
  const previousLayoutRef = useRef(layout);
  useLayoutEffect(() => {
    const currentOffset = scrollOffset.get();
    const offset = convertOffset(previousLayoutRef.current, layout, currentOffset);
    previousLayoutRef.current = layout;
    if (currentOffset > 0 && Math.abs(offset - currentOffset) >= 1)
      listRef.current?.scrollToOffset({ offset, animated: false });
  }, [layout, scrollOffset]);

  function renderRow({ item: { section, firstTileIndex } }: { item: GridRow }): ReactElement {
    if (firstTileIndex === null) return <MonthHeader scope={scope} month={section} selection={selection} />;
    return (
      <TileRow
        scope={scope}
        monthIndex={section.monthIndex}
        firstTileIndex={firstTileIndex}
        tileCount={Math.min(columnCount, section.tileCount - firstTileIndex)}
        tileSize={tileSize}
        nowMs={nowMs}
        selection={selection}
      />
    );
  }

  const rowsPerScreen = Math.ceil(viewport.height / layout.rowHeight) + 1;
  return (
    <>
      <PinchableGrid columnCount={columnCount} onChange={onColumnCountChange}>
        <VirtualizedList
          ref={listRef}
          testID="tile-list"
          data={layout}
          getItem={getGridRow}
          getItemCount={() => layout.rowCount}
          getItemLayout={getRowLayout}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          initialNumToRender={rowsPerScreen}
          maxToRenderPerBatch={rowsPerScreen}
          windowSize={5}
          onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
          scrollEventThrottle={16}
          showsVerticalScrollIndicator={false}
          refreshControl={<PullToRefresh onRefresh={pullFeed.mutateAsync} />}
          contentContainerStyle={{ paddingBottom: bottomClearance }}
        />
      </PinchableGrid>
      {layout.height > MIN_SCREEN_COUNT_FOR_SCRUBBER * viewport.height && (
        <DateScrubber
          layout={layout}
          scrollOffset={scrollOffset}
          maxOffset={layout.height + bottomClearance - viewport.height}
          trackHeight={viewport.height - bottomClearance}
          onScrub={(offset) => listRef.current?.scrollToOffset({ offset, animated: false })}
        />
      )}
    </>
  );
}
