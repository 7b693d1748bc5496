import { getDecodeScale } from './zoomGeometry';

test.each([
  { width: 750, height: 1_334 },
  { width: 1_440, height: 3_120 },
])('a picture for a screen of $width x $height pixels has detail to zoom, and fits in 100 MiB', (screen) => {
  const scale = getDecodeScale(screen);

  expect(scale).toBeGreaterThan(2);
  expect(screen.width * scale * screen.height * scale * 4).toBeLessThan(100 * 1024 ** 2);
});
