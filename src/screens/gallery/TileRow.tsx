import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaCheckMark, Touchable, useTheme } from '@/components';
import type { Item } from '@/database/schema/items';
import { TILES_PER_PAGE, type TileScope } from '@/lib/gallery/tileScope';
import { ItemThumbnail } from '@/screens/shared/ItemThumbnail';
import { useTilePage } from '@/state/gallery';
import { usePlayHaptic } from '@/state/haptics';

import { getTileLabel } from './describeTile';
import type { TileSelection } from './tileSelection';

export const TILE_GAP = 2;

interface TileProps {
  item: Item;
  scope: TileScope;
  size: number;
  nowMs: number;
  /** Null while the user is not selecting. */
  isSelected: boolean | null;
  onToggle: TileSelection['toggle'];
}

const Tile = memo(function Tile({ item, scope, size, nowMs, isSelected, onToggle }: TileProps): ReactElement {
  const navigation = useNavigation();
  const playHaptic = usePlayHaptic();
  const frameRef = useRef<View>(null);

  function openViewer(): void {
    frameRef.current?.measureInWindow((x, y, width, height) => {
      navigation.navigate('Viewer', { scope, item, originFrame: { x, y, width, height } });
    });
  }

  function selectByLongPress(): void {
    playHaptic('selection');
    onToggle([item]);
  }

  return (
    <View ref={frameRef} collapsable={false}>
      <Touchable
        role={isSelected === null ? 'button' : 'checkbox'}
        aria-checked={isSelected ?? undefined}
        aria-label={getTileLabel(item, nowMs)}
        onPress={isSelected === null ? openViewer : () => onToggle([item])}
        onLongPress={selectByLongPress}
      >
        <ItemThumbnail
          item={item}
          durationMs={item.metadata.durationMs}
          style={{ width: size, height: size }}
        >
          {isSelected !== null && <MediaCheckMark isSelected={isSelected} />}
        </ItemThumbnail>
      </Touchable>
    </View>
  );
});

interface TileRowProps {
  scope: TileScope;
  monthIndex: number;
  firstTileIndex: number;
  tileCount: number;
  tileSize: number;
  nowMs: number;
  selection: TileSelection;
}

export const TileRow = memo(function TileRow(props: TileRowProps): ReactElement {
  const { scope, monthIndex, firstTileIndex, tileCount, tileSize, nowMs, selection } = props;
  const page = useTilePage(scope, monthIndex, Math.floor(firstTileIndex / TILES_PER_PAGE));
  const indexInPage = firstTileIndex % TILES_PER_PAGE;
  return (
    <View style={[styles.row, { height: tileSize + TILE_GAP }]}>
      {page.data
        ? page.data
            .slice(indexInPage, indexInPage + tileCount)
            .map((item) => (
              <Tile
                key={item.id}
                item={item}
                scope={scope}
                size={tileSize}
                nowMs={nowMs}
                isSelected={selection.tilesById?.has(item.id) ?? null}
                onToggle={selection.toggle}
              />
            ))
        : Array.from({ length: tileCount }, (_, index) => <TilePlaceholder key={index} size={tileSize} />)}
    </View>
  );
});

function TilePlaceholder({ size }: { size: number }): ReactElement {
  return <View style={{ width: size, height: size, backgroundColor: useTheme().colors.surfaceMuted }} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: TILE_GAP } });
