import { chunk } from 'es-toolkit';

import { throwIfAborted } from '@/lib/errors/appError';
import { createTimeSlicer } from '@/lib/time/timers';
import type { MediaAsset, MediaKind, MediaLibrary } from '@/platform/mediaLibrary';
import type { AccountContext } from '@/services/account/accountContext';
import type { ScannedItem } from '@/services/jobs/categoryHandler';

const PAGE_SIZE = 1_000;
const MAX_PASS_COUNT = 3;

export function toScannedItem(asset: MediaAsset): ScannedItem {
  const { localId, modifiedAtMs, width, height, durationMs } = asset;
  return {
    localId,
    fingerprint: `${modifiedAtMs}:${width}x${height}:${durationMs}`,
    name: asset.fileName,
    dateMs: asset.createdAtMs ?? modifiedAtMs,
    modifiedAtMs,
    width,
    height,
    durationMs,
  };
}

export function toMediaAsset(kind: MediaKind, item: Required<ScannedItem>): MediaAsset {
  const { localId, modifiedAtMs, width, height, durationMs } = item;
  return {
    localId,
    kind,
    fileName: item.name,
    createdAtMs: item.dateMs,
    modifiedAtMs,
    width,
    height,
    durationMs,
  };
}

async function listAllPages(
  library: MediaLibrary,
  assets: Map<string, MediaAsset>,
  signal: AbortSignal,
): Promise<void> {
  for (let offset = 0; ; offset += PAGE_SIZE) {
    throwIfAborted(signal);
    const page = await library.listAssets({ offset, limit: PAGE_SIZE });
    for (const asset of page) assets.set(asset.localId, asset);
    if (page.length < PAGE_SIZE) return;
  }
}

/** A change during a pass shifts the offsets and can hide an asset, so the pass is then repeated. */
async function listLibrary({ platform: { mediaLibrary }, signal }: AccountContext): Promise<MediaAsset[]> {
  const assets = new Map<string, MediaAsset>();
  let changeCount = 0;
  const unsubscribe = mediaLibrary.addChangeListener(() => (changeCount += 1));
  try {
    for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
      const previousChangeCount = changeCount;
      await listAllPages(mediaLibrary, assets, signal);
      if (changeCount === previousChangeCount) break;
    }
  } finally {
    unsubscribe();
  }
  return [...assets.values()];
}

/** The library lists photos and videos together, so scans that overlap share one listing. */
export function createMediaScanner(context: AccountContext): (kind: MediaKind) => Promise<ScannedItem[]> {
  let listing: Promise<MediaAsset[]> | null = null;
  return async (kind) => {
    listing ??= listLibrary(context).finally(() => (listing = null));
    const pages = chunk(await listing, PAGE_SIZE);
    const yieldIfDue = createTimeSlicer(context.platform.clock);
    const items: ScannedItem[] = [];
    for (const assets of pages) {
      await yieldIfDue();
      items.push(...assets.filter((asset) => asset.kind === kind).map(toScannedItem));
    }
    return items;
  };
}
