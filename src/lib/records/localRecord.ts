import { toAppError, type AppError } from '@/lib/errors/appError';

/** A contact or event on the phone, or the reason why it cannot be read. */
export type LocalRecord<Content> =
  { localId: string; content: Content } | { localId: string; name: string; error: AppError };

/** Confines an exception of `readContent` to this one record. */
export function readLocalRecord<Content>(
  localId: string,
  name: string,
  readContent: () => Content,
): LocalRecord<Content> {
  try {
    return { localId, content: readContent() };
  } catch (error) {
    return { localId, name, error: toAppError(error, 'malformed_record') };
  }
}

export function getReadableContents<Content>(records: LocalRecord<Content>[]): Content[] {
  return records.flatMap((record) => ('content' in record ? [record.content] : []));
}
