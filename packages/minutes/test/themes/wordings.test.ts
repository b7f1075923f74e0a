import { expect, it } from 'vitest';
import {
  characterCount,
  MAX_KEYWORD_LENGTH,
  MAX_OTHER_WORDINGS,
  termKey,
  toMinutesForm,
} from '../../src/index.ts';
import { numberSpelling, splitList, STARTER_THEMES, suggestedWordings } from '../../src/themes/index.ts';

it.each([
  ['103万円', '百三万円'],
  ['１０３万円の壁', '百三万円の壁'],
  ['1,030,000円', '百三万円'],
  ['10%', '一〇％'],
  ['１００％', '一〇〇％'],
  ['3.5%', '三・五％'],
  ['GDP2%', 'GDP二％'],
  ['2025年', '二〇二五年'],
  ['2024年問題', '二〇二四年問題'],
  ['2000円', '二千円'],
  ['令和10年', '令和十年'],
  ['1500円', '千五百円'],
  ['1000万円', '一千万円'],
  ['11000人', '一万一千人'],
  ['1兆1000億円', '一兆一千億円'],
  ['100000000円', '一億円'],
  ['115.5兆円', '百十五・五兆円'],
  ['0.5', '〇・五'],
  ['3.11', '三・一一'],
  ['憲法9条 改正', '憲法九条 改正'],
  ['110番', '一一〇番'],
  ['8050問題', '八〇五〇問題'],
  ['12345678901234567', '一二三四五六七八九〇一二三四五六七'],
])('spells %j as %j', (typed, spelled) => expect(numberSpelling(typed)).toBe(spelled));

it.each(['消費税', 'G7', '5G', 'CO2', 'G20', 'C++ (', '𠮷', ''])('has no other spelling of %j', (typed) =>
  expect(numberSpelling(typed)).toBeNull(),
);

it.each([
  ['消費税、年金', ['消費税', '年金']],
  ['ai, ＡＩ，関税､ ', ['ai', '関税']],
  ['消費税 減税', ['消費税 減税']],
  ['1,500円,1,030,000円', ['1500円', '1030000円']],
  ['2024,2025', ['2024', '2025']],
  ['企業・団体献金', ['企業・団体献金']],
  ['、 ,', []],
])('reads %j as %j', (typed, items) => expect(splitList(typed)).toEqual(items));

it.each([
  ['選択的夫婦別姓', ['夫婦別姓', '夫婦別氏']],
  ['夫婦別氏', ['選択的夫婦別姓', '夫婦別姓']],
  ['sdgs', ['持続可能な開発目標']],
  ['ｲﾝﾎﾞｲｽ', ['適格請求書']],
  ['103万円の壁', ['百三万円の壁', '年収の壁', '百六万円の壁', '百三十万円の壁']],
  ['線状降水帯', []],
])('suggests for %j: %j', (term, wordings) => expect(suggestedWordings(term)).toEqual(wordings));

it('has starter themes that can be followed as they stand', () => {
  const wordings = STARTER_THEMES.flat();
  expect(wordings.map(toMinutesForm)).toEqual(wordings);
  expect(new Set(wordings.map(termKey)).size).toBe(wordings.length);
  expect(Math.max(...wordings.map(characterCount))).toBeLessThanOrEqual(MAX_KEYWORD_LENGTH);
  expect(Math.max(...STARTER_THEMES.map((theme) => theme.length - 1))).toBeLessThanOrEqual(
    MAX_OTHER_WORDINGS,
  );
});
