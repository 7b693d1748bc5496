import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState, useSyncExternalStore, type RefCallback } from 'react';

import type { RenditionVariant } from '@/lib/api/generated';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { LinkAccess } from '@/services/sharing/linkContents';
import { readSharedPicture } from '@/services/sharing/linkDownloads';

import { getPictureVariant } from './pictureVariant';

const UNUSED_PICTURE_LIFETIME_MS = 15_000;
const PRELOAD_MARGIN = '400px';

export interface ViewerLocation {
  folderPath: string[];
  /** The file whose preview is open. */
  fileId: string | null;
}

const ROOT_LOCATION: ViewerLocation = { folderPath: [], fileId: null };

function subscribeToHistory(listener: () => void): () => void {
  addEventListener('popstate', listener);
  return () => removeEventListener('popstate', listener);
}

/** The location lives in the history entry, not in the URL: Back works, and no name reaches the server. */
export function useViewerLocation(): ViewerLocation {
  return useSyncExternalStore(
    subscribeToHistory,
    () => (history.state as ViewerLocation | null) ?? ROOT_LOCATION,
  );
}

export function navigateTo(
  location: ViewerLocation,
  method: 'pushState' | 'replaceState' = 'pushState',
): void {
  history[method](location, '');
  dispatchEvent(new PopStateEvent('popstate'));
}

export function useIsNearViewport(): [isNear: boolean, ref: RefCallback<Element>] {
  const [isNear, setIsNear] = useState(false);
  const ref = useCallback((element: Element) => {
    const observer = new IntersectionObserver(
      (entries) => setIsNear(entries.at(-1)?.isIntersecting ?? false),
      { rootMargin: PRELOAD_MARGIN },
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  return [isNear, ref];
}

export function usePicture(
  access: LinkAccess,
  file: SharedFile,
  size: RenditionVariant,
): UseQueryResult<Blob> {
  const variant = getPictureVariant(file, size);
  return useQuery({
    queryKey: [file.id, variant],
    queryFn: variant
      ? async ({ signal }) => {
          const { bytes, mimeType } = await readSharedPicture(access, file, variant, signal);
          return new Blob([bytes as BlobPart], { type: mimeType });
        }
      : skipToken,
    staleTime: Infinity,
    gcTime: UNUSED_PICTURE_LIFETIME_MS,
  });
}

/** Returns a ref that shows `blob` in its element, and releases the object URL with the element. */
export function useBlobSource(blob: Blob | undefined): RefCallback<HTMLElement> {
  return useCallback(
    (element: HTMLElement) => {
      if (!blob) return undefined;
      const url = URL.createObjectURL(blob);
      element.setAttribute('src', url);
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
}
