import { partition } from 'es-toolkit';

import type { SharedFile } from './shareFormat';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

export interface SharedSubfolder {
  name: string;
  /** Includes the files of nested folders. */
  files: SharedFile[];
}

export interface SharedFolderListing {
  subfolders: SharedSubfolder[];
  /** Photos and videos that have a picture for the grid. */
  tiles: SharedFile[];
  otherFiles: SharedFile[];
}

function compareNames(first: { name: string }, second: { name: string }): number {
  return nameCollator.compare(first.name, second.name);
}

/** Includes the files of nested folders. */
export function getFilesWithin(files: SharedFile[], folderPath: string[]): SharedFile[] {
  return files.filter((file) => folderPath.every((name, index) => file.folderPath[index] === name));
}

export function listSharedFolder(
  files: SharedFile[],
  folderPath: string[],
  isTile: (file: SharedFile) => boolean,
): SharedFolderListing {
  const subfolders = new Map<string, SharedSubfolder>();
  const directFiles: SharedFile[] = [];
  for (const file of getFilesWithin(files, folderPath)) {
    const name = file.folderPath[folderPath.length];
    if (name === undefined) {
      directFiles.push(file);
      continue;
    }
    const subfolder = subfolders.get(name) ?? { name, files: [] };
    subfolder.files.push(file);
    subfolders.set(name, subfolder);
  }
  const [tiles, otherFiles] = partition(directFiles.sort(compareNames), isTile);
  return { subfolders: [...subfolders.values()].sort(compareNames), tiles, otherFiles };
}
