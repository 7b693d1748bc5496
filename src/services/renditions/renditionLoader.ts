import { remove } from 'es-toolkit';

import type { RenditionVariant } from '@/lib/api/generated';
import { decryptRendition } from '@/lib/crypto/rendition';
import { AppError, throwIfAborted, toAppError } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';
import { unwrapBlobKey, type StoredBlob } from '@/services/transfer/blobKeys';
import { fetchBlobBatch } from '@/services/transfer/fetchBlobBatch';

import { readRenditions, storeRenditions } from './renditionCache';

const MAX_WORKER_COUNT = 3;
const BATCH_SIZES = { thumbnail: 40, preview: 1 };

export interface RenditionLoader {
  /** Returns the JPEG from the cache or the server. Aborting `signal` drops a request that is still queued. */
  load(blob: StoredBlob, variant: RenditionVariant, signal?: AbortSignal): Promise<Uint8Array>;
  /** Waits for the running batches to end. */
  stop(): Promise<void>;
}

interface LoadRequest extends StoredBlob {
  variant: RenditionVariant;
  signal?: AbortSignal;
  resolve(jpeg: Uint8Array): void;
  reject(error: AppError): void;
}

async function decryptRequested(
  context: AccountContext,
  request: LoadRequest,
  ciphertext: Uint8Array,
): Promise<Uint8Array | AppError> {
  try {
    return await decryptRendition(
      context.platform.cipher,
      await unwrapBlobKey(context, request),
      request.variant,
      ciphertext,
    );
  } catch (error) {
    return toAppError(error);
  }
}

/** Resolves the requests whose cached copy decrypts, and returns the others. */
async function loadFromCache(context: AccountContext, requests: LoadRequest[]): Promise<LoadRequest[]> {
  const ciphertexts = await readRenditions(context, requests);
  const misses: LoadRequest[] = [];
  for (const [index, request] of requests.entries()) {
    const ciphertext = ciphertexts[index];
    const jpeg = ciphertext && (await decryptRequested(context, request, ciphertext));
    if (jpeg && !(jpeg instanceof AppError)) request.resolve(jpeg);
    else misses.push(request);
  }
  return misses;
}

async function loadFromServer(context: AccountContext, requests: LoadRequest[]): Promise<void> {
  const entries = requests.map(({ blobId, variant }) => ({ blobId, variant }));
  const payloads = await fetchBlobBatch(context, entries, context.signal);
  const verifiedRenditions = [];
  for (const [index, request] of requests.entries()) {
    const ciphertext = payloads[index]!;
    const jpeg =
      ciphertext instanceof AppError ? ciphertext : await decryptRequested(context, request, ciphertext);
    if (jpeg instanceof AppError) {
      request.reject(jpeg);
    } else {
      request.resolve(jpeg);
      verifiedRenditions.push({ ...request, ciphertext: ciphertext as Uint8Array });
    }
  }
  await storeRenditions(context, verifiedRenditions).catch(context.platform.reportError);
}

export function createRenditionLoader(context: AccountContext): RenditionLoader {
  const queue: LoadRequest[] = [];
  const workers = new Set<Promise<void>>();

  /** The newest requests go first, because they belong to what is on screen. */
  function takeBatch(): LoadRequest[] {
    for (const request of remove(queue, ({ signal }) => signal?.aborted === true)) {
      request.reject(new AppError('aborted', `The request for blob ${request.blobId} was aborted`));
    }
    const variant = queue.at(-1)?.variant;
    if (!variant) return [];
    const batch = queue.filter((request) => request.variant === variant).slice(-BATCH_SIZES[variant]);
    return remove(queue, (request) => batch.includes(request));
  }

  async function loadBatch(): Promise<void> {
    // The requests of one render arrive before the batch is taken.
    await context.platform.clock.yieldToEventLoop();
    const batch = takeBatch();
    try {
      throwIfAborted(context.signal);
      const misses = batch.length > 0 ? await loadFromCache(context, batch) : [];
      if (misses.length > 0) await loadFromServer(context, misses);
    } catch (error) {
      for (const request of batch) request.reject(toAppError(error));
    }
  }

  function startWorkers(): void {
    while (workers.size < Math.min(MAX_WORKER_COUNT, queue.length)) {
      const worker = loadBatch().finally(() => {
        workers.delete(worker);
        startWorkers();
      });
      workers.add(worker);
    }
  }

  return {
    load: ({ blobId, contentHash, wrappedKey }, variant, signal) =>
      new Promise((resolve, reject) => {
        queue.push({ blobId, contentHash, wrappedKey, variant, signal, resolve, reject });
        startWorkers();
      }),
    async stop() {
      await Promise.all(workers);
    },
  };
}
