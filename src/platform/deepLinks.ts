import type { Unsubscribe } from './clock';

/** URLs are raw, with their fragment. */
export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
}
