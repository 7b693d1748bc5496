import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail, type ThumbnailFrameProps } from '@/components';
import type { JobThumbnail } from '@/lib/jobs/jobProgress';
import { LibraryThumbnail } from '@/screens/shared/thumbnails';
import { useItem } from '@/state/items';
import { useRendition } from '@/state/renditions';
import { radii, spacing } from '@/theme';

const SLOT_COUNT = 7;

/**
 * A restore can pass items faster than their thumbnails download. So this finishes one download before it follows
 * `itemId`, and shows the last picture meanwhile.
 */
function RestoredThumbnail({ itemId, style }: ThumbnailFrameProps & { itemId: string }): ReactElement {
  const [loadingItemId, setLoadingItemId] = useState(itemId);
  const [lastUri, setLastUri] = useState<string>();
  const { data: item, isPending } = useItem(loadingItemId);
  const { uri, isError } = useRendition(item, 'thumbnail');
  const isSettled = item ? uri !== undefined || isError : !isPending;
  if (uri !== undefined && uri !== lastUri) setLastUri(uri);
  if (isSettled && loadingItemId !== itemId) setLoadingItemId(itemId);
  return (
    <Thumbnail
      uri={lastUri}
      recyclingKey=""
      fallbackIcon={isError ? 'image-outline' : undefined}
      style={style}
    />
  );
}

/** The photos and videos that a job has just finished, then those in transit. */
export function ThumbnailStrip({ thumbnails }: { thumbnails: JobThumbnail[] }): ReactElement {
  return (
    <View aria-hidden style={styles.strip}>
      {thumbnails.map((thumbnail, index) => {
        const style = [styles.slot, !thumbnail.isDone && styles.pending];
        return thumbnail.source === 'library' ? (
          <LibraryThumbnail key={thumbnail.key} localId={thumbnail.localId} style={style} />
        ) : (
          <RestoredThumbnail key={index} itemId={thumbnail.itemId} style={style} />
        );
      })}
      {Array.from({ length: SLOT_COUNT - thumbnails.length }, (_, index) => (
        <View key={index} style={styles.slot} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  slot: { flex: 1, aspectRatio: 1, borderRadius: radii.thumbnail + 2 },
  pending: { opacity: 0.35 },
});
