import { concatBytes } from '@/lib/bytes/concatBytes';
import { encodeUtf8 } from '@/lib/bytes/encoding';
import type { FileSystem } from '@/platform/fileSystem';
import type { RenditionRenderer, Renditions, RenditionSource } from '@/platform/renditionRenderer';

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

/** Decodes nothing: each rendition is a label followed by the first bytes of its source. */
export class FakeRenditionRenderer implements RenditionRenderer {
  isFailing = false;
  /** Makes each preview a copy of its source, for a test that decodes it. */
  isCopyingPreviews = false;
  renderCount = 0;

  constructor(private readonly fileSystem: FileSystem) {}

  async render({ fileUri }: RenditionSource): Promise<Renditions> {
    this.renderCount += 1;
    const prefix = await this.fileSystem.readRange(fileUri, 0, 32);
    if (this.isFailing || prefix.length === 0) throw new Error(`cannot decode fileUri=${fileUri}`);
    const sizeBytes = (await this.fileSystem.getSize(fileUri)) ?? 0;
    return {
      thumbnail: concatBytes([JPEG_SIGNATURE, encodeUtf8('thumbnail'), prefix]),
      preview: this.isCopyingPreviews
        ? await this.fileSystem.readRange(fileUri, 0, sizeBytes)
        : concatBytes([JPEG_SIGNATURE, encodeUtf8('preview'), prefix]),
    };
  }
}
