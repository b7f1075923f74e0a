import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  extendTrails,
  mergeTrails,
  newestFirst,
  oldestFirst,
  readNewer,
  readOlder,
} from '../../src/index.ts';
import { buildArchive, buildMeeting } from '../support/builders.ts';

const SEEDED = { seed: 1947, numRuns: 100 };
const SPEAKERS = ['林芳江', '小林芳江', '朝霧奈緒'];
const QUERIES = [
  { words: '税' },
  { words: '年金' },
  { speakers: ['林芳江'] },
  { speakers: ['林芳江', '朝霧奈緒'] },
  { words: '税', from: '2025-01-02', until: '2025-01-05' },
];

const ids = (remarks) => remarks.map(({ speechId }) => speechId);
const isHit =
  ({ words, speakers, from = '', until = '9' }) =>
  (r) =>
    r.speechOrder > 0 &&
    r.date >= from &&
    r.date <= until &&
    (words ? r.text.includes(words) : speakers.includes(r.speaker));

const meetingOf = ({ day, size, mix = 0 }, number) =>
  buildMeeting(
    { date: addDays('2025-01-01', day), number },
    Array.from({ length: size }, (_, i) => [SPEAKERS[(i * mix) % 3], (i * mix) % 4 ? '年金' : '税']),
  );

// Few days and few sizes, so that days span pages and changes cancel out in the count.
const plan = fc.record({ day: fc.nat(6), size: fc.constantFrom(1, 50, 99, 100, 101, 250), mix: fc.nat(3) });
const meetings = fc.array(plan, { maxLength: 8 }).map((plans) => plans.map(meetingOf));
const query = fc.constantFrom(...QUERIES);

async function readAll(read, archive, asked, betweenPages = () => {}) {
  const remarks = [];
  let cursor = null;
  do {
    const step = await read(archive, asked, cursor);
    remarks.push(...step.remarks);
    cursor = step.next;
    betweenPages();
  } while (cursor);
  return remarks;
}

