import { getUsedNameKeys } from '@/database/files/syncNodes';
import { AppError, getErrorCode } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import { getImportedName, getNameKey } from '@/lib/files/fileNames';
import type { PickedFile } from '@/platform/systemUi';
import type { AccountContext } from '@/services/account/accountContext';
import { createFileSource } from '@/services/transfer/contentSource';

import { addFile, type DuplicateNamePolicy } from './writeFiles';

export interface ImportHandlers {
  /** Called once if any name is in use. Null cancels the import. */
  choosePolicy(duplicateNames: string[]): Promise<DuplicateNamePolicy | null>;
  onProgress(progress: { doneCount: number; totalCount: number }): void;
}

export interface ImportResult {
  addedCount: number;
  failures: { name: string; errorCode: ErrorCode }[];
}

/** Lets the user pick files, and adds them to `parentId`. The picker's plaintext copies are always removed. */
export async function importPickedFiles(
  context: AccountContext,
  parentId: string | null,
  handlers: ImportHandlers,
): Promise<ImportResult> {
  const pickedFiles = await context.platform.systemUi.pickFiles();
  try {
    const usedNameKeys = await getUsedNameKeys(context.database, parentId);
    const duplicateNames = pickedFiles
      .map(({ name }) => getImportedName(name))
      .filter((name) => usedNameKeys.has(getNameKey(name)));
    const policy = duplicateNames.length > 0 ? await handlers.choosePolicy(duplicateNames) : 'keepBoth';
    const result: ImportResult = { addedCount: 0, failures: [] };
    if (policy === null) return result;

    const replaceableKeys = new Set(policy === 'replace' ? duplicateNames.map(getNameKey) : []);
    for (const [doneCount, file] of pickedFiles.entries()) {
      handlers.onProgress({ doneCount, totalCount: pickedFiles.length });
      // Of two picked files with one name, the second must not replace the first.
      const isReplacement = replaceableKeys.delete(getNameKey(getImportedName(file.name)));
      try {
        await addPickedFile(context, parentId, file, isReplacement ? 'replace' : 'keepBoth');
        result.addedCount += 1;
      } catch (error) {
        result.failures.push({ name: file.name, errorCode: getErrorCode(error) });
      }
    }
    return result;
  } finally {
    for (const { uri } of pickedFiles) await context.platform.fileSystem.remove(uri);
  }
}

async function addPickedFile(
  context: AccountContext,
  parentId: string | null,
  { uri, name }: PickedFile,
  policy: DuplicateNamePolicy,
): Promise<void> {
  const { fileSystem } = context.platform;
  // The size that a document provider reports can be missing or stale.
  const sizeBytes = await fileSystem.getSize(uri);
  if (sizeBytes === null) throw new AppError('source_missing', 'The copy of the picked file does not exist');
  await addFile(context, { parentId, name, source: createFileSource(fileSystem, uri, sizeBytes) }, policy);
}
