import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { newWindow, withoutWebGl } from './browser';
import { startMailbox, type Mailbox } from '../../apps/server/test/mailbox';
import { startServer, type RunningServer } from './server';
import { createWorld, type Team, type World } from './world';

export { expect };
export { expectAccessible } from './accessibility';
export { DESK, PHONE, WITH_MAPS } from './browser';
export { newEmail, type Person, type Team } from './world';

interface WindowOptions extends BrowserContextOptions {
  /** Runs before the app loads: for init scripts, routes and the clock. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Drawing a map with no graphics card costs more than the rest of a test. Without, the app lists its markers. */
  drawsMaps?: boolean;
}

/** Opens a path of the app, such as `/inbox/incoming`, in a window of its own. A null person is a visitor, and a null path a blank page. */
export type Open = (
  who: { token: string } | null,
  path?: string | null,
  options?: WindowOptions,
) => Promise<Page>;

interface TestFixtures {
  team: Team;
  open: Open;
  /** Starts a server with other settings, for this test alone. */
  ownServer: (settings: Record<string, string>) => Promise<RunningServer>;
}

interface WorkerFixtures {
  mailbox: Mailbox;
  server: RunningServer;
  world: World;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  mailbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const mailbox = await startMailbox();
      await use(mailbox);
      await mailbox.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ mailbox }, use) => {
      const server = await startServer('serve', {
        SMTP_URL: mailbox.url,
        RATE_LIMIT: '0',
        WEBHOOK_ALLOW_HOSTS: '127.0.0.1',
      });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  world: [({ server, mailbox }, use) => use(createWorld({ url: server.url, mailbox })), { scope: 'worker' }],

  team: async ({ world }, use) => use(await world.team()),

  ownServer: async ({ mailbox }, use) => {
    let server: RunningServer | undefined;
    await use(
      async (settings) => (server = await startServer('serve', { SMTP_URL: mailbox.url, ...settings })),
    );
    await server?.stop();
  },

  open: async ({ browser, server }, use) => {
    const windows: BrowserContext[] = [];
    const faults: string[] = [];

    await use(async (who, path = '/', { prepare, drawsMaps, ...options } = {}) => {
      // What is still fading in or gliding cannot be clicked or have its contrast measured reliably.
      const window = await newWindow(browser, options.baseURL ?? server.url, who?.token, {
        reducedMotion: 'reduce',
        ...options,
      });
      windows.push(window);
      if (!drawsMaps) await withoutWebGl(window);
      const page = await window.newPage();
      page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      await prepare?.(page);
      if (path !== null) await page.goto(`/app${path}`);
      return page;
    });

    await Promise.all(windows.map((window) => window.close()));
    expect(faults, 'uncaught errors and breaches of the content security policy').toEqual([]);
  },
});
