import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import type { Logger } from 'pino';
import type { Instant } from '@fees/core/calendar';
import { WAITING_STATUSES } from '@fees/core/reminders/types';
import { systemClock } from '../clock';
import type { Config } from '../config';
import { changeInstitute } from '../institutes/change';
import { updateInstitute } from '../institutes/update';
import { runDueJobs } from '../jobs/runner';
import { nightlyJob } from '../ledger/nightly';
import { realServices } from '../serve';
import type { Services } from '../services';
import { newBackupFile } from './backups';
import { requireUnused } from './database';
import { PRIVATE_FOLDER, sqliteFile } from './files';
import { snapshot } from './snapshot';

/** Made of the time, as a counter would give the same series when one backup is restored twice. */
const receiptSeriesAt = (now: Instant): string =>
  `${Math.floor(Date.parse(now) / 1000)
    .toString(36)
    .toUpperCase()}-`;

/** A backup does not know which texts and receipt numbers went out after it was made. */
export async function afterRestore(services: Services): Promise<void> {
  // First, because catching up can queue more reminders whose time has passed.
  await runDueJobs(services, [nightlyJob]);
  for (const { id } of await services.db.selectFrom('institutes').select('id').execute()) {
    await changeInstitute(services, id, null, async (change) => {
      await change
        .update('reminders')
        .set({ status: 'cancelled', reason: 'restored' })
        .where('status', 'in', WAITING_STATUSES)
        .where('scheduledFor', '<=', change.now)
        .execute();
      await updateInstitute(change, { receiptSeries: receiptSeriesAt(change.now), lastReceipt: 0 });
      change.log({
        action: 'institute.restored',
        detail:
          'The operator restored the records from a backup. Payments and changes made after that backup must be entered again. Receipts start a new series.',
        need: 'owner',
      });
    });
  }
}

async function copyIfBackup(backup: string, file: string): Promise<void> {
  try {
    await snapshot(backup, file);
    // Without this, an empty or a stranger's file would be migrated into an empty database.
    const database = new Database(file);
    database.prepare('select receiptSeries from institutes');
    database.close();
  } catch (cause) {
    throw new Error(`${backup} is not a sound backup, so nothing was changed.`, { cause });
  }
}

/** Copied as plain files, since a damaged database is the usual reason to restore. */
async function setAside(config: Config, log: Logger): Promise<string> {
  const live = sqliteFile(config);
  requireUnused(live);
  const kept = await newBackupFile({ config, log, clock: systemClock }, 'before-restore');
  await copyFile(live, kept);
  if (existsSync(`${live}-wal`)) await copyFile(`${live}-wal`, `${kept}-wal`);
  return kept;
}

/** Prepares the backup beside the database, then swaps it in. Returns where the old one went. */
export async function restore(
  config: Config,
  log: Logger,
  backup: string,
  overwrite: boolean,
): Promise<string | undefined> {
  const live = sqliteFile(config);
  if (!existsSync(backup)) throw new Error(`There is no file ${backup}.`);
  if (existsSync(live) && !overwrite) {
    throw new Error(`${live} already exists. To replace it with the backup, add --overwrite.`);
  }
  await mkdir(config.DATA_DIR, PRIVATE_FOLDER);
  const DATA_DIR = await mkdtemp(join(config.DATA_DIR, 'restoring-'));
  const staged = { ...config, DATA_DIR, BACKUP_DIR: undefined, BACKUP_COPY_COMMAND: undefined };
  try {
    await copyIfBackup(backup, sqliteFile(staged));
    const services = await realServices(staged, log);
    await afterRestore(services).finally(() => services.db.destroy());
    const replaced = existsSync(live) ? await setAside(config, log) : undefined;
    // A log left by the old database would be replayed into the new one.
    for (const suffix of ['-wal', '-shm']) await rm(live + suffix, { force: true });
    await rename(sqliteFile(staged), live);
    return replaced;
  } finally {
    await rm(DATA_DIR, { recursive: true, force: true });
  }
}
