import { zip } from 'es-toolkit';

import type { PendingPhoto } from '@/database/faces/pendingPhotoQueries';
import { decryptRendition } from '@/lib/crypto/rendition';
import { AppError } from '@/lib/errors/appError';
import type { DecodedImage } from '@/platform/imageDecoder';
import type { AccountContext } from '@/services/account/accountContext';
import { assertNetworkAllowed } from '@/services/sync/networkPolicy';
import { unwrapBlobKey } from '@/services/transfer/blobKeys';
import { fetchBlobBatch } from '@/services/transfer/fetchBlobBatch';
import { isInterruption } from '@/services/transfer/transferOptions';

interface Preview {
  contentHash: string;
  /** Returns null when the preview is missing, damaged or not an image. */
  decode(): Promise<DecodedImage | null>;
}

/** Bypasses the rendition cache, from which a library's previews would evict every thumbnail. */
export async function loadPreviews(context: AccountContext, photos: PendingPhoto[]): Promise<Preview[]> {
  const { cipher, imageDecoder } = context.platform;
  await assertNetworkAllowed(context);
  const entries = photos.map(({ blobId }) => ({ blobId, variant: 'preview' as const }));
  const ciphertexts = await fetchBlobBatch(context, entries, context.signal);
  return zip(photos, ciphertexts).map(([photo, ciphertext]) => ({
    contentHash: photo.contentHash,
    async decode() {
      try {
        if (ciphertext instanceof AppError) throw ciphertext;
        const blobKey = await unwrapBlobKey(context, photo);
        return await imageDecoder.decode(await decryptRendition(cipher, blobKey, 'preview', ciphertext));
      } catch (error) {
        if (isInterruption(error)) throw error;
        return null;
      }
    },
  }));
}
