import type { MediaAsset } from '@/platform/mediaLibrary';

/** The fields of expo-media-library's `AssetMetadata` that the app uses. Times are in milliseconds. */
export interface LibraryAsset {
  id: string;
  filename: string | null;
  mediaType: string;
  width: number | null;
  height: number | null;
  duration: number | null;
  creationTime: number | null;
  modificationTime: number | null;
}

/** For these, iOS keeps data that a copy of the asset lacks: timing, depth or focus. */
const SUBTYPES_WITH_SIDECAR = ['depthEffect', 'highFrameRate', 'videoCinematic'];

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

export function hasSidecarData(subtypes: string[]): boolean {
  return subtypes.some((subtype) => SUBTYPES_WITH_SIDECAR.includes(subtype));
}

/** iOS stores the rendered version of an edited photo apart from the camera's originals. */
export function isUneditedPhotoUri(uri: string): boolean {
  return !/\/(Mutations|Adjustments)\/|FullSizeRender/.test(uri);
}
