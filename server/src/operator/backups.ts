import { exec } from 'node:child_process';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { DAY_MS, MINUTE_MS, addMs, later, type Instant } from '@fees/core/calendar';
import type { Job } from '../jobs/runner';
import type { Services } from '../services';
import { PRIVATE_FOLDER, backupFolder, sqliteFile } from './files';
import { snapshot } from './snapshot';

type Surroundings = Pick<Services, 'config' | 'clock' | 'log'>;
type Occasion = 'nightly' | 'manual' | 'before-upgrade' | 'before-restore';

const NAME = /^fees-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)-([a-z-]+\.sqlite.*)$/;
const COPY_TIME_LIMIT_MS = 30 * MINUTE_MS;
const RETRY_MS = 15 * MINUTE_MS;

/** A new backup's place. Its name holds its time, since copying a file changes the file's own. */
export async function newBackupFile(
  { config, clock }: Surroundings,
  occasion: Occasion,
): Promise<string> {
  await mkdir(backupFolder(config), PRIVATE_FOLDER);
  return join(backupFolder(config), `fees-${clock.now().replaceAll(':', '')}-${occasion}.sqlite`);
}

/** Oldest first, with what a crash left unfinished. Files that we did not name are not ours. */
async function listBackups(folder: string): Promise<{ file: string; at: Instant }[]> {
  const names = await readdir(folder).catch(() => []);
  return names
    .filter((name) => NAME.test(name))
    .sort()
    .map((name) => ({ file: join(folder, name), at: name.replace(NAME, '$1:$2:$3') }));
}

async function copyAway({ config, log }: Surroundings, file: string): Promise<boolean> {
  if (!config.BACKUP_COPY_COMMAND) return true;
  try {
    await promisify(exec)(config.BACKUP_COPY_COMMAND, {
      env: { ...process.env, BACKUP_FILE: file },
      timeout: COPY_TIME_LIMIT_MS,
    });
    return true;
  } catch (error) {
    // The error's own message quotes the command, which may hold a key.
    const { code, signal, stderr } = error as { code?: number; signal?: string; stderr?: string };
    const failure = { file, status: code ?? signal, output: stderr?.slice(-500) };
    log.error(failure, 'BACKUP_COPY_COMMAND failed, so this backup is on this machine only.');
    return false;
  }
}

/** Old backups are deleted only once a new one is safe. */
export async function backUp(
  surroundings: Surroundings,
  occasion: Occasion,
): Promise<{ file: string; copyFailed: boolean }> {
  const { config, clock, log } = surroundings;
  const file = await newBackupFile(surroundings, occasion);
  await snapshot(sqliteFile(config), file);
  log.info({ file }, 'Made a backup.');
  const oldestKept = addMs(clock.now(), -config.BACKUP_DAYS * DAY_MS);
  for (const backup of await listBackups(backupFolder(config))) {
    if (backup.at < oldestKept) await rm(backup.file, { force: true });
  }
  return { file, copyFailed: !(await copyAway(surroundings, file)) };
}

function nextHourAfter(at: Instant, hourUtc: number): Instant {
  const sameDay = new Date(new Date(at).setUTCHours(hourUtc, 0, 0, 0)).toISOString();
  return sameDay > at ? sameDay : addMs(sameDay, DAY_MS);
}

/** The folder is the schedule, so a night that the server slept through is made up at once. */
export function backupJob(): Job {
  let notBefore = '';
  return {
    name: 'backup',

    async nextAt({ config, clock }) {
      const now = clock.now();
      const backups = await listBackups(backupFolder(config));
      const last = backups.findLast(({ file, at }) => file.endsWith('nightly.sqlite') && at <= now);
      return later(last ? nextHourAfter(last.at, config.BACKUP_HOUR_UTC) : now, notBefore);
    },

    async run(services) {
      notBefore = addMs(services.clock.now(), RETRY_MS);
      await backUp(services, 'nightly');
      notBefore = '';
    },
  };
}
