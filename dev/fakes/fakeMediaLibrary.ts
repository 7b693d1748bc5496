import mime from 'mime';
import { v4 as createUuid } from 'uuid';

import { AppError } from '@/lib/errors/appError';
import { readExifDate } from '@/lib/media/exifDate';
import type { Clock, Unsubscribe } from '@/platform/clock';
import type { DeviceInfo } from '@/platform/deviceInfo';
import type {
  MediaAsset,
  MediaAssetDetails,
  MediaKind,
  MediaLibrary,
  OpenedMediaFile,
} from '@/platform/mediaLibrary';
import type { PermissionStatus } from '@/platform/permissions';

import { readAllBytes } from './byteSource';
import {
  createUniqueContent,
  type FakeAsset,
  type FakeContent,
  getContentSize,
  openContent,
  toMediaAsset,
} from './fakeAsset';
import type { FakeFileSystem } from './fakeFileSystem';
import type { FakeNetwork } from './fakeNetwork';
import type { FakePermission } from './fakePermission';
import { ListenerSet } from './listenerSet';
import { createPendingPromise } from './pendingPromise';

const DEFAULT_ASSET_BYTES = 2_000;

interface Dependencies {
  clock: Clock;
  deviceInfo: DeviceInfo;
  fileSystem: FakeFileSystem;
  network: FakeNetwork;
  permission: FakePermission;
}

export type NewAsset = Partial<FakeAsset> & { sizeBytes?: number };

export class FakeMediaLibrary implements MediaLibrary {
  readonly permission: FakePermission;
  /** One entry for each `openAsset` call. */
  readonly openedLocalIds: string[] = [];
  /** Whether the user accepts the system's delete prompt. */
  isDeletionConfirmed = true;
  /** Runs before each `openAsset`: the point at which a test edits the library or kills the process. */
  onOpen: (asset: MediaAsset) => void | Promise<void> = () => undefined;
  private readonly listeners = new ListenerSet();
  private sortedAssets: FakeAsset[] | null = null;

  constructor(
    private readonly phone: Dependencies,
    readonly assets = new Map<string, FakeAsset>(),
  ) {
    this.permission = phone.permission;
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission.status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    return this.permission.request();
  }

  /** The user selects every asset. */
  async presentAccessPicker(): Promise<void> {
    this.selectAssets([...this.assets.keys()]);
  }

  async listAssets({ offset, limit }: { offset: number; limit: number }): Promise<MediaAsset[]> {
    this.assertPermission();
    this.sortedAssets ??= [...this.assets.values()]
      .reverse()
      .sort((left, right) => (right.createdAtMs ?? 0) - (left.createdAtMs ?? 0));
    const isLimited = this.permission.status === 'limited';
    const visibleAssets = isLimited
      ? this.sortedAssets.filter((asset) => asset.isSelected)
      : this.sortedAssets;
    return visibleAssets.slice(offset, offset + limit).map(toMediaAsset);
  }

  async getAssetDetails(localId: string): Promise<MediaAssetDetails> {
    const { isInCloud, livePhotoVideo, hasUnreadableParts, content } = this.getVisibleAsset(localId);
    const sizeBytes = this.isIos ? null : getContentSize(content);
    return { isInCloud, isLivePhoto: livePhotoVideo !== null, hasUnreadableParts, sizeBytes };
  }

  async openAsset(listedAsset: MediaAsset): Promise<OpenedMediaFile> {
    const { localId } = listedAsset;
    this.openedLocalIds.push(localId);
    await this.onOpen(listedAsset);
    if (this.isIos && !this.permission.isAllowed) return createPendingPromise();
    if (this.assets.get(localId)?.fault === 'disappear') this.removeAsset(localId);
    const asset = this.getVisibleAsset(localId);
    if (asset.fault === 'hang') return createPendingPromise();
    if (asset.fault === 'throw' || (asset.isInCloud && this.phone.network.connectionType === 'none')) {
      throw new AppError('source_unreadable', `cannot read localId=${localId}`);
    }
    return this.openFile(asset.content, asset.fileName);
  }

  async openLivePhotoVideo({ localId }: MediaAsset): Promise<OpenedMediaFile | null> {
    const { livePhotoVideo, fileName } = this.getVisibleAsset(localId);
    return livePhotoVideo && this.openFile(livePhotoVideo, fileName.replace(/\.[^.]*$/, '.MOV'));
  }

  async getDisplayUri(localId: string): Promise<string> {
    const { content, posterUrl } = this.getVisibleAsset(localId);
    if (posterUrl) return posterUrl;
    return 'url' in content ? content.url : URL.createObjectURL(new Blob([await this.readAsset(localId)]));
  }

