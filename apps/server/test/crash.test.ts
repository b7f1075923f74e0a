import { fork } from 'node:child_process';
import { once } from 'node:events';
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { build } from 'esbuild';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import {
  DATABASES,
  DAY,
  emptyDatabase,
  HOUR,
  installAt,
  keyword,
  mockService,
  rowsOf,
  START,
  tempFolder,
} from './support/server.ts';

const RUNS = 20;
const TERMS = ['消費税', '年金', '防災'];

/** Bundled once, since twenty starts through a compiler would be slow. */
async function bundleServer() {
  const folder = tempFolder();
  const outfile = join(folder, 'server.mjs');
  symlinkSync(join(import.meta.dirname, '../../../node_modules'), join(folder, 'node_modules'), 'junction');
  await build({
    entryPoints: [join(import.meta.dirname, 'support/killable-server.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['better-sqlite3', 'pg'],
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
  return outfile;
}

test.each(DATABASES)(
  'on %s, kill -9 during writes and checks loses no change and repeats no alert',
  { timeout: 240_000 },
  async (kind) => {
    const [program, database, gateway] = [
      await bundleServer(),
      await emptyDatabase(kind),
      await mockService(),
    ];
    let url;
    let starts = 0;
    async function start(day) {
      // Each start is later than the lease of the one before.
      const time = START + day * DAY + (++starts * HOUR) / 4;
      const child = fork(
        program,
        [JSON.stringify({ database, gatewayUrl: gateway.url, day, time, terms: TERMS })],
        { execArgv: [] },
      );
      onTestFinished(() => void child.kill('SIGKILL'));
      const exited = once(child, 'exit');
      [url] = await once(child, 'message');
      const check = () => (child.send('check'), Promise.race([once(child, 'message'), exited]));
      return { check, kill: () => (child.kill('SIGKILL'), exited) };
    }

    const follows = TERMS.map((term, index) => keyword(term, `k${index}`));
    const [collector, writer, ...pushed] = Array.from({ length: 10 }, () => installAt(() => url));
    const first = await start(1);
    await writer.register();
    for (const reader of [collector, ...pushed]) {
      await reader.register({ pushToken: reader === collector ? null : `token-${pushed.indexOf(reader)}` });
      await reader.follow(...follows);
    }
    await first.check();
    await first.kill();

    const collected = [];
    const delays = fc.sample(fc.noBias(fc.nat(150)), { seed: 20, numRuns: RUNS });
    let [written, acknowledged, day] = [0, 0, 1];
    for (const [run, delay] of delays.entries()) {
      // Two runs a day, so that the second could repeat the first one's alerts.
      day = 2 + Math.floor(run / 2);
      const server = await start(day);
      async function write() {
        const number = ++written;
        expect((await writer.follow(keyword(`語${number}`, 'a'), keyword(`語${number}`, 'b'))).status).toBe(
          200,
        );
        acknowledged = number;
      }
      await write();
      const keepWriting = async () => {
        for (;;) {
          await write();
          collected.push(...(await collector.collect()));
        }
      };
      const cutOff = expect(keepWriting()).rejects.toBeInstanceOf(TypeError);
      // Every third run dies with a push in the gateway's hands.
      const isInMidPush = run % 3 === 0;
      gateway.answer = () => (isInMidPush ? server.kill().then(() => ({})) : {});
      await (isInMidPush ? server.check() : Promise.race([server.check(), sleep(delay)]));
      await server.kill();
      await cutOff;

      const stored = (await rowsOf(database, 'follows'))
        .filter(({ term }) => term.startsWith('語'))
        .map(({ term }) => Number(term.slice(1)));
      expect(stored).toEqual([stored[0], stored[0]]);
      expect(stored[0]).toBeGreaterThanOrEqual(acknowledged);
    }

    gateway.answer = () => ({});
    await (await start(day + 1)).check();
    collected.push(...(await collector.collect()));

    // Every sitting but the baseline's has one remark for each term.
    const told = (texts) => texts.reduce((sum, text) => sum + parseInt(text), 0);
    expect(TERMS.map((term) => told(collected.filter((text) => text.endsWith(term))))).toEqual([
      day,
      day,
      day,
    ]);
    const pushes = gateway.requests.map(({ body }) => body);
    expect(new Set(pushes.map(({ token, collapseId }) => token + collapseId)).size).toBe(pushes.length);
    for (const index of pushed.keys()) {
      for (const { id } of follows) {
        const hits = told(
          pushes
            .filter(({ token, data }) => token === `token-${index}` && data.followId === id)
            .map(({ body }) => body),
        );
        expect(hits).toBeGreaterThan(0);
        expect(hits).toBeLessThanOrEqual(day);
      }
    }
  },
);
