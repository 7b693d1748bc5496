import { addBatteryStateListener, BatteryState, getBatteryStateAsync } from 'expo-battery';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Power } from '@/platform/power';

const KEEP_AWAKE_TAG = 'job';

/** Android reports `NOT_CHARGING` for a phone on a charger that holds its battery at a limit, such as 80%. */
function isChargingState(state: BatteryState): boolean {
  return [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING].includes(state);
}

export const expoPower: Power = {
  isCharging: async () => isChargingState(await getBatteryStateAsync()),
  addChargingListener(listener) {
    const subscription = addBatteryStateListener(({ batteryState }) =>
      listener(isChargingState(batteryState)),
    );
    return () => subscription.remove();
  },
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
