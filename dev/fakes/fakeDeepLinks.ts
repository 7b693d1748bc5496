import type { Unsubscribe } from '@/platform/clock';
import type { DeepLinks } from '@/platform/deepLinks';

import { ListenerSet } from './listenerSet';

export class FakeDeepLinks implements DeepLinks {
  /** The URL that launches the app. */
  initialUrl: string | null = null;
  private readonly listeners = new ListenerSet<[string]>();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  addUrlListener(listener: (url: string) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  /** Delivers `url` to the running app. */
  openUrl(url: string): void {
    this.listeners.emit(url);
  }
}
