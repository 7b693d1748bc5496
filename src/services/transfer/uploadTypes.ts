import type { Item, ItemKind } from '@/database/schema/items';
import type { AppError } from '@/lib/errors/appError';
import type { ItemMetadata } from '@/lib/items/itemMetadata';
import type { Renditions } from '@/platform/renditionRenderer';

import type { HashedContent } from './hashContent';

/** Content that the account already stores. An `Item` satisfies this. */
export type StoredContent = Pick<Item, 'contentHash' | 'sizeBytes'> & { metadata: { sha256: string } };

export interface ItemUpload {
  id: string;
  kind: ItemKind;
  /** The version that the caller read, or 0 to create the item. */
  baseVersion: number;
  parentFolderId?: string | null;
  name: string;
  /** `sha256` and `sizeBytes` are taken from `content`. */
  metadata: Partial<ItemMetadata> & Pick<ItemMetadata, 'mimeType' | 'modifiedAtMs'>;
  content: HashedContent | StoredContent;
  /** Called only when the account lacks the renditions. Its failure does not fail the upload. */
  getRenditions?(): Promise<Renditions | null>;
  /** Leaves content out that the user deleted from the account. */
  skipIfDeleted?: boolean;
}

export type UploadResult =
  /** `itemId` differs from the upload's id when this device already had that photo or video. */
  | { status: 'stored'; itemId: string; version: number; revision: number; bytesUploaded: number }
  | { status: 'deleted' }
  | { status: 'failed'; error: AppError };

export function isReadable(content: ItemUpload['content']): content is HashedContent {
  return 'readPart' in content;
}
