import { addBatteryStateListener, BatteryState, getBatteryStateAsync } from 'expo-battery';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Power } from '@/platform/power';

const KEEP_AWAKE_TAG = 'job';

function isChargingState(state: BatteryState): boolean {
  return state === BatteryState.CHARGING || state === BatteryState.FULL;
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
