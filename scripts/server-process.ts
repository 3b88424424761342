import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './free-port';
import { ROOT } from './shell.js';

/** The built product, which `npm start` and the test commands keep up to date. */
export const BUILT_CLI = [process.execPath, join(ROOT, 'dist/cli.js')];
const BUILT_DEMO = [process.execPath, join(ROOT, 'dist/demo.js')];

/** The product, unable to grow a file past so many 512-byte blocks: a full disk without a mount. */
export function withFileSizeLimit(blocks: number): string[] {
  return ['sh', '-c', `ulimit -f ${blocks}; exec "$@"`, 'sh', ...BUILT_CLI];
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** All that it has printed so far. */
  output(): string;
  /** Resolves with the exit status, which is null when the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ServerOptions {
  /** The server's whole environment but PATH, so that no real database or gateway is inherited. */
  env?: Record<string, string>;
  cli?: string[];
  cwd?: string;
}

/** Starts the product on a free port of this machine, and waits until it answers. */
export async function startServer(
  command: 'serve' | 'demo',
  { env = {}, cli = BUILT_CLI, cwd }: ServerOptions = {},
): Promise<ServerProcess> {
  const port = env.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const [program = '', ...args] = command === 'demo' ? BUILT_DEMO : [...cli, command];
  const child = spawn(program, args, { cwd, env: { PATH: process.env.PATH, PORT: port, ...env } });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  while (!(await fetch(`${url}/api/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null || child.signalCode !== null) {
      await closed;
      throw new Error(`The server ended before it answered:\n${output}`);
    }
    await sleep(50);
  }
  return {
    url,
    child,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
