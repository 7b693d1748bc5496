import { skipToken, useQuery } from '@tanstack/react-query';

import type { Item } from '@/database/schema/items';
import type { RenditionVariant } from '@/lib/api/generated';
import { encodeBase64 } from '@/lib/bytes/encoding';
import { isTransientError } from '@/services/transfer/transferOptions';

import { useAccountServices } from './services';

const UNUSED_RENDITION_LIFETIME_MS = 15_000;
const RETRY_INTERVAL_MS = 5_000;

export type RenditionItem = Pick<
  Item,
  'blobId' | 'contentHash' | 'wrappedKey' | 'hasThumbnail' | 'hasPreview'
>;

interface Rendition {
  /** A data URI, so that no plaintext reaches the disk. */
  uri: string | undefined;
  /** Also true when the item has no such rendition. */
  isError: boolean;
}

/** Loads nothing while `item` is null. */
export function useRendition(item: RenditionItem | null | undefined, variant: RenditionVariant): Rendition {
  const { renditions } = useAccountServices();
  const isStored = variant === 'thumbnail' ? item?.hasThumbnail : item?.hasPreview;
  const query = useQuery({
    queryKey: ['renditions', item?.blobId, variant],
    queryFn:
      item && isStored
        ? async ({ signal }) =>
            `data:image/jpeg;base64,${encodeBase64(await renditions.load(item, variant, signal))}`
        : skipToken,
    staleTime: Infinity,
    gcTime: UNUSED_RENDITION_LIFETIME_MS,
    refetchInterval: ({ state }) => (isTransientError(state.error) ? RETRY_INTERVAL_MS : false),
  });
  return { uri: query.data, isError: query.isError || isStored === false };
}
