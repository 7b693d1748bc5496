import { v4 as createUuid } from 'uuid';

import type { FileSystem } from '@/platform/fileSystem';

/** A plaintext file in the cache directory. */
export interface TemporaryFile {
  uri: string;
  remove(): Promise<void>;
}

/** Writes nothing. Each file has a directory of its own, so that equal values of `diskName` do not collide. */
export function allocateTemporaryFile(fileSystem: FileSystem, diskName: string): TemporaryFile {
  const directoryUri = `${fileSystem.cacheDirectoryUri}temporary/${createUuid()}/`;
  return { uri: directoryUri + encodeURIComponent(diskName), remove: () => fileSystem.remove(directoryUri) };
}

/** Removes the partial file when `writeFile` rejects. */
export async function createTemporaryFile(
  fileSystem: FileSystem,
  diskName: string,
  writeFile: (uri: string) => Promise<void>,
): Promise<TemporaryFile> {
  const file = allocateTemporaryFile(fileSystem, diskName);
  try {
    await writeFile(file.uri);
  } catch (error) {
    await file.remove();
    throw error;
  }
  return file;
}
