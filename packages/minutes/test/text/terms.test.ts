import fc from 'fast-check';
import { expect, it } from 'vitest';
import { characterCount, termKey, tidyName, tidyTerm, toMinutesForm } from '../../src/index.ts';

it.each([
  ['\u3000消費税\u3000 減税\n', '消費税 減税'],
  ['ｲﾝﾎﾞｲｽ', 'インボイス'],
  ['インホ\u3099イス', 'インボイス'],
  ['消費\u200b税\ufeff率', '消費税率'],
  ['辻\u{e0100}', '辻'],
  ['C++ (', 'C++ ('],
  ['𠮷', '𠮷'],
  [' \u200b ', ''],
])('tidies %j to %j', (typed, tidy) => expect(tidyTerm(typed)).toBe(tidy));

it.each([
  ['consumption tax', 'Consumption Tax '],
  ['ＡＩ', 'ai'],
  ['ｲﾝﾎﾞｲｽ', 'インボイス'],
  ['生成ＡＩ\u3000規制', ' 生成Ai  規制'],
  ['ｅ―Ｔａｘ', 'E-tax'],
])('takes %j and %j for one keyword', (a, b) => expect(termKey(a)).toBe(termKey(b)));

it.each([
  ['夫婦別姓', '夫婦別氏'],
  ['𠮷', '吉'],
  ['C++', 'C'],
])('keeps %j and %j apart', (a, b) => expect(termKey(a)).not.toBe(termKey(b)));

it.each([
  ['ai', 'ＡＩ'],
  ['生成Ai', '生成ＡＩ'],
  ['ｇｄｐ', 'ＧＤＰ'],
  ['Asean', 'ＡＳＥＡＮ'],
  ['sdgs', 'ＳＤＧｓ'],
  ['IDECO', 'ｉＤｅＣｏ'],
  ['g7', 'Ｇ７'],
  ['g20', 'Ｇ20'],
  ['Ｆ３５', 'Ｆ35'],
  ['KC130', 'ＫＣ１３０'],
  ['e-tax', 'ｅ―Ｔａｘ'],
  ['ｅ―Ｇｏｖ', 'ｅ―Ｇｏｖ'],
  ['Covid-19', 'ＣＯＶＩＤ―１９'],
  ['RoHS', 'ＲｏＨＳ'],
  ['ｲﾝﾎﾞｲｽ\u3000廃止', 'インボイス 廃止'],
  ['C++ (', 'Ｃ＋＋ （'],
  ['M&A', 'Ｍ＆Ａ'],
  ['三〜五年', '三～五年'],
  ['𠮷', '𠮷'],
])('searches for %j as %j', (typed, form) => expect(toMinutesForm(typed)).toBe(form));

it('searches for the same keyword that was typed, whatever it is', () => {
  const term = fc.string({ unit: fc.constantFrom(...'aAzZａＺ1１-―+( \u3000ｲﾎﾞホ税𠮷'), maxLength: 12 });
  fc.assert(
    fc.property(term, (typed) => {
      const form = toMinutesForm(typed);
      expect(termKey(form)).toBe(termKey(typed));
      expect(toMinutesForm(form)).toBe(form);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

it('removes every space from a name', () => expect(tidyName(' 朝霧\u3000 奈緒 ')).toBe('朝霧奈緒'));

it('counts 𠮷 as one character', () => expect(characterCount('𠮷田')).toBe(2));
