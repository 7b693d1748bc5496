import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Item } from '@/database/schema/items';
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
