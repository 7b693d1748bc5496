import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { AccountServices } from '@/services/account/accountServices';
import { createAppServices } from '@/services/appServices';

import { getAccountServices, signUpDevice } from '../accountSetup';
import { createCliPlatform } from '../cli/cliPlatform';
import type { Login } from '../logins';

/** Creates an account on a real server, with a device in this process that can store and share files. */
export async function startSender(
  serverUrl: string,
  login: Login,
): Promise<{ services: AccountServices; stop(): Promise<void> }> {
  const directory = await mkdtemp(path.join(tmpdir(), 'copal-sender-'));
  const app = createAppServices(createCliPlatform(directory, path.join(directory, 'library')));
  await app.launch();
  await app.session.setServerUrl(serverUrl);
  await signUpDevice(app, login);
  return {
    services: getAccountServices(app),
    async stop() {
      await app.close();
      await rm(directory, { recursive: true });
    },
  };
}
