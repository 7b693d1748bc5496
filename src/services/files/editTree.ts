import type { QueryExecutor } from '@/database/database';
import { findNode, getLiveNodesByNameKey } from '@/database/files/syncNodes';
import { AppError } from '@/lib/errors/appError';
import { findNameProblem, getNameKey, normalizeName } from '@/lib/files/fileNames';
import type { SyncNode } from '@/lib/sync/syncNode';
import type { AccountContext } from '@/services/account/accountContext';
import { getCachedDevices } from '@/services/devices/deviceList';

/** Applies an edit to the local tree atomically. It needs no network: the sync service sends it later. */
export async function editTree<Result>(
  context: AccountContext,
  applyEdit: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.transaction(applyEdit);
  context.changes.notify('files');
  return result;
}

export async function requireNode(executor: QueryExecutor, id: string): Promise<SyncNode> {
  const node = await findNode(executor, id);
  if (!node) throw new AppError('file_missing', `No node has id ${id}`);
  return node;
}

export async function requireParent(executor: QueryExecutor, parentId: string | null): Promise<void> {
  if (parentId !== null) await requireNode(executor, parentId);
}

/** Returns `name` normalised. Throws unless it is valid, and no sibling other than `ownId` has it. */
export async function requireFreeName(
  executor: QueryExecutor,
  parentId: string | null,
  name: string,
  ownId?: string,
): Promise<string> {
  const problem = findNameProblem(name);
  if (problem) throw new AppError('invalid_name', `name is invalid: ${problem}`);
  const normalizedName = normalizeName(name);
  const siblings = await getLiveNodesByNameKey(executor, parentId, getNameKey(normalizedName));
  if (siblings.some(({ id }) => id !== ownId)) {
    throw new AppError('name_taken', `name is in use in folder ${parentId}`);
  }
  return normalizedName;
}

export async function getDeviceName(
  { deviceId, platform }: AccountContext,
  executor: QueryExecutor,
): Promise<string> {
  const devices = await getCachedDevices(executor);
  return devices.find(({ id }) => id === deviceId)?.name ?? platform.deviceInfo.defaultName;
}
