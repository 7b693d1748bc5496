import { BatteryState, getBatteryStateAsync } from 'expo-battery';

import { expoPower } from './expoPower';

jest.mock('expo-battery', () => ({
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 },
  getBatteryStateAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({}));

test.each([
  ['UNPLUGGED', false],
  ['CHARGING', true],
  ['FULL', true],
  ['NOT_CHARGING', true],
] as const)('the battery state %s gives isCharging=%s', async (stateName, expected) => {
  jest.mocked(getBatteryStateAsync).mockResolvedValue(BatteryState[stateName]);

  expect(await expoPower.isCharging()).toBe(expected);
});
