import uniqBy from 'lodash/uniqBy.js';
import { termKey, tidyTerm } from '../text/terms.ts';
import { numberSpelling } from './numbers.ts';

/** A keyword, then its other wordings. */
export type Theme = readonly [term: string, ...otherWordings: string[]];

/** Subjects, not positions on them, each spelled as the minutes spell it. */
export const STARTER_THEMES: readonly Theme[] = [
  ['物価高', '物価上昇', 'インフレ'],
  ['賃上げ', '賃金の引上げ', '賃金引上げ', '賃金上昇'],
  ['消費税'],
  ['インボイス', '適格請求書'],
  ['年収の壁', '百三万円の壁', '百六万円の壁', '百三十万円の壁'],
  ['年金'],
  ['高額療養費', '高額医療費'],
  ['少子化', '出生率', '出生数'],
  ['教育無償化', '教育の無償化', '高校無償化', '授業料無償化'],
  ['選択的夫婦別姓', '夫婦別姓', '夫婦別氏'],
  ['政治資金', '企業・団体献金', '政治と金'],
  ['憲法改正', '改憲'],
  ['防衛費', '防衛予算', '防衛関係費'],
  ['関税'],
  ['原子力発電', '原発'],
  ['再生可能エネルギー', '再エネ'],
  ['食料安全保障', '食料安保', '食料自給率'],
  ['防災', '減災', '国土強靱化'],
  ['外国人労働者', '外国人材', '技能実習', '育成就労'],
  ['生成ＡＩ', '人工知能'],
  ['マイナンバー', 'マイナ保険証', 'マイナカード'],
  ['ＳＤＧｓ', '持続可能な開発目標'],
];

/** What a term needs in order to find anything: the minutes' spelling of its digits. */
export function neededWordings(term: string): string[] {
  const spelling = numberSpelling(term);
  return spelling ? [spelling] : [];
}

/** Other wordings worth offering: the needed ones, then those of a starter theme that has the term. */
export function suggestedWordings(term: string): string[] {
  const own = [term, ...neededWordings(term)];
  const keys = own.map(termKey);
  const theme = STARTER_THEMES.find((wordings) =>
    wordings.some((wording) => keys.includes(termKey(wording))),
  );
  return uniqBy([...own, ...(theme ?? [])], termKey).slice(1);
}

// The comma of 1,000 is no separator.
const THOUSANDS_COMMA = /([\d０-９])[,，](?=[\d０-９]{3}(?![\d０-９]))/g;
const SEPARATOR = /[、,，､]/;

/** The different items of a list typed with 、 or commas. Anything else is one item. */
export function splitList(typed: string): string[] {
  const items = typed.replace(THOUSANDS_COMMA, '$1').split(SEPARATOR).map(tidyTerm);
  return uniqBy(items.filter(Boolean), termKey);
}
