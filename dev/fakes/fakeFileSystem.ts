import { sumBy } from 'es-toolkit';
import mime from 'mime';

import { AppError } from '@/lib/errors/appError';
import type { DirectoryEntry, FileSystem } from '@/platform/fileSystem';

import { type ByteSource, createChunkSource, readAllBytes } from './byteSource';

const APP_DIRECTORY_URI = 'file:///app/';

/** Returns the canonical form of `uri`. A phone would read a raw `#` or `?` as the end of the path. */
function normalizeUri(uri: string): string {
  if (!uri.startsWith('file:///') || /[#?]/.test(uri)) throw new Error(`uri=${uri} is not a file URI`);
  const segments = new URL(uri).pathname.split('/').filter(Boolean).map(decodeURIComponent);
  if (segments.some((segment) => new TextEncoder().encode(segment).length > 255)) {
    throw new Error(`uri=${uri} has a name longer than 255 bytes`);
  }
  return `file:///${segments.map(encodeURIComponent).join('/')}`;
}

export class FakeFileSystem implements FileSystem {
  readonly documentDirectoryUri = `${APP_DIRECTORY_URI}documents/`;
  readonly cacheDirectoryUri = `${APP_DIRECTORY_URI}cache/`;
  /** The space available to the app while it has no files. */
  capacityBytes = 64 * 1024 ** 3;
  private readonly mounts = new Map<string, ByteSource>();
  private readonly displayUris = new Map<string, string>();

  constructor(private readonly files = new Map<string, Uint8Array[]>()) {}

  async getSize(uri: string): Promise<number | null> {
    return this.findSource(uri)?.getSize() ?? null;
  }

  async readRange(uri: string, offset: number, length: number): Promise<Uint8Array> {
    return this.getSource(uri).readRange(offset, length);
  }

  async append(uri: string, bytes: Uint8Array): Promise<void> {
    const fileUri = normalizeUri(uri);
    if (!fileUri.startsWith(APP_DIRECTORY_URI)) throw new Error(`uri=${uri} is outside the app's storage`);
    this.assertFreeBytes(bytes.length);
    this.files.set(fileUri, [...(this.files.get(fileUri) ?? []), new Uint8Array(bytes)]);
  }

  async move(sourceUri: string, targetUri: string): Promise<void> {
    if (this.findSource(targetUri)) throw new Error(`targetUri=${targetUri} exists`);
    const chunks = this.files.get(normalizeUri(sourceUri)) ?? [this.readFile(sourceUri)];
    this.removeFile(normalizeUri(sourceUri));
    this.files.set(normalizeUri(targetUri), chunks);
  }

  async remove(uri: string): Promise<void> {
    for (const fileUri of [normalizeUri(uri), ...this.listFileUris(uri)]) this.removeFile(fileUri);
  }

  async listDirectory(directoryUri: string): Promise<DirectoryEntry[]> {
    const prefix = `${normalizeUri(directoryUri)}/`;
    const entries = new Map<string, DirectoryEntry>();
    for (const fileUri of this.listFileUris(directoryUri)) {
      const [segment = '', ...descendants] = fileUri.slice(prefix.length).split('/');
      const isDirectory = descendants.length > 0;
      entries.set(segment, {
        uri: `${prefix}${segment}${isDirectory ? '/' : ''}`,
        name: decodeURIComponent(segment),
        isDirectory,
        sizeBytes: (entries.get(segment)?.sizeBytes ?? 0) + this.getSource(fileUri).getSize(),
      });
    }
    return [...entries.values()];
  }

  async getFreeBytes(): Promise<number> {
    return this.computeFreeBytes();
  }

  async getDisplayUri(uri: string): Promise<string> {
    const blob = new Blob([this.readFile(uri)], { type: mime.getType(uri) ?? '' });
    const displayUri = this.displayUris.get(normalizeUri(uri)) ?? URL.createObjectURL(blob);
    this.displayUris.set(normalizeUri(uri), displayUri);
    return displayUri;
  }

  /** Returns the URI of every file below `directoryUri`; by default, all of the app's files. */
  listFileUris(directoryUri = APP_DIRECTORY_URI): string[] {
    const prefix = `${normalizeUri(directoryUri)}/`;
    return [...this.files.keys(), ...this.mounts.keys()].filter((uri) => uri.startsWith(prefix));
  }

  readFile(uri: string): Uint8Array<ArrayBuffer> {
    return readAllBytes(this.getSource(uri));
  }

  /** Presents `source` as a read-only file, without holding its bytes. */
  mount(uri: string, source: ByteSource): void {
    if (uri.startsWith(APP_DIRECTORY_URI)) this.assertFreeBytes(source.getSize());
    this.mounts.set(normalizeUri(uri), source);
  }

  private findSource(uri: string): ByteSource | undefined {
    const chunks = this.files.get(normalizeUri(uri));
    return chunks ? createChunkSource(chunks) : this.mounts.get(normalizeUri(uri));
  }

  private getSource(uri: string): ByteSource {
    const source = this.findSource(uri);
    if (!source) throw new Error(`uri=${uri} does not exist`);
    return source;
  }

  private removeFile(fileUri: string): void {
    const displayUri = this.displayUris.get(fileUri);
    if (displayUri) URL.revokeObjectURL(displayUri);
    for (const map of [this.files, this.mounts, this.displayUris]) map.delete(fileUri);
  }

  private computeFreeBytes(): number {
    const fileBytes = sumBy([...this.files.values()].flat(), (chunk) => chunk.length);
    const mountedBytes = sumBy([...this.mounts], ([uri, source]) =>
      uri.startsWith(APP_DIRECTORY_URI) ? source.getSize() : 0,
    );
    return Math.max(this.capacityBytes - fileBytes - mountedBytes, 0);
  }

  private assertFreeBytes(byteCount: number): void {
    if (byteCount > this.computeFreeBytes()) {
      throw new AppError('device_storage_full', `no space for byteCount=${byteCount}`);
    }
  }
}
