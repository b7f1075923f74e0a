import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import { MIGRATIONS } from './migrations.ts';
import type { Database, Tables } from './tables.ts';

export type DatabaseLocation = 'memory' | { dataDir: string } | { databaseUrl: string };

export const SQLITE_FILE = 'server.sqlite';

function sqlite(path: string): Dialect {
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // An acknowledged change survives a power cut, and a deleted term is overwritten.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = FAST');
  return new SqliteDialect({ database });
}

function postgres(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // An unheard error event would end the process. The pool replaces the connection, and queries still reject.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

function dialectFor(location: DatabaseLocation): Dialect {
  if (location === 'memory') return sqlite(':memory:');
  if ('databaseUrl' in location) return postgres(location.databaseUrl);
  mkdirSync(location.dataDir, { recursive: true, mode: 0o700 });
  return sqlite(join(location.dataDir, SQLITE_FILE));
}

/** Opens the database and brings it up to date. One that a later release wrote is refused, untouched. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: dialectFor(location) });
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  const isNewer = error instanceof Error && /previously executed migration .* is missing/.test(error.message);
  throw isNewer ? new Error('It was written by a later release.') : error;
}
