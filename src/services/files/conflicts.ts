import type { QueryExecutor } from '@/database/database';
import { getLiveNodesByPrefix, getUsedNameKeys, saveNodes } from '@/database/files/syncNodes';
import { getKeptCopyName, isConflictCopyOf, removeConflictSuffix } from '@/lib/files/conflictNames';
import { findFreeName, splitName } from '@/lib/files/fileNames';
import { type SyncNode, updateLocalState } from '@/lib/sync/syncNode';
import type { AccountContext } from '@/services/account/accountContext';

import { editTree, requireNode } from './editTree';
import { markDeleted } from './treeOperations';

export type ConflictChoice = 'original' | 'copy' | 'both';

export interface Conflict {
  copy: SyncNode;
  /** Null once the user has renamed, moved or deleted it. */
  original: SyncNode | null;
}

export async function getConflict(executor: QueryExecutor, copyId: string): Promise<Conflict> {
  const copy = await requireNode(executor, copyId);
  const { parentId, name } = copy.local;
  const { stem } = splitName(removeConflictSuffix(name, copy.kind), copy.kind);
  const candidates = await getLiveNodesByPrefix(executor, parentId, stem);
  const original = candidates.find(({ local }) => isConflictCopyOf(name, local.name, copy.kind));
  return { copy, original: original ?? null };
}

/** The version that is not kept goes to "Recently deleted". */
export function resolveConflict(
  context: AccountContext,
  copyId: string,
  choice: ConflictChoice,
): Promise<void> {
  return editTree(context, async (transaction) => {
    const { copy, original } = await getConflict(transaction, copyId);
    if (choice === 'original') return markDeleted(context, transaction, [copyId]);
    if (choice === 'copy' && original) await markDeleted(context, transaction, [original.id]);

    const name =
      choice === 'both'
        ? getKeptCopyName(copy.local.name, copy.kind)
        : (original?.local.name ?? removeConflictSuffix(copy.local.name, copy.kind));
    if (name === copy.local.name) return;
    const freeName = findFreeName(name, copy.kind, await getUsedNameKeys(transaction, copy.local.parentId));
    await saveNodes(transaction, [updateLocalState(copy, { name: freeName })]);
  });
}
