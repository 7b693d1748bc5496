import { describeSelectedSize } from './describeSelection';

test.each([
  [0, '5 MB'],
  [10, 'over 5 MB'],
  [11, null],
])('with %d unknown sizes among 100 items, describes the size as %s', (unknownSizeCount, expected) => {
  expect(describeSelectedSize({ selectedCount: 100, selectedBytes: 5_000_000, unknownSizeCount })).toBe(
    expected,
  );
});
