import { Migrator, type Migration } from 'kysely';
import { currentSchema } from './dialect';
import * as firstRelease from './migrations/001-first-release';
import type { Db } from './schema';

export const MIGRATIONS: Record<string, Migration> = { '001-first-release': firstRelease };

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    migrationTableSchema: await currentSchema(db),
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
