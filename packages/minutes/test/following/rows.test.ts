import { expect, it } from 'vitest';
import { foldChairCalls, holdAbove } from '../../src/following/index.ts';
import { newestFirst } from '../../src/index.ts';
import { buildMeeting } from '../support/builders.ts';

const chair = (name, body) => [name, '', { role: '委員長', text: `○${name}委員長\u3000${body}` }];
const spoken = (date, lines, number) => buildMeeting({ date, number }, lines).slice(1);

it("folds a chair's calls but not a ruling, even when two meetings interleave", () => {
  const calls = [chair('高遠', '朝霧君。'), chair('高遠', '財務大臣。')];
  const remarks = [
    ...spoken(
      '2025-04-01',
      [...calls, chair('高遠', '御異議なしと認めます。よって、そのように決しました。'), ...calls],
      1,
    ),
    ...spoken(
      '2025-04-01',
      [
        ['朝霧奈緒', '質問します。'],
        ['朝霧奈緒', '続けます。'],
      ],
      2,
    ),
  ].sort(newestFirst);
  const rows = foldChairCalls(remarks, () => false);
  expect(rows.map(({ remark, calls }) => [remark.speechOrder, calls?.length])).toEqual([
    [5, 2],
    [3, undefined],
    [2, 2],
    [2, undefined],
    [1, undefined],
  ]);
  expect(foldChairCalls(remarks, () => true)).toHaveLength(7);
});

it('holds back what would land above the reader and takes what lands below', () => {
  const [a, b, c, d, e] = ['05', '04', '03', '02', '01'].flatMap((day) =>
    spoken(`2025-04-${day}`, [['東徹', '答弁']]),
  );
  expect(holdAbove([b, c, e], [a, b, c, d, e], c)).toEqual({ remarks: [b, c, d, e], held: 1 });
});
