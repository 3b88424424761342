import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { TestClock, advanceClock } from '../demo/clock';
import { readConfig } from '../config';
import { MIGRATIONS } from '../db/migrate';
import { createLog } from '../log';
import { backUp, backupJob } from './backups';
import { openDatabase } from './database';
import { backupFolder, sqliteFile } from './files';

async function installation(env = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'fees-backups-'));
  const config = readConfig({ DATA_DIR, ...env });
  const logged = [];
  const log = createLog('error', { write: (line) => logged.push(JSON.parse(line)) });
  const db = await openDatabase(config, log);
  onTestFinished(async () => {
    await db.destroy();
    rmSync(DATA_DIR, { recursive: true });
  });
  const clock = new TestClock();
  clock.hold('2027-03-01T06:00:00.000Z');
  const folder = backupFolder(config);
  return { db, config, log, clock, logged, folder, backups: () => readdirSync(folder).sort() };
}

function tablesIn(file) {
  const database = new Database(file);
  const names = database.prepare('select name from sqlite_master').pluck().all();
  database.close();
  return names;
}

test('a backup is made each night and kept 14 days, and other files are left alone', async () => {
  const site = await installation();
  const jobs = [backupJob()];
  await advanceClock(site, site.clock, jobs, '2027-03-01T20:59:00.000Z');
  expect(site.backups()).toEqual(['fees-2027-03-01T060000.000Z-nightly.sqlite']);

  writeFileSync(join(site.folder, 'notes.sqlite'), '');
  await advanceClock(site, site.clock, jobs, '2027-03-20T22:00:00.000Z');
  expect(site.backups()).toHaveLength(16);
  expect(site.backups().at(0)).toBe('fees-2027-03-06T210000.000Z-nightly.sqlite');
  expect(site.backups().slice(-2)).toEqual([
    'fees-2027-03-20T210000.000Z-nightly.sqlite',
    'notes.sqlite',
  ]);
});

test('a backup is private, and holds neither deleted rows nor an unfinished change', async () => {
  const site = await installation();
  const user = (id) => ({ id, name: `${id} person`, createdAt: '' });
  await site.db
    .insertInto('users')
    .values([user('kept'), user('deleted')])
    .execute();
  await site.db.deleteFrom('users').where('id', '=', 'deleted').execute();
  const { file } = await site.db.transaction().execute(async (db) => {
    await db.insertInto('users').values(user('unfinished')).execute();
    return backUp(site, 'manual');
  });
  expect(readFileSync(file, 'latin1').match(/(kept|deleted|unfinished) person/g)).toEqual([
    'kept person',
  ]);
  expect(statSync(file).mode & 0o777).toBe(0o600);
});

test('a backup that fails deletes no older one, and waits before the next try', async () => {
  const site = await installation();
  const job = backupJob();
  await job.run(site);
  const before = site.backups();
  site.clock.hold('2027-04-01T06:00:00.000Z');
  const broken = {
    ...site,
    config: { ...site.config, DATA_DIR: '/missing', BACKUP_DIR: site.folder },
  };
  await expect(job.run(broken)).rejects.toThrow('directory does not exist');
  expect(site.backups()).toEqual(before);
  expect(await job.nextAt(site)).toBe('2027-04-01T06:15:00.000Z');
});

test('the copy command gets the file', async () => {
  const site = await installation({ BACKUP_COPY_COMMAND: 'cp "$BACKUP_FILE" "$BACKUP_FILE-away"' });
  const { file, copyFailed } = await backUp(site, 'manual');
  expect([copyFailed, existsSync(`${file}-away`)]).toEqual([false, true]);
});

test("the copy command's failure is logged without the command", async () => {
  const site = await installation({
    BACKUP_COPY_COMMAND: 'KEY=hunter2; echo no route >&2; exit 3',
  });
  const { file, copyFailed } = await backUp(site, 'manual');
  expect([copyFailed, site.backups()]).toEqual([true, [basename(file)]]);
  expect(site.logged).toMatchObject([{ level: 'error', status: 3, output: 'no route\n' }]);
  expect(JSON.stringify(site.logged)).not.toContain('hunter2');
});

const addTable = (db) => sql`create table later (id text)`.execute(db);

test('an upgrade is backed up first, and the older program then refuses the database', async () => {
  const { config, log, folder, backups } = await installation();
  const newer = { ...MIGRATIONS, '999-later': { up: addTable } };
  await (await openDatabase(config, log, newer)).destroy();
  await (await openDatabase(config, log, newer)).destroy();

  expect(backups()).toEqual([expect.stringMatching(/before-upgrade\.sqlite$/)]);
  expect(tablesIn(join(folder, backups()[0]))).not.toContain('later');
  expect(tablesIn(sqliteFile(config))).toContain('later');
  await expect(openDatabase(config, log)).rejects.toHaveProperty(
    'cause.message',
    expect.stringContaining('written by a newer release'),
  );
});

test('an upgrade that fails halfway leaves the database as it was', async () => {
  const { config, log } = await installation();
  const up = (db) => addTable(db).then(() => Promise.reject(new Error('halfway')));
  await expect(openDatabase(config, log, { ...MIGRATIONS, '999-later': { up } })).rejects.toThrow();
  expect(tablesIn(sqliteFile(config))).not.toContain('later');
});
