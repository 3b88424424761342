import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import type { Owner } from '../../scripts/api-client';
import { type ServerProcess, startServer } from '../../scripts/server-process';
import { ROOT } from '../../scripts/shell.js';
import { Demo } from './demo';

export { expect };
export { checkScreen } from './screens';
export { signIn } from './sign-in';

interface Fixtures {
  /** Where the clock stands when the test begins: `test.use({ now: '2027-03-20 10:00' })`. */
  now: string;
  demo: Demo;
  /** A new owner with an empty institute, not yet signed in to the browser. */
  owner: Owner;
  /** A browser that shares no storage with `page`. */
  secondDevice: Page;
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({}, use) => {
      const server = await startServer('demo', { env: { WEB_DIR: join(ROOT, 'app/dist') } });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  now: ['2027-03-01 08:00', { option: true }],
  demo: [
    async ({ server, now }, use, testInfo) => {
      const demo = new Demo(server.url);
      await demo.reset(now);
      const printed = server.output().length;
      await use(demo);
      if (testInfo.status === testInfo.expectedStatus) return;
      const log = server.output().slice(printed).split('\n');
      const errors = log.filter((line) => line.includes('"err"'));
      if (errors.length > 0) await testInfo.attach('server errors', { body: errors.join('\n') });
    },
    { auto: true },
  ],
  owner: async ({ demo }, use) => use(await demo.createOwner()),
  page: ({ page }, use) => withoutPageErrors(page, use),
  secondDevice: async ({ browser }, use) => {
    const context = await browser.newContext();
    await withoutPageErrors(await context.newPage(), use);
    await context.close();
  },
});

async function withoutPageErrors(page: Page, use: (page: Page) => Promise<void>) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  await use(page);
  expect(errors, 'uncaught errors in the page').toEqual([]);
}
