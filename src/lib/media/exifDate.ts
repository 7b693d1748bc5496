import ExifReader from 'exifreader';

/** JPEG keeps EXIF within its first 64 KiB, and phones write it near the start of a HEIC file too. */
export const EXIF_SEARCH_BYTES = 256 * 1024;

const DATE_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET_PATTERN = /^([+-])(0\d|1[0-4]):?([0-5]\d)/;

export interface ExifDate {
  /** Its UTC fields equal what the camera's clock showed. */
  wallClockMs: number;
  utcOffsetMinutes: number | null;
}

function loadTags(head: Uint8Array): ExifReader.Tags | null {
  try {
    const view = new DataView(head.buffer, head.byteOffset, head.byteLength);
    return ExifReader.load(view, { includeTags: { exif: ['DateTimeOriginal', 'OffsetTimeOriginal'] } });
  } catch {
    // The library throws plain errors for a file without metadata, and for a format that it does not know.
    return null;
  }
}

function parseOffset(text: string): number | null {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  return match[1] === '-' ? 0 - minutes : minutes;
}

/** Returns null when the start of the file holds no valid capture date. */
export function readExifDate(head: Uint8Array): ExifDate | null {
  const tags = loadTags(head);
  const match = DATE_PATTERN.exec(tags?.DateTimeOriginal?.description ?? '');
  if (!match) return null;
  const wallClockMs = Date.parse(`${match[1]}-${match[2]}-${match[3]}T${match[4]}Z`);
  if (Number.isNaN(wallClockMs)) return null;
  return { wallClockMs, utcOffsetMinutes: parseOffset(tags?.OffsetTimeOriginal?.description ?? '') };
}
