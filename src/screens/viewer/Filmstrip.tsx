import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Touchable } from '@/components';
import type { Item } from '@/database/schema/items';
import { getTileLabel } from '@/screens/gallery/describeTile';
import { ItemThumbnail } from '@/screens/shared/ItemThumbnail';
import { useCurrentTimeMs } from '@/state/currentTime';
import { radii } from '@/theme';

export const FILMSTRIP_HEIGHT = 48;
const FRAME_WIDTH = 32;
const CURRENT_FRAME_WIDTH = 56;
const FRAME_GAP = 3;

interface FilmstripProps {
  tiles: Item[];
  currentId: string;
  width: number;
  onSelect: (item: Item) => void;
}

/** Keeps the current tile at the center. */
export function Filmstrip({ tiles, currentId, width, onSelect }: FilmstripProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const scrollerRef = useRef<ScrollView>(null);
  const currentOffset = tiles.findIndex(({ id }) => id === currentId) * (FRAME_WIDTH + FRAME_GAP);
  const centerCurrent = (): void => scrollerRef.current?.scrollTo({ x: currentOffset, animated: false });
  useLayoutEffect(centerCurrent, [currentOffset, currentId]);

  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      role="group"
      aria-label={t('gallery.viewer.filmstrip')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={centerCurrent}
      style={styles.strip}
      contentContainerStyle={{ gap: FRAME_GAP, paddingHorizontal: (width - CURRENT_FRAME_WIDTH) / 2 }}
    >
      {tiles.map((item) => (
        <Touchable key={item.id} aria-label={getTileLabel(item, nowMs)} onPress={() => onSelect(item)}>
          <ItemThumbnail
            item={item}
            style={[styles.frame, { width: item.id === currentId ? CURRENT_FRAME_WIDTH : FRAME_WIDTH }]}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { height: FILMSTRIP_HEIGHT, flexGrow: 0 },
  frame: { height: FILMSTRIP_HEIGHT, borderRadius: radii.thumbnail },
});
