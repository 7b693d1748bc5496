import type { Platform } from '@/platform/platform';

import { createTemporaryFile } from './temporaryFile';

/** The receiving app may read a shared file after the share sheet has closed. */
const SHARED_FILE_LIFETIME_MS = 5 * 60_000;

/** Lets `writeFile` create a plaintext file in the cache directory, opens the share sheet on it, and removes it. */
export async function shareTemporaryFile(
  { clock, fileSystem, reportError, systemUi }: Platform,
  { name, mimeType }: { name: string; mimeType: string },
  writeFile: (uri: string) => Promise<void>,
): Promise<void> {
  const file = await createTemporaryFile(fileSystem, name, async (uri) => {
    await writeFile(uri);
    await systemUi.shareFile(uri, mimeType);
  });
  clock.startTimer(SHARED_FILE_LIFETIME_MS, () => void file.remove().catch(reportError));
}
