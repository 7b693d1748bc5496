import { getRemoteFiles } from '@/database/files/storedContents';
import { AppError } from '@/lib/errors/appError';
import { MAX_TEXT_BYTES } from '@/lib/files/fileTypes';
import { type DecodedText, decodeText } from '@/lib/files/textEncoding';
import type { AccountContext } from '@/services/account/accountContext';
import { downloadFile } from '@/services/sync/downloadFiles';
import type { SyncStore } from '@/services/sync/syncState';
import type { TemporaryFile } from '@/services/temporaryFiles/temporaryFile';
import type { ContentSource } from '@/services/transfer/contentSource';

import { openStoredContent } from './contentStore';
import { requireNode } from './editTree';
import { openTemporaryMedia, shareDecryptedFile } from './decryptedCopies';
import type { FileVersion } from './writeFiles';

export interface ReadOptions {
  signal: AbortSignal;
  /** Receives the progress of a download. */
  store: SyncStore;
}

interface OpenedFile {
  version: FileVersion;
  source: ContentSource;
}

export interface OpenedText extends DecodedText {
  version: FileVersion;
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

export async function openMedia(
  context: AccountContext,
  id: string,
  options: ReadOptions,
): Promise<TemporaryFile> {
  const { version, source } = await openFile(context, id, options);
  return openTemporaryMedia(context.platform, source, version.name, options.signal);
}

export async function exportFile(context: AccountContext, id: string, options: ReadOptions): Promise<void> {
  const { version, source } = await openFile(context, id, options);
  await shareDecryptedFile(context.platform, source, version.name, options.signal);
}
