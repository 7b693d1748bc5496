import { pick } from 'es-toolkit';

import type { Item } from '@/database/schema/items';
import { getMimeType } from '@/lib/files/fileTypes';
import { getCaptureTime } from '@/lib/media/captureTime';
import type { ExifDate } from '@/lib/media/exifDate';
import type { MediaKind } from '@/platform/mediaLibrary';
import type { Platform } from '@/platform/platform';
import type { BackupItem } from '@/services/jobs/categoryHandler';
import type { ItemUpload } from '@/services/transfer/uploadTypes';

import type { HashedFile, ReadAsset } from './readAsset';

export interface PreparedAsset extends ReadAsset {
  kind: MediaKind;
  item: BackupItem;
  exifDate: ExifDate | null;
}

interface MetadataSources {
  asset: PreparedAsset;
  /** The asset's main file, or its Live Photo video. */
  part: HashedFile;
  pairedItemId: string | undefined;
  /** An item of another device with the same content. */
  equalItem: Item | undefined;
}

export function createMediaMetadata(platform: Platform, sources: MetadataSources): ItemUpload['metadata'] {
  const { asset, part, pairedItemId, equalItem } = sources;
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
    // A restored copy can have lost its date and its Live Photo pairing, which the original still has.
    ...(equalItem && pick(equalItem.metadata, ['takenAtMs', 'utcOffsetMinutes', 'pairedItemId'])),
    ...(pairedItemId !== undefined && { pairedItemId }),
  };
}
