import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  addDays,
  isChair,
  isChairCall,
  isFrontMatter,
  issueIdSchema,
  remarkSchema,
  splitLabel,
} from '../../src/index.ts';
import { createSampleSource, isSampleIssueId, sampleRemarks } from '../../src/sample/index.ts';
import { behavesAsMinutesSource } from '../source/contract.ts';

const TODAY = '2026-03-04';
const records = sampleRemarks(TODAY);
const remarks = records.filter((remark) => !isFrontMatter(remark));
const saying = (word) => remarks.filter(({ text }) => text.includes(word));
const by = (name) => remarks.filter(({ speaker }) => speaker === name);
const distinct = (rows, pick) => [...new Set(rows.map(pick))];

afterEach(() => vi.useRealTimers());

describe('as a source', () => {
  behavesAsMinutesSource(() => ({ source: createSampleSource(), remarks: sampleRemarks() }), {
    word: '消費税',
    secondWord: '年金',
    name: '原千景',
    reading: 'あさぎり',
    longMeeting: 'SAMPLE000000000000001',
  });
});

describe('dates and ids', () => {
  it('keeps ids from day to day while the dates follow today in Japan', async () => {
    const source = createSampleSource();
    const newestAt = async (now) => {
      vi.setSystemTime(now);
      return (await source.search({ frontMatter: true, size: 1 })).remarks[0];
    };
    const [before, after] = [await newestAt('2026-03-04T14:59Z'), await newestAt('2026-03-04T15:00Z')];
    expect([before.date, after.date]).toEqual(['2026-02-23', '2026-02-24']);
    expect(after.text).toMatch(/^令和八年二月二十四日（火曜日）\r\n/);
    expect(sampleRemarks('2031-12-31').map((r) => r.speechId)).toEqual(records.map((r) => r.speechId));
  });

  it.each([0, 1, 2, 3, 4, 5, 6])('sits on weekdays of the past year, twice in 30 days (day %i)', (offset) => {
    const today = addDays(TODAY, offset);
    const days = sampleRemarks(today).flatMap((r) => (isFrontMatter(r) && r.session > 1 ? r.date : []));
    expect(days.filter((day) => day >= today || day < addDays(today, -334))).toEqual([]);
    expect(days.filter((day) => new Date(day).getUTCDay() % 6 === 0)).toEqual([]);
    expect(days.filter((day) => day > addDays(today, -30))).toHaveLength(2);
  });

  it('starts session 1 on 1947-05-20', () => {
    const first = records.filter(({ session }) => session === 1);
    expect(distinct(first, (r) => r.date)).toEqual(['1947-05-20', '1947-05-23']);
    expect(first[0].text).toMatch(/^昭和二十二年五月二十日（火曜日）[^]*會議/);
  });

  it('has well-formed ids that are told from real ones', () => {
    for (const { issueId } of records) expect(isSampleIssueId(issueIdSchema.parse(issueId))).toBe(true);
    expect(['121705261X01420250221', 'SAMPLE', ''].filter(isSampleIssueId)).toEqual([]);
  });
});

describe('the text', () => {
  it('follows the conventions of the minutes', () => {
    expect(remarkSchema.array().parse(records)).toEqual(records);
    for (const { text, speaker } of remarks) {
      expect(splitLabel(text).label).toContain(speaker[0]);
      expect(text).not.toMatch(/[ -~｜]|[^\r]\n|\n[^\u3000]/);
    }
  });

  it('labels speakers in the style of each house', () => {
    expect(distinct(remarks, (r) => splitLabel(r.text).label)).toEqual(
      expect.arrayContaining([
        ...['高遠委員長', '原委員', '真壁内閣総理大臣', '小早瀬国務大臣', '早蕨政府参考人'],
        ...['委員長（氷室和代君）', '葉月こずえ君', '参考人（小鳥遊恵君）', '会長（氷室和代君）'],
        ...['議長（久遠寺巌君）', '朝霧奈緒君（続）'],
      ]),
    );
  });

  it('opens and closes each meeting with its chair', () => {
    for (const issueId of distinct(records, (r) => r.issueId)) {
      const meeting = records.filter((r) => r.issueId === issueId);
      expect(meeting.map((r) => r.speechOrder)).toEqual([...meeting.keys()]);
      expect([meeting[1], meeting.at(-1)].map(isChair)).toEqual([true, true]);
    }
  });
});

describe('what other tests rely on', () => {
  it('has the people', () => {
    expect(by('朝霧奈緒').length).toBeGreaterThan(20);
    expect(distinct(by('鳴海蒼太'), (r) => r.group)).toEqual(['みなとの会', 'すばる会']);
    expect(by('小鳥遊恵')[0]).toMatchObject({ role: '参考人', speakerReading: null, group: null });
    expect(by('高遠誠治').every(isChair)).toBe(true);
    expect(remarks.some((_, i) => remarks.slice(i, i + 3).filter(isChairCall).length === 3)).toBe(true);
  });

  it('spreads 消費税 over months, speakers and groups', () => {
    const hits = saying('消費税');
    expect(hits.length).toBeGreaterThan(25);
    for (const pick of [(r) => r.date.slice(0, 7), (r) => r.speaker, (r) => r.group]) {
      expect(distinct(hits, pick).length).toBeGreaterThan(3);
    }
  });

  it.each([
    '高額療養費',
    '生成ＡＩ',
    '選択的夫婦別姓',
    '夫婦別氏',
    'インボイス',
    'ＳＤＧｓ',
    '百三万円',
    '年金',
  ])('debates %s', (word) => expect(saying(word).length).toBeGreaterThan(2));

  it('has one keyword only near the end of a long speech', () => {
    const [speech, ...others] = saying('線状降水帯');
    expect(others).toEqual([]);
    expect(speech.text.length).toBeGreaterThan(2000);
    expect(speech.text.slice(-200)).toContain('線状降水帯');
  });
});
