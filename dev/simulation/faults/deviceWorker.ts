import { mkdirSync } from 'node:fs';
import { inspect } from 'node:util';

import { once } from 'es-toolkit';

import type { Platform } from '@/platform/platform';
import { type AppServices, createAppServices } from '@/services/appServices';

import { createCliPlatform } from '../../cli/cliPlatform';
import { DEVICE_COMMANDS } from './deviceCommands';

/** Retry delays are this short or shorter, and request timeouts are longer. */
const MAX_ACCELERATED_DELAY_MS = 8_000;
const ACCELERATION = 50;

export interface WorkerRequest {
  name: keyof typeof DEVICE_COMMANDS;
  args: unknown[];
  /** The process kills itself instead of running the command's SQL query with this number. */
  fatalQueryNumber: number | null;
}

export interface WorkerResponse {
  result?: unknown;
  errorText?: string;
  queryCount: number;
}

let queryCount = 0;
let fatalQueryNumber: number | null = null;

function createPlatform(stateDirectory: string, libraryDirectory: string): Platform {
  const platform = createCliPlatform(stateDirectory, libraryDirectory);
  const { clock, sqlite } = platform;
  const startTimer = clock.startTimer.bind(clock);
  clock.startTimer = (delayMs, callback) =>
    startTimer(delayMs > MAX_ACCELERATED_DELAY_MS ? delayMs : delayMs / ACCELERATION, callback);
  const open: Platform['sqlite']['open'] = async (keyHex) => {
    const connection = await sqlite.open(keyHex);
    return {
      ...connection,
      query(sql, parameters) {
        queryCount += 1;
        if (queryCount === fatalQueryNumber) process.kill(process.pid, 'SIGKILL');
        return connection.query(sql, parameters);
      },
    };
  };
  return { ...platform, sqlite: { ...sqlite, open } };
}

/** A worker starts while its predecessor still runs, so it opens no store before its first command. */
const launchApp = once(async (): Promise<AppServices> => {
  const [stateDirectory, libraryDirectory] = process.argv.slice(2) as [string, string];
  mkdirSync(stateDirectory, { recursive: true });
  const app = createAppServices(createPlatform(stateDirectory, libraryDirectory));
  await app.launch();
  return app;
});

async function handleRequest(request: WorkerRequest): Promise<WorkerResponse> {
  const command = DEVICE_COMMANDS[request.name] as (app: AppServices, ...args: unknown[]) => Promise<unknown>;
  try {
    const app = await launchApp();
    queryCount = 0;
    fatalQueryNumber = request.fatalQueryNumber;
    return { result: await command(app, ...request.args), queryCount };
  } catch (error) {
    return { errorText: inspect(error), queryCount };
  } finally {
    fatalQueryNumber = null;
  }
}

process.on('message', (request: WorkerRequest) => {
  void handleRequest(request).then((response) => process.send?.(response));
});
process.on('disconnect', () => process.exit());
