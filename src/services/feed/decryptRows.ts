import type { MirrorRows } from '@/database/items/mirrorWrites';
import type { Folder, Item } from '@/database/schema/items';
import type * as api from '@/lib/api/generated';
import {
  decryptFaceCluster,
  decryptFolderName,
  decryptItemMetadata,
  decryptItemName,
} from '@/lib/crypto/accountMessages';
import { AppError } from '@/lib/errors/appError';
import { itemMetadataSchema } from '@/lib/items/itemMetadata';
import { getMonthIndex, getWallClockTimeMs } from '@/lib/items/wallClock';
import { getSearchKey } from '@/lib/search/searchKey';
import type { AccountContext } from '@/services/account/accountContext';

function getDeletedAtMs(row: api.Item | api.Folder): number | null {
  return row.deletedAt === null ? null : Date.parse(row.deletedAt);
}

export async function decryptItem({ platform, keys }: AccountContext, row: api.Item): Promise<Item> {
  const name = await decryptItemName(platform.cipher, keys, row, row.encNameCipher);
  const parsed = itemMetadataSchema.safeParse(
    await decryptItemMetadata(platform.cipher, keys, row, row.encMetadataCipher),
  );
  if (!parsed.success) throw new AppError('unsupported_format', `The metadata of item ${row.id} is invalid`);
  const metadata = parsed.data;
  const wallClockTimeMs = getWallClockTimeMs(metadata);
  const isLivePhotoVideo = row.kind === 'video' && metadata.pairedItemId !== undefined;
  const isMedia = row.kind === 'photo' || row.kind === 'video';
  return {
    id: row.id,
    kind: row.kind,
    deviceId: row.deviceId,
    version: row.version,
    revision: row.revision,
    parentFolderId: row.parentFolderId,
    contentHash: row.contentHash,
    blobId: row.blobId,
    wrappedKey: row.wrappedKey,
    hasThumbnail: row.hasThumbnail,
    hasPreview: row.hasPreview,
    isDamaged: row.damaged,
    updatedAtMs: Date.parse(row.updatedAt),
    deletedAtMs: getDeletedAtMs(row),
    deletionId: row.deletionId,
    name,
    metadata,
    sizeBytes: metadata.sizeBytes,
    sourceLocalId: metadata.sourceLocalId ?? null,
    pairedItemId: metadata.pairedItemId ?? null,
    searchText: getSearchKey(name),
    wallClockTimeMs,
    monthIndex: getMonthIndex(wallClockTimeMs),
    isLivePhotoVideo,
    // `writeMirrorRows` corrects this where several items share the content.
    isTile: isMedia && !isLivePhotoVideo && row.deletedAt === null,
  };
}

export async function decryptFolder({ platform, keys }: AccountContext, row: api.Folder): Promise<Folder> {
  return {
    id: row.id,
    parentId: row.parentId,
    version: row.version,
    revision: row.revision,
    modifiedAtMs: Date.parse(row.modifiedAt),
    deletedAtMs: getDeletedAtMs(row),
    deletionId: row.deletionId,
    name: await decryptFolderName(platform.cipher, keys, row, row.encNameCipher),
  };
}

export async function decryptCluster(
  { platform, keys }: AccountContext,
  row: api.FaceCluster,
): Promise<MirrorRows['faceClusters'][number]> {
  const payload = await decryptFaceCluster(platform.cipher, keys, row, row.encClusterCipher);
  return { id: row.id, version: row.version, revision: row.revision, payload };
}
