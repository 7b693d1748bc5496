import type { QueryExecutor } from '@/database/database';
import { mergePosition } from '@/database/files/remoteNodes';
import { getNodes, getPendingNodes, saveNodes } from '@/database/files/syncNodes';
import { feedGeneration } from '@/database/items/feedProperties';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import { getSentState, type PushOperation } from '@/lib/sync/planPush';
import type { SyncNode } from '@/lib/sync/syncNode';
import type { AccountContext } from '@/services/account/accountContext';

/** The server has changes that this device has not merged. The next round plans again from them. */
const STALE_STATE_CODES: ErrorCode[] = [
  'version_conflict',
  'target_deleted',
  'target_purged',
  'not_found',
  'folder_cycle',
];

/** The state of one attempt to send every pending change. */
export interface PushRun {
  context: AccountContext;
  signal: AbortSignal;
  /** The nodes that failed, which this run does not try again. */
  failures: Map<string, ErrorCode>;
  /** The SHA-256 of each content that exceeded the quota. Shared by all runs. */
  overQuotaHashes: Set<string>;
}

export function recordFailure(run: PushRun, id: string, errorCode: ErrorCode): void {
  if (!STALE_STATE_CODES.includes(errorCode)) run.failures.set(id, errorCode);
}

interface Claim {
  nodes: SyncNode[];
  /** The feed revision that the nodes reflect. */
  knownRevision: number;
}

/**
 * Selects nodes from the current tree and records what is about to be sent, before any request:
 * after a lost response or a crash, the feed then shows whether the change arrived.
 * `ids` limits the candidates, which by default are all pending nodes.
 */
export function claimNodes(
  run: PushRun,
  operation: PushOperation,
  selectNodes: (candidates: SyncNode[], transaction: QueryExecutor) => SyncNode[] | Promise<SyncNode[]>,
  ids?: string[],
): Promise<Claim> {
  return run.context.database.transaction(async (transaction) => {
    const position = await mergePosition.get(transaction);
    const generation = (await feedGeneration.get(transaction)) ?? 0;
    // The versions of another generation say nothing about what a write would replace.
    if (position?.generation !== generation) return { nodes: [], knownRevision: 0 };

    const candidates = await (ids ? getNodes(transaction, ids) : getPendingNodes(transaction));
    const nodes = (await selectNodes(candidates, transaction)).filter(({ id }) => !run.failures.has(id));
    await saveNodes(
      transaction,
      nodes.map((node) => ({ ...node, sent: getSentState(node, operation) })),
    );
    return { nodes, knownRevision: position.revision };
  });
}
