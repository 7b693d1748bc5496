import { Images, type Image } from 'react-native-nitro-image';

import type { ImageDecoder } from '@/platform/imageDecoder';
import type { ImageSize } from '@/platform/renditionSizes';

import { toPixels } from './rawPixels';

/** Android resizes bilinearly, which aliases beyond a factor of two. */
async function resizeInSteps(image: Image, size: ImageSize): Promise<Image> {
  if (image.width <= 2 * size.width) return image.resizeAsync(size.width, size.height);
  return resizeInSteps(
    await image.resizeAsync(Math.ceil(image.width / 2), Math.ceil(image.height / 2)),
    size,
  );
}

/**
 * Images are left to the garbage collector, which knows their size. `dispose` would be unsafe:
 * on Android, a crop or resize that changes nothing shares the bitmap of its source.
 */
export const nitroImageDecoder: ImageDecoder = {
  async decode(jpeg) {
    // Both systems read only `buffer`, and take the size from the JPEG.
    const { buffer } = new Uint8Array(jpeg);
    const image = await Images.loadFromEncodedImageDataAsync({
      buffer,
      width: 0,
      height: 0,
      imageFormat: 'jpg',
    });
    return {
      width: image.width,
      height: image.height,
      async readPixels({ left, top, width, height }, size) {
        const crop = await image.cropAsync(left, top, left + width, top + height);
        return toPixels(await (await resizeInSteps(crop, size)).toRawPixelDataAsync());
      },
    };
  },
};
