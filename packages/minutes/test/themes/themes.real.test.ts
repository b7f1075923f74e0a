import { afterAll, expect, it } from 'vitest';
import {
  createLibrarySource,
  createMatcher,
  excerptOf,
  extendTrails,
  mergeTrails,
  todayInJapan,
  toMinutesForm,
} from '../../src/index.ts';
import { narrowedQueries, numberSpelling, STARTER_THEMES } from '../../src/themes/index.ts';
import { remarksOfMeetings, startReplay } from '../support/recorded.ts';
import { trendReader } from './reader.ts';

const replay = await startReplay({ asOf: '2025-04-30' });
afterAll(() => replay.close());
const source = createLibrarySource({ url: replay.url, loopbackGapMs: 0 });
const { look } = trendReader(source);

// Straight from the files, so that the expected figures share no code with the app's.
const records = replay.meetings.flatMap(({ date, speechRecord }) =>
  speechRecord.filter(({ speechOrder }) => speechOrder > 0).map((record) => ({ ...record, date })),
);
const has = ({ speech }, wording) => wording.split(' ').every((word) => speech.includes(word));

const KEYWORDS = [
  [['消費税']],
  [['高額療養費', '高額医療費']],
  [['選択的夫婦別姓', '夫婦別姓', '夫婦別氏']],
  [['ai'], ['ＡＩ']],
  [['sdgs'], ['ＳＤＧｓ']],
  [['ｲﾝﾎﾞｲｽ'], ['インボイス']],
  [['g20'], ['Ｇ20']],
  [['関税\u3000自動車'], ['関税 自動車']],
  [['物価高', '物価上昇', 'インフレ']],
  [['予算']],
].map(([typed, written = typed]) => ({ typed, written }));

async function wholeList(wordings, direction) {
  const queries = narrowedQueries(wordings, {}, todayInJapan());
  let trails = [];
  while (trails.length < queries.length || trails.some(({ next }) => next)) {
    trails = await extendTrails(source, queries, trails, direction);
  }
  return mergeTrails(trails, direction).remarks;
}

it.each(KEYWORDS)(
  'lists every remark with $typed once, each highlighted',
  async ({ typed, written }) => {
    const expected = records.filter((record) => written.some((wording) => has(record, wording)));
    expect(expected.length).toBeGreaterThan(5);
    const list = await wholeList(typed, 'newest');
    expect(list.map(({ speechId }) => speechId).sort()).toEqual(
      expected.map(({ speechID }) => speechID).sort(),
    );
    expect(await wholeList(typed, 'oldest')).toEqual([...list].reverse());
    const findHits = createMatcher(typed);
    expect(
      list
        .filter((remark) => findHits(excerptOf(remark, findHits)).length === 0)
        .map(({ speechId }) => speechId),
    ).toEqual([]);
  },
  60_000,
);

it.each(KEYWORDS)(
  'counts $typed by month as the files do',
  async ({ typed, written }) => {
    for (const [index, wording] of typed.entries()) {
      for (const yearsBack of [0, 1]) {
        for (const bar of await look(toMinutesForm(wording), {
          now: Date.now(),
          measure: 'rate',
          yearsBack,
        })) {
          const all = records.filter(({ date }) => date.startsWith(bar.month));
          const hits = all.filter((record) => has(record, written[index])).length;
          if (all.length === 0) expect(bar.state).toMatch(/no-sittings|publishing/);
          else expect(bar).toMatchObject({ hits, value: (1000 * hits) / all.length });
        }
      }
    }
  },
  60_000,
);

it('has starter themes whose every wording is in the minutes', () => {
  const remarks = remarksOfMeetings(replay.meetings).flat();
  expect(
    STARTER_THEMES.flat().filter((wording) => !remarks.some(({ text }) => text.includes(wording))),
  ).toEqual([]);
});

it.each([
  '103万円',
  '10%',
  '100%',
  '2025年',
  '令和7年',
  '1500円',
  '1000万円',
  '1.5兆円',
  '65歳',
  '3.11',
  '110番',
  '8050問題',
])('finds %s under its offered spelling and not as typed', (typed) => {
  expect(records.some((record) => has(record, toMinutesForm(numberSpelling(typed))))).toBe(true);
  expect(records.some((record) => has(record, toMinutesForm(typed)))).toBe(false);
});
