import { existsSync } from 'node:fs';
import { appendFile, mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { sumBy } from 'es-toolkit';

import { AppError } from '@/lib/errors/appError';
import type { DirectoryEntry, FileSystem } from '@/platform/fileSystem';

export function hasSystemErrorCode(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException | null)?.code === code;
}

async function createParentDirectory(uri: string): Promise<string> {
  const filePath = fileURLToPath(uri);
  await mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}

async function getSize(uri: string): Promise<number | null> {
  try {
    return (await stat(fileURLToPath(uri))).size;
  } catch (error) {
    if (hasSystemErrorCode(error, 'ENOENT')) return null;
    throw error;
  }
}

async function readRange(uri: string, offset: number, length: number): Promise<Uint8Array> {
  const handle = await open(fileURLToPath(uri));
  try {
    const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafeSlow(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

async function append(uri: string, bytes: Uint8Array): Promise<void> {
  try {
    await appendFile(await createParentDirectory(uri), bytes);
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

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  return {
    documentDirectoryUri: pathToFileURL(path.join(rootDirectory, 'documents/')).href,
    cacheDirectoryUri: pathToFileURL(path.join(rootDirectory, 'cache/')).href,
    getSize,
    readRange,
    append,
    move: async (sourceUri, targetUri) =>
      rename(fileURLToPath(sourceUri), await createParentDirectory(targetUri)),
    remove: (uri) => rm(fileURLToPath(uri), { recursive: true, force: true }),
    listDirectory,
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
    getDisplayUri: async (uri) => uri,
  };
}
