import { v4 as createUuid } from 'uuid';

import { createShare, type ShareEntryWrite } from '@/lib/api/generated';
import { encodeBase64 } from '@/lib/bytes/encoding';
import { createLinkKey, deriveShareKeys } from '@/lib/crypto/shareKeys';
import {
  encryptShareEntry,
  encryptShareMetadata,
  type ShareBinding,
  wrapLinkKey,
} from '@/lib/crypto/shareMessages';
import type { ShareEntry } from '@/lib/sharing/shareFormat';
import type { ShareOptions } from '@/lib/sharing/shareOptions';
import type { ShareTarget } from '@/lib/sharing/shareTarget';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';
import type { FeedReader } from '@/services/feed/feedReader';
import { unwrapBlobKey } from '@/services/transfer/blobKeys';

import { addCachedShare, decryptShareLink, type ShareLink } from './shareLinks';
import { resolveShareTarget, type ShareSelection } from './shareSelection';

async function encryptEntries(
  context: AccountContext,
  share: ShareBinding,
  selection: ShareSelection,
): Promise<ShareEntryWrite[]> {
  const { cipher, clock } = context.platform;
  const yieldWhenDue = createTimeSlicer(clock);
  const writes: ShareEntryWrite[] = [];
  for (const { item, path } of selection.entries) {
    await yieldWhenDue();
    const entry: ShareEntry = {
      path,
      sizeBytes: item.sizeBytes,
      mimeType: item.metadata.mimeType,
      modifiedAtMs: item.metadata.takenAtMs ?? item.metadata.modifiedAtMs,
      itemKey: encodeBase64((await unwrapBlobKey(context, item)).itemKey),
    };
    writes.push({
      itemId: item.id,
      blobId: item.blobId,
      encEntryCipher: await encryptShareEntry(cipher, share, item.blobId, entry),
    });
  }
  return writes;
}

/** Creates a link to a snapshot of `target`. No content is uploaded again. */
export async function createShareLink(
  context: AccountContext,
  feed: Pick<FeedReader, 'pull'>,
  target: ShareTarget,
  { expiresInDays, maxViews, password }: ShareOptions,
): Promise<ShareLink> {
  const { cipher } = context.platform;
  // The server accepts only an item's current blob.
  await feed.pull();
  const selection = await resolveShareTarget(context.database, target);
  const shareId = createUuid();
  const linkKey = createLinkKey(cipher);
  const { encryptionKey, accessKey } = await deriveShareKeys(cipher, linkKey, password);
  const share = await createShare({
    client: context.api,
    body: {
      id: shareId,
      expiresInDays,
      maxViews,
      hasPassword: password !== null,
      accessKey: encodeBase64(accessKey),
      wrappedLinkKey: await wrapLinkKey(cipher, context.keys, shareId, { linkKey, encryptionKey }),
      encMetadataCipher: await encryptShareMetadata(cipher, { shareId, encryptionKey }, selection.metadata),
      entries: await encryptEntries(context, { shareId, encryptionKey }, selection),
    },
  });
  await addCachedShare(context, share);
  return decryptShareLink(context, share);
}
