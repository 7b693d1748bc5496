import type { Unsubscribe } from '@/platform/clock';
import type { DeepLinks } from '@/platform/deepLinks';

import { ListenerSet } from './listenerSet';

export class FakeDeepLinks implements DeepLinks {
  /** The URL that launches the app. */
  initialUrl: string | null = null;
  private hasAppStarted = false;
  private readonly listeners = new ListenerSet<[string]>();

  async getInitialUrl(): Promise<string | null> {
    this.hasAppStarted = true;
    return this.initialUrl;
  }

  addUrlListener(listener: (url: string) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  /** Delivers `url` to the running app. Before the app has started, it becomes the initial URL. */
  openUrl(url: string): void {
    if (this.hasAppStarted) this.listeners.emit(url);
    else this.initialUrl = url;
  }
}
