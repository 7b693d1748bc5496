import { range } from 'es-toolkit';

import { PART_BYTES } from '@/lib/crypto/contentLayout';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import { splitIntoBatches } from '@/services/transfer/splitIntoBatches';

import type { LinkAccess } from './linkContents';
import { fetchSharedBatch, readSharedRange, type PlaintextReader } from './linkDownloads';

const DOWNLOAD_REQUEST_COUNT = 4;
/** Half of the server's limit, which counts ciphertext. */
const MAX_BATCH_BYTES = 1024 * 1024;

interface FileRange {
  file: SharedFile;
  offset: number;
  length: number;
}

/** Cuts at multiples of `maxBytes`, so that no segment is fetched twice. An empty range stays one range. */
export function splitRange({ file, offset, length }: FileRange, maxBytes: number): FileRange[] {
  const firstIndex = Math.floor(offset / maxBytes);
  const endIndex = Math.max(Math.ceil((offset + length) / maxBytes), firstIndex + 1);
  return range(firstIndex, endIndex).map((index) => {
    const start = Math.max(offset, index * maxBytes);
    return { file, offset: start, length: Math.min(offset + length, (index + 1) * maxBytes) - start };
  });
}

export function splitIntoParts(file: SharedFile): FileRange[] {
  return splitRange({ file, offset: 0, length: file.sizeBytes }, PART_BYTES);
}

/** Only whole files can share a request. */
function getBatchBytes({ file, length }: FileRange): number {
  return length === file.sizeBytes ? length : Infinity;
}

async function requestRanges(
  access: LinkAccess,
  ranges: FileRange[],
  signal: AbortSignal,
): Promise<PlaintextReader[]> {
  if (ranges.length > 1)
    return fetchSharedBatch(
      access,
      ranges.map(({ file }) => file),
      signal,
    );
  const { file, offset, length } = ranges[0]!;
  const chunks = await readSharedRange(access, file, offset, length, signal);
  return [() => Promise.resolve(chunks)];
}

/**
 * Returns a function that reads the next of `ranges`, while up to `requestCount` requests run ahead.
 * Consecutive small files share a request. Await each call before the next.
 */
export function createRangeReader(
  access: LinkAccess,
  ranges: FileRange[],
  signal: AbortSignal,
  requestCount = DOWNLOAD_REQUEST_COUNT,
): PlaintextReader {
  const unrequestedBatches = splitIntoBatches(ranges, MAX_BATCH_BYTES, getBatchBytes).values();
  const pendingRequests: Promise<PromiseSettledResult<PlaintextReader[]>[]>[] = [];
  let receivedRanges: PlaintextReader[] = [];

  async function receiveBatch(): Promise<PlaintextReader[]> {
    while (pendingRequests.length < requestCount) {
      const { value: batch } = unrequestedBatches.next();
      if (!batch) break;
      // Settled, because a later request can fail before anything awaits it.
      pendingRequests.push(Promise.allSettled([requestRanges(access, batch, signal)]));
    }
    const [result] = (await pendingRequests.shift()) ?? [];
    if (!result) throw new Error(`All ${ranges.length} ranges have been read`);
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  }

  return async () => {
    if (receivedRanges.length === 0) receivedRanges = await receiveBatch();
    return receivedRanges.shift()!();
  };
}
