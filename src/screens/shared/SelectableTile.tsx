import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MediaCheckMark, Touchable } from '@/components';
import { radii, spacing } from '@/theme';

import { LibraryThumbnail, StoredThumbnail } from './thumbnails';

export const TILE_COLUMN_COUNT = 4;
export const TILE_MARGIN = 1.5;
/** The grid padding that aligns the tiles' outer edges with the page margin. */
export const TILE_GRID_PADDING = spacing.lg - TILE_MARGIN;

interface SelectableTileProps {
  /** `id` is a local id for `library`, and an item id for `account`. */
  source: 'library' | 'account';
  id: string;
  label: string;
  durationMs: number | null;
  isSelected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function SelectableTile({
  source,
  id,
  label,
  durationMs,
  isSelected,
  onPress,
  children,
}: SelectableTileProps): ReactElement {
  const frameProps = { style: styles.picture, durationMs };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.tile}
    >
      {source === 'library' ? (
        <LibraryThumbnail localId={id} {...frameProps} />
      ) : (
        <StoredThumbnail itemId={id} {...frameProps} />
      )}
      <MediaCheckMark isSelected={isSelected} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: TILE_MARGIN },
  picture: { flex: 1, borderRadius: radii.thumbnail },
});
