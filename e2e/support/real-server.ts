import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BUILT_CLI, startServer, withFileSizeLimit } from '../../scripts/server-process';
import { ROOT } from '../../scripts/shell.js';
import { test as base } from '.';

/** A real server, which can be started again at the same address with or without room to write. */
export const test = base.extend<{ real: { url: string; restart(full: boolean): Promise<void> } }>({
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
