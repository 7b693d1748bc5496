import type { ImageDecoder } from '@/platform/imageDecoder';

import { loadSharp } from './loadSharp';

export const sharpImageDecoder: ImageDecoder = {
  async decode(jpeg) {
    const sharp = await loadSharp();
    const { data, info } = await sharp(jpeg).toColorspace('srgb').raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    return {
      width,
      height,
      async readPixels(region, size) {
        const bytes = await sharp(data, { raw: { width, height, channels } })
          .extract(region)
          .resize({ ...size, fit: 'fill' })
          .ensureAlpha()
          .raw()
          .toBuffer();
        return { ...size, bytes, channelOffsets: [0, 1, 2] };
      },
    };
  },
};
