import {
  keepPreviousData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { encodeText } from '@/lib/files/textEncoding';
import { exportFile, openMedia, openText, type OpenedText } from '@/services/files/readFiles';
import { saveFile } from '@/services/files/writeFiles';
import type { TemporaryFile } from '@/services/temporaryFiles/temporaryFile';

import { useAccountServices, useAppServices } from './services';

// The keys name the content and no change topic, so that unrelated changes do not restart a download.
// `sha256` is undefined while the node is loading, and null if it no longer exists.

export function useOpenedText(id: string, sha256: string | null | undefined): UseQueryResult<OpenedText> {
  const { context, fileSync } = useAccountServices();
  return useQuery({
    queryKey: ['openedText', id, sha256],
    queryFn:
      sha256 !== undefined
        ? ({ signal }) => openText(context, id, { signal, store: fileSync.state })
        : skipToken,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

/** The decrypted copy exists for as long as the caller shows it. */
export function useOpenedMedia(id: string, sha256: string | null | undefined): UseQueryResult<TemporaryFile> {
  const { context, fileSync } = useAccountServices();
  const query = useQuery({
    queryKey: ['openedMedia', id, sha256],
    queryFn:
      sha256 !== undefined
        ? ({ signal }) => openMedia(context, id, { signal, store: fileSync.state })
        : skipToken,
    gcTime: 0,
    staleTime: Infinity,
  });
  const file = query.data;
  useEffect(() => () => void file?.remove().catch(context.platform.reportError), [file, context]);
  return query;
}

/** Resolves to the text as saved, on which the next edit builds. */
export function useSaveText(): UseMutationResult<OpenedText, Error, OpenedText> {
  const { context } = useAccountServices();
  return useMutation({
    mutationFn: async (draft) => ({
      ...draft,
      version: await saveFile(context, draft.version, encodeText(draft)),
    }),
  });
}

export function useExportFile(): UseMutationResult<void, Error, { id: string; signal: AbortSignal }> {
  const { context, fileSync } = useAccountServices();
  return useMutation({
    mutationFn: ({ id, signal }) => exportFile(context, id, { signal, store: fileSync.state }),
  });
}

export function useOnBackground(onBackground: () => void): void {
  const { appLifecycle } = useAppServices().platform;
  const handleBackground = useEffectEvent(onBackground);
  useEffect(
    () => appLifecycle.addChangeListener((appState) => appState === 'background' && handleBackground()),
    [appLifecycle],
  );
}
