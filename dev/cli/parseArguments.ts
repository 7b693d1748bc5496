import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { environment } from '../node/environment';
import { type Command, COMMANDS } from './commands';

const USAGE = [
  'Usage: npm run -s device -- COMMAND --state-directory DIRECTORY [OPTIONS]',
  ...Object.entries(COMMANDS).map(([name, { options }]) =>
    [`  ${name}`, ...Object.keys(options.shape).map((option) => `--${option} VALUE`)].join(' '),
  ),
].join('\n');

interface Invocation {
  command: Command;
  values: unknown;
  stateDirectory: string;
  libraryDirectory: string;
}

/** npm runs a script in the project's root, and passes the caller's directory as INIT_CWD. */
function resolvePath(value: string): string {
  return path.resolve(environment.INIT_CWD ?? '.', value);
}

export function parseArguments([commandName = '', ...args]: string[]): Invocation {
  const command = COMMANDS[commandName];
  if (!command) throw new Error(`Unknown command "${commandName}".\n${USAGE}`);
  const names = ['state-directory', 'library-directory', ...Object.keys(command.options.shape)];
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' as const }]));
  const { values } = parseArgs({ args, options });

  const invalidName = command.options.safeParse(values).error?.issues[0]?.path[0];
  if (invalidName) throw new Error(`--${String(invalidName)} is missing or invalid.\n${USAGE}`);
  if (!values['state-directory']) throw new Error(`--state-directory is missing.\n${USAGE}`);

  const stateDirectory = resolvePath(values['state-directory']);
  const libraryDirectory = resolvePath(values['library-directory'] ?? path.join(stateDirectory, 'library'));
  if (commandName === 'backup' && !existsSync(libraryDirectory)) {
    throw new Error(`--library-directory ${libraryDirectory} does not exist.`);
  }
  return { command, values, stateDirectory, libraryDirectory };
}
