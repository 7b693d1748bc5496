import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { isInList } from '@/database/bulkQueries';
import type { ItemKind } from '@/database/schema/items';
import { pendingUploads, type PendingUpload } from '@/database/schema/transfers';
import { cancelUpload, createUpload, uploadPart } from '@/lib/api/generated';
import type { BlobKey } from '@/lib/crypto/content';
import { getCiphertextSize, getPartCount, getPartRange } from '@/lib/crypto/contentLayout';
import { AppError, hasErrorCode, throwIfAborted } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';

import { createBlobKey, unwrapBlobKey } from './blobKeys';
import { createChecksumHeader } from './checksum';
import { encryptPart } from './encryptPart';
import type { HashedContent } from './hashContent';
import { runInSlots, type RequestSlot } from './requestSlots';
import { runWithRetry } from './retry';
import type { TransferOptions } from './transferOptions';

interface PartUpload {
  id: string;
  kind: ItemKind;
  content: HashedContent;
}

interface OpenUpload {
  blob: BlobKey;
  storedPartIndexes: number[];
}

export async function removePendingUploads(
  { database }: AccountContext,
  contentHashes: string[],
): Promise<void> {
  await database.delete(pendingUploads).where(isInList(pendingUploads.contentHash, contentHashes));
}

async function cancelPendingUpload(
  context: AccountContext,
  upload: Pick<PendingUpload, 'blobId' | 'contentHash'>,
): Promise<void> {
  await cancelUpload({ client: context.api, path: { id: upload.blobId } });
  await removePendingUploads(context, [upload.contentHash]);
}

/** Releases the quota that unfinished uploads of `kinds` reserve. */
export async function cancelPendingUploads(context: AccountContext, kinds: ItemKind[]): Promise<void> {
  const uploads = await context.database
    .select()
    .from(pendingUploads)
    .where(isInList(pendingUploads.kind, kinds));
  for (const upload of uploads) await cancelPendingUpload(context, upload);
}

/** The key is stored before the server learns of it, so an upload whose response was lost resumes too. */
async function findOrAddPendingUpload(
  context: AccountContext,
  kind: ItemKind,
  contentHash: string,
): Promise<PendingUpload> {
  const { blobId, wrappedKey } = await createBlobKey(context, contentHash);
  const newUpload = { contentHash, kind, blobId, wrappedKey };
  return context.database.transaction(async (transaction) => {
    const upload = await transaction
      .select()
      .from(pendingUploads)
      .where(eq(pendingUploads.contentHash, contentHash))
      .get();
    if (!upload) await transaction.insert(pendingUploads).values(newUpload);
    return upload ?? newUpload;
  });
}

/** Returns null when the pending upload cannot be resumed, because it became a blob that is now damaged or gone. */
async function openUpload(
  context: AccountContext,
  { kind, content }: PartUpload,
  options: TransferOptions,
): Promise<OpenUpload | null> {
  const pending = await findOrAddPendingUpload(context, kind, content.contentHash);
  const body = { ...pending, encSize: getCiphertextSize(content.sizeBytes) };
  try {
    const upload = await runWithRetry(context, options, () =>
      createUpload({ client: context.api, body, signal: options.signal }),
    );
    if (upload.expiresAt !== null) {
      return { blob: await unwrapBlobKey(context, pending), storedPartIndexes: upload.storedPartIndexes };
    }
  } catch (error) {
    if (!hasErrorCode(error, 'id_conflict')) throw error;
  }
  await removePendingUploads(context, [content.contentHash]);
  return null;
}

/** Sends the parts that the server lacks. The caller completes the upload by writing its item. */
export async function uploadInParts(
  context: AccountContext,
  upload: PartUpload,
  options: TransferOptions,
): Promise<{ blob: BlobKey; bytesUploaded: number }> {
  const { content } = upload;
  const opened = (await openUpload(context, upload, options)) ?? (await openUpload(context, upload, options));
  if (!opened)
    throw new AppError('unexpected_response', `The server refused a new upload for item ${upload.id}`);
  const { blob } = opened;
  const storedPartIndexes = new Set(opened.storedPartIndexes);
  // Parts are encrypted one after another, so that the first is on the network while the next is prepared.
  const encryptionMutex = new Mutex();
  let bytesUploaded = 0;

  async function sendPart(partIndex: number, slot: RequestSlot): Promise<void> {
    throwIfAborted(options.signal);
    const { plaintextLength, ciphertextLength } = getPartRange(content.sizeBytes, partIndex);
    if (!storedPartIndexes.has(partIndex)) {
      const body = slot.getBuffer(ciphertextLength);
      const headers = await encryptionMutex.runExclusive(async () => {
        await encryptPart(context.platform.cipher, blob, content, partIndex, body);
        return createChecksumHeader(context.platform, body);
      });
      const path = { id: blob.blobId, index: partIndex };
      await runWithRetry(context, options, () =>
        uploadPart({ client: context.api, path, headers, body, signal: options.signal }),
      );
      bytesUploaded += body.length;
    }
    options.onProgress?.(upload.id, plaintextLength);
  }

  try {
    await runInSlots(context, 'upload', range(getPartCount(content.sizeBytes)), sendPart);
  } catch (error) {
    if (hasErrorCode(error, 'source_changed')) await cancelPendingUpload(context, { ...blob, ...content });
    throw error;
  }
  return { blob, bytesUploaded };
}
