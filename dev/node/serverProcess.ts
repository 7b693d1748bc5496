import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { delay } from 'es-toolkit';

import { hasExited, ROOT_DIRECTORY } from './childProcesses';
import { environment } from './environment';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const HEALTH_POLL_INTERVAL_MS = 100;

/** Runs a Python module of the server in its virtual environment. */
export function spawnServerModule(
  moduleName: string,
  env: Record<string, string>,
  stdio: StdioOptions,
): ChildProcess {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      "The server's packages are not installed. Run:\n" +
        '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock',
    );
  }
  return spawn(PYTHON_PATH, ['-m', moduleName], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio,
  });
}

/** A relative STORAGE_DIRECTORY starts at the directory in which npm was called, not at the server's. */
export function spawnDevelopmentServer(env: Record<string, string> = {}): ChildProcess {
  const { INIT_CWD = '.', STORAGE_DIRECTORY } = environment;
  const storage = STORAGE_DIRECTORY ? { STORAGE_DIRECTORY: path.resolve(INIT_CWD, STORAGE_DIRECTORY) } : null;
  return spawnServerModule('dev', { ...env, ...storage }, ['ignore', 'inherit', 'inherit']);
}

/** Returns true once `url` answers, or false if `child`, which should serve it, exits first. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<boolean> {
  while (!hasExited(child)) {
    const [result] = await Promise.allSettled([fetch(url)]);
    if (result.status === 'fulfilled' && result.value.ok) return true;
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}
