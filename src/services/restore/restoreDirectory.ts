import type { FileSystem } from '@/platform/fileSystem';

/** Holds the job's downloads until the library has copied them. Ends with a slash. */
export function getRestoreDirectoryUri(fileSystem: FileSystem, jobId: string): string {
  return `${fileSystem.cacheDirectoryUri}restore-${jobId}/`;
}

export function removeRestoreDirectory(fileSystem: FileSystem, jobId: string): Promise<void> {
  return fileSystem.remove(getRestoreDirectoryUri(fileSystem, jobId));
}
