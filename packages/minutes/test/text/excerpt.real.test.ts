import { expect, it } from 'vitest';
import {
  characterCount,
  createMatcher,
  excerptOf,
  isFrontMatter,
  splitLabel,
  toMinutesForm,
} from '../../src/index.ts';
import { skipGreetings } from '../../src/text/greeting.ts';
import { recordedMeetings } from '../support/recorded.ts';

const remarks = [...recordedMeetings(), ...recordedMeetings('partial')]
  .flat()
  .filter((r) => !isFrontMatter(r));

it.each([
  '消費税',
  '高額療養費',
  'ai',
  'sdgs',
  'e-tax',
  'ｲﾝﾎﾞｲｽ',
  '夫婦別姓',
  '夫婦別氏',
  '委員長',
  '(',
  '勞働',
])('highlights %s within 200 characters in every remark that has it', (typed) => {
  const findHits = createMatcher([typed]);
  const form = toMinutesForm(typed);
  const hits = remarks.filter(({ text }) => text.includes(form));
  const failures = hits.filter((remark) => {
    const excerpt = excerptOf(remark, findHits);
    return characterCount(excerpt) > 200 || findHits(excerpt).length === 0;
  });
  expect(hits.length).toBeGreaterThan(0);
  expect(failures.map(({ speechId }) => speechId)).toEqual([]);
});

it('gives every remark an excerpt with no label', () => {
  const failures = remarks.filter((remark) => !/^[^○\s].{0,199}$/u.test(excerptOf(remark, () => [])));
  expect(failures.map(({ speechId }) => speechId)).toEqual([]);
});

it('skips the opening of many remarks, and never a subject, a question or a stance', () => {
  const skipped = remarks.flatMap(({ text, speaker }) => {
    const body = splitLabel(text).body.trim();
    return body.slice(0, body.length - skipGreetings(body, speaker).length) || [];
  });
  expect(skipped.length).toBeGreaterThan(remarks.length / 5);
  const substance = /について|ですか|ません。|賛成|反対|法案|予算|[0-9０-９一-十百千万億兆][円％]|思います/;
  expect(skipped.filter((opening) => opening.length > 120 || substance.test(opening))).toEqual([]);
});
