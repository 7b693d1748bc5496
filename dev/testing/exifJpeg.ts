import sharp from 'sharp';

/** Returns a small JPEG with the given tags of the Exif directory. */
export async function createExifJpeg(tags: Record<string, string>): Promise<Uint8Array> {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'orange' } });
  return new Uint8Array(await image.withExif({ IFD2: tags }).jpeg().toBuffer());
}
