import type { MediaKind } from './mediaLibrary';

export const THUMBNAIL_SHORT_SIDE_PX = 320;
export const PREVIEW_LONG_SIDE_PX = 1_440;

/** Upright JPEG images, never larger than their source. */
export interface Renditions {
  thumbnail: Uint8Array;
  preview: Uint8Array;
}

export interface RenditionSource {
  kind: MediaKind;
  fileUri: string;
  /** The media library's id, when the file came from there. */
  localId?: string;
}

export interface RenditionRenderer {
  /** Rejects when the source cannot be decoded. Leaves no file behind. */
  render(source: RenditionSource): Promise<Renditions>;
}
