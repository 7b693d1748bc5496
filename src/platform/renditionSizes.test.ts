import { getPreviewSize, getThumbnailSize } from './renditionSizes';

test('bounds the long side of a preview', () => {
  expect(getPreviewSize({ width: 3_024, height: 4_032 })).toEqual({ width: 1_080, height: 1_440 });
});

test('bounds the short side of a thumbnail', () => {
  expect(getThumbnailSize({ width: 4_032, height: 3_024 })).toEqual({ width: 427, height: 320 });
});

test('keeps the thumbnail of a panorama within the preview size', () => {
  expect(getThumbnailSize({ width: 16_000, height: 2_000 })).toEqual({ width: 1_440, height: 180 });
});

test('never enlarges an image', () => {
  expect(getThumbnailSize({ width: 100, height: 50 })).toEqual({ width: 100, height: 50 });
});
