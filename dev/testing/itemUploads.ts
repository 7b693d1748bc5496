import { v4 as createUuid } from 'uuid';

import { findItem } from '@/database/items/itemQueries';
import type { Item } from '@/database/schema/items';
import { createBytesSource } from '@/services/transfer/contentSource';
import { hashContent } from '@/services/transfer/hashContent';
import { uploadItems } from '@/services/transfer/uploadItems';
import type { ItemUpload, UploadResult } from '@/services/transfer/uploadTypes';

import type { TestDevice } from './testDevice';

type UploadFields = Partial<Omit<ItemUpload, 'metadata'>> & { metadata?: Partial<ItemUpload['metadata']> };

/** Describes `bytes` as a new photo, for tests that use the transfer functions without a job. */
export async function createItemUpload(
  device: TestDevice,
  bytes: Uint8Array,
  fields: UploadFields = {},
): Promise<ItemUpload> {
  return {
    id: createUuid(),
    kind: 'photo',
    baseVersion: 0,
    name: 'IMG_0001.jpg',
    content: await hashContent(device.context, createBytesSource(bytes)),
    ...fields,
    metadata: { mimeType: 'image/jpeg', modifiedAtMs: 0, ...fields.metadata },
  };
}

export function runUploads(device: TestDevice, uploads: ItemUpload[]): Promise<UploadResult[]> {
  return device.waitFor(uploadItems(device.context, uploads, { signal: device.context.signal }));
}

/** Uploads `bytes`, and returns the item as the feed shows it. */
export async function storeItem(device: TestDevice, bytes: Uint8Array, fields?: UploadFields): Promise<Item> {
  const upload = await createItemUpload(device, bytes, fields);
  const [result] = await runUploads(device, [upload]);
  if (result?.status === 'failed') throw result.error;
  await device.services.feed.pull();
  const item = await findItem(device.context.database, upload.id);
  if (!item) throw new Error(`The feed lacks item ${upload.id}`);
  return item;
}

export function countRequests(device: TestDevice, operation: string): number {
  return device.server.requests.filter((request) => request.operation === operation).length;
}
