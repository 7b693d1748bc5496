import { AppError, getErrorCode } from '@/lib/errors/appError';
import { type AppServices, createAppServices } from '@/services/appServices';

import { monitorStalls } from '../node/sqliteTiming';
import { createCliPlatform } from './cliPlatform';
import { type CommandResult, COMMANDS } from './commands';
import { parseArguments } from './parseArguments';
import { lockStateDirectory } from './stateDirectoryLock';

/** The end of a session closes the index, so the command's own error names only a symptom. */
function throwIfSessionEnded(app: AppServices): void {
  const state = app.session.state.getState();
  if (state.status !== 'signedOut' || state.reason === null) return;
  const code = state.reason === 'sessionExpired' ? 'invalid_refresh_token' : 'device_revoked';
  throw new AppError(code, `The session has ended with reason=${state.reason}. Run signin again.`);
}

async function runCommand(): Promise<CommandResult> {
  const { command, values, stateDirectory, libraryDirectory } = parseArguments(process.argv.slice(2));
  lockStateDirectory(stateDirectory);
  const platform = createCliPlatform(stateDirectory, libraryDirectory);
  const app = createAppServices(platform);
  try {
    await app.launch();
    const getStallP99Ms = monitorStalls();
    const { isSuccess, output } = await command.run(app, values);
    const usage = {
      requestCount: platform.network.requests.length,
      peakMemoryBytes: process.resourceUsage().maxRSS * 1024,
      eventLoopDelayP99Ms: getStallP99Ms(),
    };
    return { isSuccess, output: { ...output, ...usage } };
  } catch (error) {
    await app.session.waitUntilIdle();
    if (command !== COMMANDS.signin && command !== COMMANDS.signup) throwIfSessionEnded(app);
    throw error;
  } finally {
    await app.session.waitUntilIdle();
    await app.close();
  }
}

function toFailure(error: unknown): CommandResult {
  const message = error instanceof Error ? error.message : String(error);
  console.error(message);
  return { isSuccess: false, output: { state: 'failed', errorCode: getErrorCode(error), message } };
}

void runCommand()
  .catch(toFailure)
  .then(({ isSuccess, output }) => {
    console.log(JSON.stringify(output));
    process.exitCode = isSuccess ? 0 : 1;
  });
