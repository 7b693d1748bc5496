import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { webCipher } from '@/lib/crypto/webCipher';
import type { DeviceInfo } from '@/platform/deviceInfo';
import type { Platform } from '@/platform/platform';

import { AdjustableClock } from '../fakes/adjustableClock';
import { FakeDeviceInfo } from '../fakes/fakeDeviceInfo';
import { createFakePhone, type FakePhone } from '../fakes/fakePhone';
import { FakeSqlite } from '../fakes/fakeSqlite';
import { browserFaceModels } from './browserFaceModels';
import { chooseBrowserFiles, downloadBrowserFile } from './browserFiles';
import { BrowserVideoView } from './BrowserVideoView';
import { canvasImageDecoder } from './canvasImageDecoder';
import { createCanvasRenditionRenderer } from './canvasRenditionRenderer';
import type { PhoneStorage } from './phoneStorage';
import type { PreviewOptions } from './previewOptions';
import { addSampleData } from './sampleData';

const DEVICE_NAMES = { ios: 'iPhone 15', android: 'Pixel 8' };

export interface PreviewPhone extends FakePhone, Omit<Platform, keyof FakePhone> {
  clock: AdjustableClock;
  sqlite: FakeSqlite;
}

/** Unlike a timer, a message is neither delayed by 4 ms nor throttled in a hidden tab. */
function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

async function createSqlite(storage: PhoneStorage): Promise<FakeSqlite> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
  const sqlite = new FakeSqlite(sqlJs, storage.getMap('sqlite'));
  sqlite.writeListeners.add(() => storage.scheduleFlush());
  storage.beforeFlushListeners.add(() => sqlite.save());
  return sqlite;
}

export async function createPreviewPhone(
  storage: PhoneStorage,
  options: PreviewOptions,
): Promise<PreviewPhone> {
  const setup = storage.getMap<DeviceInfo['operatingSystem']>('setup');
  const operatingSystem = setup.get('operatingSystem') ?? options.os;
  const deviceInfo = new FakeDeviceInfo(operatingSystem, DEVICE_NAMES[operatingSystem], options.server);
  deviceInfo.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const clock = new AdjustableClock(waitForNextTask, storage.getMap('clock'));
  const serverFetch: Platform['fetch'] = (url, init) => fetch(url, init);
  const phone = createFakePhone({ clock, deviceInfo, serverFetch, getMap: storage.getMap });

  if (!setup.has('operatingSystem')) {
    await addSampleData(phone, options.library);
    setup.set('operatingSystem', operatingSystem);
  }
  phone.systemUi.chooseFiles = chooseBrowserFiles;
  phone.systemUi.eventListeners.add((event) => {
    if (event.type === 'shareFile') downloadBrowserFile(event.file);
  });

  return {
    ...phone,
    cipher: webCipher,
    clock,
    faceModels: browserFaceModels,
    imageDecoder: canvasImageDecoder,
    renditionRenderer: createCanvasRenditionRenderer(phone.fileSystem),
    reportError: (error) => reportError(error),
    sqlite: await createSqlite(storage),
    VideoView: BrowserVideoView,
  };
}
