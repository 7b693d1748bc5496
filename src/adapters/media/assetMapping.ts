import type { MediaAsset } from '@/platform/mediaLibrary';

/** The fields of expo-media-library's `AssetMetadata` that the app uses. Times are in milliseconds. */
interface LibraryAsset {
  id: string;
  filename: string | null;
  mediaType: string;
  width: number | null;
  height: number | null;
  duration: number | null;
  creationTime: number | null;
  modificationTime: number | null;
}

export function toMediaAsset(asset: LibraryAsset): MediaAsset {
  const isVideo = asset.mediaType === 'video';
  return {
    localId: asset.id,
    kind: isVideo ? 'video' : 'photo',
    fileName: asset.filename || (isVideo ? 'Video.mp4' : 'Photo.jpg'),
    createdAtMs: asset.creationTime ?? null,
    modifiedAtMs: asset.modificationTime ?? null,
    // Android reports 0 for a file that it has not decoded.
    width: asset.width || null,
    height: asset.height || null,
    durationMs: isVideo ? (asset.duration ?? null) : null,
  };
}

/**
 * The library does not list an asset's resources, so a RAW+JPEG pair and a burst look like one photo, and an edited
 * video like an original. The camera cannot record RAW or a burst with a Live Photo, and a screenshot is neither.
 */
export function canHaveHiddenResources(subtypes: string[]): boolean {
  const isLivePhotoOrScreenshot = subtypes.includes('livePhoto') || subtypes.includes('screenshot');
  // A portrait's depth effect is an edit of its original.
  return !isLivePhotoOrScreenshot || subtypes.includes('depthEffect');
}

/** iOS stores the rendered version of an edited photo in another directory, under a name of its own. */
export function isOriginalFileUri(uri: string, fileName: string): boolean {
  return decodeURIComponent(uri).endsWith(`/${fileName}`) && !/\/(Mutations|Adjustments)\//.test(uri);
}

/** Android finds no extension in a URI with one of these characters, and refuses a file without a media type. */
export function escapeFileUri(uri: string): string {
  return uri.replace(/[!'*~]/g, (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`);
}

/** The legacy API names an asset by its row id, and the current one by its URI, which differs on Android 10. */
export function toAndroidLocalId(
  { id, mediaType }: { id: string; mediaType: string },
  apiLevel: number,
): string {
  const volume = apiLevel === 29 ? 'external_primary' : 'external';
  return `content://media/${volume}/${mediaType === 'video' ? 'video' : 'images'}/media/${id}`;
}
