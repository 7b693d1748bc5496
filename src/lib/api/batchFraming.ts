import { concatBytes, type BufferProvider } from '@/lib/bytes/concatBytes';
import { decodeUtf8, encodeUtf8 } from '@/lib/bytes/encoding';
import { AppError } from '@/lib/errors/appError';

const LENGTH_PREFIX_BYTES = 4;

interface BatchFrame<Manifest> {
  manifest: Manifest;
  /** Views into the decoded frame, in manifest order. */
  payloads: Uint8Array[];
}

interface ManifestSchema<Manifest> {
  parse(value: unknown): Manifest;
}

/** Builds `manifest length (32-bit big-endian) | JSON manifest | payloads`. */
export function encodeBatchFrame(
  manifest: object,
  payloads: readonly Uint8Array[],
  getBuffer?: BufferProvider,
): Uint8Array<ArrayBuffer> {
  const manifestBytes = encodeUtf8(JSON.stringify(manifest));
  const prefix = new Uint8Array(LENGTH_PREFIX_BYTES);
  new DataView(prefix.buffer).setUint32(0, manifestBytes.length);
  return concatBytes([prefix, manifestBytes, ...payloads], getBuffer);
}

function readRange(frame: Uint8Array, offset: number, length: number): Uint8Array {
  if (!Number.isInteger(length) || length < 0) {
    throw new AppError('unexpected_response', `Batch manifest declares a payload of ${length} bytes`);
  }
  if (offset + length > frame.length) {
    throw new AppError(
      'response_truncated',
      `Batch frame has ${frame.length} bytes, expected ${offset + length}`,
    );
  }
  return frame.subarray(offset, offset + length);
}

function parseManifest<Manifest>(bytes: Uint8Array, schema: ManifestSchema<Manifest>): Manifest {
  try {
    return schema.parse(JSON.parse(decodeUtf8(bytes)));
  } catch (cause) {
    throw new AppError('unexpected_response', 'Batch manifest is invalid', { cause });
  }
}

/** Throws `response_truncated` for a short frame, and `unexpected_response` for any other mismatch. */
export function decodeBatchFrame<Manifest>(
  frame: Uint8Array,
  schema: ManifestSchema<Manifest>,
  getPayloadSizes: (manifest: Manifest) => number[],
): BatchFrame<Manifest> {
  const prefix = readRange(frame, 0, LENGTH_PREFIX_BYTES);
  const manifestLength = new DataView(prefix.buffer, prefix.byteOffset).getUint32(0);
  const manifest = parseManifest(readRange(frame, LENGTH_PREFIX_BYTES, manifestLength), schema);
  let offset = LENGTH_PREFIX_BYTES + manifestLength;
  const payloads: Uint8Array[] = [];
  for (const size of getPayloadSizes(manifest)) {
    payloads.push(readRange(frame, offset, size));
    offset += size;
  }
  if (offset !== frame.length) {
    throw new AppError('unexpected_response', `Batch frame has ${frame.length} bytes, expected ${offset}`);
  }
  return { manifest, payloads };
}
