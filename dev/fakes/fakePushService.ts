import type { Unsubscribe } from '@/platform/clock';
import type { PushService } from '@/services/push/pushService';

import { ListenerSet } from './listenerSet';

/** Delivers a message only when a test sends one. */
export class FakePushService implements PushService {
  private readonly handlers = new ListenerSet();
  private registeredDeviceId: string | null = null;

  register(deviceId: string): void {
    this.registeredDeviceId = deviceId;
  }

  onMessage(handler: () => void): Unsubscribe {
    return this.handlers.add(handler);
  }

  sendMessage(deviceId: string): void {
    if (deviceId === this.registeredDeviceId) this.handlers.emit();
  }
}
