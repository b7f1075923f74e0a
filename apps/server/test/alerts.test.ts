import { collectAnswerSchema } from '@parliament/minutes/backend';
import { describe, expect, test } from 'vitest';
import { DATABASES, DAY, HOUR, installAt, keyword, sitting, speaker, testServer } from './support/server.ts';

describe.each(DATABASES)('on %s', (kind) => {
  async function following(follows, device?) {
    const server = await testServer(kind);
    const reader = await server.reader(follows, device);
    await server.runCheck();
    let number = 0;
    const say = (...texts) => server.publishAndCheck(sitting('2025-04-10', texts, number++));
    const alertsAfter = async (after) =>
      collectAnswerSchema.parse((await reader.send('POST', '/alerts/collect', { after })).body).alerts;
    return { server, reader, say, alertsAfter };
  }

  test('an alert is offered until the app has had it', async () => {
    const { say, alertsAfter } = await following([keyword('消費税')]);
    await say('消費税', '消費税', '消費税');
    const alerts = await alertsAfter(0);
    expect(alerts).toMatchObject([
      { followId: 'k', day: '2025-05-01', body: '3 new remarks mention keyword 消費税' },
    ]);
    expect(await alertsAfter(0)).toEqual(alerts);
    expect([await alertsAfter(alerts[0].id), await alertsAfter(0)]).toEqual([[], []]);
  });

  test("alerts are in the device's language", async () => {
    const { reader, say } = await following([keyword('消費税'), speaker('山田太郎')], { language: 'ja' });
    await say('消費税', '年金');
    expect(await reader.collect()).toEqual([
      '山田太郎さんの新しい発言が2件あります',
      'キーワード「消費税」を含む新しい発言が1件あります',
    ]);
  });

  test.each(['2025-05-01', '2028-02-29'])(
    'later hits add up and wait for midnight in Japan on %s',
    async (day) => {
      const { server, reader, say } = await following([keyword('消費税')]);
      server.clock.time = Date.parse(`${day}T00:00:00Z`);
      await reader.collect();
      const sayToday = (number) => server.publishAndCheck(sitting(day, ['消費税'], number));
      await say('年金');
      await sayToday(1);
      expect(await reader.collect()).toHaveLength(1);
      await sayToday(2);
      await sayToday(3);
      server.clock.time = Date.parse(`${day}T14:59:59Z`);
      expect(await reader.collect()).toEqual([]);
      server.clock.time += 1000;
      expect(await reader.collect()).toEqual(['2 new remarks mention keyword 消費税']);
    },
  );

  test('neither a clock set back nor a follow switched off and on gives a second alert in a day', async () => {
    const { server, reader, say } = await following([keyword('消費税')]);
    await say('消費税');
    expect(await reader.collect()).toHaveLength(1);
    await reader.follow();
    await reader.follow(keyword('消費税'));
    await server.runCheck();
    await say('消費税');
    for (const step of [0, -12 * HOUR, 12 * HOUR]) {
      server.clock.time += step;
      expect(await reader.collect()).toEqual([]);
    }
    server.clock.time += DAY;
    expect(await reader.collect()).toHaveLength(1);
  });

  test('a sitting that matches 200 follows gives three alerts and a digest', async () => {
    const follows = Array.from({ length: 200 }, (_, index) => speaker('山田太郎', `s${index}`));
    const { say, alertsAfter } = await following(follows);
    await say('はい');
    const alerts = await alertsAfter(0);
    expect(alerts.map(({ followId }) => followId)).toEqual(['s0', 's1', 's10', null]);
    expect(alerts[3].body).toBe('197 more of your follows have new remarks');
    expect(await alertsAfter(alerts[3].id)).toEqual([]);
  });

  test('collecting from two instances at once raises one alert', async () => {
    const { server, reader, say } = await following([keyword('消費税')]);
    const other = await testServer(kind, { database: server.database });
    await say('消費税');
    const sameReader = installAt(() => other.url, reader.id);
    await Promise.all(
      [reader, sameReader, reader, sameReader].map((one) =>
        one.send('POST', '/alerts/collect', { after: 0 }),
      ),
    );
    expect(await server.rows('outbox')).toHaveLength(1);
  });

  test('a deleted follow takes its term out of every table', async () => {
    const { server, reader, say, alertsAfter } = await following([keyword('消費税')]);
    await say('消費税');
    await alertsAfter(0);
    await reader.unfollow('k');
    const tables = ['installs', 'follows', 'watches', 'tallies', 'outbox', 'checker'];
    expect(JSON.stringify(await Promise.all(tables.map(server.rows)))).not.toContain('消費税');
  });

  test('alert ids still rise after the server has lost its data', async () => {
    const { server, reader, say, alertsAfter } = await following([keyword('消費税')]);
    await say('消費税');
    const [{ id }] = await alertsAfter(0);
    const wiped = await testServer(kind, { clock: { time: server.clock.time + HOUR } });
    const returning = installAt(() => wiped.url, reader.id);
    await returning.register();
    await returning.follow(keyword('消費税'));
    await wiped.runCheck();
    await wiped.publishAndCheck(sitting('2025-04-11', ['消費税']));
    expect(
      (await returning.send('POST', '/alerts/collect', { after: id })).body.alerts[0].id,
    ).toBeGreaterThan(id);
  });
});