  /** The libraries take no date: it comes from the file's EXIF data, or else from the clock. */
  async saveAsset(fileUri: string, kind: MediaKind): Promise<MediaAsset> {
    this.assertPermission();
    const fileName = decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1));
    if (!mime.getType(fileName)?.startsWith(kind === 'photo' ? 'image/' : 'video/')) {
      throw new AppError('library_refused', `the extension of fileUri does not match kind=${kind}`);
    }
    if (this.isIos && /\.(webm|mkv|svg)$/i.test(fileName)) {
      throw new AppError('library_refused', 'iOS does not hold the format of fileUri');
    }
    const content = this.phone.fileSystem.readFile(fileUri);
    const exifDate = readExifDate(content);
    const createdAtMs = exifDate
      ? exifDate.wallClockMs - (exifDate.utcOffsetMinutes ?? 0) * 60_000
      : this.phone.clock.getTimeMs();
    return this.addAsset({ kind, fileName, content, createdAtMs, isSelected: true });
  }

  async deleteAssets(localIds: string[]): Promise<boolean> {
    this.assertPermission();
    if (this.isDeletionConfirmed) for (const localId of localIds) this.removeAsset(localId);
    return this.isDeletionConfirmed;
  }

  addChangeListener(listener: () => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  /** Adds a photo unless `kind` says otherwise. Without `content`, its bytes are unique. */
  addAsset({ sizeBytes = DEFAULT_ASSET_BYTES, ...fields }: NewAsset = {}): MediaAsset {
    const isVideo = fields.kind === 'video';
    const asset: FakeAsset = {
      localId: `${this.isIos ? 'ph://' : 'content://media/'}${createUuid()}`,
      kind: 'photo',
      fileName: `IMG_${String(this.assets.size + 1).padStart(4, '0')}.${isVideo ? 'MP4' : 'JPG'}`,
      createdAtMs: this.phone.clock.getTimeMs(),
      modifiedAtMs: this.phone.clock.getTimeMs(),
      width: 4_032,
      height: 3_024,
      durationMs: isVideo ? 5_000 : null,
      content: createUniqueContent(sizeBytes),
      livePhotoVideo: null,
      posterUrl: null,
      isInCloud: false,
      hasUnreadableParts: false,
      isSelected: false,
      fault: null,
      ...fields,
    };
    this.assets.set(asset.localId, asset);
    this.notifyChange();
    return toMediaAsset(asset);
  }

  /** Adds assets that are one minute apart, and returns them newest first. */
  addAssets(count: number, fields: NewAsset = {}): MediaAsset[] {
    const nowMs = this.phone.clock.getTimeMs();
    return Array.from({ length: count }, (_, index) =>
      this.addAsset({ createdAtMs: nowMs - index * 60_000, ...fields }),
    );
  }

  /** New `content` also moves `modifiedAtMs`. Android reports no edits to listeners. */
  updateAsset(localId: string, fields: Partial<FakeAsset>): void {
    const asset = this.getAsset(localId);
    const editedAtMs = Math.max(this.phone.clock.getTimeMs(), (asset.modifiedAtMs ?? 0) + 1_000);
    const modifiedAtMs = fields.content ? editedAtMs : asset.modifiedAtMs;
    this.assets.set(localId, { ...asset, modifiedAtMs, ...fields });
    this.sortedAssets = null;
    if (this.isIos) this.listeners.emit();
  }

  removeAsset(localId: string): void {
    this.assets.delete(localId);
    this.notifyChange();
  }

  /** Sets the assets that a `limited` permission covers. */
  selectAssets(localIds: string[]): void {
    const selectedIds = new Set(localIds);
    for (const [localId, asset] of this.assets) {
      this.assets.set(localId, { ...asset, isSelected: selectedIds.has(localId) });
    }
    this.notifyChange();
  }

  /** Gives every asset a new id, as a reinstall or a move to a new phone does. */
  reassignLocalIds(): void {
    const assets = [...this.assets.values()];
    this.assets.clear();
    for (const { localId: _previousId, ...fields } of assets) this.addAsset(fields);
  }

  async readAsset(localId: string): Promise<Uint8Array<ArrayBuffer>> {
    return readAllBytes(await openContent(this.getAsset(localId).content));
  }

  /** Returns the bytes of every asset, by file name. */
  async readAllAssets(): Promise<{ fileName: string; bytes: Uint8Array }[]> {
    const assets = [...this.assets.values()].sort((left, right) =>
      left.fileName.localeCompare(right.fileName),
    );
    return Promise.all(
      assets.map(async ({ localId, fileName }) => ({ fileName, bytes: await this.readAsset(localId) })),
    );
  }

  private get isIos(): boolean {
    return this.phone.deviceInfo.operatingSystem === 'ios';
  }

  /** iOS copies the asset into the cache directory, which takes space. Android exposes the file itself. */
  private async openFile(content: FakeContent, fileName: string): Promise<OpenedMediaFile> {
    const { fileSystem } = this.phone;
    const source = await openContent(content);
    const directoryUri = this.isIos ? fileSystem.cacheDirectoryUri : 'file:///storage/DCIM/';
    const uri = `${directoryUri}${createUuid()}-${encodeURIComponent(fileName.slice(-40))}`;
    fileSystem.mount(uri, source);
    return { uri, fileName, sizeBytes: source.getSize(), release: () => fileSystem.remove(uri) };
  }

  private notifyChange(): void {
    this.sortedAssets = null;
    this.listeners.emit();
  }

  private assertPermission(): void {
    if (!this.permission.isAllowed) {
      throw new AppError('permission_denied', `media library permission is ${this.permission.status}`);
    }
  }

  private getAsset(localId: string): FakeAsset {
    const asset = this.assets.get(localId);
    if (!asset) throw new AppError('source_missing', `localId=${localId} does not exist`);
    return asset;
  }

  private getVisibleAsset(localId: string): FakeAsset {
    this.assertPermission();
    const asset = this.getAsset(localId);
    if (this.permission.status === 'limited' && !asset.isSelected) {
      throw new AppError('source_missing', `localId=${localId} is outside the limited selection`);
    }
    return asset;
  }
}
