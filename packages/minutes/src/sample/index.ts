/**
 * The sample minutes. Every person, group, bill, figure and remark in them is invented.
 *
 * Meetings, with their age in days (a weekend date moves back to Friday). `…01` is the id
 * SAMPLE000000000000001.
 *   …01    9  衆議院 予算委員会: two pages, several answerers, a run of chair's calls, a vote
 *   …02   16  参議院 厚生労働委員会: three expert witnesses
 *   …03   48  衆議院 法務委員会: 選択的夫婦別姓 and 夫婦別氏
 *   …04   80  参議院 内閣委員会: 生成ＡＩ and ＳＤＧｓ
 *   …05  115  両院 国家基本政策委員会合同審査会
 *   …06  200  衆議院 財務金融委員会: インボイス, attached material after a rule line
 *   …07  260  衆議院 本会議: a long speech, answers given together, （続）, a standing vote
 *   …08  320  参議院 財政金融委員会
 *   …09, …10, …11  session 1: 1947-05-20 in each house, and 1947-05-23; old kanji
 *
 * People
 *   朝霧奈緒 (あさぎりなお)  a member with more than 20 remarks
 *   原千景, 柚原千景         one name is part of the other
 *   鳴海蒼太                 すばる会 until …06, みなとの会 from …05
 *   高遠誠治                 chairs …01
 *   真壁宗一郎               Prime Minister; 小早瀬律子 is Minister of Finance
 *   綾瀬川理, 小鳥遊恵, 津々見剛  expert witnesses (参考人), with no reading
 *   梶浦源之助               speaks only in 1947
 *
 * Keywords
 *   消費税 (more than 25 remarks over the year), 高額療養費, 年金, 生成ＡＩ, インボイス, ＳＤＧｓ,
 *   百三万円, 選択的夫婦別姓, 夫婦別氏. 線状降水帯 occurs once, near the end of a remark of more
 *   than 2,000 characters (…07, record 2).
 */
import { todayInJapan } from '../records/calendar.ts';
import type { Remark } from '../records/remark.ts';
import { createMemorySource } from '../source/memory-source.ts';
import type { MinutesSource } from '../source/source.ts';
import { budgetCommittee } from './meetings/budget.ts';
import { cabinetCommittee } from './meetings/cabinet.ts';
import { councillorsFinance, representativesFinance } from './meetings/finance.ts';
import { firstSession } from './meetings/first-session.ts';
import { judicialCommittee } from './meetings/judicial.ts';
import { leadersDebate } from './meetings/leaders-debate.ts';
import { plenary } from './meetings/plenary.ts';
import { welfareCommittee } from './meetings/welfare.ts';
import { remarksOfScript } from './script.ts';

/** As the minutes address, this selects the sample. */
export const SAMPLE_URL = 'sample';

// A meeting's id is its place here, so new ones go at the end.
const SCRIPTS = [
  budgetCommittee,
  welfareCommittee,
  judicialCommittee,
  cabinetCommittee,
  leadersDebate,
  representativesFinance,
  plenary,
  councillorsFinance,
  ...firstSession,
];

// The library's ids begin with a digit.
const sampleIssueId = (index: number): string => `SAMPLE${String(index + 1).padStart(15, '0')}`;

export function isSampleIssueId(id: string): boolean {
  return SCRIPTS.some((_, index) => sampleIssueId(index) === id);
}

let built: { today: string; remarks: Remark[] } | undefined;

/** Every record, meeting by meeting in the order spoken. */
export function sampleRemarks(today: string = todayInJapan()): Remark[] {
  if (built?.today !== today) {
    const remarks = SCRIPTS.flatMap((script, index) => remarksOfScript(script, sampleIssueId(index), today));
    built = { today, remarks };
  }
  return [...built.remarks];
}

export function createSampleSource(): MinutesSource {
  return createMemorySource(() => sampleRemarks());
}
