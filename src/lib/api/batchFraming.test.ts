import fc from 'fast-check';
import { z } from 'zod';

import { concatBytes } from '@/lib/bytes/concatBytes';
import { AppError } from '@/lib/errors/appError';

import { decodeBatchFrame, encodeBatchFrame } from './batchFraming';

const manifestSchema = z.object({ sizes: z.array(z.number()) });
const sampleFrame = encodeBatchFrame({ sizes: [2, 1] }, [Uint8Array.of(1, 2), Uint8Array.of(3)]);

function decodeFrame(frame: Uint8Array) {
  return decodeBatchFrame(frame, manifestSchema, (manifest) => manifest.sizes);
}

test('round-trips any payloads, also from a view with an offset', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array()), (payloads) => {
      const manifest = { sizes: payloads.map((payload) => payload.length) };
      const frame = concatBytes([new Uint8Array(3), encodeBatchFrame(manifest, payloads)]).subarray(3);

      expect(decodeFrame(frame)).toEqual({ manifest, payloads });
    }),
    { seed: 1 },
  );
});

test('detects truncation at every length', () => {
  for (let length = 0; length < sampleFrame.length; length++) {
    expect(() => decodeFrame(sampleFrame.subarray(0, length))).toThrow(
      expect.objectContaining({ code: 'response_truncated' }),
    );
  }
});

test.each([
  ['trailing bytes', concatBytes([sampleFrame, Uint8Array.of(0)])],
  ['a negative size', encodeBatchFrame({ sizes: [-1, 2] }, [Uint8Array.of(1)])],
  ['a manifest of another shape', encodeBatchFrame({ other: true }, [])],
])('rejects %s', (_description, frame) => {
  expect(() => decodeFrame(frame)).toThrow(expect.objectContaining({ code: 'unexpected_response' }));
});

test('rejects arbitrary bytes with an AppError', () => {
  fc.assert(
    fc.property(fc.nat(20), fc.uint8Array({ maxLength: 40 }), (manifestLength, bytes) => {
      expect(() => decodeFrame(concatBytes([Uint8Array.of(0, 0, 0, manifestLength), bytes]))).toThrow(
        AppError,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
