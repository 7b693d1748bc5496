import { findItem } from '@/database/items/itemQueries';
import { getRecordJsonByHash } from '@/database/records/recordContents';
import { listRecordRows, type RecordListRow } from '@/database/records/recordItems';
import type { Item } from '@/database/schema/items';
import { decodeContact, getPhotoUri } from '@/lib/contacts/contact';
import { AppError } from '@/lib/errors/appError';
import type { RecordKind } from '@/lib/records/recordSummary';
import { getCategorySearchTerms } from '@/lib/search/categorySearch';
import type { AccountContext } from '@/services/account/accountContext';

import { loadRecords } from './loadRecords';
import type { RecordType } from './recordType';

export interface StoredRecord<Content> {
  item: Item;
  content: Content;
}

export function searchRecords(
  { database, platform }: AccountContext,
  kind: RecordKind,
  searchText: string,
): Promise<RecordListRow[]> {
  const terms = getCategorySearchTerms(kind, searchText, platform.deviceInfo.getRegionCode());
  return listRecordRows(database, kind, terms);
}

/** Returns null when the account no longer has the item. */
export async function openRecord<Content>(
  context: AccountContext,
  type: RecordType<Content>,
  itemId: string,
): Promise<StoredRecord<Content> | null> {
  const item = await findItem(context.database, itemId);
  if (!item) return null;
  const content = (await loadRecords(context, type, [item], { signal: context.signal, retry: false }))(item);
  if (content instanceof AppError) throw content;
  return { item, content };
}

export async function readContactPhotoUri(
  { database }: AccountContext,
  contentHash: string,
): Promise<string | null> {
  const json = (await getRecordJsonByHash(database, [contentHash])).get(contentHash);
  return (json && getPhotoUri(decodeContact(json))) || null;
}
