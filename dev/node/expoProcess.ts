import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';

import { ROOT_DIRECTORY } from './childProcesses';

/** Runs the Expo command line. It skips its online version checks, which the lock file makes unnecessary. */
export function spawnExpo(
  args: string[],
  stdio: StdioOptions,
  env: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...env },
    stdio,
  });
}
