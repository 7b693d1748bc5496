import { makeZip, predictLength } from 'client-zip';
import { range } from 'es-toolkit';

import { PART_BYTES } from '@/lib/crypto/contentLayout';
import { assignArchivePaths } from '@/lib/sharing/archivePaths';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { LinkAccess } from '@/services/sharing/linkContents';
import { readSharedRange } from '@/services/sharing/linkDownloads';

const DOWNLOAD_REQUEST_COUNT = 4;

interface FileRange {
  file: SharedFile;
  offset: number;
  length: number;
}

type Chunks = AsyncGenerator<Uint8Array, void>;

export interface Download {
  sizeBytes: number;
  body: ReadableStream<Uint8Array>;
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

/** Returns a function that yields the next `rangeCount` ranges, while later ones are already being fetched. */
export function createRangeReader(
  access: LinkAccess,
  ranges: FileRange[],
  requestCount: number,
  signal: AbortSignal,
): (rangeCount: number) => Chunks {
  const unrequestedRanges = ranges.values();
  const pendingReads: Promise<PromiseSettledResult<Uint8Array[]>[]>[] = [];

  function fillWindow(): void {
    while (pendingReads.length < requestCount) {
      const { value } = unrequestedRanges.next();
      if (!value) return;
      // Settled, because a later read can fail before anything awaits it.
      pendingReads.push(
        Promise.allSettled([readSharedRange(access, value.file, value.offset, value.length, signal)]),
      );
    }
  }

  return async function* readRanges(rangeCount) {
    for (let index = 0; index < rangeCount; index++) {
      fillWindow();
      const [result] = (await pendingReads.shift()) ?? [];
      if (result?.status !== 'fulfilled') throw result?.reason;
      yield* result.value;
    }
  };
}

export function createChunkStream(chunks: Chunks, onCancel?: () => void): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(controller) {
      const { value } = await chunks.next();
      if (value) controller.enqueue(value);
      else controller.close();
    },
    cancel: onCancel,
  });
}

function splitFile(file: SharedFile): FileRange[] {
  return splitRange({ file, offset: 0, length: file.sizeBytes }, PART_BYTES);
}

export function createFileDownload(access: LinkAccess, file: SharedFile, signal: AbortSignal): Download {
  const ranges = splitFile(file);
  const readRanges = createRangeReader(access, ranges, DOWNLOAD_REQUEST_COUNT, signal);
  return { sizeBytes: file.sizeBytes, body: createChunkStream(readRanges(ranges.length)) };
}

export function createArchiveDownload(
  access: LinkAccess,
  files: SharedFile[],
  signal: AbortSignal,
): Download {
  const readRanges = createRangeReader(access, files.flatMap(splitFile), DOWNLOAD_REQUEST_COUNT, signal);
  // A generator starts when the archive reaches it, so the files read their ranges in order.
  const entries = assignArchivePaths(files).map(({ file, path }) => ({
    name: path,
    size: file.sizeBytes,
    lastModified: new Date(file.modifiedAtMs),
    input: readRanges(splitFile(file).length),
  }));
  return {
    sizeBytes: Number(predictLength(entries.map(({ name, size }) => ({ name, size })))),
    body: makeZip(entries),
  };
}
