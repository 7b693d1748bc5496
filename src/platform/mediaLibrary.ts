import type { Unsubscribe } from './clock';
import type { LimitedAccessGuarded } from './permissions';

export type MediaKind = 'photo' | 'video';

/** What the library reports without reading the asset's bytes. */
export interface MediaAsset {
  localId: string;
  kind: MediaKind;
  fileName: string;
  /** Null where the library has no date. */
  createdAtMs: number | null;
  modifiedAtMs: number | null;
  width: number | null;
  height: number | null;
  durationMs: number | null;
}

/** A readable file. `release` removes it if it is a temporary copy. */
export interface OpenedMediaFile {
  uri: string;
  /** Its extension matches the bytes, which for an edited asset can differ from the library's name. */
  fileName: string;
  sizeBytes: number;
  release(): Promise<void>;
}

export interface MediaAssetDetails {
  /** Opening the asset downloads it, on any network. */
  isInCloud: boolean;
  isLivePhoto: boolean;
  /** The library keeps more than `openAsset` and `openLivePhotoVideo` return, or cannot rule that out. */
  hasUnreadableParts: boolean;
  /** Null where only a copy of the asset would tell. */
  sizeBytes: number | null;
}

/** Methods that take a `localId` reject with `source_missing` when the asset no longer exists. */
export interface MediaLibrary extends LimitedAccessGuarded {
  /** Newest first. Offsets shift while the library changes, so a page can repeat or omit assets. */
  listAssets(page: { offset: number; limit: number }): Promise<MediaAsset[]>;
  getAssetDetails(localId: string): Promise<MediaAssetDetails>;
  /** May never settle, so callers apply a timeout. */
  openAsset(asset: MediaAsset): Promise<OpenedMediaFile>;
  /** Returns null unless the asset is a Live Photo. */
  openLivePhotoVideo(asset: MediaAsset): Promise<OpenedMediaFile | null>;
  /** Returns a URI from which an image view can show the asset. */
  getDisplayUri(localId: string): Promise<string>;
  /**
   * Adds the file under the name that `fileUri` ends in. The caller still removes `fileUri`.
   * Rejects with `library_refused` for a format that the system does not hold.
   */
  saveAsset(fileUri: string, kind: MediaKind): Promise<MediaAsset>;
  /** Shows the system's prompt. Returns false when the user declines. */
  deleteAssets(localIds: string[]): Promise<boolean>;
  /** The listener gets no details: the caller scans again. */
  addChangeListener(listener: () => void): Unsubscribe;
}
