import { useEffect, useState } from 'react';

import { useAppServices } from './services';

const UPDATE_INTERVAL_MS = 20_000;

/** The time to format dates against. It advances often enough for "Just now" to expire. */
export function useCurrentTimeMs(): number {
  const { clock } = useAppServices().platform;
  const [tickCount, setTickCount] = useState(0);
  useEffect(
    () => clock.startTimer(UPDATE_INTERVAL_MS, () => setTickCount(tickCount + 1)),
    [clock, tickCount],
  );
  return clock.getTimeMs();
}
