import type { RenditionRenderer } from '@/platform/renditionRenderer';
import {
  getPreviewSize,
  getThumbnailSize,
  type ImageSize,
  RENDITION_JPEG_QUALITY,
} from '@/platform/renditionSizes';

import type { FakeFileSystem } from '../fakes/fakeFileSystem';

export function createCanvasContext({ width, height }: ImageSize): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('the browser has no 2D canvas');
  context.imageSmoothingQuality = 'medium';
  return context;
}

export async function encodeJpeg(image: ImageBitmap, size: ImageSize): Promise<Uint8Array> {
  const context = createCanvasContext(size);
  context.drawImage(image, 0, 0, size.width, size.height);
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: RENDITION_JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

async function decodeFirstFrame(blob: Blob): Promise<ImageBitmap> {
  const video = document.createElement('video');
  const url = URL.createObjectURL(blob);
  try {
    await new Promise((resolve, reject) => {
      // `loadeddata` can fire before a frame can be drawn; the end of a seek cannot.
      video.onloadeddata = () => (video.currentTime = 0.001);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error('the browser cannot decode the video'));
      video.src = url;
    });
    return await createImageBitmap(video);
  } finally {
    URL.revokeObjectURL(url);
  }
}

export function createCanvasRenditionRenderer(fileSystem: FakeFileSystem): RenditionRenderer {
  return {
    async render({ kind, fileUri }) {
      const blob = new Blob([fileSystem.readFile(fileUri)]);
      const image = await (kind === 'video'
        ? decodeFirstFrame(blob)
        : createImageBitmap(blob, { imageOrientation: 'from-image' }));
      try {
        const preview = await encodeJpeg(image, getPreviewSize(image));
        return { preview, thumbnail: await encodeJpeg(image, getThumbnailSize(image)) };
      } finally {
        image.close();
      }
    },
  };
}
