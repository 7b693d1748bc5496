import { compact, groupBy, memoize, pick, sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import { listMediaItemsByContent } from '@/database/localItems/storedItemQueries';
import type { Item } from '@/database/schema/items';
import { getMimeType } from '@/lib/files/fileTypes';
import { getCaptureTime } from '@/lib/media/captureTime';
import type { ExifDate } from '@/lib/media/exifDate';
import type { MediaKind } from '@/platform/mediaLibrary';
import type { Platform } from '@/platform/platform';
import type { Renditions } from '@/platform/renditionRenderer';
import type { AccountContext } from '@/services/account/accountContext';
import type { BackupItem } from '@/services/jobs/categoryHandler';
import type { ItemUpload } from '@/services/transfer/uploadTypes';

import type { HashedFile, ReadAsset } from './readAsset';

export interface PreparedAsset extends ReadAsset {
  kind: MediaKind;
  item: BackupItem;
  exifDate: ExifDate | null;
}

/** Returns the asset's main file, then its Live Photo video. */
function getParts(asset: PreparedAsset): HashedFile[] {
  return compact([asset.main, asset.livePhotoVideo]);
}

export function getSizeBytes(asset: PreparedAsset): number {
  return sumBy(getParts(asset), (part) => part.content.sizeBytes);
}

export function listContentHashes(assets: PreparedAsset[]): string[] {
  return assets.flatMap(getParts).map((part) => part.content.contentHash);
}

function createMetadata(platform: Platform, asset: PreparedAsset, part: HashedFile): ItemUpload['metadata'] {
  const { item } = asset;
  const modifiedAtMs = item.modifiedAtMs ?? item.dateMs ?? platform.clock.getTimeMs();
  return {
    mimeType: getMimeType(part.file.fileName),
    modifiedAtMs,
    sourceLocalId: item.localId,
    width: item.width ?? undefined,
    height: item.height ?? undefined,
    durationMs: item.durationMs ?? undefined,
    ...getCaptureTime(asset.exifDate, item.dateMs ?? modifiedAtMs, platform.deviceInfo.getTimeZone()),
  };
}

/** Returns one upload for each distinct content of `assets`, by content hash. */
export async function createMediaUploads(
  context: AccountContext,
  assets: PreparedAsset[],
  renderAsset: (asset: PreparedAsset) => Promise<Renditions>,
): Promise<Map<string, ItemUpload>> {
  const storedItems = await listMediaItemsByContent(context.database, listContentHashes(assets));
  const itemsByHash: Record<string, Item[] | undefined> = groupBy(storedItems, (item) => item.contentHash);
  const getNewId = memoize((_contentHash: string) => createUuid());

  /** The server keeps one item per device and content, and answers a write of another with that one. */
  function getStoredId({ content: { contentHash } }: HashedFile): string {
    return (
      itemsByHash[contentHash]?.find((item) => item.deviceId === context.deviceId)?.id ??
      getNewId(contentHash)
    );
  }

  const uploads = new Map<string, ItemUpload>();
  for (const asset of assets) {
    for (const part of getParts(asset)) {
      const { contentHash } = part.content;
      const isMain = part === asset.main;
      const pairedPart = isMain ? asset.livePhotoVideo : asset.main;
      const equalItem = itemsByHash[contentHash]?.[0];
      uploads.set(contentHash, {
        id: getNewId(contentHash),
        kind: isMain ? asset.kind : 'video',
        baseVersion: 0,
        name: part.file.fileName,
        metadata: {
          ...createMetadata(context.platform, asset, part),
          // A restored copy can have lost its date and its pairing, which the original's item still has.
          ...(equalItem && pick(equalItem.metadata, ['takenAtMs', 'utcOffsetMinutes', 'pairedItemId'])),
          ...(pairedPart && { pairedItemId: getStoredId(pairedPart) }),
        },
        content: part.content,
        getRenditions: isMain ? () => renderAsset(asset) : undefined,
        skipIfDeleted: !asset.item.isExplicit && uploads.get(contentHash)?.skipIfDeleted !== false,
      });
    }
  }
  return uploads;
}
