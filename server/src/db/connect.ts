import Database from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Db, Tables } from './schema';
import { adapted } from './sqliteStatement';

const PAUSE_MS = 1000;

/** Copies the log into the database once commits pause, so that no payment or night waits for that. */
function checkpointTimer(database: Database.Database): NodeJS.Timeout {
  return setTimeout(() => {
    try {
      database.pragma('wal_checkpoint(passive)');
    } catch {
      // A busy or full database keeps its log, which loses nothing.
    }
  }, PAUSE_MS).unref();
}

/** Kysely prepares a statement anew for each query, which costs more than most queries do. */
function reusingStatements(database: Database.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    maxSize: 500_000,
    sizeCalculation: (_statement, text) => text.length,
    // Taking the write lock at once makes a second process wait its turn instead of failing.
    memoMethod: (text) => adapted(database.prepare(text === 'begin' ? 'begin immediate' : text)),
  });
  const checkpoint = checkpointTimer(database);
  return {
    close: () => {
      clearTimeout(checkpoint);
      database.close();
    },
    prepare: (text) => {
      if (text === 'commit') checkpoint.refresh();
      // SQLite rolls back by itself on a full disk, and a second rollback would hide that error.
      const isMoot = text === 'rollback' && !database.inTransaction;
      return statements.memo(isMoot ? 'select 1' : text);
    },
  };
}

/** Kysely migrates SQLite outside a transaction, where a crash would leave half a schema. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** `file` may be `:memory:`. */
export function openSqlite(file: string): Db {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Otherwise each many-row insert writes its undo journal to a file.
  database.pragma('temp_store = MEMORY');
  database.pragma('cache_size = -32000');
  // For when commits never pause. It leaves room for a whole night of 5,000 students.
  database.pragma('wal_autocheckpoint = 8000');
  const dialect = new SqliteDialect({ database: reusingStatements(database) });
  dialect.createAdapter = () => new AtomicMigrations();
  return new Kysely<Tables>({ dialect });
}

// Amounts and their sums stay far below 2^53, so they are safe as numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(url: string, onError: (error: Error) => void): Db {
  const pool = new pg.Pool({ connectionString: url, max: 10, connectionTimeoutMillis: 10_000 });
  // Without listeners, a connection lost in a database restart would end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  const dialect = new PostgresDialect({
    pool,
    // A server that freezes or loses its network must not keep an institute's lock from the others.
    onCreateConnection: async (connection) => {
      await connection.executeQuery(
        CompiledQuery.raw("set idle_in_transaction_session_timeout = '60s'"),
      );
    },
  });
  return new Kysely<Tables>({ dialect });
}
