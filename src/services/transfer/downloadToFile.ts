import { SEGMENT_BYTES } from '@/lib/crypto/contentLayout';
import { AppError, throwIfAborted } from '@/lib/errors/appError';
import type { FileSystem } from '@/platform/fileSystem';
import type { AccountContext } from '@/services/account/accountContext';

import { createFileSource, readSegments } from './contentSource';
import { downloadContent, type DownloadableItem, type ResumePoint } from './downloadContent';
import { isInterruption, type TransferOptions } from './transferOptions';

/** Keeps a partial file that ends at a segment boundary, and removes any other. */
async function findResumePoint(
  { platform: { cipher, clock, fileSystem } }: AccountContext,
  item: DownloadableItem,
  partialUri: string,
  options: TransferOptions,
): Promise<ResumePoint> {
  const hasher = cipher.createSha256Hasher();
  const storedBytes = await fileSystem.getSize(partialUri);
  if (storedBytes === null) return { segmentIndex: 0, hasher };
  if (storedBytes % SEGMENT_BYTES !== 0 || storedBytes >= item.sizeBytes) {
    await fileSystem.remove(partialUri);
    return { segmentIndex: 0, hasher };
  }
  await readSegments(clock, createFileSource(fileSystem, partialUri, storedBytes), async ({ plaintext }) => {
    throwIfAborted(options.signal);
    hasher.update(plaintext);
  });
  options.onProgress?.(item.id, storedBytes);
  return { segmentIndex: storedBytes / SEGMENT_BYTES, hasher };
}

/** The system may purge the cache directory between two writes to a file. */
export async function assertFileSize(
  fileSystem: FileSystem,
  item: DownloadableItem,
  uri: string,
): Promise<void> {
  if ((await fileSystem.getSize(uri)) === item.sizeBytes) return;
  throw new AppError('save_failed', `The file of item ${item.id} does not have ${item.sizeBytes} bytes`);
}

/**
 * Writes the verified plaintext to `targetUri`, replacing any file there. An interruption leaves a partial
 * file in the target's directory, from which the next call resumes. Give each download its own directory.
 */
export async function downloadToFile(
  context: AccountContext,
  item: DownloadableItem,
  targetUri: string,
  options: TransferOptions,
): Promise<void> {
  const { fileSystem } = context.platform;
  const partialUri = `${targetUri.slice(0, targetUri.lastIndexOf('/'))}/${item.contentHash}.partial`;
  const resumePoint = await findResumePoint(context, item, partialUri, options);
  try {
    await downloadContent(
      context,
      item,
      ({ plaintext }) => fileSystem.append(partialUri, plaintext),
      options,
      resumePoint,
    );
    await assertFileSize(fileSystem, item, partialUri);
  } catch (error) {
    if (!isInterruption(error)) await fileSystem.remove(partialUri);
    throw error;
  }
  await fileSystem.remove(targetUri);
  await fileSystem.move(partialUri, targetUri);
}
