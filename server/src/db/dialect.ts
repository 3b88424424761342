// Where SQLite and PostgreSQL differ. No other file asks which one it is talking to.
import {
  CompiledQuery,
  SqliteAdapter,
  sql,
  type Expression,
  type Kysely,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { constant, times } from 'lodash-es';
import type { Db } from './schema';

export function isSqlite<Schema>(db: Kysely<Schema>): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

export const textType = (db: Kysely<unknown>): string =>
  isSqlite(db) ? 'text' : 'text collate "C"';

export async function currentSchema(db: Db): Promise<string | undefined> {
  if (isSqlite(db)) return undefined;
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  return rows[0]?.name;
}

/** Holds the selected rows until the transaction ends. SQLite has one writer anyway. */
export function locking<Schema, Table extends keyof Schema, Row>(
  db: Db,
  query: SelectQueryBuilder<Schema, Table, Row>,
): SelectQueryBuilder<Schema, Table, Row> {
  return isSqlite(db) ? query : query.forNoKeyUpdate();
}

const BEGIN_READING = CompiledQuery.raw('begin deferred');
const END_READING = CompiledQuery.raw('rollback');

/** Several reads that see one moment, so that a payment cannot fall between two of them. */
export function inSnapshot<Result>(db: Db, read: (db: Db) => Promise<Result>): Promise<Result> {
  if (isSqlite(db)) {
    // An operator's command shares the file, so holding the one connection is not enough.
    return db.connection().execute(async (connection) => {
      await connection.executeQuery(BEGIN_READING);
      try {
        return await read(connection);
      } finally {
        await connection.executeQuery(END_READING);
      }
    });
  }
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}

/**
 * For work that is done again if a power cut loses it. Its commits do not wait for the disk; the
 * next ordinary commit makes them last too, so nothing that came after them can outlive them.
 */
export function withoutWaitingForDisk<Result>(
  db: Db,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const [relax, restore] = isSqlite(db)
    ? ['pragma synchronous = normal', 'pragma synchronous = full']
    : ['set synchronous_commit = off', 'reset synchronous_commit'];
  return db.connection().execute(async (connection) => {
    await sql.raw(relax).execute(connection);
    try {
      return await work(connection);
    } finally {
      await sql.raw(restore).execute(connection);
    }
  });
}

/** `column in (values)` as one parameter, so that one statement serves a list of every length. */
export function isAmong(
  db: Db,
  column: string,
  values: readonly string[] | Expression<readonly string[]>,
): Expression<SqlBool> {
  return isSqlite(db)
    ? sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${values}))`
    : sql<SqlBool>`${sql.ref(column)} = any(${values})`;
}

/** The `values` of a many-row insert. Each row has the shared values, bound once, and then its own. */
export function placeholders(db: Db, rows: number, shared: number, own: number): string {
  const row = isSqlite(db)
    ? constant([...times(shared, (at) => `@${at}`), ...times(own, () => '?')].join())
    : (index: number) =>
        times(shared + own, (at) => `$${1 + at + (at < shared ? 0 : index * own)}`).join();
  return times(rows, (index) => `(${row(index)})`).join();
}

/** The parameters that go with `placeholders`. */
export const parametersOf = (db: Db, shared: unknown[], own: unknown[]): unknown[] =>
  isSqlite(db) ? [...own, { ...shared }] : [...shared, ...own];

/** A plain substring test: `%` and `_` in what the user typed are just characters. */
export function contains(db: Db, column: string, part: string): Expression<SqlBool> {
  return sql<SqlBool>`${sql.raw(isSqlite(db) ? 'instr' : 'strpos')}(${sql.ref(column)}, ${part}) > 0`;
}

/** How many institutes a job works on at once. */
export const jobConcurrency = (db: Db): number => (isSqlite(db) ? 1 : 4);
