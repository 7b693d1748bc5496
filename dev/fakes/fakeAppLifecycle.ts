import type { AppLifecycle, AppState } from '@/platform/appLifecycle';
import type { Unsubscribe } from '@/platform/clock';

import { ListenerSet } from './listenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private state: AppState = 'active';
  private readonly listeners = new ListenerSet<[AppState]>();

  getState(): AppState {
    return this.state;
  }

  addChangeListener(listener: (state: AppState) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setState(state: AppState): void {
    if (state === this.state) return;
    this.state = state;
    this.listeners.emit(state);
  }
}
