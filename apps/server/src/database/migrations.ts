import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import type { Sql } from './tables.ts';

const statements = (...texts: string[]): Migration => ({
  async up(db) {
    for (const text of texts) await sql.raw(text).execute(db);
  },
});

/** They run in the order of their names. Add new ones, and never edit one that has been released. */
const migrations: Record<string, Migration> = {
  '001-first-release': statements(
    `create table library (
      id uuid primary key,
      secret_hash text not null unique,
      last_arrival bigint not null default 0
    )`,
    `create table authorization_code (
      hash text primary key,
      library_id uuid not null references library on delete cascade,
      expires_at timestamptz not null,
      redirect_uri text not null,
      code_challenge text not null,
      sealed_secret text not null
    )`,
    `create table token (
      hash text primary key,
      kind text not null,
      library_id uuid not null references library on delete cascade,
      expires_at timestamptz not null
    )`,
    `create index token_expiry on token (expires_at)`,
    `create table record (
      library_id uuid not null references library on delete cascade,
      key text not null,
      arrival bigint not null,
      device text not null,
      item text not null,
      primary key (library_id, key)
    )`,
    `create unique index record_arrival on record (library_id, arrival)`,
    `create table drive_file (
      id uuid primary key,
      library_id uuid not null references library on delete cascade,
      name text not null,
      size bigint not null,
      sha256 text not null,
      uploaded_at timestamptz not null
    )`,
    `create index drive_file_library on drive_file (library_id)`,
    `create table rate_limit (key varchar(255) primary key, points integer not null default 0, expire bigint)`,
  ),
  '002-restore-detection': statements(
    `alter table library add column told_to_all bigint not null default 0`,
    `update library set told_to_all = last_arrival`,
    `create table device (
      library_id uuid not null references library on delete cascade,
      id text not null,
      told bigint not null,
      primary key (library_id, id)
    )`,
  ),
};

/** The migrator takes a lock, so instances may start together. */
export async function migrate(db: Sql): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
}
