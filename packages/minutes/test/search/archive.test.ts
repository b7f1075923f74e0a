import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/index.ts';
import { findMeetings, readArchiveForm } from '../../src/search/index.ts';
import { buildArchive, buildMeeting } from '../support/builders.ts';

const BLANK = { year: null, month: null, meetingName: '', house: null, session: '' };
const read = (form) => readArchiveForm({ ...BLANK, ...form }, '2025-04-15');

describe('the archive form', () => {
  it.each([
    [{}, {}],
    [
      { year: 1947, month: 5 },
      { from: '1947-05-20', until: '1947-05-31' },
    ],
    [{ year: 1947 }, { from: '1947-05-20', until: '1947-12-31' }],
    [
      { year: 2024, month: 2 },
      { from: '2024-02-01', until: '2024-02-29' },
    ],
    [
      { year: 2025, month: 4 },
      { from: '2025-04-01', until: '2025-04-15' },
    ],
    [{ session: '　２１７ ' }, { session: 217 }],
    [{ session: '第1回国会' }, { session: 1 }],
    [
      { meetingName: ' 予算　委員会', house: '参議院' },
      { meetingName: '予算委員会', house: '参議院' },
    ],
    [{ meetingName: 'tpp' }, { meetingName: 'ＴＰＰ' }],
  ])('%j asks for %j', (form, query) => expect(read(form).query).toEqual({ frontMatter: true, ...query }));

  it.each([
    [{ year: 2026 }, { period: 'future' }],
    [{ year: 2025, month: 5 }, { period: 'future' }],
    [{ year: 1947, month: 4 }, { period: 'before-first-sitting' }],
    [{ year: 1946 }, { period: 'before-first-sitting' }],
    [{ month: 4 }, { period: 'month-without-year' }],
    [{ meetingName: '会'.repeat(101) }, { meetingName: 'name-too-long' }],
    ...['0', '1000', '-1', '1.5', 'abc'].map((session) => [{ session }, { session: 'not-a-session' }]),
  ])('%j is blocked with %j', (form, problems) => expect(read(form)).toEqual({ query: null, problems }));
});

it('lists each meeting once, newest first, when another is published between pages', async () => {
  const days = Array.from({ length: 230 }, (_, index) => addDays('2025-01-01', -index));
  const archive = buildArchive(days.flatMap((date) => buildMeeting({ date }, [['原千景', '']])));
  const { query } = read({});
  let found = await findMeetings(archive, query, null);
  expect([found.rows.length, found.total]).toEqual([100, 230]);

  archive.publish(buildMeeting({ date: '2025-02-01' }, []));
  while (found.next) found = await findMeetings(archive, query, found);
  expect(found.rows.map(({ date }) => date)).toEqual(days);
  expect(found.rows[0]).not.toHaveProperty('text');
});
