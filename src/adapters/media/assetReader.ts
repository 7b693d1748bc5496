import type { MediaLibrary } from '@/platform/mediaLibrary';

/** The part of the media library that differs between iOS and Android. */
export type AssetReader = Pick<MediaLibrary, 'getAssetDetails' | 'openAsset' | 'openLivePhotoVideo'>;
