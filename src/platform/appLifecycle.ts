import type { Unsubscribe } from './clock';

/** `inactive` is the app switcher or a system prompt on iOS. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppState;
  addChangeListener(listener: (state: AppState) => void): Unsubscribe;
}
