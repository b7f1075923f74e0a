import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  chairTitle,
  characterCount,
  createMatcher,
  EXCERPT_LENGTH,
  excerptOf,
  splitAtHits,
  splitLabel,
  termKey,
} from '../../src/index.ts';
import { citationOf, exchangeOf, outlineOf, typeset } from '../../src/reading/index.ts';
import { expectEveryCharacter } from './accounting.ts';
import { chair, meetingOf, member, minister, recordZero, remarkOf, secondMember } from './cast.ts';

const OPTIONS = { seed: 19470520, numRuns: 600 };
const FRAGMENTS = [
  ...'○（）「」〔〕。、？君…―─-◇・ 　\n𠮷ａA+(\\[$',
  ...'委員長 霧島 （続） （拍手） 〔参照〕 ―――――― 午後一時散会 起立多数。 よって、可決されました。 投票の結果を 御異議ありませんか。 お答えいたします。 出席委員 本日の会議に付した案件 一、'.split(
    ' ',
  ),
  '\r\n　',
  '年金について伺います。'.repeat(30),
];
const unit = fc.oneof(
  { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 9 },
  fc.string({ unit: 'grapheme', maxLength: 2 }),
);
const text = fc.string({ unit, maxLength: 40, size: 'max' });
const terms = fc.array(fc.string({ unit: fc.constantFrom(...FRAGMENTS.slice(0, -1)), maxLength: 2 }), {
  maxLength: 4,
});
const folded = (words) => termKey(words).replace(/[‐−―]/g, '-');
const speaker = fc.constantFrom(chair, member, secondMember, minister);

describe('on any text', () => {
  it('the label parser loses nothing, and finds a chair only in a label', () => {
    const property = fc.property(text, fc.constantFrom('', '○'), (rest, mark) => {
      const remark = { ...remarkOf(member('')), text: mark + rest };
      const { label, body } = splitLabel(remark.text);
      expect(remark.text.endsWith(body)).toBe(true);
      expect(remark.text.slice(0, remark.text.length - body.length).trimEnd()).toBe(label && `○${label}`);
      expect(label).toContain(chairTitle(remark) ?? '');
    });
    fc.assert(property, OPTIONS);
  });

  it('the typesetter accounts for every character', () => {
    const property = fc.property(text, speaker, (body, speak) => {
      expectEveryCharacter(remarkOf(speak(body)));
      expectEveryCharacter(recordZero(body));
    });
    fc.assert(property, OPTIONS);
  });

  it('the highlighter marks only the terms and changes nothing', () => {
    const property = fc.property(text, terms, (body, typed) => {
      const pieces = splitAtHits(body, createMatcher(typed)(body));
      const words = typed.map(folded).join(' ');
      expect(pieces.map((piece) => piece.text).join('')).toBe(body);
      for (const piece of pieces.filter(({ isHit }) => isHit)) expect(words).toContain(folded(piece.text));
    });
    fc.assert(property, OPTIONS);
  });

  it('an excerpt is short, splits no character and shows the hit', () => {
    const property = fc.property(text, text, (before, after) => {
      const excerpt = excerptOf(remarkOf(member(`${before}消費税${after}`)), createMatcher(['消費税']));
      expect(characterCount(excerpt)).toBeLessThanOrEqual(EXCERPT_LENGTH);
      expect(excerpt.isWellFormed()).toBe(true);
      expect(excerpt).toContain('消費税');
    });
    fc.assert(property, OPTIONS);
  });

  it('an exchange is an unbroken run that holds its remark, and a decision is a true quotation', () => {
    const lines = fc.array(fc.tuple(speaker, text).map(([speak, body]) => speak(body)));
    const property = fc.property(
      lines,
      text,
      fc.constantFrom('本会議', '予算委員会'),
      (said, front, meetingName) => {
        const meeting = [recordZero(front), ...meetingOf(said, { meetingName }).slice(1)];
        for (const { speechOrder } of meeting.slice(1)) {
          const { items } = exchangeOf(meeting, speechOrder, { total: meeting.length });
          const shown = items.flatMap((item) => item.calls ?? [item.remark]);
          expect(shown).toEqual(meeting.slice(shown[0].speechOrder, shown.at(-1).speechOrder + 1));
          expect(shown).toContain(meeting[speechOrder]);
        }
        for (const { speechOrder, start, end, text: words } of outlineOf(meeting).decisions) {
          expect(meeting[speechOrder].text.slice(start, end)).toBe(words);
        }
      },
    );
    fc.assert(property, { ...OPTIONS, numRuns: 200 });
  });

  // Work that grew with the square of the length would run far past the test's time limit.
  it.each([...'（「〔―-…。 ', '起立多数。', '投票の結果を。', '〔拍手〕\n'])(
    '200,000 of %j pass through',
    (piece) => {
      const remark = remarkOf(chair(`あ。${piece.repeat(200_000 / piece.length)}あ`));
      expect(typeset(remark).blocks.at(-1).end).toBe(remark.text.length);
      expect(citationOf(remark, 'ja')).toContain('あ」');
    },
  );
});
