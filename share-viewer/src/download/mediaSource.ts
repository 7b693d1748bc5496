import { SEGMENT_BYTES } from '@/lib/crypto/contentLayout';
import { getMimeType } from '@/lib/files/fileTypes';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { LinkAccess } from '@/services/sharing/linkContents';
import { readSharedFile } from '@/services/sharing/linkDownloads';
import { createRangeReader, splitRange } from '@/services/sharing/rangeReader';

import { createChunkStream, readRanges } from './plaintextStream';
import { MAX_SMALL_DOWNLOAD_BYTES } from './saveDownload';
import { enableStreaming, serveStream, type StreamResponse } from './streamHost';

/** Small requests, so that playback starts and seeks quickly. */
const PLAYBACK_REQUEST_BYTES = SEGMENT_BYTES;
const PLAYBACK_REQUEST_COUNT = 3;

interface Playback {
  access: LinkAccess;
  file: SharedFile;
  /** Ends the source. */
  signal: AbortSignal;
  /** Gets the cause of a failed read, which the player would report only as a generic error. */
  onError(error: unknown): void;
}

function respondToPlayer(
  { access, file, signal, onError }: Playback,
  rangeHeader: string | null,
): StreamResponse {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? '') ?? [];
  const offset = Number(first ?? 0);
  const lastOffset = Math.min(last ? Number(last) : Infinity, file.sizeBytes - 1);
  if (offset > lastOffset) return { status: 416, headers: {}, body: new Blob().stream() };

  const length = lastOffset - offset + 1;
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort(), { signal: controller.signal });
  const ranges = splitRange({ file, offset, length }, PLAYBACK_REQUEST_BYTES);
  const readNextRange = createRangeReader(access, ranges, controller.signal, PLAYBACK_REQUEST_COUNT);

  async function* readChunks(): AsyncGenerator<Uint8Array, void> {
    try {
      yield* readRanges(readNextRange, ranges.length);
    } catch (error) {
      if (!controller.signal.aborted) onError(error);
      throw error;
    }
  }

  return {
    status: 206,
    headers: {
      'Accept-Ranges': 'bytes',
      'Content-Disposition': 'attachment',
      'Content-Length': String(length),
      'Content-Range': `bytes ${offset}-${lastOffset}/${file.sizeBytes}`,
      'Content-Type': getMimeType(file.name),
    },
    body: createChunkStream(readChunks(), () => controller.abort()),
  };
}

/** Returns a URL for a player that is valid until `signal` aborts, or null when the file is too large to play. */
export async function openMediaSource(playback: Playback): Promise<string | null> {
  const { access, file, signal } = playback;
  const canStream = await enableStreaming();
  signal.throwIfAborted();
  if (canStream) {
    const { url, release } = serveStream((rangeHeader) => respondToPlayer(playback, rangeHeader));
    signal.addEventListener('abort', release);
    return url;
  }
  if (file.sizeBytes > MAX_SMALL_DOWNLOAD_BYTES) return null;
  const bytes = await readSharedFile(access, file, signal);
  const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type: getMimeType(file.name) }));
  signal.addEventListener('abort', () => URL.revokeObjectURL(url));
  return url;
}
