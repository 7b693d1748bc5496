import { millisecondsInDay } from 'date-fns/constants';

import type { Unsubscribe } from '@/platform/clock';

import type { TestDevice } from '../testing/testDevice';
import type { SeededRandom } from './seededRandom';
import type { Action } from './userActions';

const MAX_LATENCY_MS = 150;
const LOSS_PROBABILITY = 0.04;

/** Delays every request and response, so that the devices' syncs overlap, and loses some of each. */
export function degradeNetwork({ server, clock }: TestDevice, random: SeededRandom): Unsubscribe {
  async function transmitMessage(direction: string): Promise<void> {
    await new Promise<void>((resolve) => clock.startTimer(random.getInteger(MAX_LATENCY_MS), resolve));
    if (random.isBelow(LOSS_PROBABILITY)) throw new Error(`The ${direction} was lost`);
  }
  return server.intercept(async (_request, proceed) => {
    await transmitMessage('request');
    const response = await proceed();
    await transmitMessage('response');
    return response;
  });
}

/** The sync goes on during the following steps. */
const startSync: Action = async ({ device }) => {
  device.runInBackground(device.device.services.fileSync.syncAll());
  return 'starts a sync';
};

const toggleConnection: Action = async ({ device: { device } }) => {
  const { network } = device.phone;
  network.setConnectionType(network.connectionType === 'none' ? 'wifi' : 'none');
  return `has connection ${network.connectionType}`;
};

const killProcess: Action = async ({ device, random }) => {
  const writeCount = random.getInteger(12);
  if (writeCount === 0) device.kill();
  else device.killAfterWrites(writeCount);
  return `will be killed after ${writeCount} writes`;
};

const skewClock: Action = async ({ device: { device }, random }) => {
  const skewDays = random.pick([-365, -1, 1, 365])!;
  device.clock.setTimeMs(device.clock.getTimeMs() + skewDays * millisecondsInDay);
  return `moves its clock by ${skewDays} days`;
};

/** Each action with its relative frequency. */
export const FAULT_ACTIONS: [Action, number][] = [
  [startSync, 14],
  [toggleConnection, 3],
  [killProcess, 2],
  [skewClock, 1],
];
