import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '../../apps/server/src/db/open.ts';
import { test } from './fixtures.ts';

/** With notifications allowed, and `serverTerms()` to read what the server's database holds. */
export const watchingTest = test.extend({
  permissions: ['notifications'],
  database: async ({ browserName }, provide) => {
    const dataDir = mkdtempSync(join(tmpdir(), `parliament-${browserName}-`));
    await provide({ dataDir });
    rmSync(dataDir, { recursive: true, force: true });
  },
  siteOptions: ({ database }, provide) => provide({ database }),
  serverTerms: async ({ app: _started, database }, provide) => {
    const db = await openDatabase(database);
    const rows = () => db.selectFrom('follows').select('term').orderBy('term').execute();
    await provide(async () => (await rows()).map(({ term }) => term));
    await db.destroy();
  },
});

/** Fills, as the page runs, with the method and path of each call to the app's server. */
export function serverCalls(page) {
  const calls = [];
  page.on('request', (request) => {
    if (request.headers()['x-install-id'])
      calls.push(`${request.method()} ${new URL(request.url()).pathname}`);
  });
  return calls;
}

export const comeToForeground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
