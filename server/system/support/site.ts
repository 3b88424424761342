import { execFile } from 'node:child_process';
import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { startCluster } from '../../../scripts/postgres-cluster';
import { BUILT_CLI, startServer, type ServerProcess } from '../../../scripts/server-process';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'fees-system-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function durableCluster() {
  const cluster = await startCluster({ durable: true });
  onTestFinished(() => cluster.destroy());
  return cluster;
}

export const eventually = <Value>(read: () => Value) =>
  expect.poll(read, { timeout: 90_000, interval: 100 });

/** What `Site.run` gives for a command that fails with this text. */
export const refusal = (text: string) => ({ status: 1, output: expect.stringContaining(text) });

/** One installation of the real product, in a folder of its own, at 08:00 on 1 March 2027. */
export class Site {
  readonly folder = scratchFolder();
  readonly dataDir = join(this.folder, 'data');
  readonly env: Record<string, string>;

  constructor(
    env: Record<string, string> = {},
    private readonly cli = BUILT_CLI,
  ) {
    this.env = {
      NODE_OPTIONS: `--import=${new URL('shifted-clock.js', import.meta.url)}`,
      CLOCK_OFFSET_FILE: join(this.folder, 'clock'),
      ...env,
    };
    void this.setClock('2027-03-01 08:00');
  }

  /** From this time in India, every process's clock runs on at its usual pace. */
  async setClock(time: string) {
    const file = this.env.CLOCK_OFFSET_FILE;
    writeFileSync(
      `${file}.new`,
      String(Date.parse(`${time.replace(' ', 'T')}+05:30`) - Date.now()),
    );
    renameSync(`${file}.new`, file);
    await sleep(100);
  }

  async serve(env = {}, cli = this.cli): Promise<ServerProcess> {
    const options = { env: { ...this.env, ...env }, cli, cwd: this.folder };
    const server = await startServer('serve', options);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  }

  /** Runs an operator's command to its end. */
  run(args: string[], env = {}): Promise<{ status: number | null; output: string }> {
    const [program, ...first] = this.cli;
    const options = { cwd: this.folder, env: { PATH: process.env.PATH, ...this.env, ...env } };
    return new Promise((resolve) => {
      const child = execFile(program, [...first, ...args], options, (_error, out, err) =>
        resolve({ status: child.exitCode, output: (out + err).trim() }),
      );
    });
  }

  /** The command's output, which must be that of a success. */
  async command(...args: string[]) {
    const { status, output } = await this.run(args);
    expect(status, output).toBe(0);
    return output;
  }
}
