import { listAttentionItems } from '@/database/localItems/overviewQueries';
import { updateLocalItems } from '@/database/localItems/scanQueries';
import type { AttentionItem } from '@/lib/jobs/backupStatus';
import { CATEGORIES, type Category } from '@/lib/jobs/categories';
import { createSelection, NO_ITEMS } from '@/lib/jobs/selection';
import type { AccountContext } from '@/services/account/accountContext';
import type { JobRunner } from '@/services/jobs/jobRunner';

export interface AttentionResolution {
  /** A skipped item stays out of backups until it changes or the user selects it. */
  action: 'retry' | 'skip';
  items: AttentionItem[] | 'all';
}

export async function resolveAttention(
  context: AccountContext,
  jobs: JobRunner,
  resolution: AttentionResolution,
): Promise<void> {
  const items = resolution.items === 'all' ? await listAttentionItems(context.database) : resolution.items;
  if (items.length === 0) return;
  const getLocalIds = (category: Category): string[] =>
    items.filter((item) => item.category === category).map((item) => item.localId);

  if (resolution.action === 'retry') {
    const selection = createSelection([]);
    for (const category of CATEGORIES)
      selection[category] = { ...NO_ITEMS, includedIds: getLocalIds(category) };
    await jobs.enqueue({ type: 'backup', selection });
    return;
  }
  for (const category of CATEGORIES) {
    await updateLocalItems(context.database, category, getLocalIds(category), {
      isSkipped: true,
      errorCode: null,
    });
  }
  context.changes.notify('localItems');
}
