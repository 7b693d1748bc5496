import { getDiskName } from '@/lib/files/diskNames';
import { addNameSuffix, getNameKey } from '@/lib/files/fileNames';

import type { SharedFile } from './shareFormat';

/**
 * Returns each file with a relative path for a ZIP archive. No path leaves the archive's directory, and
 * none overwrites another, even on a file system that ignores case.
 */
export function assignArchivePaths<File extends Pick<SharedFile, 'name' | 'folderPath'>>(
  files: File[],
): { file: File; path: string }[] {
  const usedKeys = new Set<string>();
  const copyCountsByKey = new Map<string, number>();

  const locatedFiles = files.map((file) => {
    let prefix = '';
    for (const folderName of file.folderPath) {
      prefix += getDiskName(folderName);
      usedKeys.add(getNameKey(prefix));
      prefix += '/';
    }
    return { file, prefix };
  });

  return locatedFiles.map(({ file, prefix }) => {
    const name = getDiskName(file.name);
    const key = getNameKey(prefix + name);
    let path = prefix + name;
    while (usedKeys.has(getNameKey(path))) {
      const copyNumber = (copyCountsByKey.get(key) ?? 1) + 1;
      copyCountsByKey.set(key, copyNumber);
      path = prefix + addNameSuffix(name, 'file', ` (${copyNumber})`);
    }
    usedKeys.add(getNameKey(path));
    return { file, path };
  });
}
