/** The server's limit for every batch route. */
export const MAX_BATCH_ENTRY_COUNT = 500;

/** Splits `entries` in order. An entry above `maxBytes` gets a batch of its own. */
export function splitIntoBatches<Entry>(
  entries: readonly Entry[],
  maxBytes: number,
  getSizeBytes: (entry: Entry) => number,
): Entry[][] {
  const batches: Entry[][] = [];
  let batchBytes = 0;
  for (const entry of entries) {
    const batch = batches.at(-1);
    const sizeBytes = getSizeBytes(entry);
    if (batch && batch.length < MAX_BATCH_ENTRY_COUNT && batchBytes + sizeBytes <= maxBytes) {
      batch.push(entry);
      batchBytes += sizeBytes;
    } else {
      batches.push([entry]);
      batchBytes = sizeBytes;
    }
  }
  return batches;
}
