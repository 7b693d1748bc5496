import type { ReactElement } from 'react';

import { Thumbnail, type ThumbnailFrameProps } from '@/components';
import { useRendition } from '@/state/renditions';

interface ItemThumbnailProps extends ThumbnailFrameProps {
  item: Parameters<typeof useRendition>[0];
}

/** The thumbnail of a backed-up photo or video. */
export function ItemThumbnail({ item, ...frameProps }: ItemThumbnailProps): ReactElement {
  const { uri, isError } = useRendition(item, 'thumbnail');
  return (
    <Thumbnail
      {...frameProps}
      uri={uri}
      recyclingKey={item.id}
      fallbackIcon={isError ? 'image-outline' : undefined}
    />
  );
}
