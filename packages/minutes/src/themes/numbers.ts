import { tidyTerm, toHalfWidth } from '../text/terms.ts';

const DIGITS = '〇一二三四五六七八九';
const PLACES = ['', '十', '百', '千'];
const MYRIADS = ['', '万', '億', '兆'];

const NUMBER = /(\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.(\d+))?/g;
const LATIN = /[a-z]/i;
const PERCENT = /^(?:%|パーセント)/;
// 一一〇番 and 八〇五〇問題 are names, not amounts.
const NAMING = /^(?:番(?!目)|問題)/;
const YEAR = /^(?:19|20)\d\d$/;
const AFTER_YEAR = /^(?:$|[年 ぁ-ん])/;
const MYRIAD = /[万億兆]/;

const digitByDigit = (digits: string): string => digits.replace(/\d/g, (digit) => DIGITS.charAt(+digit));

/** Up to four digits. A thousand is 千 alone, but 一千 beside 万, 億 or 兆. */
function spellGroup(digits: string, isBesideMyriad: boolean): string {
  const spelled = [...digits].reverse().map((digit, place) => {
    if (digit === '0') return '';
    const isSilent = digit === '1' && place > 0 && !(place === 3 && isBesideMyriad);
    return (isSilent ? '' : digitByDigit(digit)) + PLACES[place];
  });
  return spelled.reverse().join('');
}

function spellAmount(digits: string, isBesideMyriad: boolean): string {
  const groups = digits.split(/(?=(?:\d{4})+$)/).reverse();
  if (digits.startsWith('0') || groups.length > MYRIADS.length) return digitByDigit(digits);
  const spelled = groups.map((group, index) =>
    Number(group) === 0 ? '' : spellGroup(group, isBesideMyriad || groups.length > 1) + MYRIADS[index],
  );
  return spelled.reverse().join('');
}

/**
 * The term with its numbers as stenographers write them, or null if that changes nothing. Amounts are
 * counted out (百三万円), while percentages and Western years go digit by digit (一〇％, 二〇二五年).
 */
export function numberSpelling(typed: string): string | null {
  const term = toHalfWidth(tidyTerm(typed));
  const spelled = term.replace(NUMBER, (number: string, whole: string, fraction = '', at: number) => {
    const [before, after] = [term.charAt(at - 1), term.slice(at + number.length)];
    const isPercent = PERCENT.test(after);
    // Ｇ７ and ５Ｇ keep their digits.
    if (!isPercent && LATIN.test(before + after.charAt(0))) return number;
    const digits = whole.replaceAll(',', '');
    const isReadOut = isPercent || NAMING.test(after) || (YEAR.test(whole) && AFTER_YEAR.test(after));
    const head = isReadOut
      ? digitByDigit(digits)
      : spellAmount(digits, MYRIAD.test(before + after.charAt(0)));
    return fraction ? `${head}・${digitByDigit(fraction)}` : head;
  });
  return spelled === term ? null : spelled.replaceAll('%', '％');
}
