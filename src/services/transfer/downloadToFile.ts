import { updateHashInSegments } from '@/lib/crypto/content';
import { PART_BYTES } from '@/lib/crypto/contentLayout';
import { AppError, throwIfAborted } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';

import { downloadContent, type DownloadableItem, type ResumePoint } from './downloadContent';
import { isInterruption, type TransferOptions } from './transferOptions';

/** Keeps a partial file that ends at a part boundary, and removes any other. */
async function findResumePoint(
  { platform }: AccountContext,
  item: DownloadableItem,
  partialUri: string,
  options: TransferOptions,
): Promise<ResumePoint> {
  const hasher = platform.cipher.createSha256Hasher();
  const storedBytes = await platform.fileSystem.getSize(partialUri);
  if (storedBytes === null) return { partIndex: 0, hasher };
  if (storedBytes % PART_BYTES !== 0 || storedBytes >= item.sizeBytes) {
    await platform.fileSystem.remove(partialUri);
    return { partIndex: 0, hasher };
  }
  for (let offset = 0; offset < storedBytes; offset += PART_BYTES) {
    throwIfAborted(options.signal);
    await updateHashInSegments(
      platform,
      hasher,
      await platform.fileSystem.readRange(partialUri, offset, PART_BYTES),
    );
  }
  options.onProgress?.(item.id, storedBytes);
  return { partIndex: storedBytes / PART_BYTES, hasher };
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
      async ({ segments }) => {
        for (const segment of segments) await fileSystem.append(partialUri, segment);
      },
      options,
      resumePoint,
    );
    // The system may purge the cache directory between two parts.
    if ((await fileSystem.getSize(partialUri)) !== item.sizeBytes) {
      throw new AppError('save_failed', `The file of item ${item.id} does not have ${item.sizeBytes} bytes`);
    }
  } catch (error) {
    if (!isInterruption(error)) await fileSystem.remove(partialUri);
    throw error;
  }
  await fileSystem.remove(targetUri);
  await fileSystem.move(partialUri, targetUri);
}
