import { listDistinctItems } from '@/database/records/recordItems';
import type { Item } from '@/database/schema/items';
import { encodeUtf8 } from '@/lib/bytes/encoding';
import { formatIcalendar, type IdentifiedEvent } from '@/lib/calendars/icalendar/formatIcalendar';
import { formatVcard } from '@/lib/contacts/vcard/formatVcard';
import { AppError } from '@/lib/errors/appError';
import { getDiskName } from '@/lib/files/diskNames';
import type { RecordKind } from '@/lib/records/recordSummary';
import { createTimeSlicer, mapInSlices } from '@/lib/time/timers';
import { i18n } from '@/locales';
import type { AccountContext } from '@/services/account/accountContext';
import { shareTemporaryFile } from '@/services/temporaryFiles/shareTemporaryFile';

import { contactType } from './contactType';
import { eventType } from './eventType';
import { loadRecords, splitIntoGroups } from './loadRecords';
import type { RecordType } from './recordType';

const MAX_BUFFERED_CHARACTERS = 200_000;

export interface ExportResult {
  /** The records that are missing from the file because their stored content cannot be read. */
  omittedCount: number;
}

/** Passes each group of readable records to `onGroup`. Rejects when there is none at all. */
async function readInGroups<Content>(
  context: AccountContext,
  type: RecordType<Content>,
  items: Item[],
  onGroup: (records: { item: Item; content: Content }[]) => Promise<void> | void,
): Promise<ExportResult> {
  const errors: AppError[] = [];
  for (const group of splitIntoGroups(items)) {
    const getContent = await loadRecords(context, type, group, { signal: context.signal, retry: false });
    const records: { item: Item; content: Content }[] = [];
    for (const item of group) {
      const content = getContent(item);
      if (content instanceof AppError) errors.push(content);
      else records.push({ item, content });
    }
    await onGroup(records);
  }
  if (errors[0] && errors.length === items.length) throw errors[0];
  return { omittedCount: errors.length };
}

/** Yields between `texts`, which can be lazy, and encodes only a few at a time. */
async function appendTexts(
  { platform }: AccountContext,
  uri: string,
  texts: Iterable<string>,
): Promise<void> {
  const yieldIfDue = createTimeSlicer(platform.clock);
  let bufferedText = '';
  for (const text of texts) {
    await yieldIfDue();
    bufferedText += text;
    if (bufferedText.length < MAX_BUFFERED_CHARACTERS) continue;
    await platform.fileSystem.append(uri, encodeUtf8(bufferedText));
    bufferedText = '';
  }
  await platform.fileSystem.append(uri, encodeUtf8(bufferedText));
}

function writeVcards(context: AccountContext, items: Item[], uri: string): Promise<ExportResult> {
  const yieldIfDue = createTimeSlicer(context.platform.clock);
  return readInGroups(context, contactType, items, async (records) =>
    appendTexts(context, uri, await mapInSlices(records, yieldIfDue, ({ content }) => formatVcard(content))),
  );
}

async function writeIcalendar(context: AccountContext, items: Item[], uri: string): Promise<ExportResult> {
  const events: IdentifiedEvent[] = [];
  const result = await readInGroups(context, eventType, items, (records) => {
    events.push(...records.map(({ item, content }) => ({ uid: item.id, event: content })));
  });
  await appendTexts(context, uri, formatIcalendar(events, context.platform.clock.getTimeMs()));
  return result;
}

const FORMATS = {
  contact: { extension: 'vcf', mimeType: 'text/vcard', writeFile: writeVcards },
  calendarEvent: { extension: 'ics', mimeType: 'text/calendar', writeFile: writeIcalendar },
};

/** Hands `item`, or else every record of `kind`, to the share sheet as one vCard or iCalendar file. */
export async function exportRecords(
  context: AccountContext,
  kind: RecordKind,
  item?: Item,
): Promise<ExportResult> {
  const { extension, mimeType, writeFile } = FORMATS[kind];
  const items = item ? [item] : await listDistinctItems(context.database, kind);
  const name = getDiskName(`${item?.name ?? i18n.t(`common.categories.${kind}`)}.${extension}`);
  let result: ExportResult = { omittedCount: 0 };
  await shareTemporaryFile(context.platform, { name, mimeType }, async (uri) => {
    result = await writeFile(context, items, uri);
  });
  return result;
}
