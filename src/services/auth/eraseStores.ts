import type { FileSystem } from '@/platform/fileSystem';
import type { Platform } from '@/platform/platform';
import type { SettingsStore } from '@/services/settings/settingsStore';

import { removeAllSecrets } from './secretStorage';

/** Keeps the directory itself, which belongs to the operating system. */
async function emptyDirectory(fileSystem: FileSystem, directoryUri: string): Promise<void> {
  for (const entry of await fileSystem.listDirectory(directoryUri)) await fileSystem.remove(entry.uri);
}

export function erasePlaintextFiles({ fileSystem }: Platform): Promise<void> {
  return emptyDirectory(fileSystem, fileSystem.cacheDirectoryUri);
}

/** Removes everything that the device holds for an account. Idempotent. The index must be closed. */
export async function eraseStores(platform: Platform, settings: SettingsStore): Promise<void> {
  await removeAllSecrets(platform.secureStore);
  await erasePlaintextFiles(platform);
  await platform.systemUi.clearImageCache();
  await platform.sqlite.remove();
  await emptyDirectory(platform.fileSystem, platform.fileSystem.documentDirectoryUri);
  await settings.resetAccountSettings();
  await platform.backgroundScheduler.setEnabled(false);
}
