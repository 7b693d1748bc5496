import {
  appendFileSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readSync,
  rmSync,
  statSync,
} from 'node:fs';
import { readdir, rename, statfs } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { sumBy } from 'es-toolkit';

import { AppError } from '@/lib/errors/appError';
import type { DirectoryEntry, FileSystem } from '@/platform/fileSystem';

export function hasSystemErrorCode(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException | null)?.code === code;
}

function createParentDirectory(uri: string): string {
  const filePath = fileURLToPath(uri);
  mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

async function getSize(uri: string): Promise<number | null> {
  return statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null;
}

async function readRange(uri: string, offset: number, length: number): Promise<Uint8Array> {
  const descriptor = openSync(fileURLToPath(uri), 'r');
  try {
    const buffer = Buffer.allocUnsafeSlow(length);
    return buffer.subarray(0, readSync(descriptor, buffer, 0, length, offset));
  } finally {
    closeSync(descriptor);
  }
}

async function append(uri: string, bytes: Uint8Array): Promise<void> {
  try {
    appendFileSync(createParentDirectory(uri), bytes);
  } catch (cause) {
    if (!hasSystemErrorCode(cause, 'ENOSPC')) throw cause;
    throw new AppError('device_storage_full', `no space for byteCount=${bytes.length}`, { cause });
  }
}

async function listDirectory(directoryUri: string): Promise<DirectoryEntry[]> {
  const directory = fileURLToPath(directoryUri);
  if (!existsSync(directory)) return [];
  const entries = await readdir(directory, { withFileTypes: true });
  return Promise.all(
    entries.map(async (entry) => {
      const isDirectory = entry.isDirectory();
      const uri = pathToFileURL(path.join(directory, entry.name, isDirectory ? '/' : '')).href;
      const sizeBytes = isDirectory
        ? sumBy(await listDirectory(uri), (child) => child.sizeBytes)
        : ((await getSize(uri)) ?? 0);
      return { uri, name: entry.name, isDirectory, sizeBytes };
    }),
  );
}

/** The calls that block the JavaScript thread in expo-file-system block it here too. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  return {
    documentDirectoryUri: pathToFileURL(path.join(rootDirectory, 'documents/')).href,
    cacheDirectoryUri: pathToFileURL(path.join(rootDirectory, 'cache/')).href,
    getSize,
    readRange,
    append,
    move: async (sourceUri, targetUri) => rename(fileURLToPath(sourceUri), createParentDirectory(targetUri)),
    remove: async (uri) => rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    listDirectory,
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
    getDisplayUri: async (uri) => uri,
  };
}
