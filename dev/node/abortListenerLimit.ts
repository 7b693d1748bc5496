import { setMaxListeners } from 'node:events';

/** Each request and wait in progress listens to the session's signal. Node suspects a leak above 10. */
const MAX_LISTENER_COUNT = 100;

export function raiseAbortListenerLimit(): void {
  setMaxListeners(MAX_LISTENER_COUNT);
}
