import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { problemSchema } from '@parliament/minutes/backend';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DATABASES, DAY, installAt, keyword, sitting, speaker, testServer } from './support/server.ts';

const many = (count, build) => Array.from({ length: count }, (_, index) => build(index));

describe.each(DATABASES)('on %s', (kind) => {
  const terms = async (server) => (await server.rows('follows')).map(({ term }) => term).sort();

  test('an old list that lands after a delete does not revive the term', async () => {
    const server = await testServer(kind);
    const follows = [keyword('消費税'), speaker('山田太郎')];
    const reader = await server.reader(follows);
    await reader.send('DELETE', '/follows/k?revision=3');
    expect((await reader.send('PUT', '/follows', { revision: 2, follows })).body).toEqual({ revision: 3 });
    expect(await terms(server)).toEqual(['山田太郎']);
  });

  test('an old delete does not remove a follow made since, and deleting twice succeeds', async () => {
    const server = await testServer(kind);
    const reader = await server.reader([keyword('消費税')]);
    expect((await reader.send('DELETE', '/follows/k?revision=1')).body).toEqual({ revision: 1 });
    expect(await terms(server)).toEqual(['消費税']);
    expect([(await reader.unfollow('k')).status, (await reader.unfollow('k')).status]).toEqual([200, 200]);
    expect(await terms(server)).toEqual([]);
  });

  test('changes that are dropped, repeated and reordered end as the latest list', async () => {
    const server = await testServer(kind);
    const lists = fc.array(fc.subarray(['a', 'b', 'c', 'd']), { minLength: 1, maxLength: 6 });
    const deliveries = fc.array(fc.record({ pick: fc.nat(), isDelete: fc.boolean() }), { maxLength: 12 });
    const property = fc.asyncProperty(lists, deliveries, async (history, sent) => {
      const reader = await server.reader();
      const put = (index) =>
        reader.send('PUT', '/follows', {
          revision: index + 2,
          follows: history[index].map((id) => keyword(reader.id.slice(0, 8) + id, id)),
        });
      const last = history.length - 1;
      const requests = sent.map(({ pick, isDelete }) => () => {
        const index = pick % history.length;
        return isDelete && index < last
          ? reader.send('DELETE', `/follows/a?revision=${index + 2}`)
          : put(index);
      });
      requests.splice(sent[0]?.pick % (sent.length + 1) || 0, 0, () => put(last));
      const answers = await Promise.all(requests.map((request) => request()));
      expect(answers.filter(({ status }) => status !== 200)).toEqual([]);
      const own = (await terms(server)).filter((term) => term.startsWith(reader.id.slice(0, 8)));
      expect(own.map((term) => term.slice(8))).toEqual(history[last]);
    });
    await fc.assert(property, { seed: 14, numRuns: 20 });
  });

  test("one install cannot alter another's follow", async () => {
    const server = await testServer(kind);
    await server.reader([keyword('消費税')]);
    const other = await server.reader([keyword('年金')]);
    await other.unfollow('k');
    expect(await terms(server)).toEqual(['消費税']);
    expect((await other.send('GET', '/follows')).body.code).toBe('not-found');
  });

  test('a server that does not know an install says so, and starts it at revision 0', async () => {
    const server = await testServer(kind);
    const reader = installAt(() => server.url);
    for (const answer of [
      await reader.follow(keyword('消費税')),
      await reader.unfollow('k'),
      await reader.send('POST', '/alerts/collect', { after: 0 }),
    ]) {
      expect([answer.status, answer.body.code]).toEqual([404, 'unknown-install']);
    }
    expect((await reader.register()).body).toEqual({ revision: 0 });
    await reader.follow(keyword('消費税'));
    expect((await reader.register()).body).toEqual({ revision: 3 });
  });

  test('an install that is silent for 180 days is forgotten, with all that it stored', async () => {
    const server = await testServer(kind);
    const silent = await server.reader([keyword('消費税')], { pushToken: 'old' });
    const active = await server.reader([keyword('年金')]);
    server.clock.time += 180 * DAY;
    await active.collect();
    await server.runCheck();
    expect(await terms(server)).toHaveLength(2);
    server.clock.time += DAY;
    await server.runCheck();
    expect([await terms(server), await server.rows('push_tokens')]).toEqual([['年金'], []]);
    expect((await silent.follow()).status).toBe(404);
  });

  test('the fullest list is accepted, and one follow more is refused whole', async () => {
    const server = await testServer(kind);
    const long = (index) => '𠮷'.repeat(27) + String(index).padStart(3, '0');
    const keywords = many(50, (i) =>
      keyword(
        long(i),
        `k${i}`,
        many(4, (j) => long(100 + 4 * i + j)),
      ),
    );
    const speakers = many(200, (i) => speaker(long(i), `s${i}`));
    const reader = await server.reader([...keywords, ...speakers]);
    for (const extra of [keyword('年金', 'x'), speaker('山田太郎', 'x')]) {
      const { status, body } = await reader.follow(...keywords, ...speakers, extra);
      expect([status, body.message]).toEqual([400, expect.stringContaining('At most')]);
    }
    expect(await terms(server)).toHaveLength(250);
  });

  test('odd text and large numbers are stored or refused, never a server error', async () => {
    const server = await testServer(kind);
    const reader = await server.reader();
    const odd = ['a\u0000b', '\ud800', "'; --", 'C++ (&)', '%', '𠮷'];
    expect(
      (await reader.follow(...odd.flatMap((term, i) => [keyword(term, `k${i}`), speaker(term, `s${i}`)])))
        .status,
    ).toBe(200);
    await server.runCheck();
    await server.publishAndCheck(sitting('2025-04-10', ['Ｃ＋＋の（＆）']));
    expect(await reader.collect()).toEqual(['1 new remark mentions keyword C++ (&)']);

    const token = many(4096, (i) => String.fromCharCode(33 + (((i * i * 7919) % 9973) % 90))).join('');
    const largest = Number.MAX_SAFE_INTEGER;
    expect((await reader.register({ pushToken: token })).status).toBe(200);
    expect((await reader.send('POST', '/alerts/collect', { after: largest })).status).toBe(200);
    expect((await reader.send('PUT', '/follows', { revision: largest, follows: [] })).body).toEqual({
      revision: largest,
    });
    for (const { status, body } of [
      await reader.register({ pushToken: 'a\u0000' }),
      await reader.register({ language: 'fr' }),
      await reader.follow(keyword('\u3000')),
      await reader.follow(keyword('あ'.repeat(31))),
      await reader.follow(keyword('a'), keyword('b')),
      await reader.send('PUT', '/follows', '{"revision":'),
      await reader.send('PUT', '/follows', '['.repeat(100_000) + ']'.repeat(100_000)),
      await reader.send('PUT', '/follows'),
      await reader.send('DELETE', '/follows/k'),
      await reader.send('DELETE', '/follows/%E6?revision=1'),
      await reader.send('DELETE', `/follows/${'k'.repeat(200)}?revision=1`),
    ]) {
      expect([status, problemSchema.parse(body).code]).toEqual([400, 'invalid']);
    }
  });
});

