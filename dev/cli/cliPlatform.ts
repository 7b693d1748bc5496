import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import type { Platform } from '@/platform/platform';

import { AdjustableClock } from '../fakes/adjustableClock';
import { FakeDeviceInfo } from '../fakes/fakeDeviceInfo';
import type { FakeNetwork } from '../fakes/fakeNetwork';
import { createFakePhone } from '../fakes/fakePhone';
import { raiseAbortListenerLimit } from '../node/abortListenerLimit';
import { createDirectoryCalendarStore } from '../node/directoryCalendarStore';
import { createDirectoryContactStore } from '../node/directoryContactStore';
import { lazyFaceModels } from '../node/lazyFaceModels';
import { nodeCipher } from '../node/nodeCipher';
import { nodeFetch } from '../node/nodeFetch';
import { createNodeFileSystem } from '../node/nodeFileSystem';
import { createNodeSqlite } from '../node/nodeSqlite';
import { sharpImageDecoder } from '../node/sharpImageDecoder';
import { sharpRenditionRenderer } from '../node/sharpRenditionRenderer';
import { timeSqlite } from '../node/sqliteTiming';
import { DirectoryMediaLibrary } from './directoryMediaLibrary';
import { createJsonFileStore } from './jsonFileStore';

interface CliPlatform extends Platform {
  network: FakeNetwork;
}

/** A phone whose app data is in `stateDirectory`, and whose photos and records are in `libraryDirectory`. */
export function createCliPlatform(stateDirectory: string, libraryDirectory: string): CliPlatform {
  raiseAbortListenerLimit();
  const clock = new AdjustableClock(() => setImmediate());
  const deviceInfo = new FakeDeviceInfo('ios', path.basename(stateDirectory), null);
  deviceInfo.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const phone = createFakePhone({ clock, deviceInfo, serverFetch: nodeFetch });

  return {
    ...phone,
    calendars: createDirectoryCalendarStore(path.join(libraryDirectory, 'calendars')),
    cipher: nodeCipher,
    clock,
    contacts: createDirectoryContactStore(path.join(libraryDirectory, 'contacts')),
    faceModels: lazyFaceModels,
    fileSystem: createNodeFileSystem(stateDirectory),
    imageDecoder: sharpImageDecoder,
    mediaLibrary: new DirectoryMediaLibrary(path.join(libraryDirectory, 'media')),
    preferences: createJsonFileStore(path.join(stateDirectory, 'preferences.json')),
    renditionRenderer: sharpRenditionRenderer,
    reportError: console.error,
    secureStore: createJsonFileStore(path.join(stateDirectory, 'secrets.json')),
    sqlite: timeSqlite(createNodeSqlite(path.join(stateDirectory, 'index'))),
    VideoView: () => null,
  };
}
