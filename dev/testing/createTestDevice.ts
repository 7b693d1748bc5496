import { once } from 'es-toolkit';
import initSqlJs from 'sql.js';

import { createFakeApi } from '../fakeApi/fakeApi';
import { FakeClock } from '../fakes/fakeClock';
import { DEMO_LOGIN } from '../logins';
import { raiseAbortListenerLimit } from '../node/abortListenerLimit';
import { TestDevice, type TestDeviceOptions } from './testDevice';

const loadSqlJs = once(() => initSqlJs());

/** Returns the first device of a new account, on a new fake API. */
export async function createTestDevice(
  options: TestDeviceOptions & { quotaBytes?: number } = {},
): Promise<TestDevice> {
  raiseAbortListenerLimit();
  const serverClock = new FakeClock();
  const server = createFakeApi({ clock: serverClock, quotaBytes: options.quotaBytes });
  const device = new TestDevice({ server, serverClock, sqlJs: await loadSqlJs() }, DEMO_LOGIN, options);
  await device.launch();
  if (options.isSignedIn ?? true) await device.signUp();
  return device;
}
