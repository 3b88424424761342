import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';
import { findPostgres } from './programs';

export interface Cluster {
  url: string;
  /** `immediate` is a crash: no checkpoint, and recovery at the next start. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  start(): Promise<void>;
  restart(mode?: 'fast' | 'immediate'): Promise<void>;
  /** Stops the cluster and deletes its files. */
  destroy(): Promise<void>;
}

const NOBODY = 65534;
// PostgreSQL refuses to run as root.
const account = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;

async function run(program: string, args: string[]): Promise<void> {
  const path = findPostgres(program);
  if (!path) throw new Error('PostgreSQL is missing. Install it: sudo apt install postgresql');
  await promisify(execFile)(path, args, { ...account, cwd: tmpdir() });
}

/** Starts a throw-away PostgreSQL on a free port. Only a `durable` one waits for the disk. */
export async function startCluster({ durable = false } = {}): Promise<Cluster> {
  const folder = await mkdtemp(join(tmpdir(), 'fees-postgres-'));
  if (account) await chown(folder, account.uid, account.gid);
  const port = await freePort();
  const settings = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=200',
    ...(durable ? [] : ['fsync=off', 'synchronous_commit=off', 'full_page_writes=off']),
  ];
  const options = settings.map((setting) => `-c ${setting}`).join(' ');
  const control = ['-D', folder, '--wait', '--timeout=120'];
  let running = false;

  async function start(): Promise<void> {
    await run('pg_ctl', ['start', ...control, '-l', join(folder, 'server.log'), '-o', options]);
    running = true;
  }

  async function stop(mode = 'fast'): Promise<void> {
    await run('pg_ctl', ['stop', ...control, '-m', mode]);
    running = false;
  }

  await run('initdb', [folder, '-U', 'fees', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N']);
  await start();
  return {
    url: `postgres://fees@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async restart(mode) {
      await stop(mode);
      await start();
    },
    async destroy() {
      if (running) await stop('immediate');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
