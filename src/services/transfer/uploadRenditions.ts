import { uploadRendition } from '@/lib/api/generated';
import type { BlobKey } from '@/lib/crypto/content';
import { encryptRendition } from '@/lib/crypto/rendition';
import type { Renditions } from '@/platform/renditionRenderer';
import type { AccountContext } from '@/services/account/accountContext';

import { unwrapBlobKey, type StoredBlob } from './blobKeys';
import { createChecksumHeader } from './checksum';
import { runWithRetry } from './retry';
import type { TransferOptions } from './transferOptions';
import type { ItemUpload } from './uploadTypes';

/** Far above a real preview, and low enough that both renditions fit in one request beside a full part. */
const MAX_RENDITION_BYTES = 3 * 1024 * 1024;

type RenditionProvider = Pick<ItemUpload, 'getRenditions'>;

/** Returns null when the source cannot be decoded, which is no reason to leave it out of a backup. */
export async function renderEncryptedRenditions(
  { platform }: AccountContext,
  provider: RenditionProvider,
  blob: BlobKey,
): Promise<Renditions | null> {
  const renditions = await provider.getRenditions?.().catch(() => null);
  if (!renditions) return null;
  if (Math.max(renditions.thumbnail.length, renditions.preview.length) > MAX_RENDITION_BYTES) return null;
  return {
    thumbnail: await encryptRendition(platform.cipher, blob, 'thumbnail', renditions.thumbnail),
    preview: await encryptRendition(platform.cipher, blob, 'preview', renditions.preview),
  };
}

/** Adds renditions to a blob that was stored without them. */
export async function addRenditions(
  context: AccountContext,
  blob: StoredBlob,
  provider: RenditionProvider,
  options: TransferOptions,
): Promise<void> {
  const renditions = await renderEncryptedRenditions(context, provider, await unwrapBlobKey(context, blob));
  if (!renditions) return;
  for (const variant of ['preview', 'thumbnail'] as const) {
    const body = renditions[variant];
    const headers = await createChecksumHeader(context.platform, body);
    const path = { id: blob.blobId, variant };
    await runWithRetry(context, options, () =>
      uploadRendition({ client: context.api, path, headers, body, signal: options.signal }),
    );
  }
}
