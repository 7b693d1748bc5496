import { useState } from 'react';

import { usePlayHaptic } from '@/state/haptics';

export interface MultiSelect {
  /** Null unless the user is selecting. */
  selectedIds: ReadonlySet<string> | null;
  /** Starts selecting, if necessary. */
  setSelectedIds: (ids: string[]) => void;
  toggleId: (id: string) => void;
  endSelection: () => void;
}

export function useMultiSelect(): MultiSelect {
  const playHaptic = usePlayHaptic();
  const [selectedIds, setSelection] = useState<ReadonlySet<string> | null>(null);
  return {
    selectedIds,
    setSelectedIds: (ids) => setSelection(new Set(ids)),
    toggleId(id) {
      playHaptic('selection');
      setSelection((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      });
    },
    endSelection: () => setSelection(null),
  };
}
