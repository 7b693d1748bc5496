import { sumBy } from 'es-toolkit';

import type { FileSystem } from '@/platform/fileSystem';
import type { Platform } from '@/platform/platform';

/** Holds ciphertext that can be downloaded again. A reader treats a missing file as a cache miss. */
export function getLocalCacheUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectoryUri}cache/`;
}

export async function getLocalCacheBytes(fileSystem: FileSystem): Promise<number> {
  return sumBy(await fileSystem.listDirectory(getLocalCacheUri(fileSystem)), (entry) => entry.sizeBytes);
}

export async function clearLocalCache({ fileSystem, systemUi }: Platform): Promise<void> {
  await fileSystem.remove(getLocalCacheUri(fileSystem));
  await systemUi.clearImageCache();
}
