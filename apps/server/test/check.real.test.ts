import { createLibrarySource } from '@parliament/minutes';
import { remarksOfMeetings, startReplay } from '@parliament/minutes/testing/recorded';
import { expect, onTestFinished, test } from 'vitest';
import { DATABASES, keyword, speaker, testServer } from './support/server.ts';

test.each(DATABASES)(
  'on %s, alerts count what real late minutes hold, through a busy library',
  async (kind) => {
    const replay = await startReplay({ asOf: '2025-04-30' });
    onTestFinished(replay.close);
    const late = replay.meetings.filter(
      ({ issueID }, index) => /X\d{3}20250[23]/.test(issueID) && index % 2 === 0,
    );
    const ids = late.map(({ issueID }) => issueID);
    const source = createLibrarySource({ url: replay.url, loopbackGapMs: 0 });
    const server = await testServer(kind, { source, now: Date.now });
    const remarks = remarksOfMeetings(late)
      .flat()
      .filter(({ speechOrder }) => speechOrder > 0);
    const mentions = (...words) =>
      remarks.filter(({ text }) => words.some((word) => text.includes(word))).length;
    const name = remarks.at(-1).speaker;
    const reader = await server.reader([
      keyword('ai', 'a'),
      keyword('夫婦別姓', 'b', ['夫婦別氏']),
      keyword('予算', 'c'),
      speaker(name),
    ]);

    replay.control({ withhold: ids });
    await server.runCheck();
    replay.control({ publish: ids, fail: ['busy'] });
    await server.runCheck();

    expect(await reader.collect()).toEqual(
      expect.arrayContaining([
        `${mentions('ＡＩ')} new remarks mention keyword ai`,
        `${mentions('夫婦別姓', '夫婦別氏')} new remarks mention keyword 夫婦別姓`,
        `${mentions('予算')} new remarks mention keyword 予算`,
        expect.stringMatching(
          `^${remarks.filter((remark) => remark.speaker === name).length} new remarks? by ${name}$`,
        ),
      ]),
    );
    expect(replay.log().overlaps).toBe(0);
  },
);
