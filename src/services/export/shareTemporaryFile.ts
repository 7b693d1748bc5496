import { v4 as createUuid } from 'uuid';

import type { Platform } from '@/platform/platform';

/** The receiving app may read a shared file after the share sheet has closed. */
const SHARED_FILE_LIFETIME_MS = 5 * 60_000;

/** Lets `writeFile` create a plaintext file in the cache directory, opens the share sheet on it, and removes it. */
export async function shareTemporaryFile(
  { clock, fileSystem, reportError, systemUi }: Platform,
  file: { name: string; mimeType: string },
  writeFile: (uri: string) => Promise<void>,
): Promise<void> {
  const directoryUri = `${fileSystem.cacheDirectoryUri}shared/${createUuid()}/`;
  const uri = directoryUri + encodeURIComponent(file.name);
  try {
    await writeFile(uri);
    await systemUi.shareFile(uri, file.mimeType);
  } catch (error) {
    await fileSystem.remove(directoryUri);
    throw error;
  }
  clock.startTimer(SHARED_FILE_LIFETIME_MS, () => void fileSystem.remove(directoryUri).catch(reportError));
}
