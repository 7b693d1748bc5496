import type { BlobVariant, RenditionVariant } from '@/lib/api/generated';
import { getFileCategory } from '@/lib/files/fileTypes';
import type { SharedFile } from '@/lib/sharing/shareFormat';

const MAX_ORIGINAL_BYTES = { thumbnail: 8_000_000, preview: 40_000_000 };

/** Returns what to download for a picture of `file`: a rendition, a small original, or nothing. */
export function getPictureVariant(file: SharedFile, size: RenditionVariant): BlobVariant | null {
  if (size === 'thumbnail' && file.hasThumbnail) return 'thumbnail';
  if (file.hasPreview) return 'preview';
  if (getFileCategory(file.name) === 'image' && file.sizeBytes <= MAX_ORIGINAL_BYTES[size]) return 'content';
  return file.hasThumbnail ? 'thumbnail' : null;
}
