import type { SqlJsStatic } from 'sql.js';

import type { DeviceInfo } from '@/platform/deviceInfo';
import type { PermissionStatus } from '@/platform/permissions';
import type { Platform } from '@/platform/platform';

import type { FakeClock } from '../fakes/fakeClock';
import { FakeDeviceInfo } from '../fakes/fakeDeviceInfo';
import { createFakePhone, type FakePhone } from '../fakes/fakePhone';
import { FakeRenditionRenderer } from '../fakes/fakeRenditionRenderer';
import { FakeSqlite } from '../fakes/fakeSqlite';
import { lazyFaceModels } from '../node/lazyFaceModels';
import { sharpImageDecoder } from '../node/sharpImageDecoder';
import { testCipher } from './testCipher';

const TEST_SERVER_URL = 'https://copal.test';

export interface TestPhoneOptions {
  name?: string;
  /** By default iOS. */
  operatingSystem?: DeviceInfo['operatingSystem'];
  /** Of photos, contacts and calendars. By default granted. */
  permission?: PermissionStatus;
  photoCount?: number;
  videoCount?: number;
  cipher?: Platform['cipher'];
}

export interface TestPhone extends FakePhone, Omit<Platform, keyof FakePhone> {
  clock: FakeClock;
  renditionRenderer: FakeRenditionRenderer;
  reportedErrors: unknown[];
  sqlite: FakeSqlite;
}

export function createTestPhone(
  sqlJs: SqlJsStatic,
  clock: FakeClock,
  serverFetch: Platform['fetch'],
  options: TestPhoneOptions,
): TestPhone {
  const { name = 'Phone A', operatingSystem = 'ios', permission = 'granted' } = options;
  const deviceInfo = new FakeDeviceInfo(operatingSystem, name, TEST_SERVER_URL);
  const phone = createFakePhone({ clock, deviceInfo, serverFetch });
  for (const store of [phone.mediaLibrary, phone.contacts, phone.calendars])
    store.permission.status = permission;
  phone.mediaLibrary.addAssets(options.photoCount ?? 0);
  phone.mediaLibrary.addAssets(options.videoCount ?? 0, { kind: 'video' });
  const reportedErrors: unknown[] = [];

  return {
    ...phone,
    cipher: options.cipher ?? testCipher,
    clock,
    faceModels: lazyFaceModels,
    imageDecoder: sharpImageDecoder,
    renditionRenderer: new FakeRenditionRenderer(phone.fileSystem),
    reportedErrors,
    reportError: (error) => void reportedErrors.push(error),
    sqlite: new FakeSqlite(sqlJs),
    VideoView: () => null,
  };
}
