import { uniqBy } from 'es-toolkit';

import type { ApiClient } from '@/lib/api/apiClient';
import type { LinkContents, LinkEntry } from '@/lib/api/generated';
import { decodeBase64 } from '@/lib/bytes/encoding';
import { decryptShareEntry, decryptShareMetadata, type ShareBinding } from '@/lib/crypto/shareMessages';
import { AppError, hasErrorCode } from '@/lib/errors/appError';
import { parseShareEntry, parseShareMetadata, type SharedFile } from '@/lib/sharing/shareFormat';
import { createTimeSlicer } from '@/lib/time/timers';
import type { Cipher } from '@/platform/cipher';
import type { Network } from '@/platform/network';
import type { Platform } from '@/platform/platform';

/** What a recipient needs. A browser can provide it too. */
export type LinkPlatform = Pick<Platform, 'cipher' | 'clock' | 'fetch'> & {
  network: Pick<Network, 'getConnectionType'>;
};

/** Authorizes downloads during one visit. */
export interface LinkAccess {
  platform: LinkPlatform;
  client: ApiClient;
  token: string;
  grant: string;
}

export interface OpenedLink {
  access: LinkAccess;
  title: string | null;
  expiresAtMs: number | null;
  files: SharedFile[];
  /** Entries that failed decryption. They are not in `files`. */
  damagedEntryCount: number;
}

async function decryptEntry(
  cipher: Cipher,
  share: ShareBinding,
  entry: LinkEntry,
  index: number,
): Promise<SharedFile> {
  const { itemId, blobId, hasThumbnail, hasPreview, encEntryCipher } = entry;
  const { path, sizeBytes, modifiedAtMs, itemKey } = parseShareEntry(
    await decryptShareEntry(cipher, share, blobId, encEntryCipher),
  );
  return {
    // No ciphertext binds `itemId`, so a server could repeat it.
    id: `${index}:${itemId}`,
    name: path.at(-1) ?? '',
    folderPath: path.slice(0, -1),
    sizeBytes,
    modifiedAtMs,
    blobId,
    itemKey: decodeBase64(itemKey),
    hasThumbnail,
    hasPreview,
  };
}

export async function decryptLinkContents(
  access: LinkAccess,
  encryptionKey: Uint8Array,
  contents: LinkContents,
): Promise<OpenedLink> {
  const { cipher, clock } = access.platform;
  const share = { shareId: contents.shareId, encryptionKey };
  const { title } = parseShareMetadata(await decryptShareMetadata(cipher, share, contents.encMetadataCipher));
  const yieldWhenDue = createTimeSlicer(clock);
  const files: SharedFile[] = [];
  const entries = uniqBy(contents.entries, (entry) => entry.blobId + entry.encEntryCipher);
  for (const [index, entry] of entries.entries()) {
    await yieldWhenDue();
    try {
      files.push(await decryptEntry(cipher, share, entry, index));
    } catch (error) {
      if (!hasErrorCode(error, 'integrity_failure', 'unsupported_format')) throw error;
    }
  }
  const damagedEntryCount = entries.length - files.length;
  if (files.length === 0)
    throw new AppError('integrity_failure', `All ${damagedEntryCount} entries failed decryption`);
  const expiresAtMs = contents.expiresAt === null ? null : Date.parse(contents.expiresAt);
  return { access, title, expiresAtMs, files, damagedEntryCount };
}
