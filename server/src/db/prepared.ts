import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely';
import { times } from 'lodash-es';
import { isSqlite } from './dialect';
import type { Db } from './schema';

/** Stands for a value that is given each time the query runs. */
export type Slot<Value = string> = Expression<Value>;

class Position {
  constructor(readonly index: number) {}
}

/**
 * A query that is built once, for the paths that every request or payment takes: Kysely needs
 * longer to build a query than SQLite needs to run it.
 */
export function prepared<Values extends unknown[], Row>(
  build: (db: Db, ...slots: { [At in keyof Values]: Slot<Values[At]> }) => Compilable<Row>,
  slotCount = build.length - 1,
): (db: Db, ...values: Values) => Promise<Row[]> {
  const slots = times(slotCount, (index) => sql.val(new Position(index)));
  const built: Partial<Record<'sqlite' | 'postgres', CompiledQuery<Row>>> = {};
  return async (db, ...values) => {
    const query = (built[isSqlite(db) ? 'sqlite' : 'postgres'] ??= build(
      db,
      ...(slots as never),
    ).compile());
    const parameters = query.parameters.map((value) =>
      value instanceof Position ? values[value.index] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
