import assert from 'node:assert/strict';

import { omit } from 'es-toolkit';

import { hashFiles } from '../../node/sha256';
import { listIntegrityProblems } from '../../serverControls';
import type { DeviceProcess } from './deviceProcess';
import { listContacts, listEvents } from './recordInputs';
import { RETENTION_DAYS, type Workload } from './workload';

async function checkLibrary(
  device: DeviceProcess,
  mediaHashes: Record<string, string>,
  { contactNames, events }: Workload['expected'],
): Promise<void> {
  assert.deepEqual(hashFiles(device.mediaDirectory), mediaHashes);
  assert.deepEqual(await listContacts(device), [...contactNames].sort());
  assert.deepEqual(await listEvents(device), [...events].sort());
}

async function checkFiles(device: DeviceProcess, fileHashes: Set<string>): Promise<void> {
  const actualHashes: string[] = [];
  for (const { id } of await device.call('listFiles')) actualHashes.push(await device.call('hashFile', id));
  assert.deepEqual(actualHashes, [...fileHashes].sort());
}

/** Rejects if anything was lost, altered, duplicated or miscounted. `checker` is a newly linked device. */
export async function checkFinalState(workload: Workload, checker: DeviceProcess): Promise<object> {
  const { server, source, target, injector, expected } = workload;
  // After this, only live items hold quota.
  await injector.runStep({ name: 'maintenance', elapsedDays: RETENTION_DAYS });
  for (const name of ['restore', 'sync', 'verify'] as const) await checker.call(name);

  const allMediaHashes = Object.fromEntries(expected.mediaHashes);
  const liveMediaHashes = omit(allMediaHashes, expected.deletedMediaNames);
  await checkLibrary(target, allMediaHashes, expected);
  await checkLibrary(checker, liveMediaHashes, expected);
  for (const device of [source, target, checker]) await checkFiles(device, expected.fileHashes);

  const itemCount =
    Object.keys(liveMediaHashes).length +
    expected.contactNames.length +
    expected.events.length +
    expected.fileHashes.size;
  assert.equal((await checker.call('listLiveItems')).length, itemCount);
  const { usedBytes, servedBytes } = await checker.call('measureUsage');
  assert.equal(usedBytes, servedBytes);
  assert.deepEqual(await listIntegrityProblems(server.url), []);
  return { itemCount, usedBytes };
}
