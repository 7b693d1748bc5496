import mime from 'mime';
import { v4 as createUuid } from 'uuid';

import type { HapticFeedback, PickedFile, SystemUi } from '@/platform/systemUi';

import type { FakeFileSystem } from './fakeFileSystem';
import { ListenerSet } from './listenerSet';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

type SystemUiEvent =
  | { type: 'shareFile'; file: NamedFile; mimeType: string }
  | { type: 'shareUrl'; url: string }
  | { type: 'copyText'; text: string }
  | { type: 'openAppSettings' };

/** Records what the app asks the system to present. */
export class FakeSystemUi implements SystemUi {
  readonly eventListeners = new ListenerSet<[SystemUiEvent]>();
  readonly sharedFiles: (NamedFile & { mimeType: string })[] = [];
  readonly sharedUrls: string[] = [];
  readonly haptics: HapticFeedback[] = [];
  clipboardText = '';
  appSettingsOpenCount = 0;
  imageCacheClearCount = 0;
  isSplashScreenHidden = false;
  /** What the user picks in the file picker. By default the user cancels. */
  chooseFiles: () => Promise<NamedFile[]> = async () => [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async pickFiles(): Promise<PickedFile[]> {
    const files = await this.chooseFiles();
    return Promise.all(
      files.map(async ({ name, bytes }) => {
        const uri = `${this.fileSystem.cacheDirectoryUri}DocumentPicker/${createUuid()}`;
        await this.fileSystem.append(uri, bytes);
        return { uri, name, mimeType: mime.getType(name), sizeBytes: bytes.length };
      }),
    );
  }

  async shareFile(uri: string, mimeType: string): Promise<void> {
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    const file = { name, bytes: this.fileSystem.readFile(uri) };
    this.sharedFiles.push({ ...file, mimeType });
    this.eventListeners.emit({ type: 'shareFile', file, mimeType });
  }

  async shareUrl(url: string): Promise<void> {
    this.sharedUrls.push(url);
    this.eventListeners.emit({ type: 'shareUrl', url });
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
    this.eventListeners.emit({ type: 'copyText', text });
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
    this.eventListeners.emit({ type: 'openAppSettings' });
  }

  playHaptic(feedback: HapticFeedback): void {
    this.haptics.push(feedback);
  }

  hideSplashScreen(): void {
    this.isSplashScreenHidden = true;
  }

  async clearImageCache(): Promise<void> {
    this.imageCacheClearCount += 1;
  }
}
