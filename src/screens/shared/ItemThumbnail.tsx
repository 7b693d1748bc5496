import type { ReactElement } from 'react';

import { Thumbnail, type ThumbnailFrameProps } from '@/components';
import { useRendition, type RenditionItem } from '@/state/renditions';

interface ItemThumbnailProps extends ThumbnailFrameProps {
  item: RenditionItem | null | undefined;
}

/** The thumbnail of a backed-up photo or video. */
export function ItemThumbnail({ item, ...frameProps }: ItemThumbnailProps): ReactElement {
  const { uri, isError } = useRendition(item, 'thumbnail');
  return (
    <Thumbnail
      {...frameProps}
      uri={uri}
      recyclingKey={item?.blobId ?? ''}
      fallbackIcon={isError ? 'image-outline' : undefined}
    />
  );
}
