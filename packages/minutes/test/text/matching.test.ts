import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createMatcher, splitAtHits, toMinutesForm } from '../../src/index.ts';

const marked = (terms, text) =>
  splitAtHits(text, createMatcher(terms)(text))
    .map((piece) => (piece.isHit ? `<${piece.text}>` : piece.text))
    .join('');

it.each([
  [['ai'], '生成ＡＩとAI', '生成<ＡＩ>と<AI>'],
  [['ＳＤＧＳ'], 'ＳＤＧｓの目標', '<ＳＤＧｓ>の目標'],
  [['ｲﾝﾎﾞｲｽ'], 'インボイス制度', '<インボイス>制度'],
  [['e-tax'], 'ｅ―Ｔａｘで申告', '<ｅ―Ｔａｘ>で申告'],
  [['C++ ('], 'Ｃ＋＋（言語）とＣＣ', '<Ｃ＋＋><（>言語）とＣＣ'],
  [['&'], 'Ｍ＆Ａ', 'Ｍ<＆>Ａ'],
  [['.*', '[税]', '\\'], '消費税', '消費税'],
  [['𠮷'], '吉田と𠮷田と𠮟責', '吉田と<𠮷>田と𠮟責'],
  [['夫婦', '夫婦別姓'], '夫婦別姓と夫婦', '<夫婦別姓>と<夫婦>'],
  [['年金\u3000税'], '税と年金', '<税>と<年金>'],
  [['', ' '], '消費税', '消費税'],
])('%j marks %j as %j', (terms, text, expected) => expect(marked(terms, text)).toBe(expected));

it('highlights whatever the search for a term finds, and loses no text', () => {
  const word = fc.string({ unit: fc.constantFrom(...'aZｂ1-.*+?^$()[]{}|\\/&ｲ税𠮷'), minLength: 1 });
  fc.assert(
    fc.property(word, (term) => {
      const form = toMinutesForm(term);
      expect(marked([term], `前${form}後`)).toBe(`前<${form}>後`);
    }),
    { seed: 7, numRuns: 500 },
  );
});
