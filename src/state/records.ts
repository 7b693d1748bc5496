import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RecordListRow } from '@/database/records/recordItems';
import type { Item } from '@/database/schema/items';
import type { CalendarEvent } from '@/lib/calendars/calendarEvent';
import type { Contact } from '@/lib/contacts/contact';
import type { RecordKind } from '@/lib/records/recordSummary';
import {
  openRecord,
  readContactPhotoUri,
  searchRecords,
  type StoredRecord,
} from '@/services/records/browseRecords';
import { contactType } from '@/services/records/contactType';
import { eventType } from '@/services/records/eventType';
import { exportRecords, type ExportResult } from '@/services/records/exportRecords';
import type { RecordType } from '@/services/records/recordType';

import { useAccountServices } from './services';

/** While a search runs, the result of the previous one stays, so it names the text that it belongs to. */
interface RecordSearchResult {
  rows: RecordListRow[];
  searchText: string;
}

export function useRecordSearch(kind: RecordKind, searchText: string): UseQueryResult<RecordSearchResult> {
  const { context } = useAccountServices();
  return useQuery({
    queryKey: ['records', 'rows', kind, searchText],
    meta: { topics: ['items'] },
    queryFn: async () => ({ rows: await searchRecords(context, kind, searchText), searchText }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}

/** Reads the feed, and downloads the contacts and events that are new. */
export function useRefreshRecords(): UseMutationResult<void, Error, void> {
  const { feed, records } = useAccountServices();
  return useMutation({ mutationFn: () => feed.pull().then(records.refresh) });
}

function useRecord<Content>(
  type: RecordType<Content>,
  itemId: string,
): UseQueryResult<StoredRecord<Content> | null> {
  const { context } = useAccountServices();
  return useQuery({
    queryKey: ['items', 'record', itemId],
    queryFn: () => openRecord(context, type, itemId),
    gcTime: 0,
  });
}

export function useContact(itemId: string): UseQueryResult<StoredRecord<Contact> | null> {
  return useRecord(contactType, itemId);
}

export function useCalendarEvent(itemId: string): UseQueryResult<StoredRecord<CalendarEvent> | null> {
  return useRecord(eventType, itemId);
}

export function useContactPhotoUri({ contentHash, summary }: RecordListRow): string | undefined {
  const { context } = useAccountServices();
  const { data } = useQuery({
    // The content behind a hash never changes, so no topic invalidates it.
    queryKey: ['contactPhoto', contentHash],
    queryFn: summary?.hasPhoto ? () => readContactPhotoUri(context, contentHash) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? undefined;
}

/** Exports the given item, or else every record of `kind`. */
export function useExportRecords(kind: RecordKind): UseMutationResult<ExportResult, Error, Item | undefined> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: (item) => exportRecords(context, kind, item) });
}

export function useCopyText(): UseMutationResult<void, Error, string> {
  const { systemUi } = useAccountServices().context.platform;
  return useMutation({ mutationFn: (text) => systemUi.copyText(text) });
}
