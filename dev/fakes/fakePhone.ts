import type { Clock } from '@/platform/clock';
import type { Platform } from '@/platform/platform';

import { FakeAppLifecycle } from './fakeAppLifecycle';
import { FakeBackgroundScheduler } from './fakeBackgroundScheduler';
import { FakeBiometrics } from './fakeBiometrics';
import { FakeCalendarStore } from './fakeCalendarStore';
import { FakeContactStore } from './fakeContactStore';
import { FakeDeepLinks } from './fakeDeepLinks';
import type { FakeDeviceInfo } from './fakeDeviceInfo';
import { FakeFileSystem } from './fakeFileSystem';
import { FakeKeyValueStore, FakeSecureStore } from './fakeKeyValueStore';
import { FakeMediaLibrary } from './fakeMediaLibrary';
import { FakeNetwork } from './fakeNetwork';
import { FakePermission } from './fakePermission';
import { FakePower } from './fakePower';
import { FakeScreenProtection } from './fakeScreenProtection';
import { FakeSystemUi } from './fakeSystemUi';

/** The capabilities that are the same fakes in Jest, the browser and Node. Each entry adds the rest. */
export interface FakePhone {
  appLifecycle: FakeAppLifecycle;
  backgroundScheduler: FakeBackgroundScheduler;
  biometrics: FakeBiometrics;
  calendars: FakeCalendarStore;
  contacts: FakeContactStore;
  deepLinks: FakeDeepLinks;
  deviceInfo: FakeDeviceInfo;
  fetch: Platform['fetch'];
  fileSystem: FakeFileSystem;
  mediaLibrary: FakeMediaLibrary;
  network: FakeNetwork;
  power: FakePower;
  preferences: FakeKeyValueStore;
  screenProtection: FakeScreenProtection;
  secureStore: FakeSecureStore;
  systemUi: FakeSystemUi;
}

/** Returns the map in which a fake keeps the state that outlives the app's process. */
type GetStorageMap = <Value>(name: string) => Map<string, Value>;

interface FakePhoneOptions {
  clock: Clock;
  deviceInfo: FakeDeviceInfo;
  serverFetch: Platform['fetch'];
  getMap?: GetStorageMap;
}

export function createFakePhone(options: FakePhoneOptions): FakePhone {
  const { clock, deviceInfo, serverFetch } = options;
  const getMap: GetStorageMap = options.getMap ?? (() => new Map());
  const fileSystem = new FakeFileSystem(getMap('files'));
  const network = new FakeNetwork(serverFetch, getMap('network'));
  const createPermission = (name: string): FakePermission => new FakePermission(name, getMap('permissions'));

  return {
    appLifecycle: new FakeAppLifecycle(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    biometrics: new FakeBiometrics(),
    calendars: new FakeCalendarStore(
      { clock, deviceInfo, permission: createPermission('calendars') },
      getMap('calendars'),
    ),
    contacts: new FakeContactStore(
      { deviceInfo, permission: createPermission('contacts') },
      getMap('contacts'),
    ),
    deepLinks: new FakeDeepLinks(),
    deviceInfo,
    fetch: network.fetch,
    fileSystem,
    mediaLibrary: new FakeMediaLibrary(
      { clock, deviceInfo, fileSystem, network, permission: createPermission('media') },
      getMap('assets'),
    ),
    network,
    power: new FakePower(getMap('power')),
    preferences: new FakeKeyValueStore(getMap('preferences')),
    screenProtection: new FakeScreenProtection(),
    secureStore: new FakeSecureStore(getMap('secrets')),
    systemUi: new FakeSystemUi(fileSystem),
  };
}
