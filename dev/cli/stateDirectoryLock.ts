import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { hasSystemErrorCode } from '../node/nodeFileSystem';

function isProcessRunning(processId: number): boolean {
  try {
    // Signal 0 only tests for existence.
    return process.kill(processId, 0);
  } catch (error) {
    return !hasSystemErrorCode(error, 'ESRCH');
  }
}

/** Creates the directory, and claims it until this process ends: a phone runs one instance of the app. */
export function lockStateDirectory(stateDirectory: string): void {
  mkdirSync(stateDirectory, { recursive: true });
  const lockPath = path.join(stateDirectory, 'process-id');
  const ownerId = existsSync(lockPath) ? Number(readFileSync(lockPath, 'utf8')) : 0;
  if (ownerId > 0 && ownerId !== process.pid && isProcessRunning(ownerId)) {
    throw new Error(`process ${ownerId} is using --state-directory; if it is not, remove ${lockPath}`);
  }
  writeFileSync(lockPath, String(process.pid));
  process.on('exit', () => rmSync(lockPath, { force: true }));
}
