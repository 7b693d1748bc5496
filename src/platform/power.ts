import type { Unsubscribe } from './clock';

export interface Power {
  /** A full battery on a charger counts as charging. */
  isCharging(): Promise<boolean>;
  addChargingListener(listener: (isCharging: boolean) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}
