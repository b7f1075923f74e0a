import { SourceError } from '@parliament/minutes';
import { buildArchive, buildMeeting, issueIdFor } from '@parliament/minutes/testing';
import { waitFor } from '@testing-library/react-native';
import { createPhone } from '../support/phone';

const HOUR = 3_600_000;
const ID = issueIdFor('2025-04-01');
const meetingOf = (bodies) =>
  buildMeeting(
    { date: '2025-04-01' },
    bodies.map((body) => ['山田', body]),
  );
const numbered = (count, length = 1) =>
  meetingOf(Array.from({ length: count }, (_, index) => `${index + 1}${'あ'.repeat(length)}`));

const json = (ok, body) => ({ ok, json: async () => body });
const refusal = (code) => async () => json(false, { code, message: '' });
const good = async ({ issueId, truncated }) =>
  json(true, {
    issueId,
    truncated,
    flow: `Flow ${sent.length}`,
    decisions: [],
    speakerTraits: [],
    model: 'test',
    createdAt: new Date().toISOString(),
    status: 'ready',
  });

let sent, answer, archive, phone;
const stateOf = (app) => app.useSummaries.getState()[ID];
const setClock = (time) => jest.spyOn(Date, 'now').mockReturnValue(time);

function open(remarks = numbered(3)) {
  archive = buildArchive(remarks);
  phone = createPhone('http://127.0.0.1', { source: archive });
  return phone.launch().open();
}

async function reopen(app) {
  await app.cache.keys();
  const next = await phone.launch().open();
  await next.loadSummary(ID);
  return next;
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());
beforeEach(() => {
  sent = [];
  answer = good;
  global.fetch = async (url, { body }) => {
    if (url.endsWith('/device')) return json(true, { revision: 0 });
    sent.push(JSON.parse(body));
    return answer(sent.at(-1));
  };
});

describe('the input', () => {
  it.each([
    [59_999, 59_999, false],
    [60_000, 60_000, false],
    [60_001, 60_000, true],
  ])('of %i characters is sent as %i', async (length, kept, truncated) => {
    const app = await open(meetingOf(['𠮷'.repeat(length - '山田: '.length)]));
    await app.makeSummary(ID);
    expect(sent[0].input).toBe(`山田: ${'𠮷'.repeat(kept - '山田: '.length)}`);
    expect([sent[0].truncated, stateOf(app).summary.truncated]).toEqual([truncated, truncated]);
  });

  it('is the whole meeting from its start when the reader came in at remark 640', async () => {
    const app = await open(numbered(900));
    await app.loadPageHolding(ID, 640);
    await app.makeSummary(ID);
    expect(sent[0].input.split('\n')).toEqual(Array.from({ length: 900 }, (_, i) => `山田: ${i + 1}あ`));
    expect(archive.queries).toHaveLength(10);
  });

  it('costs no page past the limit', async () => {
    await (await open(numbered(900, 400))).makeSummary(ID);
    expect([archive.queries.length, sent[0].truncated]).toEqual([2, true]);
  });

  it.each([
    ['fails', () => Promise.reject(new SourceError('unavailable'))],
    ['is short', async (page) => ({ ...page, remarks: page.remarks.slice(1) })],
  ])('is not sent when a page %s', async (_, spoil) => {
    const app = await open(numbered(250));
    const { search } = archive;
    archive.search = (query) => search(query).then((page) => (query.skip === 100 ? spoil(page) : page));
    await app.makeSummary(ID);
    expect([sent, stateOf(app).failure]).toEqual([[], 'no-minutes']);

    archive.search = search;
    await app.makeSummary(ID);
    expect(sent[0].input.split('\n')).toHaveLength(250);
  });

  it('is not sent for a meeting that the library lacks', async () => {
    const app = await open([]);
    await app.makeSummary(ID);
    expect([sent, stateOf(app).failure]).toEqual([[], 'no-remarks']);
  });
});

it('sends once for a double tap, and not again after a restart', async () => {
  const app = await open();
  await Promise.all([app.makeSummary(ID), app.makeSummary(ID)]);
  const next = await reopen(app);
  await next.makeSummary(ID);
  expect([sent.length, stateOf(next).summary.flow]).toEqual([1, 'Flow 1']);
});

it.each([
  ['bad-answer', refusal('summary-failed')],
  ['no-model', refusal('no-summarizer')],
  ['busy', refusal('rate-limited')],
  ['no-server', async () => json(true, { flow: 'The rest is missing' })],
  ['no-server', () => Promise.reject(new TypeError('Network request failed'))],
])('fails as %s, which starts no wait', async (failure, bad) => {
  const app = await open();
  answer = bad;
  await app.makeSummary(ID);
  expect(stateOf(app)).toEqual({ summary: null, pending: null, failure });
  answer = good;
  await app.makeSummary(ID);
  expect(stateOf(app)).toMatchObject({ summary: { flow: 'Flow 2' }, failure: null });
});

it('finds a summary that was pending at launch to have failed', async () => {
  const app = await open();
  answer = () => new Promise(() => {});
  void app.makeSummary(ID);
  await waitFor(() => expect(sent).toHaveLength(1));
  expect(stateOf(await reopen(app))).toEqual({ summary: null, pending: null, failure: 'interrupted' });
});

it('does not bring back a summary that arrives after the cache was cleared', async () => {
  const app = await open();
  answer = (body) => app.cache.clear().then(() => good(body));
  await app.makeSummary(ID);
  expect([stateOf(app), await app.cache.keys()]).toEqual([undefined, []]);
});

describe('regenerating', () => {
  it.each(['2027-12-31T14:59:00Z', '2027-12-31T15:00:00Z', '2028-02-28T23:30:00Z'])(
    'waits 24 hours from %s, whatever the calendar does',
    async (moment) => {
      const app = await open();
      for (const [elapsed, count] of [
        [0, 1],
        [24 * HOUR - 1, 1],
        [24 * HOUR, 2],
      ]) {
        setClock(Date.parse(moment) + elapsed);
        await app.makeSummary(ID);
        expect(sent).toHaveLength(count);
      }
    },
  );

  it('is not locked by a clock that has gone back', async () => {
    const app = await open();
    await app.makeSummary(ID);
    setClock(Date.now() - 365 * 24 * HOUR);
    await app.makeSummary(ID);
    expect(stateOf(app).summary.flow).toBe('Flow 2');
  });

  it('keeps the good summary when it fails', async () => {
    const app = await open();
    await app.makeSummary(ID);
    setClock(Date.now() + 25 * HOUR);
    answer = refusal('summary-failed');
    await app.makeSummary(ID);
    expect(stateOf(app)).toMatchObject({ summary: { flow: 'Flow 1' }, failure: 'bad-answer' });
    const { summary } = stateOf(await reopen(app));
    expect([summary.flow, app.lockedUntil(summary)]).toEqual(['Flow 1', null]);
  });
});
