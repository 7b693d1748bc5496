import Constants from 'expo-constants';
import { deviceName, modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { DeviceInfo } from '@/platform/deviceInfo';

const isIos = Platform.OS === 'ios';
const config = z
  .object({ version: z.string(), extra: z.object({ serverUrl: z.string().optional() }).optional() })
  .parse(Constants.expoConfig);

export const expoDeviceInfo: DeviceInfo = {
  operatingSystem: isIos ? 'ios' : 'android',
  // iOS reports every phone's name as "iPhone", so the model tells more.
  defaultName: isIos ? (modelName ?? 'iPhone') : (deviceName ?? modelName ?? 'Android'),
  appVersion: config.version,
  defaultServerUrl: config.extra?.serverUrl ?? null,
  getRegionCode: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
