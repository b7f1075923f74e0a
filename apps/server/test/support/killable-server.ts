// A server in a process of its own, for the test that kills it. Each day adds one sitting.
import { addDays, createMemorySource } from '@parliament/minutes';
import { buildMeeting } from '@parliament/minutes/testing';
import { createGatewaySender } from '../../src/alerts/gateway.ts';
import { NO_RATE_LIMITS, startServer } from '../../src/start.ts';

const { database, gatewayUrl, day, time, terms } = JSON.parse(process.argv[2]);
const remarks = Array.from({ length: day }, (_, index) =>
  buildMeeting(
    { date: addDays('2025-04-01', -index) },
    terms.map((term) => ['山田太郎', term]),
  ),
).flat();

const server = await startServer({
  database,
  source: createMemorySource(() => remarks),
  pushSender: createGatewaySender({ url: gatewayUrl }),
  now: () => time,
  limits: NO_RATE_LIMITS,
});
process.on('message', () => server.runCheck().then(() => process.send('checked')));
process.on('disconnect', () => process.exit());
process.send(server.url);
