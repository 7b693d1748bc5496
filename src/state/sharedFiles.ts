import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import type { RenditionVariant } from '@/lib/api/generated';
import { encodeBase64 } from '@/lib/bytes/encoding';
import { decodeText } from '@/lib/files/textEncoding';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { LinkAccess } from '@/services/sharing/linkContents';
import { readSharedFile, readSharedPicture } from '@/services/sharing/linkDownloads';
import { exportSharedFile, openSharedMedia, saveSharedMedia } from '@/services/sharing/saveSharedFiles';

import { useAppServices } from './services';

const UNUSED_RENDITION_LIFETIME_MS = 15_000;

type SaveRequest = { type: 'media'; files: SharedFile[] } | { type: 'export'; files: [SharedFile] };

export interface SharedFileSaver {
  /** Null while nothing is being saved. */
  progress: { doneBytes: number; totalBytes: number } | null;
  /** Replaces a save that is still running. */
  save(request: SaveRequest): void;
  cancel(): void;
}

/** Resolves to a data URI, so that no plaintext reaches the disk. */
export function useSharedRendition(
  access: LinkAccess,
  file: SharedFile,
  variant: RenditionVariant,
): UseQueryResult<string> {
  return useQuery({
    queryKey: ['link', access.token, file.id, variant],
    queryFn: async ({ signal }) => {
      const { bytes, mimeType } = await readSharedPicture(access, file, variant, signal);
      return `data:${mimeType};base64,${encodeBase64(bytes)}`;
    },
    staleTime: Infinity,
    gcTime: UNUSED_RENDITION_LIFETIME_MS,
  });
}

export function useSharedText(access: LinkAccess, file: SharedFile): UseQueryResult<string> {
  return useQuery({
    queryKey: ['link', access.token, file.id, 'text'],
    queryFn: async ({ signal }) => decodeText(await readSharedFile(access, file, signal)).text,
    gcTime: 0,
  });
}

/** Decrypts `file` into the cache directory, and removes the copy when the caller unmounts. */
export function useSharedMediaUri(
  access: LinkAccess,
  file: SharedFile,
): { query: UseQueryResult<string>; doneBytes: number } {
  const { platform } = useAppServices();
  const [doneBytes, setDoneBytes] = useState(0);
  const removeCopyRef = useRef<() => Promise<void>>(null);
  useEffect(() => () => void removeCopyRef.current?.().catch(platform.reportError), [platform]);
  const query = useQuery({
    queryKey: ['link', access.token, file.id, 'media'],
    async queryFn({ signal }) {
      setDoneBytes(0);
      const onProgress = (byteCount: number): void => setDoneBytes((previous) => previous + byteCount);
      const copy = await openSharedMedia({ platform, access, signal, onProgress }, file);
      if (signal.aborted) await copy.remove();
      removeCopyRef.current = copy.remove;
      return copy.uri;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  return { query, doneBytes };
}

export function useSharedFileSaver(
  access: LinkAccess,
  callbacks: { onMediaSaved(): void; onError(error: unknown): void },
): SharedFileSaver {
  const { platform } = useAppServices();
  const [savedIds] = useState(() => new Set<string>());
  const [doneBytes, setDoneBytes] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn(request: SaveRequest) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setDoneBytes(0);
      const onProgress = (byteCount: number): void => setDoneBytes((previous) => previous + byteCount);
      const transfer = { platform, access, signal: controllerRef.current.signal, onProgress };
      if (request.type === 'export') return exportSharedFile(transfer, request.files[0]);
      await saveSharedMedia(transfer, request.files, savedIds);
      callbacks.onMediaSaved();
    },
    onError: callbacks.onError,
  });

  return {
    progress: mutation.isPending
      ? { doneBytes, totalBytes: sumBy(mutation.variables.files, (file) => file.sizeBytes) }
      : null,
    save: mutation.mutate,
    cancel: () => controllerRef.current?.abort(),
  };
}
