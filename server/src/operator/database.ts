import { existsSync, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import Database from 'better-sqlite3';
import type { Logger } from 'pino';
import { systemClock } from '../clock';
import type { Config } from '../config';
import { openPostgres, openSqlite } from '../db/connect';
import { MIGRATIONS, migrate } from '../db/migrate';
import type { Db } from '../db/schema';
import { backUp } from './backups';
import { PRIVATE_FOLDER, sqliteFile } from './files';

/** For commands, where a wrong DATA_DIR must not pass for an empty database. */
export function requireSqliteFile(config: Config): string {
  const file = sqliteFile(config);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  return file;
}

/** Refuses while another process has the file open. Whether the file is sound is not checked. */
export function requireUnused(file: string): void {
  const database = new Database(file, { timeout: 0 });
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    if (error instanceof Database.SqliteError && error.code.startsWith('SQLITE_BUSY')) {
      throw new Error(`A server is using ${file}. Stop it first.`);
    }
  } finally {
    database.close();
  }
}

function connect(config: Config, log: Logger): Db {
  if (config.DATABASE_URL) {
    return openPostgres(config.DATABASE_URL, (error) =>
      log.error({ err: error }, 'A database connection was lost.'),
    );
  }
  mkdirSync(config.DATA_DIR, PRIVATE_FOLDER);
  return openSqlite(sqliteFile(config));
}

/** The real database, created or upgraded as needed. SQLite is backed up before an upgrade. */
export async function openDatabase(
  config: Config,
  log: Logger,
  migrations = MIGRATIONS,
): Promise<Db> {
  let db: Db | undefined;
  try {
    db = connect(config, log);
    const safeguard = (): Promise<unknown> =>
      backUp({ config, log, clock: systemClock }, 'before-upgrade');
    await migrate(db, config.DATABASE_URL ? undefined : safeguard, migrations);
    return db;
  } catch (error) {
    await db?.destroy();
    const setting = config.DATABASE_URL ? 'DATABASE_URL' : `DATA_DIR (${resolve(config.DATA_DIR)})`;
    throw new Error(`The database in ${setting} cannot be used.`, { cause: error });
  }
}
