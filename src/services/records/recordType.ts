import type { RecordRow } from '@/database/schema/records';
import type { LocalRecord } from '@/lib/records/localRecord';
import type { RecordKind, RecordSummary } from '@/lib/records/recordSummary';
import { getSearchKey } from '@/lib/search/searchKey';
import type { Platform } from '@/platform/platform';

/** What differs between contacts and events in scanning, backup and indexing. */
export interface RecordType<Content> {
  kind: RecordKind;
  mimeType: string;
  decode(json: string): Content;
  summarize(content: Content): RecordSummary;
  /** The texts that a search finds it by. */
  listSearchTexts(content: Content): (string | undefined)[];
  /** Whether `current`, which has the local id of `previous`, is a version of it. */
  isEdit(platform: Platform, previous: Content, current: Content): boolean;
  /** Passes each record on the phone, complete, to `onRecord`, one at a time. */
  readAll(
    platform: Platform,
    signal: AbortSignal,
    onRecord: (record: LocalRecord<Content>) => Promise<void>,
  ): Promise<void>;
}

export function createRecordRow<Content>(
  type: RecordType<Content>,
  contentHash: string,
  content: Content,
  json: string,
): RecordRow {
  const searchText = getSearchKey(type.listSearchTexts(content).filter(Boolean).join('\n'));
  return { contentHash, kind: type.kind, summary: type.summarize(content), searchText, json };
}