describe.each([
  ['newest', readOlder, newestFirst],
  ['oldest', readNewer, oldestFirst],
])('reading from the %s', (direction, read, order) => {
  it('gives each hit once, day by day, at about a request per hundred', () =>
    fc.assert(
      fc.asyncProperty(meetings, query, async (all, asked) => {
        const archive = buildArchive(all.flat());
        const remarks = await readAll(read, archive, asked);
        const expected = all.flat().filter(isHit(asked)).sort(order);
        expect(ids(remarks).sort()).toEqual(ids(expected).sort());
        expect(remarks.map((r) => r.date)).toEqual(expected.map((r) => r.date));
        const requests = archive.queries.length;
        expect(requests).toBeLessThanOrEqual(Math.ceil((await archive.search(asked)).total / 99) + 1);
      }),
      SEEDED,
    ));

  it('misses no hit that stayed while meetings came and went between requests', () => {
    const change = fc.record({ added: fc.option(plan, { freq: 3 }), removed: fc.nat(12) });
    return fc.assert(
      fc.asyncProperty(meetings, query, fc.array(change, { maxLength: 3 }), async (all, asked, changes) => {
        const archive = buildArchive(all.flat());
        const pending = [...changes];
        async function search(request) {
          try {
            return await archive.search(request);
          } finally {
            const { added, removed } = pending.pop() ?? {};
            if (added) archive.publish(meetingOf(added, 100 + pending.length));
            if (all[removed]) archive.withdraw(all[removed][0].issueId);
          }
        }
        const seen = new Set(ids(await readAll(read, { search }, asked)));
        const remaining = new Set(archive.remarks);
        const stayed = all.flat().filter((remark) => remaining.has(remark) && isHit(asked)(remark));
        expect(ids(stayed).filter((id) => !seen.has(id))).toEqual([]);
      }),
      { ...SEEDED, numRuns: 200 },
    );
  });

  it('notices moved rows when one meeting replaces another of the same size', async () => {
    const [first, second, third] = [1, 2, 3].map((number) => meetingOf({ day: 3, size: 60 }, number));
    const archive = buildArchive([...first, ...second, ...third]);
    const [leaving, day] = direction === 'newest' ? [first, 0] : [third, 6];
    const remarks = await readAll(read, archive, { words: '税' }, () => {
      if (!archive.remarks.includes(leaving[0])) return;
      archive.withdraw(leaving[0].issueId);
      archive.publish(meetingOf({ day, size: 60 }, 4));
    });
    expect(ids(remarks)).toEqual(expect.arrayContaining(ids(archive.remarks.filter(isHit({ words: '税' })))));
  });

  it('ends when everything left has been withdrawn', async () => {
    const meeting = meetingOf({ day: 0, size: 250 }, 0);
    const archive = buildArchive(meeting);
    const { next } = await read(archive, { words: '税' }, null);
    archive.withdraw(meeting[0].issueId);
    expect(await read(archive, { words: '税' }, next)).toEqual({ remarks: [], next: null, total: 0 });
  });

  it('goes on past a page that holds only a longer name', async () => {
    const lines = (speaker, length) => Array(length).fill([speaker, '税']);
    const meeting = buildMeeting({ date: '2025-01-01' }, [
      ...lines('小林芳江', 150),
      ...lines('林芳江', 1),
      ...lines('小林芳江', 150),
    ]);
    expect(await readAll(read, buildArchive(meeting), { speakers: ['林芳江'] })).toEqual([meeting[151]]);
  });

  it('merges queries into their sorted union, showing only a final start of it on the way', () =>
    fc.assert(
      fc.asyncProperty(meetings, fc.subarray(QUERIES, { minLength: 1 }), async (all, queries) => {
        const archive = buildArchive(all.flat());
        const union = ids(
          all
            .flat()
            .filter((r) => queries.some((asked) => isHit(asked)(r)))
            .sort(order),
        );
        let trails = [];
        let list;
        do {
          trails = await extendTrails(archive, queries, trails, direction);
          if (trails.length < queries.length) continue;
          list = mergeTrails(trails, direction);
          expect(ids(list.remarks)).toEqual(union.slice(0, list.remarks.length));
        } while (list?.hasMore !== false);
        expect(ids(list.remarks)).toEqual(union);
      }),
      { ...SEEDED, numRuns: 60 },
    ));

  it('keeps a merged list free of repeats when the open day is read again', async () => {
    const archive = buildArchive(meetingOf({ day: 3, size: 250 }, 5));
    const extend = (trails) => extendTrails(archive, [{ words: '税' }], trails, direction);
    let trails = await extend([]);
    archive.publish([...meetingOf({ day: 3, size: 30 }, 1), ...meetingOf({ day: 3, size: 30 }, 9)]);
    while (trails[0].next) trails = await extend(trails);
    const expected = archive.remarks.filter(isHit({ words: '税' })).sort(order);
    expect(mergeTrails(trails, direction)).toEqual({ remarks: expected, hasMore: false });
  });
});

it('resumes going back in one request after three months of newer and late minutes', async () => {
  const archive = buildArchive(meetingOf({ day: 3, size: 150 }, 0));
  const { next } = await readOlder(archive, { words: '税' }, null);
  archive.publish([...meetingOf({ day: 90, size: 500 }, 0), ...meetingOf({ day: 0, size: 10 }, 0)]);
  const step = await readOlder(archive, { words: '税' }, next);
  expect([step.remarks.length, step.next, archive.queries.length]).toEqual([60, null, 2]);
});

it('gives up going forward when the count never settles', async () => {
  const remarks = meetingOf({ day: 0, size: 100 }, 0).slice(1);
  let total = 500;
  const source = { search: async () => ({ total: total++, remarks }) };
  await expect(readNewer(source, { words: '税' }, null)).rejects.toMatchObject({ failure: 'unavailable' });
  expect(total).toBe(508);
});
