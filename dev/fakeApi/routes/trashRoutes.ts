import type { TrashResult } from '@/lib/api/generated';
import { zDeleteRequest, zPurgeRequest, zUndeleteRequest } from '@/lib/api/generated/zod.gen';

import { ApiError, requireFound, runEntry } from '../errors';
import { defineRoute, getParameter, parseBody } from '../route';
import { type AccountRow, advanceRevision, getTimestamp } from '../state';
import { authenticateDevice, type Caller, checkPassword } from '../tokens';
import { collectBlobs, getRelatedRows, purgeRow, type TrashRow, undeleteItem, undeleteRow } from '../trash';

/** `action` receives null for a target that was purged. */
function applyToTargets(
  account: AccountRow,
  targets: { itemIds: string[]; folderIds: string[] },
  action: (row: TrashRow | null) => void,
): TrashResult {
  const failures = [...targets.folderIds, ...targets.itemIds].flatMap((id) => {
    const isPurged = account.purgedItems.has(id) || account.purgedFolders.has(id);
    const { error } = runEntry(() =>
      action(isPurged ? null : requireFound(account.items.get(id) ?? account.folders.get(id))),
    );
    return error ? [{ id, code: error.code }] : [];
  });
  return { failures };
}

function deleteTarget({ server, account }: Caller, target: TrashRow | null, knownRevision: number): void {
  if (!target || target.deleted) return;
  const rows = getRelatedRows(account, target).filter((row) => !row.deleted);
  if (rows.some((row) => row.revision > knownRevision)) throw new ApiError('version_conflict');
  const deletion = { deleted: true, deletedAt: getTimestamp(server), deletionId: server.createId() };
  for (const row of rows) Object.assign(row, deletion, { revision: advanceRevision(server, account) });
}

function undeleteTarget(
  { server, account }: Caller,
  target: TrashRow | null,
  includeDescendants: boolean,
): void {
  if (!target) throw new ApiError('target_purged');
  if ('kind' in target) return undeleteItem(server, account, target);
  const rows = includeDescendants
    ? getRelatedRows(account, target).filter((row) => row.deletionId === target.deletionId)
    : [target];
  for (const row of rows) undeleteRow(server, account, row);
}

function purgeTarget({ server, account }: Caller, target: TrashRow | null): void {
  if (!target) return;
  if (!target.deleted) throw new ApiError('version_conflict');
  for (const row of getRelatedRows(account, target)) {
    if (row.deleted) purgeRow(server, account, row);
  }
}

export const trashRoutes = {
  deleteTargets: defineRoute('POST', '/trash/delete', (request): TrashResult => {
    const caller = authenticateDevice(request);
    const body = parseBody(request, zDeleteRequest);
    return applyToTargets(caller.account, body, (row) =>
      deleteTarget(caller, row, body.knownRevision ?? Infinity),
    );
  }),

  deleteItem: defineRoute('DELETE', '/items/{id}', (request) => {
    const caller = authenticateDevice(request);
    const targets = { itemIds: [getParameter(request, 'id')], folderIds: [] };
    const [failure] = applyToTargets(caller.account, targets, (row) =>
      deleteTarget(caller, row, Infinity),
    ).failures;
    if (failure) throw new ApiError(failure.code);
  }),

  undeleteTargets: defineRoute('POST', '/trash/undelete', (request): TrashResult => {
    const caller = authenticateDevice(request);
    const body = parseBody(request, zUndeleteRequest);
    return applyToTargets(caller.account, body, (row) =>
      undeleteTarget(caller, row, body.includeDescendants),
    );
  }),

  purgeTargets: defineRoute('POST', '/trash/purge', (request): TrashResult => {
    const caller = authenticateDevice(request);
    const body = parseBody(request, zPurgeRequest);
    checkPassword(caller.account, body.password);
    const result = applyToTargets(caller.account, body, (row) => purgeTarget(caller, row));
    collectBlobs(caller.server, caller.account);
    return result;
  }),
};
