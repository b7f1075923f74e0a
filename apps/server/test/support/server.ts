import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { INSTALL_HEADER } from '@parliament/minutes/backend';
import { buildArchive, buildMeeting } from '@parliament/minutes/testing';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../../src/db/open.ts';
import { NO_RATE_LIMITS, startServer } from '../../src/start.ts';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const DATABASES = POSTGRES_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
/** 09:00 on 1 May 2025 in Japan. */
export const START = Date.parse('2025-05-01T00:00:00Z');

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'parliament-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function onPostgres(text, connectionString = POSTGRES_URL) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(text).finally(() => client.end());
}

/** An empty database that lasts until the test ends. */
export async function emptyDatabase(kind) {
  if (kind === 'SQLite') return { dataDir: tempFolder() };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  onTestFinished(() => onPostgres(`drop database ${name} with (force)`));
  return { databaseUrl: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href };
}

export async function rowsOf(database, table) {
  const db = await openDatabase(database);
  return db
    .selectFrom(table)
    .selectAll()
    .execute()
    .finally(() => db.destroy());
}

export const keyword = (term, id = 'k', otherWordings = []) => ({ id, kind: 'keyword', term, otherWordings });
export const speaker = (term, id = 's') => ({ id, kind: 'speaker', term });

/** A meeting in which one member says each of the texts. */
export const sitting = (date, texts, number = 0) =>
  buildMeeting(
    { date, number },
    texts.map((text) => ['山田太郎', text]),
  );

/** One install, speaking the protocol as the app does. */
export function installAt(urlOf, id = randomUUID()) {
  let revision = 0;
  let after = 0;
  async function send(method, path, body?) {
    const response = await fetch(urlOf() + path, {
      method,
      headers: { [INSTALL_HEADER]: id, 'content-type': 'application/json' },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }
  return {
    id,
    send,
    register: (fields?) =>
      send('PUT', '/device', {
        pushToken: null,
        permission: 'granted',
        platform: 'ios',
        language: 'en',
        ...fields,
      }),
    follow: (...follows) => send('PUT', '/follows', { revision: ++revision, follows }),
    unfollow: (followId) => send('DELETE', `/follows/${followId}?revision=${++revision}`),
    /** The texts of the alerts not yet collected. */
    async collect() {
      const { alerts } = (await send('POST', '/alerts/collect', { after })).body;
      after = alerts.at(-1)?.id ?? after;
      return alerts.map((alert) => alert.body);
    },
  };
}

/** A server with a clock, an archive and a log that the test holds. */
export async function testServer(kind, { limits, ...options } = {} as any) {
  const database = options.database ?? (await emptyDatabase(kind));
  const archive = options.source ?? buildArchive(sitting('2025-04-01', ['消費税の古い話']));
  const clock = options.clock ?? { time: START };
  const logs = [];
  const server = await startServer({
    database,
    source: archive,
    now: () => clock.time,
    log: (line) => logs.push(line),
    limits: { ...NO_RATE_LIMITS, ...limits },
    ...options,
  });
  let closing;
  const close = () => (closing ??= server.close());
  onTestFinished(close);
  return {
    ...server,
    close,
    database,
    archive,
    clock,
    logs,
    rows: (table) => rowsOf(database, table),
    health: async () => (await fetch(`${server.url}/health`)).json(),
    async reader(follows = [], device?) {
      const install = installAt(() => server.url);
      await install.register(device);
      await install.follow(...follows);
      return install;
    },
    publishAndCheck(...meetings) {
      meetings.forEach(archive.publish);
      return server.runCheck();
    },
  };
}

/** A JSON service on loopback. `mock.answer` gives `{ status, headers, body }`, or 'hang' or 'reset'. */
export async function mockService(answer = (_body): any => ({})) {
  const mock = { url: '', requests: [], answer, close: () => server.close().closeAllConnections() };
  const server = createServer(async (request, response) => {
    const chunks = await request.toArray().catch(() => null);
    if (!chunks) return;
    const body = JSON.parse(Buffer.concat(chunks).toString());
    mock.requests.push({ path: request.url, headers: request.headers, body, response });
    const reply = await mock.answer(body);
    if (reply === 'hang') return;
    if (reply === 'reset') return request.socket.destroy();
    response.writeHead(reply.status ?? 200, { 'content-type': 'application/json', ...reply.headers });
    response.end(JSON.stringify(reply.body ?? {}));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(mock.close);
  mock.url = `http://127.0.0.1:${server.address().port}`;
  return mock;
}
