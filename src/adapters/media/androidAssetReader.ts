import { Asset } from 'expo-media-library';

import { AppError } from '@/lib/errors/appError';

import { expoFileSystem } from '../expoFileSystem';
import type { AssetReader } from './assetReader';

async function locateFile(localId: string): Promise<{ uri: string; sizeBytes: number }> {
  const uri = await new Asset(localId).getUri();
  const sizeBytes = await expoFileSystem.getSize(uri);
  // A listed asset without a file is on removed storage, or unreadable: a failure, not a deletion.
  if (sizeBytes === null) throw new AppError('source_unreadable', `localId=${localId} has no readable file`);
  return { uri, sizeBytes };
}

/** Android exposes each asset as a file, which is read in place. A motion photo is one such file. */
export const androidAssetReader: AssetReader = {
  async getAssetDetails(localId) {
    const { sizeBytes } = await locateFile(localId);
    return { isInCloud: false, isLivePhoto: false, hasUnreadableParts: false, sizeBytes };
  },

  async openAsset({ localId, fileName }) {
    return { ...(await locateFile(localId)), fileName, release: async () => undefined };
  },

  openLivePhotoVideo: async () => null,
};
