import { type ChildProcess, spawn } from 'node:child_process';
import { once as waitForEvent } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { once } from 'es-toolkit';

import { buildBundle } from '../cli/bundle';
import type { Login } from '../logins';

const getBundlePath = once(buildBundle);

interface CliResult {
  exitCode: number | null;
  /** The JSON object of the last line. Empty after a kill. */
  output: Record<string, unknown>;
  stderr: string;
}

/** Drives the command-line device, whose state and library are subdirectories of `directory`. */
export class CliDevice {
  readonly stateDirectory: string;
  readonly libraryDirectory: string;
  readonly mediaDirectory: string;

  constructor(directory: string) {
    this.stateDirectory = path.join(directory, 'state');
    this.libraryDirectory = path.join(directory, 'library');
    this.mediaDirectory = path.join(this.libraryDirectory, 'media');
  }

  /** `child` is the device's own process, so a signal reaches it directly. */
  async start(
    command: string,
    args: string[] = [],
  ): Promise<{ child: ChildProcess; result: Promise<CliResult> }> {
    const directories = [
      '--state-directory',
      this.stateDirectory,
      '--library-directory',
      this.libraryDirectory,
    ];
    const child = spawn(process.execPath, [await getBundlePath(), command, ...directories, ...args]);
    const result = Promise.all([text(child.stdout), text(child.stderr), waitForEvent(child, 'exit')]).then(
      ([stdout, stderr]) => ({
        exitCode: child.exitCode,
        output: JSON.parse(stdout.trim().split('\n').at(-1) || '{}') as CliResult['output'],
        stderr,
      }),
    );
    return { child, result };
  }

  async run(command: string, args: string[] = []): Promise<CliResult> {
    return (await this.start(command, args)).result;
  }

  /** Rejects unless the device ends up signed in. */
  async link(command: 'signup' | 'signin', serverUrl: string, login: Login): Promise<void> {
    const args = Object.entries({ server: serverUrl, ...login }).map(([name, value]) => `--${name}=${value}`);
    const { exitCode, stderr } = await this.run(command, args);
    if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}: ${stderr}`);
  }
}
