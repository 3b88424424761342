import { CompiledQuery } from 'kysely';
import { chunk, memoize, partition, zipObject } from 'lodash-es';
import { isAmong, parametersOf, placeholders } from './dialect';
import { prepared, type Slot } from './prepared';
import type { Db, RecordTable, Tables } from './schema';

const ROWS_PER_INSERT = 100;

// Kysely cannot type a query whose table is a type parameter, so these work on an untyped view.
type AnyRow = Record<string, unknown>;
const untyped = (db: Db): ReturnType<typeof db.withTables<{ table: AnyRow }>> => db.withTables();

const lookup = memoize(
  (table: string, column: string) =>
    prepared((db, values: Slot<readonly string[]>) =>
      untyped(db)
        .selectFrom(table as 'table')
        .selectAll()
        .where(isAmong(db, column, values)),
    ),
  (table, column) => `${table}.${column}`,
);

/** The whole rows that hold one of `values` in a column, whichever institute's they are. */
export function rowsWith<Name extends keyof Tables>(
  db: Db,
  table: Name,
  column: keyof Tables[Name] & string,
  values: readonly string[],
): Promise<Tables[Name][]> {
  return lookup(table, column)(db, values) as never;
}

/** Written as text, since Kysely takes longer to build a many-row insert than a database to run it. */
export async function insertRows<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Tables[Name][],
): Promise<void> {
  const all = rows as unknown as AnyRow[];
  const [first] = all;
  if (!first) return;
  // In a long insert most columns hold one value, and binding is a third of the work.
  const [shared, own] = partition(
    Object.keys(first),
    (column) => all.length >= ROWS_PER_INSERT && all.every((row) => row[column] === first[column]),
  );
  const head = `insert into "${table}" ("${[...shared, ...own].join('", "')}") values `;
  const statement = memoize(
    (count: number) => head + placeholders(db, count, shared.length, own.length),
  );
  const sharedValues = shared.map((column) => first[column]);
  for (const some of chunk(all, ROWS_PER_INSERT)) {
    const ownValues: unknown[] = [];
    for (const row of some) for (const column of own) ownValues.push(row[column]);
    const parameters = parametersOf(db, sharedValues, ownValues);
    await db.executeQuery(CompiledQuery.raw(statement(some.length), parameters));
  }
}

const updateOf = memoize(
  (table: string, columns: string[]) =>
    prepared(
      (db, ids: Slot<string[]>, ...values: Slot<unknown>[]) =>
        untyped(db)
          .updateTable(table as 'table')
          .set(zipObject(columns, values))
          .where(isAmong(db, 'id', ids)),
      1 + columns.length,
    ),
  (table, columns) => `${table}.${columns.join()}`,
);

export async function updateRows<Name extends RecordTable | 'institutes'>(
  db: Db,
  table: Name,
  ids: string[],
  changes: Partial<Tables[Name]>,
): Promise<void> {
  await updateOf(table, Object.keys(changes))(db, ids, ...Object.values(changes));
}

function changedColumns(before: AnyRow, after: AnyRow): AnyRow | undefined {
  let changes: AnyRow | undefined;
  for (const column in after) {
    if (after[column] !== before[column]) (changes ??= {})[column] = after[column];
  }
  return changes;
}

/** Writes the difference between two sets of rows. Rows that change alike share one statement. */
export async function saveRows<Name extends RecordTable>(
  db: Db,
  table: Name,
  before: readonly Tables[Name][],
  after: readonly Tables[Name][],
): Promise<void> {
  if (before.length === 0) return insertRows(db, table, after);
  const unmatched = new Map(before.map((row) => [row.id, row]));
  const added: Tables[Name][] = [];
  const updates = new Map<string, { changes: AnyRow; ids: string[] }>();
  for (const row of after) {
    const old = unmatched.get(row.id);
    unmatched.delete(row.id);
    if (!old) added.push(row);
    const changes = old && changedColumns(old as unknown as AnyRow, row as unknown as AnyRow);
    if (!changes) continue;
    const key = JSON.stringify(changes);
    const update = updates.get(key) ?? { changes, ids: [] };
    update.ids.push(row.id);
    updates.set(key, update);
  }
  if (unmatched.size > 0) {
    await untyped(db)
      .deleteFrom(table as 'table')
      .where(isAmong(db, 'id', [...unmatched.keys()]))
      .execute();
  }
  for (const { changes, ids } of updates.values())
    await updateRows(db, table, ids, changes as never);
  await insertRows(db, table, added);
}
