import { once } from 'es-toolkit';
import * as Library from 'expo-media-library';
import { createAssetAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import { AppError } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { MediaAsset, MediaLibrary } from '@/platform/mediaLibrary';
import type { PermissionStatus } from '@/platform/permissions';

import { toPermissionStatus } from '../permissionStatus';
import { androidAssetReader } from './androidAssetReader';
import { escapeFileUri, toAndroidLocalId, toMediaAsset } from './assetMapping';
import { iosAssetReader } from './iosAssetReader';
import { isDeletionDeclined, isMimeTypeRejected, toLibraryError } from './libraryErrors';

/** Without this list Android also asks for audio, and denying that fails the whole request. */
const MEDIA_TYPES: ('photo' | 'video')[] = ['photo', 'video'];

const assetReader = Platform.OS === 'ios' ? iosAssetReader : androidAssetReader;

const changeListeners = new Set<() => void>();

/** Waits for the permission, because on iOS an observer would show the system's prompt by itself. */
const observeLibrary = once(() => {
  Library.addListener(() => changeListeners.forEach((listener) => listener()));
});

async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Library.getPermissionsAsync(false, MEDIA_TYPES));
}

/** Without the permission, the library would report no assets, or never settle. */
async function runWithPermission<T>(defaultCode: ErrorCode, operation: () => Promise<T>): Promise<T> {
  const status = await getPermission();
  if (status !== 'granted' && status !== 'limited') {
    throw new AppError('permission_denied', `media library permission is ${status}`);
  }
  observeLibrary();
  try {
    return await operation();
  } catch (error) {
    throw toLibraryError(error, defaultCode);
  }
}

async function listAssets({ offset, limit }: { offset: number; limit: number }): Promise<MediaAsset[]> {
  const assets = await new Library.Query()
    .within(Library.AssetField.MEDIA_TYPE, [Library.MediaType.IMAGE, Library.MediaType.VIDEO])
    .orderBy({ key: Library.AssetField.CREATION_TIME, ascending: false })
    .offset(offset)
    .limit(limit)
    .exeForMetadata();
  return assets.map(toMediaAsset);
}

async function createAsset(fileUri: string): Promise<Library.Asset> {
  try {
    return await Library.Asset.create(fileUri);
  } catch (error) {
    if (!isMimeTypeRejected(error)) throw error;
    // The legacy API leaves the decision to the system.
    return new Library.Asset(toAndroidLocalId(await createAssetAsync(fileUri), Number(Platform.Version)));
  }
}

/** Reads field by field, because `getInfo` rejects an asset that the system cannot decode. */
async function saveAsset(fileUri: string): Promise<MediaAsset> {
  const asset = await createAsset(escapeFileUri(fileUri));
  const shape = await asset.getShape();
  return toMediaAsset({
    id: asset.id,
    filename: await asset.getFilename(),
    mediaType: await asset.getMediaType(),
    width: shape?.width ?? null,
    height: shape?.height ?? null,
    duration: await asset.getDuration(),
    creationTime: await asset.getCreationTime(),
    modificationTime: await asset.getModificationTime(),
  });
}

async function deleteAssets(localIds: string[]): Promise<boolean> {
  try {
    await Library.Asset.delete(localIds.map((localId) => new Library.Asset(localId)));
    return true;
  } catch (error) {
    if (isDeletionDeclined(error)) return false;
    throw error;
  }
}

export const expoMediaLibrary: MediaLibrary = {
  getPermission,
  requestPermission: async () =>
    toPermissionStatus(await Library.requestPermissionsAsync(false, MEDIA_TYPES)),
  presentAccessPicker: () => Library.presentPermissionsPicker(MEDIA_TYPES),
  listAssets: (page) => runWithPermission('source_unreadable', () => listAssets(page)),
  getAssetDetails: (localId) =>
    runWithPermission('source_unreadable', () => assetReader.getAssetDetails(localId)),
  openAsset: (asset) => runWithPermission('source_unreadable', () => assetReader.openAsset(asset)),
  openLivePhotoVideo: (asset) =>
    runWithPermission('source_unreadable', () => assetReader.openLivePhotoVideo(asset)),
  // expo-image loads both `ph://` and `content://` ids.
  getDisplayUri: async (localId) => localId,
  saveAsset: (fileUri) => runWithPermission('library_refused', () => saveAsset(fileUri)),
  deleteAssets: (localIds) => runWithPermission('unknown', () => deleteAssets(localIds)),
  addChangeListener(listener) {
    changeListeners.add(listener);
    return () => void changeListeners.delete(listener);
  },
};
