import type { ReactElement } from 'react';

import { Thumbnail, type ThumbnailFrameProps } from '@/components';
import { useItem } from '@/state/items';
import { useLocalAssetUri } from '@/state/selection';

import { ItemThumbnail } from './ItemThumbnail';

/** A photo or video in the phone's library. */
export function LibraryThumbnail({
  localId,
  ...frameProps
}: ThumbnailFrameProps & { localId: string }): ReactElement {
  const { data: uri, isError } = useLocalAssetUri(localId);
  return (
    <Thumbnail
      {...frameProps}
      uri={uri}
      recyclingKey={localId}
      fallbackIcon={isError ? 'image-outline' : undefined}
    />
  );
}

/** A photo or video in the account, for a list that holds only its id. */
export function StoredThumbnail({
  itemId,
  ...frameProps
}: ThumbnailFrameProps & { itemId: string }): ReactElement {
  const { data: item } = useItem(itemId);
  return <ItemThumbnail {...frameProps} item={item} />;
}
