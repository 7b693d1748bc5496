import { useCallback } from 'react';

import type { SystemUi } from '@/platform/systemUi';

import { useAppServices } from './services';

export function usePlayHaptic(): SystemUi['playHaptic'] {
  const { systemUi } = useAppServices().platform;
  return useCallback((feedback) => systemUi.playHaptic(feedback), [systemUi]);
}
