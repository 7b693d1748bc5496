import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components';
import type { Item } from '@/database/schema/items';
import type { ShareMetadata } from '@/lib/sharing/shareFormat';
import { FileTile } from '@/screens/files/FileTile';
import { ItemThumbnail } from '@/screens/shared/ItemThumbnail';
import { radii, sizes } from '@/theme';

export function LinkCover({
  metadata,
  coverItem,
}: {
  metadata?: ShareMetadata;
  coverItem?: Item;
}): ReactElement {
  if (coverItem) return <ItemThumbnail item={coverItem} style={styles.thumbnail} />;
  if (!metadata?.title) return <IconTile icon="link" />;
  return <FileTile name={metadata.title} kind={metadata.kind === 'folder' ? 'folder' : 'file'} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.iconTile },
});
