import { sumBy } from 'es-toolkit';

import { countLocalItems, getLastBackupTimes } from '@/database/localItems/overviewQueries';
import { countRestorableItems } from '@/database/localItems/restoreQueries';
import { getBackupStatus, type BackupOverview } from '@/lib/jobs/backupStatus';
import { CATEGORIES } from '@/lib/jobs/categories';
import type { AccountContext } from '@/services/account/accountContext';
import { getPermission } from '@/services/jobs/categoryAccess';

export async function getBackupOverview({ database, platform }: AccountContext): Promise<BackupOverview> {
  const lastBackupTimes = await getLastBackupTimes(database);
  const tiles = await Promise.all(
    CATEGORIES.map(async (category) => ({
      category,
      permission: await getPermission(platform, category),
      itemCount: await countRestorableItems(database, category, null),
      lastBackupAtMs: lastBackupTimes.get(category) ?? null,
      ...(await countLocalItems(database, category)),
    })),
  );
  const totals = {
    itemCount: sumBy(tiles, (tile) => tile.itemCount),
    notBackedUpCount: sumBy(tiles, (tile) => tile.notBackedUpCount),
    attentionCount: sumBy(tiles, (tile) => tile.attentionCount),
    lastBackupAtMs: lastBackupTimes.size > 0 ? Math.max(...lastBackupTimes.values()) : null,
  };
  return { ...totals, tiles, status: getBackupStatus(totals, platform.clock.getTimeMs()) };
}
