import type { Item } from '@/database/schema/items';
import { throwIfAborted, toAppError } from '@/lib/errors/appError';
import type { UnsupportedField } from '@/lib/records/createdRecord';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';
import type { RestoreOutcome, RestoreRun } from '@/services/jobs/categoryHandler';
import { isInterruption } from '@/services/transfer/transferOptions';

const REPORT_INTERVAL_MS = 250;

/**
 * Runs `restoreItem` on each item in turn and reports the outcomes. It returns the fields that the phone
 * did not keep, or `duplicate`. Its rejection fails that item alone, unless it is an interruption.
 */
export async function restoreEach(
  { platform: { clock } }: AccountContext,
  run: RestoreRun,
  items: Item[],
  restoreItem: (item: Item) => Promise<UnsupportedField[] | 'duplicate'>,
): Promise<void> {
  const yieldIfDue = createTimeSlicer(clock);
  const outcomes: RestoreOutcome[] = [];
  let reportedAtMs = clock.getMonotonicTimeMs();

  async function getOutcome(item: Item): Promise<RestoreOutcome> {
    try {
      const result = await restoreItem(item);
      if (result === 'duplicate') return { itemId: item.id, result: 'skipped', reason: 'duplicate' };
      return { itemId: item.id, result: 'restored', unsupportedFields: result };
    } catch (error) {
      throwIfAborted(run.signal);
      if (isInterruption(error)) throw error;
      return { itemId: item.id, result: 'failed', errorCode: toAppError(error, 'save_failed').code };
    }
  }

  try {
    for (const item of items) {
      await yieldIfDue();
      throwIfAborted(run.signal);
      outcomes.push(await getOutcome(item));
      if (clock.getMonotonicTimeMs() - reportedAtMs < REPORT_INTERVAL_MS) continue;
      await run.report(outcomes.splice(0));
      reportedAtMs = clock.getMonotonicTimeMs();
    }
  } finally {
    await run.report(outcomes);
  }
}
