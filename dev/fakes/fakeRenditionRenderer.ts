import { concatBytes } from '@/lib/bytes/concatBytes';
import { encodeUtf8 } from '@/lib/bytes/encoding';
import type { FileSystem } from '@/platform/fileSystem';
import type { RenditionRenderer, Renditions, RenditionSource } from '@/platform/renditionRenderer';

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

/** Decodes nothing: each rendition is a label followed by the first bytes of its source. */
export class FakeRenditionRenderer implements RenditionRenderer {
  isFailing = false;
  renderCount = 0;

  constructor(private readonly fileSystem: FileSystem) {}

  async render({ fileUri }: RenditionSource): Promise<Renditions> {
    this.renderCount += 1;
    const prefix = await this.fileSystem.readRange(fileUri, 0, 32);
    if (this.isFailing || prefix.length === 0) throw new Error(`cannot decode fileUri=${fileUri}`);
    return {
      thumbnail: concatBytes([JPEG_SIGNATURE, encodeUtf8('thumbnail'), prefix]),
      preview: concatBytes([JPEG_SIGNATURE, encodeUtf8('preview'), prefix]),
    };
  }
}
