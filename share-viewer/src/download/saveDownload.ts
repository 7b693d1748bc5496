import { AppError } from '@/lib/errors/appError';

import type { Download } from './plaintextStream';
import { enableStreaming, serveStream } from './streamHost';

/** Up to this size a download is collected in memory even if it could stream, which every browser supports. */
export const MAX_SMALL_DOWNLOAD_BYTES = 32_000_000;

const MAX_MEMORY_DOWNLOAD_BYTES = 500_000_000;
const BINARY_MIME_TYPE = 'application/octet-stream';
/** The browser reads a download's source after the page has finished with it. */
const CLEANUP_DELAY_MS = 60_000;

async function saveFromMemory(name: string, body: ReadableStream<Uint8Array>): Promise<void> {
  const chunks: BlobPart[] = [];
  await body.pipeTo(new WritableStream({ write: (chunk) => void chunks.push(chunk as BlobPart) }));
  const href = URL.createObjectURL(new Blob(chunks, { type: BINARY_MIME_TYPE }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), CLEANUP_DELAY_MS);
}

/** Encodes `name` as RFC 8187 requires. */
function formatAttachmentHeader(name: string): string {
  const encodedName = encodeURIComponent(name).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename*=UTF-8''${encodedName}`;
}

async function saveThroughWorker(
  name: string,
  { sizeBytes, body }: Download,
  signal: AbortSignal,
): Promise<void> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const headers = {
    'Content-Type': BINARY_MIME_TYPE,
    'Content-Length': String(sizeBytes),
    'Content-Disposition': formatAttachmentHeader(name),
  };
  const { url, release } = serveStream(() => ({ status: 200, headers, body: readable }));
  // A link with the download attribute would bypass the worker in Chromium.
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: url });
  document.body.append(frame);
  try {
    await body.pipeTo(writable, { signal });
  } catch (error) {
    // A download that the user cancels in the browser ends the pipe without a reason.
    if (error === undefined) throw new AppError('aborted', 'The browser canceled the download');
    throw error;
  } finally {
    release();
    setTimeout(() => frame.remove(), CLEANUP_DELAY_MS);
  }
}

/** Resolves when the browser has every byte. A failure leaves no complete-looking file. */
export async function saveDownload(name: string, download: Download, signal: AbortSignal): Promise<void> {
  const { sizeBytes, body } = download;
  if (sizeBytes > MAX_SMALL_DOWNLOAD_BYTES && (await enableStreaming()))
    return saveThroughWorker(name, download, signal);
  if (sizeBytes > MAX_MEMORY_DOWNLOAD_BYTES) {
    throw new AppError(
      'download_too_large',
      `sizeBytes ${sizeBytes} exceeds ${MAX_MEMORY_DOWNLOAD_BYTES} without a service worker`,
    );
  }
  return saveFromMemory(name, body);
}
