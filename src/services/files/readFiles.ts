import { v4 as createUuid } from 'uuid';

import { getRemoteFiles } from '@/database/files/storedContents';
import { AppError, throwIfAborted } from '@/lib/errors/appError';
import { getDiskName } from '@/lib/files/diskNames';
import { splitName } from '@/lib/files/fileNames';
import { getMimeType, MAX_TEXT_BYTES } from '@/lib/files/fileTypes';
import { type DecodedText, decodeText } from '@/lib/files/textEncoding';
import type { AccountContext } from '@/services/account/accountContext';
import { downloadFile } from '@/services/sync/downloadFiles';
import type { SyncStore } from '@/services/sync/syncState';
import type { ContentSource } from '@/services/transfer/contentSource';

import { assertFreeSpace, openStoredContent, readParts } from './contentStore';
import { requireNode } from './editTree';
import type { FileVersion } from './writeFiles';

/** The receiving app may read a shared file after the share sheet has closed. */
const SHARED_FILE_LIFETIME_MS = 5 * 60_000;

export interface ReadOptions {
  signal: AbortSignal;
  /** Receives the progress of a download. */
  store: SyncStore;
}

export interface OpenedFile {
  version: FileVersion;
  source: ContentSource;
}

export interface OpenedText extends DecodedText {
  version: FileVersion;
}

/** A decrypted copy in the cache directory. */
export interface TemporaryFile {
  uri: string;
  remove(): Promise<void>;
}

/** Downloads the content first, on any network, unless this device holds it. */
export async function openFile(
  context: AccountContext,
  id: string,
  options: ReadOptions,
): Promise<OpenedFile> {
  const { database, platform } = context;
  const { parentId, name, content } = (await requireNode(database, id)).local;
  if (!content) throw new AppError('file_missing', `Node ${id} is not a file`);
  const version = { id, parentId, name, sha256: content.sha256 };

  const storedSource = await openStoredContent(platform, database, content.sha256);
  if (storedSource) return { version, source: storedSource };

  const [remoteFile] = await getRemoteFiles(database, [id]);
  if (remoteFile?.metadata.sha256 === content.sha256) {
    await downloadFile(context, options.store, remoteFile, { signal: options.signal });
  }
  const source = await openStoredContent(platform, database, content.sha256);
  if (!source) throw new AppError('content_unavailable', `Neither side holds the content of file ${id}`);
  return { version, source };
}

export async function openText(
  context: AccountContext,
  id: string,
  options: ReadOptions,
): Promise<OpenedText> {
  const { version, source } = await openFile(context, id, options);
  if (source.sizeBytes > MAX_TEXT_BYTES) {
    throw new AppError('not_text', `sizeBytes ${source.sizeBytes} exceeds ${MAX_TEXT_BYTES}`);
  }
  return { version, ...decodeText(await source.read(0, source.sizeBytes)) };
}

/** Decrypts an image or video for a viewer, which removes it when it closes. */
export async function openMedia(
  context: AccountContext,
  id: string,
  options: ReadOptions,
): Promise<TemporaryFile> {
  const { version, source } = await openFile(context, id, options);
  // Android's player does not decode percent-escapes, so the user's name stays out of the path.
  const diskName = `content${splitName(version.name, 'file').extension.toLowerCase()}`;
  const file = await writeTemporaryFile(context, source, diskName, options.signal);
  return { ...file, uri: await context.platform.fileSystem.getDisplayUri(file.uri) };
}

/** Hands a decrypted copy to the system's share sheet, from which the user saves or opens it. */
export async function exportFile(context: AccountContext, id: string, options: ReadOptions): Promise<void> {
  const { platform } = context;
  const { version, source } = await openFile(context, id, options);
  const file = await writeTemporaryFile(context, source, version.name, options.signal);
  try {
    await platform.systemUi.shareFile(file.uri, getMimeType(version.name));
  } finally {
    platform.clock.startTimer(SHARED_FILE_LIFETIME_MS, () => void file.remove().catch(platform.reportError));
  }
}

async function writeTemporaryFile(
  { platform }: AccountContext,
  source: ContentSource,
  name: string,
  signal: AbortSignal,
): Promise<TemporaryFile> {
  await assertFreeSpace(platform, source.sizeBytes);
  const directoryUri = `${platform.fileSystem.cacheDirectoryUri}opened/${createUuid()}/`;
  const file = {
    uri: directoryUri + encodeURIComponent(getDiskName(name)),
    remove: () => platform.fileSystem.remove(directoryUri),
  };
  try {
    await readParts(source, (plaintext) => {
      throwIfAborted(signal);
      return platform.fileSystem.append(file.uri, plaintext);
    });
  } catch (error) {
    await file.remove();
    throw error;
  }
  return file;
}
