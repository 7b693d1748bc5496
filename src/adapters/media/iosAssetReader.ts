import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Asset, MediaSubtype } from 'expo-media-library';
import { v4 as createUuid } from 'uuid';

import { encodeHex } from '@/lib/bytes/encoding';
import { AppError } from '@/lib/errors/appError';
import type { OpenedMediaFile } from '@/platform/mediaLibrary';

import { expoFileSystem } from '../expoFileSystem';
import { reportError } from '../reportError';
import { canHaveHiddenResources, isOriginalFileUri } from './assetMapping';
import type { AssetReader } from './assetReader';
import { FORMAT_HEADER_BYTES, getContentFileName, replaceExtension } from './contentFileName';

/** Lets `writeFile` fill a new file in the cache directory, then names that file after its format. */
async function createTemporaryCopy(
  libraryFileName: string,
  writeFile: (uri: string) => Promise<void>,
): Promise<OpenedMediaFile> {
  const baseUri = `${expoFileSystem.cacheDirectoryUri}asset-${createUuid()}`;
  try {
    await writeFile(baseUri);
    const header = await expoFileSystem.readRange(baseUri, 0, FORMAT_HEADER_BYTES);
    const fileName = getContentFileName(libraryFileName, encodeHex(header));
    // AVFoundation opens a video only under the right extension.
    const uri = `${baseUri}.${encodeURIComponent(fileName.slice(fileName.lastIndexOf('.') + 1))}`;
    await expoFileSystem.move(baseUri, uri);
    return { uri, fileName, sizeBytes: new File(uri).size, release: () => expoFileSystem.remove(uri) };
  } catch (error) {
    await expoFileSystem.remove(baseUri);
    throw error;
  }
}

/** The library reveals an edit only through the photo's path. A backup needs no path, so a failure only means false. */
async function isUneditedPhoto(asset: Asset): Promise<boolean> {
  try {
    return isOriginalFileUri(await asset.getUri(), await asset.getFilename());
  } catch (error) {
    reportError(error);
    return false;
  }
}

/** iOS gives access to an asset's bytes only through a copy. */
export const iosAssetReader: AssetReader = {
  async getAssetDetails(localId) {
    const asset = new Asset(localId);
    const subtypes = await asset.getMediaSubtypes();
    const isInCloud = await asset.getIsInCloud();
    // `getUri` would download an asset that is in iCloud.
    const hasUnreadableParts =
      isInCloud || canHaveHiddenResources(subtypes) || !(await isUneditedPhoto(asset));
    const isLivePhoto = subtypes.includes(MediaSubtype.LIVE_PHOTO);
    return { isInCloud, isLivePhoto, hasUnreadableParts, sizeBytes: null };
  },

  openAsset: ({ localId, fileName }) =>
    createTemporaryCopy(fileName, (uri) => copyAsync({ from: localId, to: uri })),

  async openLivePhotoVideo({ localId, fileName }) {
    const asset = new Asset(localId);
    if (!(await asset.getMediaSubtypes()).includes(MediaSubtype.LIVE_PHOTO)) return null;
    const videoUri = await asset.getLivePhotoVideoUri();
    if (!videoUri) throw new AppError('source_unreadable', `Live Photo localId=${localId} returned no video`);
    // The library writes outside the cache directory, where the cleanup at launch would miss the file.
    return createTemporaryCopy(replaceExtension(fileName, 'MOV'), (uri) =>
      expoFileSystem.move(videoUri, uri),
    );
  },
};
