import type * as api from '@/lib/api/generated';
import type { Clock } from '@/platform/clock';

export const DAY_MS = 24 * 60 * 60 * 1000;

export type ItemRow = Omit<api.Item, 'encSize' | 'wrappedKey' | 'hasThumbnail' | 'hasPreview' | 'damaged'>;

export interface BlobRow {
  id: string;
  kind: api.ItemKind;
  contentHash: string;
  wrappedKey: string;
  encSize: number;
  /** What the rows say, and what counts against the quota. */
  sizes: Partial<Record<api.BlobVariant, number>>;
  /** What the object store holds. */
  objects: Partial<Record<api.BlobVariant, Uint8Array>>;
  /** Null once the upload is complete. */
  parts: Map<number, Uint8Array> | null;
  damaged: boolean;
  /** When an unfinished upload ends, or until when a superseded blob is kept. */
  keepUntilMs: number;
}

export interface ShareRow extends api.CreateShareRequest {
  token: string;
  createdAt: string;
  expiresAt: string | null;
  isRevoked: boolean;
  /** By view id. */
  grants: Map<string, { token: string; expiresAtMs: number }>;
}

export interface AccountRow {
  id: string;
  email: string;
  password: string;
  createdAt: string;
  keys: api.KeyParams | null;
  deviceAuthKey: string | null;
  quotaBytes: number;
  usedBytes: number;
  /** One per revision, from revision 0. A cursor names one, so it detects a restored state. */
  revisionIds: string[];
  devices: Map<string, api.Device>;
  pushTokens: Map<string, string>;
  items: Map<string, ItemRow>;
  folders: Map<string, api.Folder>;
  faceClusters: Map<string, api.FaceCluster>;
  purgedItems: Map<string, api.PurgedItem>;
  purgedFolders: Map<string, api.PurgedFolder>;
  blobs: Map<string, BlobRow>;
  blobIdsByContentHash: Map<string, string>;
  mediaItemIdsByDeviceAndHash: Map<string, string>;
  shares: Map<string, ShareRow>;
}

export interface TokenRow {
  type: 'session' | 'access' | 'refresh';
  accountId: string;
  deviceId: string | null;
  expiresAtMs: number;
}

export interface ServerState {
  accounts: Map<string, AccountRow>;
  tokens: Map<string, TokenRow>;
}

export interface Server {
  state: ServerState;
  clock: Clock;
  defaultQuotaBytes: number;
  /** Unique, also across a restored snapshot, and the same on every run. */
  createId(): string;
  /** Called after every request, to wake long polls. */
  changeListeners: Set<() => void>;
}

export function getTimestamp(server: Server, offsetMs = 0): string {
  return new Date(server.clock.getTimeMs() + offsetMs).toISOString();
}

export function getRevision(account: AccountRow): number {
  return account.revisionIds.length - 1;
}

export function advanceRevision(server: Server, account: AccountRow): number {
  account.revisionIds.push(server.createId());
  return getRevision(account);
}

export function isMedia(row: { kind: api.ItemKind }): boolean {
  return row.kind === 'photo' || row.kind === 'video';
}
