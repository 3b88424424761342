import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

// VACUUM INTO reads one moment while others write, and leaves deleted rows' bytes behind. It
// blocks its thread, so it gets one of its own.
const COPY = `
  const { driver, source, target } = require('node:worker_threads').workerData;
  const Database = require(driver);
  try {
    new Database(source, { fileMustExist: true }).exec('pragma synchronous = full')
      .prepare('vacuum into ?').run(target);
    const verdict = new Database(target).pragma('quick_check', { simple: true });
    if (verdict !== 'ok') throw new Error('The copy is damaged: ' + verdict);
  } catch (error) {
    throw new Error(error.message);
  }`;

/** Copies a SQLite database, which may be in use. `file` appears whole and checked, or not at all. */
export async function snapshot(source: string, file: string): Promise<void> {
  const target = `${file}.partial`;
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  try {
    await writeFile(target, '', { mode: 0o600 });
    await once(new Worker(COPY, { eval: true, workerData: { driver, source, target } }), 'exit');
    await rename(target, file);
  } finally {
    await rm(target, { force: true });
  }
}
