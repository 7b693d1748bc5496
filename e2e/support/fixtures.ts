import { randomUUID } from 'node:crypto';

import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { DEMO_LOGIN, type Login } from '@dev/logins';
import type { PreviewOptions } from '@dev/preview/previewOptions';
import { resetServerClock } from '@dev/serverControls';
import { type RealServer, startRealServer } from '@dev/testing/realServer';

import { PreviewDevice } from './previewDevice';

type DeviceOptions = Partial<Pick<PreviewOptions, 'os' | 'library'>>;

interface Fixtures {
  /** An address that no other test uses. All devices of the test share it. */
  login: Login;
  /** Returns a blank page in a new browser context. An uncaught error in it fails the test. */
  openPage: () => Promise<Page>;
  /** Opens a phone at Welcome. `a` is an iPhone with the sample library; others are empty Android phones. */
  openDevice: (name?: string, options?: DeviceOptions) => Promise<PreviewDevice>;
}

export const test = base.extend<Fixtures, { server: RealServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startRealServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  login: async ({ server }, provide) => {
    await resetServerClock(server.url);
    await provide({ ...DEMO_LOGIN, email: `maya.${randomUUID().slice(0, 6)}@example.com` });
  },

  openPage: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
      // A running Metro would otherwise reload the page whenever a file changes.
      await context.routeWebSocket(/\/(hot|message)/, () => undefined);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
    expect(errors, 'uncaught or reported errors in the page').toEqual([]);
  },

  openDevice: async ({ openPage, server, login }, provide) => {
    await provide(async (name = 'a', options = {}) => {
      const url = new URL(process.env.PREVIEW_URL ?? '');
      for (const [key, value] of Object.entries({ ...options, device: name, server: server.url })) {
        url.searchParams.set(key, String(value));
      }
      const device = new PreviewDevice(await openPage(), login);
      await device.page.goto(url.href);
      await device.control(({ app }) => app.launch());
      return device;
    });
  },
});

export { expect };
