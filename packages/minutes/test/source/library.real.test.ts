import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createLibrarySource, parseLibraryAnswer, remarkSchema } from '../../src/index.ts';
import { isSampleIssueId, sampleRemarks } from '../../src/sample/index.ts';
import { readRecorded, remarksOfMeetings, startReplay } from '../support/recorded.ts';
import { behavesAsMinutesSource } from './contract.ts';

let replay, archive;

beforeAll(async () => {
  replay = await startReplay();
  const source = createLibrarySource({ url: replay.url, loopbackGapMs: 0 });
  archive = { source, remarks: remarksOfMeetings(replay.meetings).flat() };
}, 60_000);
beforeEach(() => replay.control({ clearLog: true }));
afterAll(() => replay.close());

describe('the client as a source', () => {
  behavesAsMinutesSource(() => archive, {
    word: '消費税',
    secondWord: '年金',
    name: '田中健',
    reading: 'いしばしげる',
    longMeeting: '121705261X01420250221',
  });
});

describe('recorded answers', () => {
  const files = readRecorded('responses');
  const isError = ({ name }) => name.startsWith('error');

  it.each(files.filter((file) => !isError(file)))('parses $name', ({ body }) => {
    const rows = body.speechRecord ?? body.meetingRecord?.flatMap((meeting) => meeting.speechRecord) ?? [];
    const { total, remarks } = parseLibraryAnswer(body);
    expect(total).toBe(body.numberOfRecords);
    expect(
      remarkSchema
        .array()
        .parse(remarks)
        .map((r) => [r.speechId, r.speaker, r.text]),
    ).toEqual(rows.map((row) => [row.speechID, row.speaker, row.speech ?? '']));
  });

  it.each(files.filter(isError))('reads $name as a refusal', ({ body }) => {
    expect(() => parseLibraryAnswer(body)).toThrow(
      expect.objectContaining({ failure: 'refused', message: expect.stringContaining(body.message) }),
    );
  });
});

describe('over HTTP', () => {
  it('never overlaps requests or shortens the gap', async () => {
    const source = createLibrarySource({ url: replay.url, loopbackGapMs: 50 });
    await Promise.all(['税', '年金', '教育', '防衛'].map((words) => source.search({ words, size: 1 })));
    expect(replay.log()).toMatchObject({ count: 4, overlaps: 0 });
    expect(replay.log().shortestGapMs).toBeGreaterThanOrEqual(50);
  });

  it.each([
    ['busy', 2000],
    ['busy-200', 2000],
    ['403', 2000],
    ['429', 10_000],
    ['503', 2000],
    ['portal', 2000],
    ['half-body', 2000],
    ['hang', 2000],
  ])('recovers from %s after %i ms', async (fault, waitMs) => {
    const query = { words: '消費税', size: 3 };
    const expected = await archive.source.search(query);
    replay.control({ fail: [fault], clearLog: true });
    const onEvent = vi.fn();
    const source = createLibrarySource({ url: replay.url, loopbackGapMs: 0, onEvent });

    expect(await source.search(query)).toEqual(expected);
    expect(onEvent.mock.calls.flat()).toEqual(['sending', 'settled', 'retrying', 'sending', 'settled']);
    expect(replay.log()).toMatchObject({ count: 2, overlaps: 0 });
    expect(replay.log().shortestGapMs).toBeGreaterThan(waitMs - 500);
  });
});

it('shares no speaker, group or id with the sample', () => {
  const namesIn = (remarks) => new Set(remarks.flatMap(({ speaker, group }) => [speaker, group ?? speaker]));
  const real = namesIn(archive.remarks);
  expect([...namesIn(sampleRemarks())].filter((name) => real.has(name))).toEqual(['会議録情報', '無所属']);
  expect(archive.remarks.filter(({ issueId }) => isSampleIssueId(issueId))).toEqual([]);
});
