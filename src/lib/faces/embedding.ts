import { decodeBase64, encodeBase64 } from '@/lib/bytes/encoding';

/** Increase it when a model or the alignment changes. Photos are then scanned again. */
export const FACE_MODEL_VERSION = 1;
export const EMBEDDING_LENGTH = 128;

/** Returns the direction of `vector` as base64, one signed byte per value. */
export function encodeEmbedding(vector: Float32Array): string {
  const scale = 127 / Math.max(...vector.map(Math.abs));
  return encodeBase64(new Uint8Array(Int8Array.from(vector, (value) => Math.round(value * scale)).buffer));
}

/** Returns a vector of unit length. */
export function decodeEmbedding(text: string): Float32Array {
  return normalizeVector(new Float32Array(new Int8Array(decodeBase64(text).buffer)));
}

export function getDotProduct(first: Float32Array, second: Float32Array): number {
  let product = 0;
  for (let index = 0; index < EMBEDDING_LENGTH; index += 1) product += first[index]! * second[index]!;
  return product;
}

export function addVector(sum: Float32Array, vector: Float32Array): void {
  for (let index = 0; index < EMBEDDING_LENGTH; index += 1) sum[index]! += vector[index]!;
}

function normalizeVector(vector: Float32Array): Float32Array {
  const length = Math.sqrt(getDotProduct(vector, vector));
  const unitVector = new Float32Array(EMBEDDING_LENGTH);
  for (let index = 0; index < EMBEDDING_LENGTH; index += 1) unitVector[index] = vector[index]! / length;
  return unitVector;
}
