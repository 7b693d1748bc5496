import { type ChildProcess, fork } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { once } from 'es-toolkit';

import type { AppServices } from '@/services/appServices';

import { buildBundle } from '../../cli/bundle';
import { hasExited, stopProcess } from '../../node/childProcesses';
import { CliDevice } from '../../testing/cliDevice';
import type { DEVICE_COMMANDS } from './deviceCommands';
import type { WorkerRequest, WorkerResponse } from './deviceWorker';

type Commands = typeof DEVICE_COMMANDS;
type CommandArguments<Command> = Command extends (app: AppServices, ...args: infer Rest) => unknown
  ? Rest
  : never;

const getWorkerPath = once(() => buildBundle(path.join(__dirname, 'deviceWorker.ts')));

/** A command-line device whose process stays alive between commands, and is replaced after a kill. */
export interface DeviceProcess {
  mediaDirectory: string;
  contactDirectory: string;
  calendarDirectory: string;
  /** Resolves to null if the process was killed before it answered. */
  send(request: WorkerRequest): Promise<WorkerResponse | null>;
  call<Name extends keyof Commands>(
    name: Name,
    ...args: CommandArguments<Commands[Name]>
  ): Promise<Awaited<ReturnType<Commands[Name]>>>;
  kill(): Promise<void>;
  stop(): Promise<void>;
}

export async function createDeviceProcess(directory: string): Promise<DeviceProcess> {
  const { stateDirectory, libraryDirectory, mediaDirectory } = new CliDevice(directory);
  const contactDirectory = path.join(libraryDirectory, 'contacts');
  const calendarDirectory = path.join(libraryDirectory, 'calendars');
  for (const subdirectory of [mediaDirectory, contactDirectory, calendarDirectory])
    await mkdir(subdirectory, { recursive: true });
  const workerPath = await getWorkerPath();

  function forkWorker(): ChildProcess {
    return fork(workerPath, [stateDirectory, libraryDirectory], { execArgv: [], serialization: 'advanced' });
  }

  let worker = forkWorker();
  // Loading the bundle is most of the cost of a kill, so the next process does that in advance.
  let spareWorker: ChildProcess | null = null;

  function send(request: WorkerRequest): Promise<WorkerResponse | null> {
    if (hasExited(worker)) [worker, spareWorker] = [spareWorker ?? forkWorker(), forkWorker()];
    return new Promise((resolve, reject) => {
      worker.removeAllListeners('message').removeAllListeners('exit');
      worker.once('message', resolve).once('exit', (code, signal) => {
        if (signal === 'SIGKILL') resolve(null);
        else reject(new Error(`The device crashed in ${request.name} with code=${code}, signal=${signal}`));
      });
      worker.send(request);
    });
  }

  return {
    mediaDirectory,
    contactDirectory,
    calendarDirectory,
    send,
    async call(name, ...args) {
      const response = await send({ name, args, fatalQueryNumber: null });
      if (!response || response.errorText)
        throw new Error(`${name} failed: ${response?.errorText ?? 'killed'}`);
      return response.result as never;
    },
    kill: () => stopProcess(worker, 'SIGKILL'),
    async stop() {
      await stopProcess(worker, 'SIGKILL');
      if (spareWorker) await stopProcess(spareWorker, 'SIGKILL');
    },
  };
}
