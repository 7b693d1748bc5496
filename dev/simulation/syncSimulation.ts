import assert from 'node:assert/strict';

import { sum } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import { getAllNodes } from '@/database/files/syncNodes';
import { hasErrorCode } from '@/lib/errors/appError';
import type { Cipher } from '@/platform/cipher';

import { getRevision } from '../fakeApi/state';
import { nodeCipher } from '../node/nodeCipher';
import { createTestDevice } from '../testing/createTestDevice';
import { syncInOrder } from '../testing/fileDriver';
import { EditLedger } from './editLedger';
import { degradeNetwork, FAULT_ACTIONS } from './faultActions';
import { SeededRandom } from './seededRandom';
import { SimulatedDevice } from './simulatedDevice';
import { type Action, USER_ACTIONS } from './userActions';

const STEP_COUNT = 50;
const MAX_STEP_DURATION_MS = 500;
const MAX_CONVERGENCE_ROUND_COUNT = 4;
const ACTIONS = [...USER_ACTIONS, ...FAULT_ACTIONS].flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action),
);

const WRITE_OPERATIONS: unknown[] = ['writeItems', 'writeFolders', 'deleteTargets', 'undeleteTargets'];

/** Key stretching plays no part in sync, and would take a fifth of each run. */
const cipher: Cipher = {
  ...nodeCipher,
  derivePbkdf2Key: (password, salt) => nodeCipher.computeHmacSha256(salt, password),
};

interface SimulationResult {
  /** Null if the devices converged and no edit was lost. */
  error: unknown;
  trace: string[];
  checkedEditCount: number;
  conflictCopyCount: number;
}

/** Runs three devices with the real services against the fake API, under random actions and faults. */
export async function simulateSync(seed: number): Promise<SimulationResult> {
  const random = new SeededRandom(seed);
  const ledger = new EditLedger();
  const result: SimulationResult = { error: null, trace: [], checkedEditCount: 0, conflictCopyCount: 0 };
  // Ids break ties, so a run repeats only if they do.
  const { randomUUID } = crypto;
  crypto.randomUUID = () => createUuid({ random: random.getBytes(16) }) as ReturnType<typeof randomUUID>;
  const devices = await createDevices(random);
  try {
    await runSteps(devices, random, ledger, result.trace);
    const tree = await syncUntilConverged(devices);
    const texts = new Set(Object.values(tree));
    const requiredTexts = ledger.getRequiredTexts();
    assert.deepEqual(
      requiredTexts.filter((text) => !texts.has(text)),
      [],
      'Edits were lost',
    );
    result.checkedEditCount = requiredTexts.length;
    result.conflictCopyCount = Object.keys(tree).filter((path) => /\(conflict [^/]*$/.test(path)).length;
  } catch (error) {
    result.error = error;
  } finally {
    crypto.randomUUID = randomUUID;
    for (const device of devices) device.kill();
  }
  return result;
}

async function createDevices(random: SeededRandom): Promise<SimulatedDevice[]> {
  const first = await createTestDevice({ name: 'A', cipher });
  // In some runs C also syncs by itself, as an app in the foreground does.
  const isStarted = random.isBelow(0.25);
  const devices = [
    first,
    await first.linkDevice({ name: 'B', cipher }),
    await first.linkDevice({ name: 'C', cipher, isStarted }),
  ];
  return devices.map((device) => new SimulatedDevice(device));
}

async function runSteps(
  devices: SimulatedDevice[],
  random: SeededRandom,
  ledger: EditLedger,
  trace: string[],
): Promise<void> {
  const [first] = devices as [SimulatedDevice];
  for (const path of ['a.txt', 'docs/a.txt', 'x/b.txt']) {
    await first.writeFile(path, `initial ${path}`);
    ledger.recordSave(`initial ${path}`);
  }
  await syncInOrder(...devices);

  const restoreNetwork = degradeNetwork(first.device, random);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const device = random.pick(devices)!;
    await device.relaunchIfKilled();
    const nodes = await getAllNodes(device.device.context.database);
    const action = random.pick(ACTIONS)!({ device, random, ledger, nodes, uniqueText: `edit ${stepIndex}` });
    const outcome = await device.raceWithKill(action.catch(describeRefusal));
    trace.push(`${stepIndex}: ${device.name} ${outcome ?? 'is killed during an action'}`);
    await first.device.clock.advance(random.getInteger(MAX_STEP_DURATION_MS));
  }
  restoreNetwork();
}

function describeRefusal(error: unknown): string {
  if (hasErrorCode(error, 'name_taken', 'invalid_move')) return `is refused: ${error.code}`;
  throw error;
}

/** Ends the faults, syncs until nothing changes, and returns the tree that all devices must then have. */
async function syncUntilConverged(devices: SimulatedDevice[]): Promise<Record<string, string | null>> {
  for (const device of devices) {
    device.cancelScheduledKill();
    device.device.phone.network.setConnectionType('wifi');
    await device.relaunchIfKilled();
  }
  const [first] = devices as [SimulatedDevice];
  const { server } = first.device;
  // Refused writes show only in the requests, and a write that was delayed from before only in the revision.
  const countActivity = (): number =>
    server.requests.filter(({ operation }) => WRITE_OPERATIONS.includes(operation)).length +
    sum([...server.getState().accounts.values()].map(getRevision));
  for (let roundIndex = 0, activityCount = -1; activityCount !== countActivity(); roundIndex += 1) {
    assert.ok(roundIndex <= MAX_CONVERGENCE_ROUND_COUNT, 'The devices keep writing');
    activityCount = countActivity();
    await syncInOrder(...devices);
  }

  const tree = await first.readTree();
  for (const device of devices) {
    assert.deepEqual(device.device.phone.reportedErrors, []);
    assert.equal(await device.countPending(), 0, `${device.name} has pending changes`);
    assert.deepEqual(await device.readTree(), tree);
  }
  return tree;
}
