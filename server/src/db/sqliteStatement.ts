// How values go into a SQLite statement, and rows come out.
import { compileFunction } from 'node:vm';
import type Database from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { identity, once } from 'lodash-es';

type Values = readonly unknown[];

/** SQLite has no arrays, so a list is bound as JSON. */
const withListsAsJson = (values: Values): Values =>
  values.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));

/** Whole rows come as one JSON text, which is quicker than the driver handing over each value. */
function valueReader(statement: Database.Statement): (values: Values) => unknown[] {
  if (!statement.source.startsWith('select * from'))
    return (values) => statement.raw(true).all(values);
  const columns = statement.columns().map(({ name }) => `"${name}"`);
  const asJson = statement.database
    .prepare(`select json_group_array(json_array(${columns.join()})) from (${statement.source})`)
    .pluck();
  return (values) => JSON.parse(asJson.get(values) as string) as unknown[];
}

/** An object literal makes rows several times faster than the driver, which sets each field from C++. */
function rowReader(statement: Database.Statement): (values: Values) => object[] {
  const fields = statement.columns().map(({ name }, at) => `${JSON.stringify(name)}: row[${at}]`);
  const toRow = compileFunction(`return { ${fields.join()} };`, ['row']) as (
    row: unknown,
  ) => object;
  const read = valueReader(statement);
  return (values) => read(values).map(toRow);
}

export function adapted(statement: Database.Statement): SqliteStatement {
  const bindable: (values: Values) => Values = statement.source.includes('json_each')
    ? withListsAsJson
    : identity;
  const reader = once(() => rowReader(statement));
  return {
    reader: statement.reader,
    all: (parameters) => reader()(bindable(parameters)),
    iterate: (parameters) => statement.raw(false).iterate(bindable(parameters)),
    // The driver reads arguments faster than an array, which tells in a many-row insert.
    run: (parameters) => statement.run(...bindable(parameters)),
  };
}
