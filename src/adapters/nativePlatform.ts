import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';

import type { Platform } from '@/platform/platform';

import { expoBackgroundScheduler } from './expoBackgroundScheduler';
import { expoBiometrics } from './expoBiometrics';
import { expoDeviceInfo } from './expoDeviceInfo';
import { expoFileSystem } from './expoFileSystem';
import { expoNetwork } from './expoNetwork';
import { expoPower } from './expoPower';
import { expoRenditionRenderer } from './expoRenditionRenderer';
import { expoScreenProtection } from './expoScreenProtection';
import { expoSecureStore } from './expoSecureStore';
import { expoSqlite } from './expoSqlite';
import { expoSystemUi } from './expoSystemUi';
import { ExpoVideoView } from './ExpoVideoView';
import { nitroImageDecoder } from './faces/nitroImageDecoder';
import { tfliteFaceModels } from './faces/tfliteFaceModels';
import { expoMediaLibrary } from './media/expoMediaLibrary';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeClock } from './nativeClock';
import { nativeDeepLinks } from './nativeDeepLinks';
import { quickCryptoCipher } from './quickCryptoCipher';
import { expoCalendarStore } from './records/expoCalendarStore';
import { expoContactStore } from './records/expoContactStore';
import { reportError } from './reportError';

export const nativePlatform: Platform = {
  appLifecycle: nativeAppLifecycle,
  backgroundScheduler: expoBackgroundScheduler,
  biometrics: expoBiometrics,
  calendars: expoCalendarStore,
  cipher: quickCryptoCipher,
  clock: nativeClock,
  contacts: expoContactStore,
  deepLinks: nativeDeepLinks,
  deviceInfo: expoDeviceInfo,
  faceModels: tfliteFaceModels,
  // Unlike React Native's own, it passes byte arrays without base64.
  fetch: (url, init) => fetch(url, { ...init, credentials: 'omit' }),
  fileSystem: expoFileSystem,
  imageDecoder: nitroImageDecoder,
  mediaLibrary: expoMediaLibrary,
  network: expoNetwork,
  power: expoPower,
  preferences: AsyncStorage,
  renditionRenderer: expoRenditionRenderer,
  reportError,
  screenProtection: expoScreenProtection,
  secureStore: expoSecureStore,
  sqlite: expoSqlite,
  systemUi: expoSystemUi,
  VideoView: ExpoVideoView,
};
