import { existsSync, readdirSync, statSync, type Stats } from 'node:fs';
import { copyFile, link, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import mime from 'mime';
import { v4 as createUuid } from 'uuid';

import { AppError } from '@/lib/errors/appError';
import type { MediaAsset, MediaAssetDetails, MediaLibrary, OpenedMediaFile } from '@/platform/mediaLibrary';
import type { PermissionStatus } from '@/platform/permissions';

import { hasSystemErrorCode } from '../node/nodeFileSystem';

/**
 * Every file below a directory, except hidden ones, is an asset whose id is its relative path.
 * A file that is not a video counts as a photo, so that a backup leaves nothing out.
 */
export class DirectoryMediaLibrary implements MediaLibrary {
  private listing: MediaAsset[] = [];

  constructor(private readonly directory: string) {}

  async getPermission(): Promise<PermissionStatus> {
    return 'granted';
  }

  async requestPermission(): Promise<PermissionStatus> {
    return 'granted';
  }

  async presentAccessPicker(): Promise<void> {
    throw new Error('access to a directory is never limited');
  }

  async listAssets({ offset, limit }: { offset: number; limit: number }): Promise<MediaAsset[]> {
    if (offset === 0) this.listing = this.scanDirectory();
    return this.listing.slice(offset, offset + limit);
  }

  async getAssetDetails(localId: string): Promise<MediaAssetDetails> {
    return {
      isInCloud: false,
      isLivePhoto: false,
      hasUnreadableParts: false,
      sizeBytes: this.getSize(localId),
    };
  }

  async openAsset({ localId, fileName }: MediaAsset): Promise<OpenedMediaFile> {
    const uri = await this.getDisplayUri(localId);
    return { uri, fileName, sizeBytes: this.getSize(localId), release: async () => undefined };
  }

  async openLivePhotoVideo(): Promise<null> {
    return null;
  }

  async getDisplayUri(localId: string): Promise<string> {
    return pathToFileURL(path.join(this.directory, localId)).href;
  }

  async saveAsset(fileUri: string): Promise<MediaAsset> {
    const sourcePath = fileURLToPath(fileUri);
    await mkdir(this.directory, { recursive: true });
    try {
      return await this.linkUnderFreeName(sourcePath, path.basename(sourcePath));
    } catch (error) {
      if (!hasSystemErrorCode(error, 'EXDEV')) throw error;
    }
    // The state directory is on another file system. The copy stays hidden until it is complete.
    const copyPath = path.join(this.directory, `.${createUuid()}`);
    try {
      await copyFile(sourcePath, copyPath);
      return await this.linkUnderFreeName(copyPath, path.basename(sourcePath));
    } finally {
      await rm(copyPath, { force: true });
    }
  }

  async deleteAssets(localIds: string[]): Promise<boolean> {
    for (const localId of localIds) await rm(path.join(this.directory, localId));
    return true;
  }

  /** A command scans once, so nothing watches the directory. */
  addChangeListener(): () => void {
    return () => undefined;
  }

  /** A hard link appears atomically, and never replaces a file. */
  private async linkUnderFreeName(sourcePath: string, fileName: string): Promise<MediaAsset> {
    const { name, ext } = path.parse(fileName);
    for (let copyIndex = 0; ; copyIndex += 1) {
      const localId = copyIndex === 0 ? fileName : `${name} (${copyIndex})${ext}`;
      try {
        await link(sourcePath, path.join(this.directory, localId));
        return this.describeAsset(localId, statSync(sourcePath));
      } catch (error) {
        if (!hasSystemErrorCode(error, 'EEXIST')) throw error;
      }
    }
  }

  private scanDirectory(): MediaAsset[] {
    if (!existsSync(this.directory)) return [];
    return this.listAssetsBelow('').sort((left, right) => (right.createdAtMs ?? 0) - (left.createdAtMs ?? 0));
  }

  /** Node's recursive `readdirSync` would read the status of each file a second time. */
  private listAssetsBelow(idPrefix: string): MediaAsset[] {
    const directory = path.join(this.directory, idPrefix, path.sep);
    return readdirSync(directory).flatMap((name) => {
      if (name.startsWith('.')) return [];
      const stats = statSync(directory + name, { throwIfNoEntry: false });
      if (stats?.isDirectory()) return this.listAssetsBelow(idPrefix + name + path.sep);
      return stats?.isFile() ? this.describeAsset(idPrefix + name, stats) : [];
    });
  }

  private describeAsset(localId: string, stats: Stats): MediaAsset {
    const modifiedAtMs = Math.floor(stats.mtimeMs);
    return {
      localId,
      kind: mime.getType(localId)?.startsWith('video/') ? 'video' : 'photo',
      fileName: path.basename(localId),
      createdAtMs: modifiedAtMs,
      modifiedAtMs,
      width: null,
      height: null,
      durationMs: null,
    };
  }

  private getSize(localId: string): number {
    const stats = statSync(path.join(this.directory, localId), { throwIfNoEntry: false });
    if (!stats) throw new AppError('source_missing', 'the file of the asset does not exist');
    return stats.size;
  }
}
