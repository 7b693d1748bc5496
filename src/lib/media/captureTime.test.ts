import { createExifJpeg } from '@dev/testing/exifJpeg';

import { getCaptureTime } from './captureTime';
import { readExifDate } from './exifDate';

const WALL_CLOCK_MS = Date.UTC(2025, 0, 10, 21, 38);
const HOUR_MS = 3_600_000;

describe('readExifDate', () => {
  test('reads the date and its offset', async () => {
    const jpeg = await createExifJpeg({
      DateTimeOriginal: '2025:01:10 21:38:00',
      OffsetTimeOriginal: '-03:30',
    });

    expect(readExifDate(jpeg)).toEqual({ wallClockMs: WALL_CLOCK_MS, utcOffsetMinutes: -210 });
  });

  test('ignores the zero date of a camera whose clock was never set', async () => {
    expect(readExifDate(await createExifJpeg({ DateTimeOriginal: '0000:00:00 00:00:00' }))).toBeNull();
  });

  test.each([0, 3, 100])('returns null for %i bytes that are no image', (length) => {
    expect(readExifDate(new Uint8Array(length))).toBeNull();
  });
});

describe('getCaptureTime', () => {
  const exifDate = { wallClockMs: WALL_CLOCK_MS, utcOffsetMinutes: null };

  test("infers a missing offset from the library's date", () => {
    expect(getCaptureTime(exifDate, WALL_CLOCK_MS + 8 * HOUR_MS, 'Asia/Tokyo').utcOffsetMinutes).toBe(-480);
  });

  test("keeps the camera's time when the library has the date of an import", () => {
    expect(getCaptureTime(exifDate, Date.UTC(2026, 5, 1), 'Asia/Tokyo')).toEqual({
      takenAtMs: WALL_CLOCK_MS - 9 * HOUR_MS,
      utcOffsetMinutes: 540,
    });
  });

  test("uses the phone's zone on that date when there is no EXIF", () => {
    expect(getCaptureTime(null, Date.UTC(2025, 6, 1), 'Europe/Berlin').utcOffsetMinutes).toBe(120);
  });
});
