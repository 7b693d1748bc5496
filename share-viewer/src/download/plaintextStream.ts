import { makeZip, predictLength } from 'client-zip';

import { assignArchivePaths } from '@/lib/sharing/archivePaths';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { LinkAccess } from '@/services/sharing/linkContents';
import type { PlaintextReader } from '@/services/sharing/linkDownloads';
import { createRangeReader, splitIntoParts } from '@/services/sharing/rangeReader';

type Chunks = AsyncGenerator<Uint8Array, void>;

export interface Download {
  sizeBytes: number;
  body: ReadableStream<Uint8Array>;
}

export async function* readRanges(readNextRange: PlaintextReader, rangeCount: number): Chunks {
  for (let index = 0; index < rangeCount; index++) yield* await readNextRange();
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

export function createFileDownload(access: LinkAccess, file: SharedFile, signal: AbortSignal): Download {
  const parts = splitIntoParts(file);
  const chunks = readRanges(createRangeReader(access, parts, signal), parts.length);
  return { sizeBytes: file.sizeBytes, body: createChunkStream(chunks) };
}

export function createArchiveDownload(
  access: LinkAccess,
  files: SharedFile[],
  signal: AbortSignal,
): Download {
  const readNextPart = createRangeReader(access, files.flatMap(splitIntoParts), signal);
  // A generator starts when the archive reaches it, so the files read their ranges in order.
  const entries = assignArchivePaths(files).map(({ file, path }) => ({
    name: path,
    size: file.sizeBytes,
    lastModified: new Date(file.modifiedAtMs),
    input: readRanges(readNextPart, splitIntoParts(file).length),
  }));
  return {
    sizeBytes: Number(predictLength(entries.map(({ name, size }) => ({ name, size })))),
    body: makeZip(entries),
  };
}
