import { nodeCipher as cipher } from '@dev/node/nodeCipher';
import { decryptContent, encryptContent } from '@dev/testing/wholeContent';
import fc from 'fast-check';

import { concatBytes } from '@/lib/bytes/concatBytes';

import { encryptSegment } from './content';
import { ENCRYPTED_SEGMENT_BYTES, PART_BYTES, SEGMENT_BYTES } from './contentLayout';
import { createItemKey } from './itemKey';
import { decryptRendition, encryptRendition } from './rendition';

const SEGMENT_COUNT = 4;
const INTEGRITY_FAILURE = { code: 'integrity_failure' };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };

const runtime = { cipher, clock: { yieldToEventLoop: async () => {} } };
const blob = { blobId: 'blob-a', itemKey: createItemKey(cipher) };
const plaintext = Buffer.alloc(SEGMENT_COUNT * SEGMENT_BYTES, 'plaintext');
const segmentIndexes = fc.nat(SEGMENT_COUNT - 1);
let ciphertext: Uint8Array;

beforeAll(async () => {
  ciphertext = await encryptContent(runtime, blob, plaintext);
});

function getSegment(bytes: Uint8Array, index: number): Uint8Array {
  return bytes.subarray(index * ENCRYPTED_SEGMENT_BYTES, (index + 1) * ENCRYPTED_SEGMENT_BYTES);
}

test.each([0, 1, SEGMENT_BYTES - 1, SEGMENT_BYTES, SEGMENT_BYTES + 1, PART_BYTES + 1])(
  'round-trips %d bytes',
  async (size) => {
    const original = Buffer.alloc(size, 'abcdefg');

    const decrypted = await decryptContent(runtime, blob, await encryptContent(runtime, blob, original));

    expect(original.equals(decrypted)).toBe(true);
  },
);

test('uses fresh nonces when a segment is encrypted again', async () => {
  const content = { ...blob, plaintextSize: 3 };
  const segment = { index: 0, plaintext: new Uint8Array(3) };

  const first = await encryptSegment(cipher, content, segment);
  const second = await encryptSegment(cipher, content, segment);

  expect(first.subarray(1, 13)).not.toEqual(second.subarray(1, 13));
});

test('yields to the event loop between segments', async () => {
  const yieldToEventLoop = jest.fn(async () => {});

  await decryptContent({ cipher, clock: { yieldToEventLoop } }, blob, ciphertext);

  expect(yieldToEventLoop).toHaveBeenCalledTimes(SEGMENT_COUNT - 1);
});

test('refuses to encrypt a segment of the wrong length', async () => {
  const segment = { index: 0, plaintext: new Uint8Array(9) };

  const encryption = encryptSegment(cipher, { ...blob, plaintextSize: 10 }, segment);

  await expect(encryption).rejects.toMatchObject({ code: 'source_changed' });
});

test('detects any flipped bit', async () => {
  const message = await encryptContent(runtime, blob, plaintext.subarray(0, 8));

  for (let bitIndex = 0; bitIndex < message.length * 8; bitIndex++) {
    const damaged = message.slice();
    damaged[bitIndex >> 3]! ^= 1 << (bitIndex & 7);
    const code = bitIndex < 8 ? 'unsupported_format' : 'integrity_failure';
    await expect(decryptContent(runtime, blob, damaged)).rejects.toMatchObject({ code });
  }
});

test('detects a flipped bit in any segment', () =>
  fc.assert(
    fc.asyncProperty(
      segmentIndexes,
      fc.integer({ min: 1, max: ENCRYPTED_SEGMENT_BYTES - 1 }),
      async (index, offset) => {
        const damaged = ciphertext.slice();
        getSegment(damaged, index)[offset]! ^= 1;

        await expect(decryptContent(runtime, blob, damaged)).rejects.toMatchObject(INTEGRITY_FAILURE);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('detects dropped, repeated and reordered segments', () =>
  fc.assert(
    fc.asyncProperty(fc.array(segmentIndexes, { maxLength: SEGMENT_COUNT + 1 }), async (indexes) => {
      fc.pre(indexes.join() !== '0,1,2,3');
      const damaged = concatBytes(indexes.map((index) => getSegment(ciphertext, index)));

      await expect(decryptContent(runtime, blob, damaged)).rejects.toMatchObject(INTEGRITY_FAILURE);
    }),
    { ...PROPERTY_OPTIONS, examples: [[[0, 1, 2]], [[0, 2, 1, 3]], [[0, 1, 3]], [[0, 1, 2, 3, 3]]] },
  ));

test('detects truncation at any length', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(ciphertext.length - 1), async (length) => {
      await expect(decryptContent(runtime, blob, ciphertext.subarray(0, length))).rejects.toMatchObject(
        INTEGRITY_FAILURE,
      );
    }),
    PROPERTY_OPTIONS,
  ));

test.each([0, 1, 2, 3])(
  'detects segment %d swapped in from another blob with the same key',
  async (index) => {
    const other = await encryptContent(runtime, { ...blob, blobId: 'blob-b' }, plaintext);
    const damaged = ciphertext.slice();
    getSegment(damaged, index).set(getSegment(other, index));

    await expect(decryptContent(runtime, blob, damaged)).rejects.toMatchObject(INTEGRITY_FAILURE);
  },
);

test('detects another item key', async () => {
  const decryption = decryptContent(runtime, { ...blob, itemKey: createItemKey(cipher) }, ciphertext);

  await expect(decryption).rejects.toMatchObject(INTEGRITY_FAILURE);
});

test('detects a thumbnail served as the preview', async () => {
  const thumbnail = await encryptRendition(cipher, blob, 'thumbnail', new Uint8Array(4));

  await expect(decryptRendition(cipher, blob, 'preview', thumbnail)).rejects.toMatchObject(INTEGRITY_FAILURE);
});

test('rejects arbitrary bytes with a typed error', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 80, size: 'max' }), async (bytes) => {
      await expect(decryptContent(runtime, blob, bytes)).rejects.toMatchObject({
        code: expect.stringMatching(/^(integrity_failure|unsupported_format)$/),
      });
    }),
    { seed: 1, numRuns: 300 },
  ));
