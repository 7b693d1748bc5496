import { SEGMENT_BYTES } from '@/lib/crypto/contentLayout';
import { getMimeType } from '@/lib/files/fileTypes';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { LinkAccess } from '@/services/sharing/linkContents';
import { readSharedFile } from '@/services/sharing/linkDownloads';

import { createChunkStream, createRangeReader, splitRange } from './plaintextStream';
import { MAX_SMALL_DOWNLOAD_BYTES } from './saveDownload';
import { enableStreaming, serveStream, type StreamResponse } from './streamHost';

/** Small requests, so that playback starts and seeks quickly. */
const PLAYBACK_REQUEST_BYTES = SEGMENT_BYTES;
const PLAYBACK_REQUEST_COUNT = 3;

function respondToPlayer(
  access: LinkAccess,
  file: SharedFile,
  rangeHeader: string | null,
  pageSignal: AbortSignal,
): StreamResponse {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? '') ?? [];
  const offset = Number(first ?? 0);
  const lastOffset = Math.min(last ? Number(last) : Infinity, file.sizeBytes - 1);
  if (offset > lastOffset) return { status: 416, headers: {}, body: new Blob().stream() };

  const length = lastOffset - offset + 1;
  const controller = new AbortController();
  pageSignal.addEventListener('abort', () => controller.abort(), { signal: controller.signal });
  const ranges = splitRange({ file, offset, length }, PLAYBACK_REQUEST_BYTES);
  const readRanges = createRangeReader(access, ranges, PLAYBACK_REQUEST_COUNT, controller.signal);
  return {
    status: 206,
    headers: {
      'Accept-Ranges': 'bytes',
      'Content-Disposition': 'attachment',
      'Content-Length': String(length),
      'Content-Range': `bytes ${offset}-${lastOffset}/${file.sizeBytes}`,
      'Content-Type': getMimeType(file.name),
    },
    body: createChunkStream(readRanges(ranges.length), () => controller.abort()),
  };
}

/** Returns a URL for a player that is valid until `signal` aborts, or null when the file is too large to play. */
export async function openMediaSource(
  access: LinkAccess,
  file: SharedFile,
  signal: AbortSignal,
): Promise<string | null> {
  const canStream = await enableStreaming();
  signal.throwIfAborted();
  if (canStream) {
    const { url, release } = serveStream((rangeHeader) => respondToPlayer(access, file, rangeHeader, signal));
    signal.addEventListener('abort', release);
    return url;
  }
  if (file.sizeBytes > MAX_SMALL_DOWNLOAD_BYTES) return null;
  const bytes = await readSharedFile(access, file, signal);
  const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type: getMimeType(file.name) }));
  signal.addEventListener('abort', () => URL.revokeObjectURL(url));
  return url;
}
