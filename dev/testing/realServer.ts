import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, stopProcess } from '../node/childProcesses';
import { environment } from '../node/environment';
import { spawnServerModule, waitUntilServing } from '../node/serverProcess';

const DEFAULT_DATABASE_URL = 'postgresql://127.0.0.1:5432/postgres';

export function createTestDatabaseUrl(): URL {
  const databaseUrl = new URL(environment.TEST_DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `copal_test_${randomBytes(6).toString('hex')}`;
  return databaseUrl;
}

export interface RealServer {
  url: string;
  databaseUrl: string;
  storageDirectory: string;
  getProcessId(): number | undefined;
  /** Everything that the server has printed. */
  getLog(): string;
  /** Sends SIGKILL. The database and the objects remain. */
  kill(): Promise<void>;
  /** Starts the server again after `kill`, at the same address. */
  start(changedEnvironment?: Record<string, string>): Promise<void>;
  /** Ends the server, and removes its database and objects. */
  stop(): Promise<void>;
}

/** Starts the server's development entry on a free port, with a new database and storage directory. */
export async function startRealServer(extraEnvironment: Record<string, string> = {}): Promise<RealServer> {
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'copal-objects-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverEnvironment = {
    DATABASE_URL: createTestDatabaseUrl().href,
    STORAGE_DIRECTORY: storageDirectory,
    HOST: '127.0.0.1',
    PORT: String(port),
    ...extraEnvironment,
  };
  let log = '';
  let child: ChildProcess;

  async function start(changedEnvironment: Record<string, string> = {}): Promise<void> {
    child = spawnServerModule('dev', { ...serverEnvironment, ...changedEnvironment }, [
      'ignore',
      'pipe',
      'pipe',
    ]);
    for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (log += String(chunk)));
    if (!(await waitUntilServing(child, `${url}/health`))) throw new Error(`the server exited:\n${log}`);
  }

  await start();
  return {
    url,
    databaseUrl: serverEnvironment.DATABASE_URL,
    storageDirectory,
    getProcessId: () => child.pid,
    getLog: () => log,
    kill: () => stopProcess(child, 'SIGKILL'),
    start,
    async stop() {
      await stopProcess(child);
      await once(spawnServerModule('dev.drop_database', serverEnvironment, 'inherit'), 'exit');
      await rm(storageDirectory, { recursive: true });
    },
  };
}
