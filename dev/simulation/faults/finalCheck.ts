import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { omit } from 'es-toolkit';

import { listIntegrityProblems } from '../../serverControls';
import { computeSha256 } from './deviceCommands';
import type { DeviceProcess } from './deviceProcess';
import { RETENTION_DAYS, type Workload } from './workload';

async function checkLibrary(
  device: DeviceProcess,
  mediaHashes: object,
  contactNames: string[],
): Promise<void> {
  const actualHashes: Record<string, string> = {};
  for (const name of await readdir(device.mediaDirectory)) {
    actualHashes[name] = computeSha256(await readFile(path.join(device.mediaDirectory, name)));
  }
  assert.deepEqual(actualHashes, mediaHashes);
  const vcards = await readFile(path.join(device.contactDirectory, 'restored.vcf'), 'utf8');
  const actualNames = [...vcards.matchAll(/^FN:(.*)/gm)].map(([, name]) => name);
  assert.deepEqual(actualNames.sort(), [...contactNames].sort());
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
  await checkLibrary(target, allMediaHashes, expected.contactNames);
  await checkLibrary(checker, liveMediaHashes, expected.contactNames);
  for (const device of [source, target, checker]) await checkFiles(device, expected.fileHashes);

  const itemCount =
    Object.keys(liveMediaHashes).length + expected.contactNames.length + expected.fileHashes.size;
  assert.equal((await checker.call('listLiveItems')).length, itemCount);
  const { usedBytes, servedBytes } = await checker.call('measureUsage');
  assert.equal(usedBytes, servedBytes);
  assert.deepEqual(await listIntegrityProblems(server.url), []);
  return { itemCount, usedBytes };
}
