import type { AppLifecycle } from './appLifecycle';
import type { BackgroundScheduler } from './backgroundScheduler';
import type { Biometrics } from './biometrics';
import type { CalendarStore } from './calendars';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { ContactStore } from './contacts';
import type { DeepLinks } from './deepLinks';
import type { DeviceInfo } from './deviceInfo';
import type { FaceModels } from './faceModels';
import type { FileSystem } from './fileSystem';
import type { ImageDecoder } from './imageDecoder';
import type { KeyValueStore, SecureStore } from './keyValueStore';
import type { MediaLibrary } from './mediaLibrary';
import type { Network } from './network';
import type { Power } from './power';
import type { RenditionRenderer } from './renditionRenderer';
import type { ScreenProtection } from './screenProtection';
import type { Sqlite } from './sqlite';
import type { SystemUi } from './systemUi';
import type { VideoView } from './videoView';

/** Every device capability that the app uses. The entry point builds it. */
export interface Platform {
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  biometrics: Biometrics;
  calendars: CalendarStore;
  cipher: Cipher;
  clock: Clock;
  contacts: ContactStore;
  deepLinks: DeepLinks;
  deviceInfo: DeviceInfo;
  faceModels: FaceModels;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  fileSystem: FileSystem;
  imageDecoder: ImageDecoder;
  mediaLibrary: MediaLibrary;
  network: Network;
  power: Power;
  /** For values that are not secret. */
  preferences: KeyValueStore;
  renditionRenderer: RenditionRenderer;
  /** Records an error that no caller can handle. `error` must hold no user content. */
  reportError: (error: unknown) => void;
  screenProtection: ScreenProtection;
  secureStore: SecureStore;
  sqlite: Sqlite;
  systemUi: SystemUi;
  VideoView: VideoView;
}
