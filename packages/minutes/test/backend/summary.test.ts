import { expect, test } from 'vitest';
import { speakersInInput, summaryBodySchema, summaryInputOf } from '../../src/backend/index.ts';
import { buildMeeting } from '../support/builders.ts';

const meetingOf = (...lines) => buildMeeting({ date: '2025-04-10' }, lines);

test('the input is one "speaker: text" line a remark, without front matter or labels', () => {
  const { input, truncated } = summaryInputOf(
    meetingOf(['山田太郎', '伺います。\r\n\u3000注: 二点です。'], ['鈴木花子', 'はい。']),
  );
  expect([input, truncated]).toEqual(['山田太郎: 伺います。 注: 二点です。\n鈴木花子: はい。', false]);
  expect([...speakersInInput(input)]).toEqual(['山田太郎', '鈴木花子']);
});

test.each([
  [59_999, false],
  [60_000, false],
  [60_001, true],
])('%i characters are cut whole, to what the server accepts', (count, truncated) => {
  const meeting = meetingOf(['甲', '𠮷'.repeat(count - '甲: '.length)]);
  const body = summaryBodySchema.parse({
    ...summaryInputOf(meeting),
    issueId: meeting[0].issueId,
    language: 'ja',
  });
  expect([[...body.input].length, body.input.endsWith('𠮷'), body.truncated]).toEqual([
    Math.min(count, 60_000),
    true,
    truncated,
  ]);
});
