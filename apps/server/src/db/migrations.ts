import { sql, type Migration } from 'kysely';

// SQLite's migrations run outside a transaction, so each statement must be safe to repeat after a crash.
function statements(...texts: string[]): Migration {
  return {
    async up(db) {
      for (const text of texts) await sql.raw(text).execute(db);
    },
  };
}

/** SQL that both SQLite and PostgreSQL accept. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-first-release': statements(
    `create table if not exists installs (
      id text primary key,
      permission text not null,
      platform text not null,
      language text not null,
      revision bigint not null default 0,
      seen_day text not null,
      last_alert_id bigint not null default 0,
      claimed_day text not null default '',
      claimed_follows text not null default '[]'
    )`,
    `create table if not exists push_tokens (
      digest text primary key,
      token text not null,
      install_id text not null unique references installs (id) on delete cascade
    )`,
    `create table if not exists follows (
      install_id text not null references installs (id) on delete cascade,
      id text not null,
      kind text not null,
      term text not null,
      wordings text not null,
      watch_id text not null,
      told_edition integer not null,
      primary key (install_id, id)
    )`,
    `create table if not exists watches (
      id text primary key,
      edition integer not null,
      last_speech_date text,
      last_speech_id text
    )`,
    `create table if not exists tallies (
      watch_id text not null references watches (id) on delete cascade,
      edition integer not null,
      hits integer not null,
      primary key (watch_id, edition)
    )`,
    `create table if not exists outbox (
      install_id text not null references installs (id) on delete cascade,
      id bigint not null,
      follow_id text,
      day text not null,
      title text not null,
      body text not null,
      primary key (install_id, id)
    )`,
    `create table if not exists checker (
      only_row integer primary key,
      census text,
      edition integer not null default 0,
      checked_at bigint,
      next_check_at bigint not null default 0,
      watches_behind integer not null default 0,
      push_paused_until bigint,
      lease_holder text,
      lease_until bigint not null default 0
    )`,
    'insert into checker (only_row) values (1) on conflict do nothing',
  ),
};
