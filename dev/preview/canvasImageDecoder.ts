import type { ImageDecoder } from '@/platform/imageDecoder';

import { createCanvasContext } from './canvasRenditionRenderer';

export const canvasImageDecoder: ImageDecoder = {
  async decode(jpeg) {
    const image = await createImageBitmap(new Blob([new Uint8Array(jpeg)]));
    return {
      width: image.width,
      height: image.height,
      async readPixels({ left, top, width, height }, size) {
        const context = createCanvasContext(size);
        context.drawImage(image, left, top, width, height, 0, 0, size.width, size.height);
        const { data } = context.getImageData(0, 0, size.width, size.height);
        return { ...size, bytes: new Uint8Array(data.buffer), channelOffsets: [0, 1, 2] };
      },
    };
  },
};
