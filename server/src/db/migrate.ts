import { Migrator, type Migration } from 'kysely';
import { currentSchema } from './dialect';
import * as firstRelease from './migrations/001-first-release';
import type { Db } from './schema';

export const MIGRATIONS: Record<string, Migration> = { '001-first-release': firstRelease };

/** `beforeUpgrade` runs first if the database is an older release's, and can stop the upgrade. */
export async function migrate(
  db: Db,
  beforeUpgrade?: () => Promise<unknown>,
  migrations = MIGRATIONS,
): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
    migrationTableSchema: await currentSchema(db),
  });
  const known = await migrator.getMigrations();
  const done = known.filter(({ executedAt }) => executedAt !== undefined);
  if (done.length > 0 && done.length < known.length) await beforeUpgrade?.();
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error(
      'This database was written by a newer release. Install that release, or restore a backup from before the upgrade.',
    );
  }
  if (error) throw error;
}
