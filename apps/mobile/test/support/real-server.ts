import Database from 'better-sqlite3';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The real server, in a process of its own because Jest runs as a phone. */
export async function startRealServer() {
  const folder = mkdtempSync(join(tmpdir(), 'parliament-test-'));
  const child = fork(join(__dirname, 'serve.mjs'), [folder], { execArgv: ['--import', 'tsx'] });
  const [url] = await once(child, 'message');
  const db = new Database(join(folder, 'server.sqlite'));
  return {
    url,
    db,
    terms: () => db.prepare('select term from follows order by term').pluck().all(),
    tokens: () => db.prepare('select token from push_tokens').pluck().all(),
    wipe: () => db.exec('delete from installs'),
    addAlert: (id, followId) =>
      db
        .prepare("insert into outbox select id, ?, ?, '2025-05-01', 'New', ? from installs")
        .run(id, followId, `Alert ${id}`),
    async fetch(address, { method, headers, body }) {
      const [response] = await once(request(address, { method, headers }).end(body), 'response');
      const text = Buffer.concat(await response.toArray()).toString();
      return { ok: response.statusCode < 400, json: async () => JSON.parse(text) };
    },
    async close() {
      db.close();
      child.disconnect();
      await once(child, 'exit');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
