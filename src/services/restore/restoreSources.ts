import { partition, sumBy } from 'es-toolkit';

import { countLocalItems, getLastBackupTimes } from '@/database/localItems/overviewQueries';
import { getRequiredBytesOfSelection, listSourceTotals } from '@/database/localItems/restoreQueries';
import { listRecentJobs } from '@/database/jobs/jobQueries';
import { defineProperty } from '@/database/properties';
import { MEDIA_CATEGORIES } from '@/lib/jobs/categories';
import type { RestoreSource, RestoreSpaceCheck } from '@/lib/jobs/restoreTypes';
import type { Selection } from '@/lib/jobs/selection';
import type { AccountContext } from '@/services/account/accountContext';
import { getCachedDevices } from '@/services/devices/deviceList';

/** A new phone has often taken a few photos before the app is set up. */
const MAX_NEW_PHONE_ASSET_COUNT = 20;

const isOfferDismissed = defineProperty<boolean>('isRestoreOfferDismissed');

/** Other devices come first, the one that backed up last before the rest. */
export async function listRestoreSources({ database, deviceId }: AccountContext): Promise<RestoreSource[]> {
  const devices = await getCachedDevices(database);
  const sources = (await listSourceTotals(database)).map((totals) => {
    const device = devices.find(({ id }) => id === totals.deviceId);
    const isThisDevice = totals.deviceId === deviceId;
    return { ...totals, name: device?.name ?? null, isThisDevice, isUnlinked: device?.status === 'unlinked' };
  });
  return partition(sources, (source) => !source.isThisDevice).flat();
}

export async function checkRestoreSpace(
  { database, platform }: AccountContext,
  sourceDeviceId: string | null,
  selection: Selection,
): Promise<RestoreSpaceCheck> {
  const requiredBytes = await getRequiredBytesOfSelection(database, sourceDeviceId, selection);
  const freeBytes = await platform.fileSystem.getFreeBytes();
  return { requiredBytes, freeBytes, hasEnoughSpace: requiredBytes <= freeBytes };
}

/** Returns the source to offer on a device that has neither backed up nor restored, and whose library looks empty. */
export async function getRestoreOffer(context: AccountContext): Promise<RestoreSource | null> {
  const { database } = context;
  if ((await isOfferDismissed.get(database)) || (await getLastBackupTimes(database)).size > 0) return null;
  const jobs = await listRecentJobs(database);
  if (jobs.some((job) => job.type === 'restore' && job.state !== 'cancelled' && job.state !== 'failed'))
    return null;
  const counts = await Promise.all(MEDIA_CATEGORIES.map((category) => countLocalItems(database, category)));
  if (sumBy(counts, (count) => count.localItemCount) > MAX_NEW_PHONE_ASSET_COUNT) return null;
  return (await listRestoreSources(context)).find((source) => !source.isThisDevice) ?? null;
}

export async function dismissRestoreOffer({ database, changes }: AccountContext): Promise<void> {
  await isOfferDismissed.set(database, true);
  changes.notify('jobs');
}
