import type { ImageSize } from './renditionSizes';

export interface ImageRegion extends ImageSize {
  left: number;
  top: number;
}

export interface Pixels extends ImageSize {
  /** Four bytes per pixel, without padding between rows. */
  bytes: Uint8Array;
  /** The offsets of red, green and blue within a pixel. */
  channelOffsets: readonly [number, number, number];
}

export interface DecodedImage extends ImageSize {
  /** Returns `region` resized to `size`. Both are in whole pixels, and `region` lies inside the image. */
  readPixels(region: ImageRegion, size: ImageSize): Promise<Pixels>;
}

/** Works in memory and off the JavaScript thread. */
export interface ImageDecoder {
  /** Rejects when `jpeg` cannot be decoded. */
  decode(jpeg: Uint8Array): Promise<DecodedImage>;
}
