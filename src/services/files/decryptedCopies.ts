import { throwIfAborted } from '@/lib/errors/appError';
import { getDiskName } from '@/lib/files/diskNames';
import { splitName } from '@/lib/files/fileNames';
import { getMimeType } from '@/lib/files/fileTypes';
import type { Platform } from '@/platform/platform';
import { shareTemporaryFile } from '@/services/temporaryFiles/shareTemporaryFile';
import { createTemporaryFile, type TemporaryFile } from '@/services/temporaryFiles/temporaryFile';
import { readSegments, type ContentSource } from '@/services/transfer/contentSource';

import { assertContentFits } from './contentStore';

/** Decrypts an image or video for a viewer, which removes it when it closes. */
export async function openTemporaryMedia(
  platform: Platform,
  source: ContentSource,
  name: string,
  signal: AbortSignal,
): Promise<TemporaryFile> {
  // Android's player does not decode percent-escapes, so the user's name stays out of the path.
  const diskName = `content${splitName(name, 'file').extension.toLowerCase()}`;
  const file = await writeDecryptedCopy(platform, source, diskName, signal);
  return { ...file, uri: await platform.fileSystem.getDisplayUri(file.uri) };
}

/** Hands a decrypted copy to the system's share sheet, from which the user saves or opens it. */
export function shareDecryptedFile(
  platform: Platform,
  source: ContentSource,
  name: string,
  signal: AbortSignal,
): Promise<void> {
  const file = { name: getDiskName(name), mimeType: getMimeType(name) };
  return shareTemporaryFile(platform, file, (uri) => writePlaintext(platform, source, uri, signal));
}

export function writeDecryptedCopy(
  platform: Platform,
  source: ContentSource,
  name: string,
  signal: AbortSignal,
): Promise<TemporaryFile> {
  return createTemporaryFile(platform.fileSystem, getDiskName(name), (uri) =>
    writePlaintext(platform, source, uri, signal),
  );
}

async function writePlaintext(
  platform: Platform,
  source: ContentSource,
  uri: string,
  signal: AbortSignal,
): Promise<void> {
  await assertContentFits(platform, source.sizeBytes);
  await readSegments(platform.clock, source, ({ plaintext }) => {
    throwIfAborted(signal);
    return platform.fileSystem.append(uri, plaintext);
  });
}
