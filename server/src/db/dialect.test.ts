import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestServer } from '../testing/server';
import { isSqlite, withoutWaitingForDisk } from './dialect';

const server = useTestServer();

async function durability(db) {
  const query = isSqlite(db)
    ? sql`pragma synchronous`
    : sql`select setting, source from pg_settings where name = 'synchronous_commit'`;
  return (await query.execute(db)).rows;
}

test('commits wait for the disk again after work that did not, even if it failed', async () => {
  const usual = await durability(server.db);
  expect(await withoutWaitingForDisk(server.db, durability)).not.toEqual(usual);
  expect(await durability(server.db)).toEqual(usual);
  await expect(
    withoutWaitingForDisk(server.db, (db) =>
      db.transaction().execute((inside) => sql`select nothing`.execute(inside)),
    ),
  ).rejects.toThrow();
  expect(await durability(server.db)).toEqual(usual);
});