test("an install's secret is neither stored nor logged, and nor are its token and terms logged", async () => {
  const server = await testServer('SQLite');
  const reader = await server.reader([keyword('消費税')], { pushToken: 'secret-token' });
  await reader.follow(keyword('消費税'), keyword('消費税'));
  await server.runCheck();
  const { dataDir } = server.database;
  const stored = readdirSync(dataDir)
    .map((name) => readFileSync(join(dataDir, name), 'utf8'))
    .join();
  expect([stored.includes('消費税'), stored.includes(reader.id)]).toEqual([true, false]);
  expect(server.logs).toEqual([]);
});

test('a request without a well-formed install id, or with too large a body, is refused', async () => {
  const server = await testServer('SQLite');
  expect(await installAt(() => server.url, 'guess').register()).toMatchObject({
    status: 401,
    body: { code: 'no-install-id' },
  });
  const reader = await server.reader();
  expect(await reader.send('PUT', '/follows', ' '.repeat(256 * 1024 + 1))).toMatchObject({
    status: 413,
    body: { code: 'too-large' },
  });
});

test('one install at its rate limit is told when to come back, and does not hold up another', async () => {
  const server = await testServer('SQLite', { limits: { requestsPerInstallPerMinute: 2 } });
  const { status, body, headers } = await (await server.reader()).follow();
  expect([status, body.code, Number(headers.get('retry-after')) > 0]).toEqual([429, 'rate-limited', true]);
  expect((await installAt(() => server.url).register()).status).toBe(200);
});

test('new installs from one address are capped, while known ones carry on', async () => {
  const server = await testServer('SQLite', { limits: { newInstallsPerAddressPerHour: 1 } });
  const known = await server.reader();
  expect((await installAt(() => server.url).register()).status).toBe(429);
  expect((await known.register()).status).toBe(200);
});

test('a page on another origin may use every method and the install header', async () => {
  const { url } = await testServer('SQLite');
  const { headers } = await fetch(`${url}/follows/k`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'x-install-id',
    },
  });
  expect(['origin', 'methods', 'headers'].map((name) => headers.get(`access-control-allow-${name}`))).toEqual(
    ['*', 'GET, PUT, POST, DELETE', 'x-install-id'],
  );
});
