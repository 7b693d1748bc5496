import { groupBy, partition } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import { getPresentFingerprints } from '@/database/localItems/scanQueries';
import { getRecordJsonByHash } from '@/database/records/recordContents';
import { listDeviceItems } from '@/database/records/recordItems';
import type { Item } from '@/database/schema/items';
import { AppError } from '@/lib/errors/appError';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';
import type { BackupItem, BackupOutcome, BackupRun } from '@/services/jobs/categoryHandler';
import { isInterruption } from '@/services/transfer/transferOptions';
import { uploadItems } from '@/services/transfer/uploadItems';
import type { ItemUpload } from '@/services/transfer/uploadTypes';

import { loadRecords, splitIntoGroups } from './loadRecords';
import type { RecordType } from './recordType';
import { getScanErrorCode, hashRecordJson } from './scanRecords';
import { takeAllItems } from './takeAllItems';

/** One content, and the records on the phone that have it. */
interface PendingContent {
  contentHash: string;
  sizeBytes: number | null;
  copies: [BackupItem, ...BackupItem[]];
}

interface DeviceItems {
  byHash: Map<string, Item>;
  /** The items whose content is no longer on the phone, which an edit can therefore supersede. */
  outdatedByLocalId: Map<string | null, Item[]>;
}

async function indexDeviceItems(
  context: AccountContext,
  kind: RecordType<unknown>['kind'],
): Promise<DeviceItems> {
  const deviceItems = await listDeviceItems(context.database, kind, context.deviceId);
  const presentHashes = new Set((await getPresentFingerprints(context.database, kind)).values());
  const outdatedItems = deviceItems.filter(({ contentHash }) => !presentHashes.has(contentHash));
  return {
    byHash: new Map(deviceItems.map((item) => [item.contentHash, item])),
    outdatedByLocalId: new Map(
      Object.entries(groupBy(outdatedItems, ({ sourceLocalId }) => sourceLocalId ?? '')),
    ),
  };
}

function listStoredOutcomes(
  { contentHash, copies }: PendingContent,
  itemId: string,
  sizeBytes: number,
  bytesUploaded: number,
): BackupOutcome[] {
  return copies.map(({ localId }, copyIndex) => ({
    localId,
    result: 'stored',
    itemId,
    contentHash,
    sizeBytes,
    bytesUploaded: copyIndex === 0 ? bytesUploaded : 0,
  }));
}

function listFailedOutcomes({ copies }: PendingContent, errorCode: AppError['code']): BackupOutcome[] {
  return copies.map(({ localId }) => ({ localId, result: 'failed', errorCode }));
}

async function uploadGroup<Content>(
  context: AccountContext,
  type: RecordType<Content>,
  run: BackupRun,
  deviceItems: DeviceItems,
  group: PendingContent[],
): Promise<void> {
  const { platform } = context;
  const listOutdatedItems = ({ copies }: PendingContent): Item[] =>
    deviceItems.outdatedByLocalId.get(copies[0].localId) ?? [];
  const getPreviousContent = await loadRecords(
    context,
    type,
    group.flatMap(listOutdatedItems),
    run.transferOptions,
  );
  const jsonByHash = await getRecordJsonByHash(
    context.database,
    group.map(({ contentHash }) => contentHash),
  );

  async function createUpload(pending: PendingContent, json: string): Promise<ItemUpload> {
    const [{ localId, name, dateMs }] = pending.copies;
    // An item with this very content is written again only to repair it.
    const previousItem =
      deviceItems.byHash.get(pending.contentHash) ??
      listOutdatedItems(pending).find((item) => {
        const previous = getPreviousContent(item);
        return !(previous instanceof AppError) && type.isEdit(platform, previous, type.decode(json));
      });
    return {
      id: previousItem?.id ?? createUuid(),
      kind: type.kind,
      baseVersion: previousItem?.version ?? 0,
      name,
      metadata: {
        mimeType: type.mimeType,
        modifiedAtMs: platform.clock.getTimeMs(),
        sourceLocalId: localId,
        takenAtMs: dateMs ?? undefined,
      },
      content: await hashRecordJson(context, json),
    };
  }

  const yieldIfDue = createTimeSlicer(platform.clock);
  const outcomes: BackupOutcome[] = [];
  const writes: { pending: PendingContent; upload: ItemUpload }[] = [];
  for (const pending of group) {
    await yieldIfDue();
    const json = jsonByHash.get(pending.contentHash);
    if (json === undefined)
      outcomes.push(
        ...listFailedOutcomes(pending, getScanErrorCode(pending.contentHash) ?? 'source_changed'),
      );
    else writes.push({ pending, upload: await createUpload(pending, json) });
  }

  const localIdsByItemId = new Map(
    writes.map(({ pending, upload }) => [upload.id, pending.copies[0].localId]),
  );
  const results = await uploadItems(
    context,
    writes.map(({ upload }) => upload),
    {
      ...run.transferOptions,
      onProgress: (itemId, byteCount) =>
        run.addTransferredBytes(localIdsByItemId.get(itemId) ?? itemId, byteCount),
    },
  );
  let interruption: AppError | undefined;
  for (const [index, { pending, upload }] of writes.entries()) {
    const result = results[index];
    if (result?.status === 'stored') {
      outcomes.push(
        ...listStoredOutcomes(pending, result.itemId, upload.content.sizeBytes, result.bytesUploaded),
      );
    } else if (result?.status === 'failed') {
      if (isInterruption(result.error)) interruption = result.error;
      else outcomes.push(...listFailedOutcomes(pending, result.error.code));
    }
  }
  await run.report(outcomes);
  if (interruption) throw interruption;
}

/** Stores each content once: as a new version where it is an edit, and otherwise as a new item. */
export async function backUpRecords<Content>(
  context: AccountContext,
  type: RecordType<Content>,
  run: BackupRun,
): Promise<void> {
  const deviceItems = await indexDeviceItems(context, type.kind);
  const copiesByHash = groupBy(await takeAllItems(run), ({ fingerprint }) => fingerprint);
  const pendingContents = Object.entries(copiesByHash).map(([contentHash, copies]) => ({
    contentHash,
    sizeBytes: copies[0]?.sizeBytes ?? null,
    copies: copies as PendingContent['copies'],
  }));
  const getIntactItem = ({ contentHash }: PendingContent): Item | undefined => {
    const item = deviceItems.byHash.get(contentHash);
    return item?.isDamaged ? undefined : item;
  };

  const [storedContents, newContents] = partition(
    pendingContents,
    (pending) => getIntactItem(pending) !== undefined,
  );
  await run.report(
    storedContents.flatMap((pending) => {
      const item = getIntactItem(pending);
      return item ? listStoredOutcomes(pending, item.id, item.sizeBytes, 0) : [];
    }),
  );
  for (const group of splitIntoGroups(newContents)) await uploadGroup(context, type, run, deviceItems, group);
}
