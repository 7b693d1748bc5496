import { nativeClock } from '@/adapters/nativeClock';

import { FakeClock } from '../../fakes/fakeClock';
import { advanceServerClock, setAccountQuota } from '../../serverControls';
import { startRealServer } from '../../testing/realServer';
import { createFakeApi } from '../fakeApi';
import { DAY_MS } from '../state';
import { defineAccountContract } from './accountContract';
import type { ContractServer } from './contractDevice';
import { defineItemContract } from './itemContract';
import { defineShareContract } from './shareContract';
import { defineTransferContract } from './transferContract';
import { defineTrashContract } from './trashContract';

type StartedServer = ContractServer & { stop?(): Promise<void> };

async function startFakeContractServer(): Promise<StartedServer> {
  const clock = new FakeClock();
  const fakeApi = createFakeApi({ clock });
  return {
    baseUrl: 'https://copal.test',
    platform: { clock, fetch: fakeApi.fetch },
    async advanceClock(days) {
      await clock.jump(days * DAY_MS);
      fakeApi.runMaintenance();
    },
    async setQuota(email, quotaBytes) {
      [...fakeApi.getState().accounts.values()].find((account) => account.email === email)!.quotaBytes =
        quotaBytes;
    },
  };
}

async function startRealContractServer(): Promise<StartedServer> {
  const { url, stop } = await startRealServer();
  return {
    baseUrl: url,
    platform: { clock: nativeClock, fetch },
    advanceClock: async (days) => void (await advanceServerClock(url, Math.round((days * DAY_MS) / 1000))),
    setQuota: (email, quotaBytes) => setAccountQuota(url, email, quotaBytes),
    stop,
  };
}

describe.each([
  ['fake API', startFakeContractServer],
  ['real server', startRealContractServer],
])('%s', (_name, startServer) => {
  let server: StartedServer;
  const getServer = () => server;

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop?.());

  describe('accounts', () => defineAccountContract(getServer));
  describe('items', () => defineItemContract(getServer));
  describe('transfers', () => defineTransferContract(getServer));
  describe('trash', () => defineTrashContract(getServer));
  describe('links', () => defineShareContract(getServer));
});
