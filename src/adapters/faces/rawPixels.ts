import type { RawPixelData } from 'react-native-nitro-image';

import type { Pixels } from '@/platform/imageDecoder';

/** `pixelFormat` names the channels in memory order, which differs between the systems. */
export function toPixels({ buffer, width, height, pixelFormat }: RawPixelData): Pixels {
  const channelOffsets = [
    pixelFormat.indexOf('R'),
    pixelFormat.indexOf('G'),
    pixelFormat.indexOf('B'),
  ] as const;
  if (channelOffsets.includes(-1) || buffer.byteLength !== width * height * 4) {
    throw new Error(
      `Unsupported pixelFormat=${pixelFormat}: ${buffer.byteLength} bytes for ${width}x${height}`,
    );
  }
  return { bytes: new Uint8Array(buffer), width, height, channelOffsets };
}
