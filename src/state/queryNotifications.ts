import { notifyManager } from '@tanstack/react-query';

/**
 * Delivers all pending query results in one task. By default each result has its own timer and causes its own
 * synchronous render, so a grid whose thumbnails resolve together exceeds React's limit of 50 nested updates.
 */
export function batchQueryNotifications(): void {
  const pendingCallbacks: (() => void)[] = [];

  function flushCallbacks(): void {
    for (const callback of pendingCallbacks.splice(0)) callback();
  }

  notifyManager.setScheduler((callback) => {
    if (pendingCallbacks.push(callback) === 1) setTimeout(flushCallbacks, 0);
  });
}
