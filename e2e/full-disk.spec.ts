import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createOwner } from '../scripts/api-client';
import { BUILT_CLI, startServer, withFileSizeLimit } from '../scripts/server-process';
import { ROOT } from '../scripts/shell.js';
import { expect, signIn, test as base } from './support';

/** A real server, which can be started again at the same address with or without room to write. */
const test = base.extend<{ real: { url: string; restart(full: boolean): Promise<void> } }>({
  real: async ({}, use) => {
    const env = {
      DATA_DIR: mkdtempSync(join(tmpdir(), 'fees-full-')),
      WEB_DIR: join(ROOT, 'app/dist'),
    };
    let server = await startServer('serve', { env });
    const PORT = new URL(server.url).port;
    await use({
      url: server.url,
      async restart(full) {
        await server.stop();
        const cli = full ? withFileSizeLimit(64) : BUILT_CLI;
        server = await startServer('serve', { env: { ...env, PORT }, cli });
      },
    });
    await server.stop();
    rmSync(env.DATA_DIR, { recursive: true });
  },
  baseURL: ({ real }, use) => use(real.url),
});

test("a payment waits on the phone while the server's disk is full", async ({ page, real }) => {
  const owner = await createOwner(real.url);
  const startDate = new Date().toISOString().slice(0, 10);
  const student = await owner.addStudent((await owner.addPlan()).id, { startDate });
  const payments = () => owner.list(`/students/${student.id}/payments`);
  await real.restart(true);

  await signIn(page, owner, `/pay/${student.id}`);
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');
  await page.getByRole('button', { name: /^Save payment of/ }).click();
  await expect(page.getByText('Saved on this device. Waiting to sync.')).toBeVisible();
  await page.goto('/not-synced');
  await expect(page.getByText('Payment from Asha Verma')).toBeVisible();
  await expect(page.getByText(/disk is full/)).toBeVisible();
  expect(await payments()).toEqual([]);

  await real.restart(false);
  await expect.poll(payments, { timeout: 90_000 }).toMatchObject([{ amount: 100_000 }]);
});
