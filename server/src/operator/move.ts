import type { Logger } from 'pino';
import type { Config } from '../config';
import { insertRows } from '../db/rows';
import { TABLE_ORDER, type Db, type Tables } from '../db/schema';
import { openDatabase, requireSqliteFile, requireUnused } from './database';

const ROWS_AT_ONCE = 1000;

async function copyTable(source: Db, target: Db, table: keyof Tables): Promise<number> {
  let copied = 0;
  const rows: Tables[keyof Tables][] = [];
  for await (const row of source
    .selectFrom(table as 'users')
    .selectAll()
    .stream()) {
    copied++;
    if (rows.push(row) === ROWS_AT_ONCE) await insertRows(target, table, rows.splice(0));
  }
  await insertRows(target, table, rows);
  return copied;
}

/** All or nothing, and the SQLite file stays as it was. Returns the number of rows. */
export async function moveToPostgres(config: Config, log: Logger): Promise<number> {
  if (!config.DATABASE_URL) throw new Error('Set DATABASE_URL to the PostgreSQL database to fill.');
  requireUnused(requireSqliteFile(config));
  const source = await openDatabase({ ...config, DATABASE_URL: undefined }, log);
  const postgres = await openDatabase(config, log);
  try {
    return await postgres.transaction().execute(async (target) => {
      if (await target.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
        throw new Error('The database at DATABASE_URL already holds accounts. Use an empty one.');
      }
      let rows = 0;
      for (const table of TABLE_ORDER) rows += await copyTable(source, target, table);
      return rows;
    });
  } finally {
    await Promise.all([source.destroy(), postgres.destroy()]);
  }
}
