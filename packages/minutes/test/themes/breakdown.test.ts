import { describe, expect, it } from 'vitest';
import {
  fitsNarrowing,
  isInOrder,
  narrowedQueries,
  readYearOrMonth,
  recentMentions,
  sharesBy,
} from '../../src/themes/index.ts';
import { buildMeeting } from '../support/builders.ts';

const TODAY = '2025-05-15';
const remarksOn = (date, count) => buildMeeting({ date }, Array(count).fill(['甲', '税'])).slice(1);

describe('the 30-day count', () => {
  const follow = { id: 'k', kind: 'keyword', terms: ['ai', '人工知能'] };
  const track = (remarks, day) => ({ remarks, edition: 0, next: day ? { day, skip: 1, total: 9 } : null });
  const [recent, edge, old] = [
    remarksOn('2025-05-01', 3),
    remarksOn('2025-04-15', 1),
    remarksOn('2025-04-14', 5),
  ];
  const count = (first, second) =>
    recentMentions({ 'keyword:ＡＩ': first, 'keyword:人工知能': second }, follow, TODAY);

  it('counts a remark with two wordings once', () =>
    expect(count(track([...recent, ...edge, ...old], '2025-04-14'), track(recent))).toEqual({
      count: 4,
      isExact: true,
      lastMention: '2025-05-01',
    }));

  it('is a lower bound while a day of the period is unfinished', () =>
    expect(count(track(edge, '2025-04-15'), track([]))).toMatchObject({ count: 1, isExact: false }));

  it('gives the last mention when there is none in the period', () =>
    expect(count(track(old), track([]))).toEqual({ count: 0, isExact: true, lastMention: '2025-04-14' }));

  it('is unknown, not zero, until every wording is loaded', () =>
    expect(count(track([]), undefined)).toBeNull());
});

describe('shares', () => {
  const remarks = [
    ...buildMeeting({ date: '2025-05-01' }, [
      ['甲', '', { group: '無所属' }],
      ['乙', '', { group: '青空・無所属' }],
      ['乙', '', { group: '青空・無所属' }],
      ['丙', '', { position: '財務大臣', group: '青空・無所属', text: '○国務大臣（丙君）\u3000' }],
    ]),
    ...buildMeeting({ date: '2025-05-02', meetingName: '予算委員会公聴会' }, [
      ['丁', '', { role: '公述人', position: '教授' }],
    ]),
  ].filter(({ speechOrder }) => speechOrder > 0);

  it.each([
    ['group', { '青空・無所属': 3, null: 1, 無所属: 1 }],
    ['standing', { member: 3, government: 1, witness: 1 }],
    ['speaker', { 乙: 2, 丁: 1, 丙: 1, 甲: 1 }],
    ['meeting', { 予算委員会: 4, 予算委員会公聴会: 1 }],
  ])('by %s come largest first', (facet, counts) =>
    expect(sharesBy(facet, remarks).map(({ value, count }) => [String(value), count])).toEqual(
      Object.entries(counts),
    ),
  );

  it.each(['group', 'standing', 'meeting'])('by %s narrow to just what they count', (facet) => {
    for (const { count, narrowing } of sharesBy(facet, remarks).filter((share) => share.narrowing)) {
      expect(remarks.filter((remark) => fitsNarrowing(narrowing, remark))).toHaveLength(count);
    }
  });
});

describe('narrowing', () => {
  it('asks the source for each wording under the same conditions', () => {
    const narrowing = { speaker: '甲', house: '参議院', period: { from: '1947', until: '2024-02' } };
    const conditions = { speakers: ['甲'], house: '参議院', from: '1947-05-20', until: '2024-02-29' };
    expect(narrowedQueries(['ai', '人工知能'], narrowing, TODAY)).toEqual([
      { words: 'ＡＩ', ...conditions },
      { words: '人工知能', ...conditions },
    ]);
  });

  it.each([
    ['2025', '2025'],
    ['２０２５年４月', '2025-04'],
    [' 2025 / 4 ', '2025-04'],
    ['202412', '2024-12'],
    ['1947-05', '1947-05'],
    ['1947/4', null],
    ['2025/6', null],
    ['2024/13', null],
    ['25', null],
  ])('reads %j as %j', (typed, read) => expect(readYearOrMonth(typed, TODAY)).toBe(read));

  it.each([
    ['2025-04', '2025', true],
    ['2025', '2025-01', true],
    ['2025-04', '2025-03', false],
    ['2025', '2024-12', false],
  ])('takes %s until %s to be in order: %s', (from, until, is) => expect(isInOrder(from, until)).toBe(is));
});
