import { estimatePendingBytes } from '@/database/localItems/backupQueries';
import { defineProperty } from '@/database/properties';
import type { AppError } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';
import { refreshUsage } from '@/services/devices/accountUsage';
import { isInterruption } from '@/services/transfer/transferOptions';

const freeBytesAtPause = defineProperty<number>('freeBytesAtQuotaPause');

/** Returns null when the server cannot be reached. */
async function fetchFreeBytes(context: AccountContext): Promise<number | null> {
  try {
    const { quotaBytes, usedBytes } = await refreshUsage(context);
    return quotaBytes - usedBytes;
  } catch (error) {
    if (isInterruption(error)) return null;
    throw error;
  }
}

/** Returns how much more space the whole job needs, where `error` only covers the refused upload. */
export async function getMissingBytes(
  context: AccountContext,
  jobId: string,
  error: AppError,
): Promise<number | null> {
  if (error.code !== 'quota_exceeded') return error.missingBytes ?? null;
  const freeBytes = await fetchFreeBytes(context);
  if (freeBytes === null) {
    await freeBytesAtPause.remove(context.database);
    return error.missingBytes ?? null;
  }
  await freeBytesAtPause.set(context.database, freeBytes);
  const pendingBytes = await estimatePendingBytes(context.database, jobId);
  return Math.max(error.missingBytes ?? 0, pendingBytes - freeBytes);
}

/** Returns whether the account has more free quota than when a job last paused for lack of it. */
export async function hasFreeQuotaIncreased(context: AccountContext): Promise<boolean> {
  const freeBytes = await fetchFreeBytes(context);
  return freeBytes !== null && freeBytes > ((await freeBytesAtPause.get(context.database)) ?? 0);
}
