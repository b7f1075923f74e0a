import { describe, expect, it } from 'vitest';
import { findSpeakers, nameForms, nameProblem } from '../../src/search/index.ts';
import { buildArchive, buildMeeting } from '../support/builders.ts';

const namesOf = ({ rows }) => rows.map(({ speaker }) => speaker);
const search = (archive, typed, held = null, until?) =>
  findSpeakers(archive, { forms: nameForms(typed), until }, held);

describe('a typed name', () => {
  it.each([
    [' 山田　太郎 ', ['山田太郎']],
    ['ヤマダ タロウ', ['ヤマダタロウ', 'やまだたろう']],
    ['ﾔﾏﾀﾞ', ['ヤマダ', 'やまだ']],
    ['笹舟キヌ', ['笹舟キヌ', '笹舟きぬ']],
    ['Yamada Tarou', ['YamadaTarou', 'やまだたろう']],
    ['髙﨑', ['髙﨑', '高崎']],
    ['山田さん', ['山田']],
    ['林君', ['林君']],
    ['C++ (', ['C++(']],
  ])('%s is sent as %j', (typed, forms) => expect(nameForms(typed)).toEqual(forms));

  it.each([
    ['', 'too-short'],
    [' 林　', 'too-short'],
    ['𠮷', 'too-short'],
    ['𠮷田', null],
    ['あ'.repeat(30), null],
    ['あ'.repeat(31), 'too-long'],
  ])('%s has the problem %s', (typed, problem) => expect(nameProblem(typed)).toBe(problem));
});

describe('finding speakers', () => {
  it('puts the exact name first, then names that begin with it, then the rest', async () => {
    const archive = buildArchive([
      ...buildMeeting({ date: '2025-03-03' }, [['小原千景', '']]),
      ...buildMeeting({ date: '2025-03-02' }, [['原千景子', '']]),
      ...buildMeeting({ date: '1950-03-01' }, [['原千景', '']]),
    ]);
    expect(namesOf(await search(archive, '原 千景'))).toEqual(['原千景', '原千景子', '小原千景']);
    expect(archive.queries).toHaveLength(1);
  });

  it('gives one row per name, as of the latest remark', async () => {
    const archive = buildArchive([
      ...buildMeeting({ date: '2025-03-02', house: '参議院' }, [['原千景', '', { group: '新会派' }]]),
      ...buildMeeting({ date: '2024-03-01' }, [
        ['原千景', '', { group: '旧会派', speakerReading: 'はらちかげ' }],
      ]),
    ]);
    expect((await search(archive, '千景')).rows).toEqual([
      {
        speaker: '原千景',
        speakerReading: 'はらちかげ',
        group: '新会派',
        position: null,
        role: null,
        date: '2025-03-02',
        houses: ['衆議院', '参議院'],
      },
    ]);
  });

  it('never offers the front matter as a person', async () => {
    const archive = buildArchive(buildMeeting({ date: '2025-03-01' }, [['原千景', '']]));
    expect(namesOf(await search(archive, '会議録情報'))).toEqual([]);
  });

  it('reaches someone behind a busy speaker, by reading on or by jumping', async () => {
    const archive = buildArchive([
      ...buildMeeting({ date: '2025-03-02' }, Array(150).fill(['柚原千景', ''])),
      ...buildMeeting({ date: '1990-03-01' }, [['原千景', '']]),
    ]);
    const first = await search(archive, '原千景');
    expect(namesOf(first)).toEqual(['柚原千景']);
    const second = await search(archive, '原千景', first);
    expect([namesOf(second), second.next]).toEqual([['原千景', '柚原千景'], null]);
    expect(namesOf(await search(archive, '原千景', null, '1990-12-31'))).toEqual(['原千景']);
  });
});
