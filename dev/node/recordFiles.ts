import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';

import { decodeUtf8 } from '@/lib/bytes/encoding';
import { AppError } from '@/lib/errors/appError';
import type { LocalRecord } from '@/lib/records/localRecord';
import type { PermissionGuarded } from '@/platform/permissions';

export const grantedPermission: PermissionGuarded = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
};

type RecordParser<Content> = (text: string, fileStem: string) => LocalRecord<Content>[];

function readRecordFile<Content>(path: string, parseRecords: RecordParser<Content>): LocalRecord<Content>[] {
  const fileName = basename(path);
  const createFailure = (reason: string): LocalRecord<Content>[] => [
    { localId: fileName, name: fileName, error: new AppError('malformed_record', reason) },
  ];
  const bytes = readFileSync(path);
  if (!isUtf8(bytes)) return createFailure('The file is not UTF-8');
  const text = decodeUtf8(bytes);
  if (!/^\s*BEGIN:V/im.test(text)) return createFailure('The file has no BEGIN line');

  const copyCountsById = new Map<string, number>();
  return parseRecords(text, basename(fileName, extname(fileName))).map((record) => {
    const copyCount = copyCountsById.get(record.localId) ?? 0;
    copyCountsById.set(record.localId, copyCount + 1);
    const localId = `${fileName} ${record.localId}${copyCount > 0 ? ` ${copyCount}` : ''}`;
    return 'error' in record ? { ...record, localId, name: record.name || localId } : { ...record, localId };
  });
}

/** Reads every file with `extension` in `directory`, and gives each record a local id that is unique among them. */
export async function readRecordFiles<Content>(
  directory: string,
  extension: string,
  parseRecords: RecordParser<Content>,
): Promise<LocalRecord<Content>[]> {
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  // Names that start with a full stop are the metadata files of macOS.
  return fileNames
    .filter((name) => extname(name).toLowerCase() === extension && !name.startsWith('.'))
    .sort()
    .flatMap((name) => readRecordFile(join(directory, name), parseRecords));
}
