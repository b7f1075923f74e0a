import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assignSides, outlineOf, parseFrontMatter, turnAt } from '../../src/reading/index.ts';
import {
  chair,
  meetingOf,
  member,
  minister,
  official,
  recordZero,
  secondMember,
  thirdMember,
} from './cast.ts';

const meeting = meetingOf([
  chair('水道法案を議題といたします。'),
  minister('ただいま議題となりました法律案を御説明いたします。'),
  chair('質疑を行います。朝霧花子君。'),
  member('伺います。'),
  minister('検討します。'),
  chair('局長。'),
  official('補足します。'),
  member('終わります。'),
  secondMember('青空会の夕凪太郎です。伺います。'),
  minister('検討します。'),
  chair('これにて質疑は終局いたしました。討論に入ります。'),
  thirdMember('反対します。'),
  chair('水道法案について採決いたします。本案に賛成の諸君の起立を求めます。\r\n　　〔賛成者起立〕'),
  chair(
    '起立多数。よって、本案は可決すべきものと決しました。\r\n　次に、報告書は御一任に御異議ありませんか。',
  ),
  chair('御異議なしと認めます。よって、そのように決しました。\r\n　散会いたします。'),
]);
const extents = (turns) => turns.map((turn) => [turn.kind, turn.speaker, turn.firstOrder, turn.lastOrder]);

describe('turns', () => {
  const { turns } = outlineOf(meeting);

  it('gives each holder of the floor one turn, whether or not the chair calls them', () => {
    expect(extents(turns)).toEqual([
      ['statement', '鷹羽一郎', 2, 2],
      ['questions', '朝霧花子', 4, 8],
      ['questions', '夕凪太郎', 9, 10],
      ['speech', '雪代三郎', 12, 12],
    ]);
    const answerers = ['鷹羽一郎', '水無月恵'];
    expect(turns[1]).toMatchObject({ group: '若葉の会', remarkCount: 4, length: 23, answerers });
  });

  it('says whose turn a remark is in', () => {
    const holders = [3, 6, 9, 14].map((order) => turnAt(turns, order)?.speaker);
    expect(holders).toEqual(['朝霧花子', '朝霧花子', '夕凪太郎', undefined]);
  });

  it('makes no statement of an answer whose question is on a missing page', () => {
    expect(outlineOf(meeting.slice(5, 11))).toMatchObject({ agenda: [], decisions: [] });
    expect(outlineOf(meeting.slice(5, 11)).turns.map(({ firstOrder }) => firstOrder)).toEqual([8, 9]);
  });
});

describe('decisions', () => {
  const wordsOf = (remarks) =>
    outlineOf(remarks).decisions.map(({ method, text, proposal }) => [method, text, proposal?.text]);

  it('quotes each outcome with the question that was put', () => {
    expect(wordsOf(meeting)).toEqual([
      [
        'vote',
        '起立多数。よって、本案は可決すべきものと決しました。',
        '水道法案について採決いたします。本案に賛成の諸君の起立を求めます。',
      ],
      [
        'consent',
        '御異議なしと認めます。よって、そのように決しました。',
        '次に、報告書は御一任に御異議ありませんか。',
      ],
    ]);
  });

  it('includes a ballot’s tally and stops before the attachments', () => {
    const result =
      '投票の結果を報告いたします。\r\n　　賛成　　二百\r\n　　反対　　七\r\n　よって、本案は可決されました。';
    expect(wordsOf(meetingOf([chair(`${result}\r\n　　─────────\r\n　　〔氏名は末尾に掲載〕`)]))).toEqual([
      ['vote', result, undefined],
    ]);
  });

  it('ignores a decision that is only mentioned', () => {
    const lines = [
      member('昨年、本案は可決されました。'),
      chair('先日、雪代君が当選されました。上程するに決しました案です。'),
    ];
    expect(wordsOf(meetingOf(lines))).toEqual([]);
  });
});

describe('record 0', () => {
  it('reads the Representatives’ layout', () => {
    const text = `令和七年二月二十一日（金曜日）
　出席委員
　　　理事　朝霧　花子君　理事　夕凪　太郎君
　　　　　　君島　　光君　　　雪代さぶろう君
　　　　…………………………………
　　　政府参考人
　　　（財務省主税局長）　　　水無月　恵君
　　　　―――――――――――――
本日の会議に付した案件
　水道法案（内閣提出第一号）
　財政に関する件
　　　　　――――◇―――――`;
    expect(parseFrontMatter(recordZero(text))).toEqual({
      agenda: ['水道法案（内閣提出第一号）', '財政に関する件'],
      attendance: [
        {
          heading: '出席委員',
          people: [
            { title: '理事', name: '朝霧花子' },
            { title: '理事', name: '夕凪太郎' },
            { title: '', name: '君島光' },
            { title: '', name: '雪代さぶろう' },
            { title: '政府参考人（財務省主税局長）', name: '水無月恵' },
          ],
        },
      ],
    });
  });

  it('reads the Councillors’ layout, whose titles and items wrap', () => {
    const text = `　　出席者は左のとおり。
　　　政府参考人
　　　　　　　財務省大臣官房
　　　　　　　審議官　　　　　　水無月　恵君
　　　　─────────────
　　本日の会議に付した案件
○水道法の一部を改正する
　法律案（衆議院送付）
○財政に関する調査
　　　　─────────────`;
    expect(parseFrontMatter(recordZero(text))).toEqual({
      agenda: ['水道法の一部を改正する法律案（衆議院送付）', '財政に関する調査'],
      attendance: [{ heading: '政府参考人', people: [{ title: '財務省大臣官房審議官', name: '水無月恵' }] }],
    });
  });
});

describe('sides', () => {
  const sketch = (run, sides) => run.map(({ speechOrder }) => sides.get(speechOrder)?.[0] ?? '-').join('');

  it('keeps questioners left and everyone who answers right', () => {
    expect(sketch(meeting.slice(0, 11), assignSides(meeting))).toBe('--r-lr-rllr');
  });

  it('changes side with each change of speaker among members, also backwards from what is shown', () => {
    const cast = [member, secondMember, chair, secondMember, thirdMember, member];
    const debate = meetingOf(cast.map((speak) => speak('意見です。')));
    expect(sketch(debate, assignSides(debate))).toBe('-lr-rlr');
    expect(sketch(debate, assignSides(debate, assignSides(debate.slice(6))))).toBe('-rl-lrl');
  });

  it('keeps a new questioner left when the answer is on the next page', () => {
    expect(assignSides(meeting.slice(0, 10)).get(9)).toBe('left');
  });

  it('never switches a side, however the run grows', () => {
    const speakers = fc.array(fc.constantFrom(chair, member, secondMember, thirdMember, minister));
    const growth = fc.array(fc.tuple(fc.nat(4), fc.nat(4)));
    const property = fc.property(speakers, fc.nat(12), growth, (cast, start, steps) => {
      const all = meetingOf(cast.map((speak) => speak('発言します。')));
      let [from, to, sides] = [start, start, new Map()];
      for (const [before, after] of steps) {
        [from, to] = [Math.max(0, from - before), to + after];
        const run = all.slice(from, to);
        const next = assignSides(run, sides);
        for (const [order, side] of sides) expect(next.get(order)).toBe(side);
        expect(next.size).toBe(run.filter(({ role, speechOrder }) => speechOrder > 0 && !role).length);
        sides = next;
      }
    });
    fc.assert(property, { seed: 1947, numRuns: 200 });
  });
});
