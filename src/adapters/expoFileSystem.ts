import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { AppError } from '@/lib/errors/appError';
import type { FileSystem } from '@/platform/fileSystem';

/** A write can fail while the system still reports a little free space. */
const FREE_SPACE_MARGIN_BYTES = 16 * 1024 ** 2;

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Uses a handle because on iOS `File.write` raises an uncatchable exception when the disk is full. */
function appendBytes(file: File, bytes: Uint8Array): void {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  try {
    // The native bridge recognises a plain Uint8Array, not a subclass such as Buffer.
    if (bytes.length > 0) handle.writeBytes(new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length));
  } finally {
    handle.close();
  }
}

export const expoFileSystem: FileSystem = {
  // A subdirectory, so that emptying it leaves the files of SQLite and AsyncStorage alone.
  documentDirectoryUri: `${Paths.document.uri}content/`,
  cacheDirectoryUri: Paths.cache.uri,

  async getSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async readRange(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async append(uri, bytes) {
    try {
      appendBytes(new File(uri), bytes);
    } catch (cause) {
      if (Paths.availableDiskSpace > bytes.length + FREE_SPACE_MARGIN_BYTES) throw cause;
      throw new AppError('device_storage_full', `no space for byteCount=${bytes.length}`, { cause });
    }
  },

  async move(sourceUri, targetUri) {
    const target = new File(targetUri);
    createParentDirectory(target);
    await new File(sourceUri).move(target);
  },

  async remove(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  async listDirectory(directoryUri) {
    const directory = new Directory(directoryUri);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({
      uri: entry.uri,
      name: entry.name,
      isDirectory: entry instanceof Directory,
      sizeBytes: entry.size ?? 0,
    }));
  },

  // Unlike `Paths.availableDiskSpace`, it counts the space that iOS frees on demand.
  getFreeBytes: getFreeDiskStorageAsync,

  getDisplayUri: async (uri) => uri,
};
