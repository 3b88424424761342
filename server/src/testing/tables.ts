import { currentSchema } from '../db/dialect';

/** Every row of every table that the database really has, by table, each as JSON. */
export async function dumpTables(db) {
  const schema = await currentSchema(db);
  const tables = (await db.introspection.getTables()).filter((table) => table.schema === schema);
  const dump = {};
  for (const { name } of tables) {
    const rows = await db.selectFrom(name).selectAll().execute();
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}

/** The part of a dump that mentions any of these texts. Tables with no such row are left out. */
export function rowsMentioning(dump, ...texts) {
  const found = Object.entries(dump).map(([table, rows]) => [
    table,
    rows.filter((row) => texts.some((text) => row.includes(text))),
  ]);
  return Object.fromEntries(found.filter(([, rows]) => rows.length > 0));
}
