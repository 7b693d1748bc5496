import { range } from 'es-toolkit';
import fc from 'fast-check';

import {
  getCiphertextSize,
  getPartCount,
  getPartRange,
  getPlaintextSize,
  PART_BYTES,
  SEGMENT_BYTES,
} from './contentLayout';

const sizes = fc
  .tuple(fc.nat(5_000), fc.constantFrom(0, 1, 12_345, SEGMENT_BYTES - 1))
  .map(([segmentCount, remainder]) => segmentCount * SEGMENT_BYTES + remainder);

test('recovers the plaintext size from the ciphertext size', () => {
  fc.assert(
    fc.property(sizes, (size) => getPlaintextSize(getCiphertextSize(size)) === size),
    { seed: 1 },
  );
});

test('part ranges cover plaintext and ciphertext without a gap', () => {
  fc.assert(
    fc.property(sizes, (size) => {
      let plaintextEnd = 0;
      let ciphertextEnd = 0;
      for (const part of range(getPartCount(size)).map((index) => getPartRange(size, index))) {
        if (part.plaintextOffset !== plaintextEnd || part.ciphertextOffset !== ciphertextEnd) return false;
        plaintextEnd += part.plaintextLength;
        ciphertextEnd += part.ciphertextLength;
      }
      return plaintextEnd === size && ciphertextEnd === getCiphertextSize(size);
    }),
    { seed: 1, examples: [[0], [PART_BYTES], [2 ** 32 + 1]] },
  );
});

test.each([0, 28, SEGMENT_BYTES + 30, SEGMENT_BYTES + 58])(
  'rejects the impossible ciphertext size %d',
  (size) => {
    expect(() => getPlaintextSize(size)).toThrow(expect.objectContaining({ code: 'integrity_failure' }));
  },
);

test('rejects a part index past the end', () => {
  expect(() => getPartRange(PART_BYTES, 1)).toThrow(RangeError);
});
