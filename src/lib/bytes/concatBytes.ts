/** Returns exactly `byteCount` bytes, which the caller overwrites. */
export type BufferProvider = (byteCount: number) => Uint8Array<ArrayBuffer>;

export function concatBytes(
  chunks: readonly Uint8Array[],
  getBuffer: BufferProvider = (byteCount) => new Uint8Array(byteCount),
): Uint8Array<ArrayBuffer> {
  const result = getBuffer(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}
