import { chunk } from 'es-toolkit';
import { parseDigits } from 'libphonenumber-js';

import {
  getPresentFingerprints,
  updateLocalItems,
  upsertScannedRows,
  type ScannedRow,
} from '@/database/localItems/scanQueries';
import { getErrorCode, throwIfAborted } from '@/lib/errors/appError';
import type { Category } from '@/lib/jobs/categories';
import type { Job } from '@/lib/jobs/jobTypes';
import { getSearchKey } from '@/lib/search/searchKey';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';

import { hasAccess } from './categoryAccess';
import type { CategoryHandler, ScannedItem } from './categoryHandler';

const ROWS_PER_WRITE = 500;

export type ScanResult = Pick<Job, 'scannedCategories' | 'scanErrorCode'>;

interface ScanDependencies {
  context: AccountContext;
  handlers: Record<Category, CategoryHandler>;
  signal: AbortSignal;
}

export function toScannedRow(item: ScannedItem): ScannedRow {
  const detail = item.detail ?? '';
  return { ...item, searchText: getSearchKey(`${item.name} ${detail} ${parseDigits(detail)}`) };
}

async function updateIndex(
  context: AccountContext,
  category: Category,
  scan: () => Promise<ScannedItem[]>,
): Promise<void> {
  const { database, platform, changes } = context;
  // The index is read first, so that a row which a restore adds during the scan does not count as gone.
  const [indexedFingerprints, scannedItems] = await Promise.all([
    getPresentFingerprints(database, category),
    scan(),
  ]);
  const yieldIfDue = createTimeSlicer(platform.clock);
  let hasChanges = false;
  for (const items of chunk(scannedItems, ROWS_PER_WRITE)) {
    const changedItems = items.filter((item) => indexedFingerprints.get(item.localId) !== item.fingerprint);
    for (const item of items) indexedFingerprints.delete(item.localId);
    if (changedItems.length > 0) await upsertScannedRows(database, category, changedItems.map(toScannedRow));
    hasChanges ||= changedItems.length > 0;
    await yieldIfDue();
  }
  await updateLocalItems(database, category, [...indexedFingerprints.keys()], { isPresent: false });
  if (hasChanges || indexedFingerprints.size > 0) changes.notify('localItems');
}

/** Brings the index up to date for each permitted category. One that fails does not stop the others. */
export async function scanLibrary(
  { context, handlers, signal }: ScanDependencies,
  categories: readonly Category[],
): Promise<ScanResult> {
  const result: ScanResult = { scannedCategories: [], scanErrorCode: null };

  async function scanCategory(category: Category): Promise<void> {
    if (!(await hasAccess(context.platform, category))) return;
    try {
      await updateIndex(context, category, () => handlers[category].scan(signal));
      result.scannedCategories.push(category);
    } catch (error) {
      if (signal.aborted) return;
      context.platform.reportError(error);
      result.scanErrorCode = getErrorCode(error);
    }
  }

  await Promise.all(categories.map(scanCategory));
  throwIfAborted(signal);
  return result;
}
