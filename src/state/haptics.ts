import type { SystemUi } from '@/platform/systemUi';

import { useAppServices } from './services';

export function usePlayHaptic(): SystemUi['playHaptic'] {
  return useAppServices().platform.systemUi.playHaptic;
}
