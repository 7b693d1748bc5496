import type { Unsubscribe } from '@/platform/clock';

/** A group of index tables. Query keys start with the topic whose changes invalidate them. */
export type ChangeTopic =
  'account' | 'devices' | 'items' | 'jobs' | 'localItems' | 'records' | 'files' | 'shares' | 'people';

export interface ChangeNotifier {
  notify(topic: ChangeTopic): void;
  subscribe(listener: (topic: ChangeTopic) => void): Unsubscribe;
}

export function createChangeNotifier(): ChangeNotifier {
  const listeners = new Set<(topic: ChangeTopic) => void>();
  return {
    notify(topic) {
      for (const listener of listeners) listener(topic);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
