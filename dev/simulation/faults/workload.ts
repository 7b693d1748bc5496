import assert from 'node:assert/strict';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { PART_BYTES } from '@/lib/crypto/contentLayout';

import { computeSha256 } from '../../node/sha256';
import type { SeededRandom } from '../seededRandom';
import type { DeviceProcess } from './deviceProcess';
import type { FaultInjector } from './faultInjector';
import type { ProxiedServer } from './proxiedServer';
import { addContacts, addEvents } from './recordInputs';

/** Longer than an upload and a deleted item are kept. */
export const RETENTION_DAYS = 31;
const LARGE_FILE_PROBABILITY = 0.25;
/** The server keeps small content in PostgreSQL, and the rest in the object store. */
const SMALL_FILE_SIZES = [300, 100_000];

export interface Workload {
  server: ProxiedServer;
  /** Backs up. Both devices edit files. */
  source: DeviceProcess;
  /** Restores. */
  target: DeviceProcess;
  injector: FaultInjector;
  random: SeededRandom;
  /** Derived from the inputs alone, never from what a device reports. */
  expected: {
    mediaHashes: Map<string, string>;
    deletedMediaNames: string[];
    contactNames: string[];
    events: string[];
    fileHashes: Set<string>;
  };
}

/** Returns the size of a file of two or three parts, or 0. The first round measures steps without one. */
function drawLargeFileSize({ random }: Workload, roundIndex: number): number {
  if (roundIndex === 0 || !random.isBelow(LARGE_FILE_PROBABILITY)) return 0;
  return PART_BYTES + 1 + random.getInteger(1.25 * PART_BYTES);
}

function createContents({ random }: Workload, largeFileSize: number): Buffer[] {
  return [...SMALL_FILE_SIZES, largeFileSize].filter(Boolean).map((size) => random.getBytes(size));
}

async function fillLibrary(workload: Workload, roundIndex: number, largeFileSize: number): Promise<void> {
  const { source, random, expected } = workload;
  const photo = await sharp(random.getBytes(32 * 32 * 3), { raw: { width: 32, height: 32, channels: 3 } })
    .jpeg()
    .toBuffer();
  for (const [index, bytes] of [photo, ...createContents(workload, largeFileSize)].entries()) {
    const name = `${roundIndex}-${index}.${bytes === photo ? 'jpg' : 'mp4'}`;
    await writeFile(path.join(source.mediaDirectory, name), bytes);
    expected.mediaHashes.set(name, computeSha256(bytes));
  }
  expected.contactNames.push(...(await addContacts(source, roundIndex)));
  expected.events.push(...(await addEvents(source, roundIndex)));
}

/** Removes the originals, so that no later attempt can repair a false report of success. */
async function removeBackedUpMedia(source: DeviceProcess): Promise<void> {
  for (const { kind, name } of await source.call('listLiveItems')) {
    if (kind === 'photo' || kind === 'video')
      await rm(path.join(source.mediaDirectory, name), { force: true });
  }
}

async function backUpAndRestore(workload: Workload, roundIndex: number): Promise<void> {
  const { source, target, injector, random, expected } = workload;
  const extraBytes = drawLargeFileSize(workload, roundIndex);
  await fillLibrary(workload, roundIndex, extraBytes);
  const afterAttempt = (): Promise<void> => removeBackedUpMedia(source);
  await injector.runStep({ name: 'backUp', device: source, extraBytes, afterAttempt });
  assert.deepEqual(await readdir(source.mediaDirectory), [], 'A finished backup left files out');
  await injector.runStep({ name: 'restore', device: target, extraBytes });

  const deletedName = `${roundIndex}-${1 + random.getInteger(SMALL_FILE_SIZES.length)}.mp4`;
  const item = (await source.call('listLiveItems')).find(({ name }) => name === deletedName)!;
  await source.call('deleteMedia', item.id);
  expected.deletedMediaNames.push(deletedName);
}

/** One device edits a file while the other edits, renames or deletes the same file. */
async function makeConflict(
  { source, target, random, expected }: Workload,
  roundIndex: number,
): Promise<void> {
  const file = random.pick(await source.call('listFiles'));
  if (!file) return;
  const [editor, otherDevice] = random.isBelow(0.5) ? [source, target] : [target, source];
  const concurrentAction = random.pick(['edit', 'rename', 'delete'] as const);
  if (concurrentAction === 'rename')
    await otherDevice.call('renameFile', file.id, `renamed ${roundIndex}.bin`);
  if (concurrentAction === 'delete') await otherDevice.call('deleteFile', file.id);
  expected.fileHashes.delete(file.sha256);
  for (const device of concurrentAction === 'edit' ? [editor, otherDevice] : [editor]) {
    const bytes = random.getBytes(random.pick(SMALL_FILE_SIZES)!);
    await device.call('saveFile', file, bytes);
    expected.fileHashes.add(computeSha256(bytes));
  }
}

async function editAndSync(workload: Workload, roundIndex: number): Promise<void> {
  const { source, target, injector, expected } = workload;
  await makeConflict(workload, roundIndex);
  const extraBytes = drawLargeFileSize(workload, roundIndex);
  const contents = createContents(workload, extraBytes);
  await source.call('addFolder', `Round ${roundIndex}`, contents);
  for (const bytes of contents) expected.fileHashes.add(computeSha256(bytes));

  for (const device of [source, target, source]) await injector.runStep({ name: 'sync', device, extraBytes });
  const files = await source.call('listFiles');
  assert.deepEqual(
    files.map(({ sha256 }) => sha256),
    [...expected.fileHashes].sort(),
  );
  assert.deepEqual(await target.call('listFiles'), files);
}

export async function runRound(workload: Workload, roundIndex: number): Promise<void> {
  await backUpAndRestore(workload, roundIndex);
  await editAndSync(workload, roundIndex);
  await workload.injector.runStep({ name: 'maintenance', elapsedDays: RETENTION_DAYS });
}
