import { describeExpiry, describeFiles } from './describeShare';

const HOUR_MS = 3_600_000;

test('counts photos, videos and other files', () => {
  const files = ['a.HEIC', 'b.jpg', 'c.mov', 'd.svg'].map((name) => ({
    name,
    sizeBytes: 500_000,
    hasThumbnail: false,
  }));

  expect(describeFiles(files)).toBe('2 photos, 1 video, 1 file · 2 MB');
});

test.each([
  [7 * 24 + 0.1, 'expires in 7 days'],
  [23.9, 'expires in 1 day'],
  [5, 'expires in 5 hours'],
  [-1, 'expires within the hour'],
])('describes an expiry in %d hours', (hourCount, expected) => {
  expect(describeExpiry(hourCount * HOUR_MS, 0)).toBe(expected);
});
