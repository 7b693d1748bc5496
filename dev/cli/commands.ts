import { pick } from 'es-toolkit';
import { z } from 'zod';

import { listJobItemResults } from '@/database/jobs/jobSummaryQueries';
import type { Job } from '@/lib/jobs/jobTypes';
import { createSelection } from '@/lib/jobs/selection';
import type { AccountServices } from '@/services/account/accountServices';
import type { AppServices } from '@/services/appServices';
import type { ManualJobRequest } from '@/services/jobs/jobRunner';

import { getAccountServices, signInDevice, signUpDevice } from '../accountSetup';
import { runJob } from '../runJob';
import { indexFaces } from './indexFaces';

export interface CommandResult {
  isSuccess: boolean;
  output: object;
}

export interface Command {
  /** Besides `--state-directory`. */
  options: z.ZodObject;
  run(app: AppServices, values: unknown): Promise<CommandResult>;
}

function defineCommand<Shape extends z.ZodRawShape>(
  shape: Shape,
  run: (app: AppServices, values: z.infer<z.ZodObject<Shape>>) => Promise<CommandResult>,
): Command {
  const options = z.object(shape);
  return { options, run: (app, values) => run(app, options.parse(values)) };
}

function defineLinkCommand(linkDevice: typeof signInDevice): Command {
  const shape = { server: z.string(), email: z.string(), password: z.string(), passphrase: z.string() };
  return defineCommand(shape, async (app, { server, ...login }) => {
    const { status } = app.session.state.getState();
    if (status === 'signedIn') throw new Error('--state-directory already holds a signed-in device');
    await app.session.setServerUrl(server);
    await linkDevice(app, login);
    return { isSuccess: true, output: pick(getAccountServices(app).context, ['accountId', 'deviceId']) };
  });
}

/** Resumes the job after a network failure, for as long as each run gets further. */
async function runWhileProgressing(services: AccountServices, request: ManualJobRequest): Promise<Job> {
  let previousBytesDone = 0;
  for (;;) {
    const job = await runJob(services, request);
    if (job.state !== 'waitingNetwork' || job.estimatedBytesDone <= previousBytesDone) return job;
    previousBytesDone = job.estimatedBytesDone;
  }
}

async function runJobCommand(app: AppServices, request: ManualJobRequest): Promise<CommandResult> {
  const services = getAccountServices(app);
  const job = await runWhileProgressing(services, request);
  const page = { offset: 0, limit: job.failedCount };
  const failures = await listJobItemResults(services.context.database, job.id, 'failed', page);
  return {
    isSuccess: job.state === 'done' && job.failedCount === 0,
    output: {
      ...pick(job, ['state', 'total', 'done', 'failedCount', 'skippedCount', 'bytesUploaded', 'errorCode']),
      failures: failures.map((failure) => pick(failure, ['name', 'errorCode'])),
    },
  };
}

const LIBRARY_OPTIONS = { 'library-directory': z.string() };

export const COMMANDS: Record<string, Command> = {
  signup: defineLinkCommand(signUpDevice),
  signin: defineLinkCommand(signInDevice),
  backup: defineCommand(LIBRARY_OPTIONS, (app) =>
    runJobCommand(app, { type: 'backup', selection: createSelection() }),
  ),
  restore: defineCommand(LIBRARY_OPTIONS, (app) =>
    runJobCommand(app, { type: 'restore', sourceDeviceId: null, selection: createSelection() }),
  ),
  verify: defineCommand({ depth: z.enum(['quick', 'full']).default('full') }, (app, { depth }) =>
    runJobCommand(app, { type: 'verify', depth }),
  ),
  'index-faces': defineCommand({}, async (app) => {
    const output = await indexFaces(getAccountServices(app));
    return { isSuccess: output.done + output.skippedCount === output.total, output };
  }),
};
