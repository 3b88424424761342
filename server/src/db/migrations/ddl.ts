import { sql, type Kysely } from 'kysely';
import { textType } from '../dialect';

/**
 * Runs `create` statements written once for both databases. Names in camelCase are quoted for
 * PostgreSQL, and `text` sorts by bytes in both.
 */
export async function runDdl(db: Kysely<unknown>, script: string): Promise<void> {
  const portable = script
    .replace(/--.*/g, '')
    .replace(/\b[a-z]+[A-Z]\w*\b/g, '"$&"')
    .replace(/\btext\b(?!")/g, textType(db));
  for (const statement of portable.split(';').filter((part) => part.trim() !== '')) {
    await sql.raw(statement).execute(db);
  }
}
