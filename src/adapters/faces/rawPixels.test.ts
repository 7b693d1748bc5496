import { toPixels } from './rawPixels';

const IMAGE = { buffer: new ArrayBuffer(8), width: 2, height: 1 };

test.each([
  ['RGBA', [0, 1, 2]],
  ['BGRA', [2, 1, 0]],
  ['XRGB', [1, 2, 3]],
] as const)('finds the channels of %s', (pixelFormat, channelOffsets) => {
  expect(toPixels({ ...IMAGE, pixelFormat }).channelOffsets).toEqual(channelOffsets);
});

test('refuses an unknown format', () => {
  expect(() => toPixels({ ...IMAGE, pixelFormat: 'unknown' })).toThrow('pixelFormat=unknown');
});

test('refuses pixels that are not four bytes each', () => {
  expect(() => toPixels({ ...IMAGE, buffer: new ArrayBuffer(6), pixelFormat: 'RGB' })).toThrow('6 bytes');
});
