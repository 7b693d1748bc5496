import { fileURLToPath } from 'node:url';

import type { RenditionRenderer } from '@/platform/renditionRenderer';
import { getPreviewSize, getThumbnailSize, RENDITION_JPEG_QUALITY } from '@/platform/renditionSizes';

import { loadSharp } from './loadSharp';

/** Renders photos only: sharp decodes neither video nor HEVC. */
export const sharpRenditionRenderer: RenditionRenderer = {
  async render({ kind, fileUri }) {
    if (kind === 'video') throw new Error('the command-line device cannot decode kind=video');
    const sharp = await loadSharp();
    const jpegOptions = { quality: RENDITION_JPEG_QUALITY * 100 };
    const image = sharp(fileURLToPath(fileUri), { autoOrient: true });
    const { autoOrient: size } = await image.metadata();
    const preview = await image.resize(getPreviewSize(size)).jpeg(jpegOptions).toBuffer();
    return {
      preview,
      thumbnail: await sharp(preview).resize(getThumbnailSize(size)).jpeg(jpegOptions).toBuffer(),
    };
  },
};
