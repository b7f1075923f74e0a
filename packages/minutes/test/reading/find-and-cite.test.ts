import { describe, expect, it } from 'vitest';
import { citationOf, findInRemarks, officialUrl } from '../../src/reading/index.ts';
import { meetingOf, member, minister, remarkOf } from './cast.ts';

describe('findInRemarks', () => {
  const meeting = meetingOf([member('厚生年金とＡＩ、大臣に伺います。'), minister('年金は年金です。')]);
  const found = (terms, speaker) =>
    findInRemarks(meeting, terms, speaker).map(
      ({ speechOrder, start, end }) => speechOrder + meeting[speechOrder].text.slice(start, end),
    );

  it('finds parts of words, in either width and case', () => {
    expect(found(['年金', 'ai'])).toEqual(['1年金', '1ＡＩ', '2年金', '2年金']);
  });

  it('looks in neither the label nor record 0', () => {
    expect(found(['大臣', '出席'])).toEqual(['1大臣']);
  });

  it('keeps to one speaker when asked', () => {
    expect(found(['年金'], '朝霧花子')).toEqual(['1年金']);
  });
});

describe('citationOf', () => {
  const remark = remarkOf(minister('一つです。二つです。\r\n　三つです。四つです。'));
  const link = `https://kokkai.ndl.go.jp/txt/${remark.issueId}/1`;

  it('cites a whole remark in Japanese', () => {
    expect(citationOf(remark, 'ja').split('\n')).toEqual([
      '「一つです。二つです。',
      '三つです。四つです。」',
      '',
      '鷹羽一郎（財務大臣）',
      '第217回国会 衆議院 予算委員会 第1号 2025年2月21日',
      link,
      '出典：国立国会図書館「国会会議録検索システム」(https://kokkai.ndl.go.jp/)',
    ]);
  });

  it('cites chosen sentences in English, in the order spoken, and marks what is left out', () => {
    expect(citationOf(remark, 'en', [3, 0]).split('\n')).toEqual([
      '“一つです。 […] 四つです。”',
      '',
      '鷹羽一郎 (財務大臣)',
      'Diet session 217, House of Representatives, 予算委員会, No. 1, 21 February 2025',
      link,
      'Excerpt. Source: National Diet Library, Diet Minutes Search System (https://kokkai.ndl.go.jp/)',
    ]);
  });

  it('marks no omission between neighbouring sentences', () => {
    expect(citationOf(remark, 'ja', [0, 1, 2])).toContain('「一つです。二つです。\n三つです。」');
    expect(citationOf(remark, 'ja', [0, 2])).toContain('「一つです。（中略）三つです。」');
  });

  it('links to a meeting when no remark is named', () => {
    expect(officialUrl({ issueId: remark.issueId })).toBe(link.slice(0, -2));
  });
});
