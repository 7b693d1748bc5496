import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Item } from '@/database/schema/items';
import { exportOriginal } from '@/services/gallery/exportOriginal';
import { openOriginal, type OriginalFile } from '@/services/gallery/openOriginal';

import { useAccountServices } from './services';

export interface Original {
  uri: string | undefined;
  status: 'idle' | 'pending' | 'error' | 'success';
  error: Error | null;
  fraction: number;
  download: () => void;
}

/** Downloads on request, and removes the decrypted file at unmount. A component keeps one item for its lifetime. */
export function useOriginal(item: Item): Original {
  const { context } = useAccountServices();
  const fileRef = useRef<OriginalFile>(null);
  const [fraction, setFraction] = useState(0);
  const { data, status, error, mutate } = useMutation({
    mutationFn: () => (fileRef.current ??= openOriginal(context, item)).download(setFraction),
  });
  useEffect(
    () => () => {
      fileRef.current?.release().catch(context.platform.reportError);
      fileRef.current = null;
    },
    [context],
  );
  return { uri: data, status, error, fraction, download: mutate };
}

/** `bytesDone` counts the download. Unmounting cancels it. */
export function useExportOriginal(item: Item): {
  start: () => Promise<void>;
  isPending: boolean;
  bytesDone: number;
} {
  const { context } = useAccountServices();
  const controllerRef = useRef<AbortController>(null);
  const [bytesDone, setBytesDone] = useState(0);
  const { mutateAsync, isPending } = useMutation({
    mutationFn() {
      controllerRef.current = new AbortController();
      setBytesDone(0);
      return exportOriginal(context, item, {
        signal: controllerRef.current.signal,
        onProgress: (_itemId, byteCount) => setBytesDone((count) => count + byteCount),
      });
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);
  return { start: mutateAsync, isPending, bytesDone };
}
