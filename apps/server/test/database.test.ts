import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildArchive } from '@parliament/minutes/testing';
import Sqlite from 'better-sqlite3';
import { describe, expect, test, vi } from 'vitest';
import { SQLITE_FILE } from '../src/db/open.ts';
import {
  DATABASES,
  DAY,
  emptyDatabase,
  installAt,
  keyword,
  onPostgres,
  sitting,
  testServer,
} from './support/server.ts';

const FIRST_RELEASE = readFileSync(join(import.meta.dirname, 'fixtures/release-0.1.0.sql'), 'utf8');

async function execute({ dataDir, databaseUrl }, text) {
  if (databaseUrl) await onPostgres(text, databaseUrl);
  else new Sqlite(join(dataDir, SQLITE_FILE)).exec(text).close();
}

describe.each(DATABASES)('on %s', (kind) => {
  test("the first release's database opens whole", async () => {
    const database = await emptyDatabase(kind);
    await execute(database, FIRST_RELEASE);
    const seen = [
      sitting('2025-04-01', ['消費税']),
      sitting('2025-04-05', ['消費税', '消費税']),
      sitting('2025-04-10', ['消費税']),
    ];
    const pushes = [];
    const pushSender = { send: async (push) => (pushes.push([push.token, push.body]), { outcome: 'sent' }) };
    const server = await testServer(kind, { database, source: buildArchive(seen.flat()), pushSender });
    const reader = installAt(() => server.url, '11111111-1111-4111-8111-111111111111');

    expect((await reader.follow()).body).toEqual({ revision: 2 });
    expect(await reader.collect()).toEqual(['キーワード「消費税」を含む新しい発言が1件あります']);
    server.clock.time += DAY;
    await server.publishAndCheck(sitting('2025-04-07', ['夫婦別氏']));
    expect(await reader.collect()).toEqual([
      'キーワード「消費税」を含む新しい発言が2件あります',
      'キーワード「夫婦別姓」を含む新しい発言が1件あります',
    ]);
    expect(pushes).toEqual([['fixture-token', '4 new remarks by 山田太郎']]);
  });

  test("a later release's database is refused", async () => {
    const database = await emptyDatabase(kind);
    await execute(
      database,
      `${FIRST_RELEASE} insert into kysely_migration values ('999-later', '2099-01-01');`,
    );
    await expect(testServer(kind, { database })).rejects.toThrow('written by a later release');
  });

  test('a database that fails gives 503, keeps the old list and logs no term', async () => {
    const server = await testServer(kind);
    const reader = await server.reader([keyword('年金')]);
    await execute(server.database, 'create unique index one_each on follows (term)');
    expect(await reader.follow(keyword('消費税', 'a'), keyword('消費税', 'b'))).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
    expect(await server.rows('follows')).toMatchObject([{ term: '年金' }]);
    expect(server.logs).toEqual([expect.stringMatching(/^\/follows failed: [\w ]+$/)]);
  });
});

describe.runIf(DATABASES.includes('PostgreSQL'))('on PostgreSQL', () => {
  test('several instances can start on an empty database at once', async () => {
    const database = await emptyDatabase('PostgreSQL');
    const servers = await Promise.all([1, 2, 3].map(() => testServer('PostgreSQL', { database })));
    const { id } = await servers[0].reader([keyword('消費税')]);
    expect((await installAt(() => servers[2].url, id).register()).body).toEqual({ revision: 1 });
  });

  test('the server outlives the loss of its connections', async () => {
    const server = await testServer('PostgreSQL');
    const reader = await server.reader();
    await execute(
      server.database,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
    await vi.waitFor(async () => expect((await reader.follow(keyword('消費税'))).status).toBe(200), 20_000);
  });
});
