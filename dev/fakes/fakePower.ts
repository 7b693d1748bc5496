import type { Unsubscribe } from '@/platform/clock';
import type { Power } from '@/platform/power';

import { ListenerSet } from './listenerSet';

export class FakePower implements Power {
  isKeptAwake = false;
  private readonly listeners = new ListenerSet<[boolean]>();

  constructor(private readonly state = new Map<string, boolean>()) {}

  get isPluggedIn(): boolean {
    return this.state.get('isCharging') ?? false;
  }

  async isCharging(): Promise<boolean> {
    return this.isPluggedIn;
  }

  addChargingListener(listener: (isCharging: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  async setKeepAwake(isEnabled: boolean): Promise<void> {
    this.isKeptAwake = isEnabled;
  }

  setCharging(isCharging: boolean): void {
    this.state.set('isCharging', isCharging);
    this.listeners.emit(isCharging);
  }
}
