import { v4 as createUuid } from 'uuid';

import { throwIfAborted } from '@/lib/errors/appError';
import { getDiskName } from '@/lib/files/diskNames';
import { splitName } from '@/lib/files/fileNames';
import { getMimeType } from '@/lib/files/fileTypes';
import type { Platform } from '@/platform/platform';
import type { ContentSource } from '@/services/transfer/contentSource';

import { assertFreeSpace, readParts } from './contentStore';

/** The receiving app may read a shared file after the share sheet has closed. */
const SHARED_FILE_LIFETIME_MS = 5 * 60_000;

/** A decrypted copy in the cache directory. */
export interface TemporaryFile {
  uri: string;
  remove(): Promise<void>;
}

/** Decrypts an image or video for a viewer, which removes it when it closes. */
export async function openTemporaryMedia(
  platform: Platform,
  source: ContentSource,
  name: string,
  signal: AbortSignal,
): Promise<TemporaryFile> {
  // Android's player does not decode percent-escapes, so the user's name stays out of the path.
  const diskName = `content${splitName(name, 'file').extension.toLowerCase()}`;
  const file = await writeTemporaryFile(platform, source, diskName, signal);
  return { ...file, uri: await platform.fileSystem.getDisplayUri(file.uri) };
}

/** Hands a decrypted copy to the system's share sheet, from which the user saves or opens it. */
export async function shareTemporaryFile(
  platform: Platform,
  source: ContentSource,
  name: string,
  signal: AbortSignal,
): Promise<void> {
  const file = await writeTemporaryFile(platform, source, name, signal);
  try {
    await platform.systemUi.shareFile(file.uri, getMimeType(name));
  } finally {
    platform.clock.startTimer(SHARED_FILE_LIFETIME_MS, () => void file.remove().catch(platform.reportError));
  }
}

export async function writeTemporaryFile(
  platform: Platform,
  source: ContentSource,
  name: string,
  signal: AbortSignal,
): Promise<TemporaryFile> {
  await assertFreeSpace(platform, source.sizeBytes);
  const directoryUri = `${platform.fileSystem.cacheDirectoryUri}opened/${createUuid()}/`;
  const file = {
    uri: directoryUri + encodeURIComponent(getDiskName(name)),
    remove: () => platform.fileSystem.remove(directoryUri),
  };
  try {
    await readParts(source, (plaintext) => {
      throwIfAborted(signal);
      return platform.fileSystem.append(file.uri, plaintext);
    });
  } catch (error) {
    await file.remove();
    throw error;
  }
  return file;
}
