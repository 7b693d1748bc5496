import { isEqual, pick } from 'es-toolkit';

import type { QueryExecutor } from '@/database/database';
import { defineProperty } from '@/database/properties';
import { getAccount, type Account } from '@/lib/api/generated';
import type { AccountContext } from '@/services/account/accountContext';

export type AccountUsage = Pick<Account, 'quotaBytes' | 'usedBytes' | 'usedBytesByKind'>;

const usageProperty = defineProperty<AccountUsage>('accountUsage');

/** Returns null until the server has answered once. */
export async function getCachedUsage(database: QueryExecutor): Promise<AccountUsage | null> {
  return (await usageProperty.get(database)) ?? null;
}

export async function refreshUsage({ api, changes, database }: AccountContext): Promise<AccountUsage> {
  const usage = pick(await getAccount({ client: api }), ['quotaBytes', 'usedBytes', 'usedBytesByKind']);
  if (!isEqual(usage, await getCachedUsage(database))) {
    await usageProperty.set(database, usage);
    changes.notify('account');
  }
  return usage;
}
