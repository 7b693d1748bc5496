import { nodeCipher as cipher } from '@dev/node/nodeCipher';
import { range } from 'es-toolkit';

import { encodeHex } from '@/lib/bytes/encoding';

test('returns distinct random values across refills of the pool', () => {
  const nonces = range(2_000).map(() => cipher.getRandomBytes(12));

  expect(new Set(nonces.map(encodeHex)).size).toBe(2_000);
});

test.each([0, 12, 4_097, 65_536])('returns exactly %i random bytes', (length) => {
  expect(cipher.getRandomBytes(length)).toHaveLength(length);
});
