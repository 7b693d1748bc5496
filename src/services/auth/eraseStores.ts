import type { Platform } from '@/platform/platform';
import type { SettingsStore } from '@/services/settings/settingsStore';

import { removeAllSecrets } from './secretStorage';

/** The operating system keeps entries of its own in the cache directory, and can refuse their removal. */
export async function erasePlaintextFiles({ fileSystem, reportError }: Platform): Promise<void> {
  for (const entry of await fileSystem.listDirectory(fileSystem.cacheDirectoryUri)) {
    await fileSystem.remove(entry.uri).catch(reportError);
  }
}

/** Removes everything that the device holds for an account. Idempotent. The index must be closed. */
export async function eraseStores(platform: Platform, settings: SettingsStore): Promise<void> {
  const { backgroundScheduler, fileSystem, secureStore, sqlite, systemUi } = platform;
  await removeAllSecrets(secureStore);
  await erasePlaintextFiles(platform);
  await systemUi.clearImageCache();
  await sqlite.remove();
  for (const entry of await fileSystem.listDirectory(fileSystem.documentDirectoryUri)) {
    await fileSystem.remove(entry.uri);
  }
  await settings.resetAccountSettings();
  // A task that stays scheduled finds no account, and does nothing.
  await backgroundScheduler.setEnabled(false).catch(platform.reportError);
}
