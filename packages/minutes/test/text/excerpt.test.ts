import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { characterCount, createMatcher, excerptOf } from '../../src/index.ts';

const excerpt = (body, terms = [], speaker = '朝霧奈緒') =>
  excerptOf({ speaker, text: `○${speaker}君\u3000${body}` }, createMatcher(terms));

describe('with a hit', () => {
  it('is centred on the first one', () => {
    const body = `${'前'.repeat(3000)}消費税${'後'.repeat(3000)}消費税`;
    expect(excerpt(body, ['消費税'])).toBe(`…${'前'.repeat(99)}消費税${'後'.repeat(96)}…`);
  });

  it('fills its 200 characters when the hit is at either end', () => {
    expect(excerpt(`税${'後'.repeat(300)}`, ['税'])).toBe(`税${'後'.repeat(198)}…`);
    expect(excerpt(`${'前'.repeat(300)}税`, ['税'])).toBe(`…${'前'.repeat(198)}税`);
  });

  it('keeps a greeting or a label that holds the hit', () => {
    expect(excerpt('清流クラブの朝霧です。伺います。', ['清流'])).toBe('清流クラブの朝霧です。伺います。');
    expect(excerpt('伺います。', ['朝霧'])).toBe('朝霧奈緒君 伺います。');
  });

  it('always shows it whole, within 200 whole characters', () => {
    const filler = fc
      .tuple(fc.constantFrom('あ', '𠮷', 'あ𠮷', 'あ。\r\n\u3000'), fc.nat(450))
      .map(([unit, count]) => unit.repeat(count));
    fc.assert(
      fc.property(filler, fc.integer({ min: 1, max: 30 }), filler, (before, length, after) => {
        const term = '税'.repeat(length);
        const shown = excerpt(before + term + after, [term]);
        expect(shown).toContain(term);
        expect(characterCount(shown)).toBeLessThanOrEqual(200);
        expect(shown.isWellFormed()).toBe(true);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('with no hit', () => {
  it('cuts only past 200 characters', () => {
    expect(excerpt('𠮷'.repeat(200), ['税'])).toBe('𠮷'.repeat(200));
    expect(excerpt('𠮷'.repeat(201), ['税'])).toBe(`${'𠮷'.repeat(199)}…`);
  });

  it('joins paragraphs and drops rule lines', () => {
    expect(excerpt('一です。\r\n\u3000二です。\r\n\u3000――――◇―――――')).toBe('一です。 二です。');
  });

  it.each([
    'おはようございます。清流クラブの朝霧奈緒です。\r\n\u3000本日は、質問の機会をいただき、ありがとうございます。',
    '清流クラブ、朝霧でございます。大臣、よろしくお願いいたします。',
    '原委員の御質問にお答えを申し上げます。',
    '御答弁ありがとうございました。',
  ])('starts after %j', (greeting) => expect(excerpt(`${greeting}本題です。`)).toBe('本題です。'));

  it('knows a name that ends in の', () => {
    expect(excerpt('けやきの会の鷺沢ふみのです。本題です。', [], '鷺沢ふみの')).toBe('本題です。');
  });

  it.each([
    'はい。',
    'これは財源の問題です。',
    'それは朝霧個人の見解です。',
    '増税に反対の朝霧です。',
    '算定の根拠についてお答えいたします。',
    '資料の提出をよろしくお願いします。',
    '質問の機会が奪われたことに抗議します。',
    '法案への御賛同、ありがとうございます。',
  ])('keeps %j, which says something', (opening) => {
    expect(excerpt(`${opening}本題です。`)).toBe(`${opening}本題です。`);
  });

  it('is never empty for a remark that is only thanks', () => {
    expect(excerpt('ありがとうございました。')).toBe('ありがとうございました。');
  });
});
