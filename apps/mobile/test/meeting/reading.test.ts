import { buildMeeting } from '@parliament/minutes/testing';
import { downloadMeeting, RECHECK_AFTER_MS } from '@/meeting/downloads';
import { cache } from '@/services/cache';
import { source } from '@/services/source';
import {
  fetchMeetingPage,
  loadedRemarks,
  meetingPageKey,
  releaseMeeting,
  useMeetings,
} from '@/store/meetings';
import {
  MAX_KEPT_MEETINGS,
  MAX_READINGS,
  noteOpened,
  readingOf,
  savedReadings,
  savePlace,
  setKept,
} from '@/store/readings';

const meetingOf = (number, length, body = '発言') =>
  buildMeeting(
    { date: '2025-02-21', number },
    Array.from({ length }, () => ['甲野太郎', body]),
  );
const [{ issueId }] = meetingOf(0, 0);

function serve(records) {
  const search = jest.spyOn(source, 'search');
  search.mockClear();
  return search.mockImplementation(async ({ skip }) => ({
    total: records.length,
    remarks: records.slice(skip, skip + 100),
  }));
}

beforeEach(async () => {
  jest.restoreAllMocks();
  await savedReadings.load();
  await savedReadings.update(() => ({ readings: [] }));
  await cache.clear();
});

it('completes a meeting onward from the reader in the background, and then needs no request', async () => {
  const search = serve(meetingOf(0, 448));
  await fetchMeetingPage(issueId, 2);
  await downloadMeeting(issueId, 2);
  expect(search.mock.calls.slice(1).map(([{ skip }, { priority }]) => [skip, priority])).toEqual(
    [300, 400, 100, 0].map((skip) => [skip, 'background']),
  );

  releaseMeeting(issueId);
  await downloadMeeting(issueId);
  expect(search).toHaveBeenCalledTimes(5);
  expect(loadedRemarks(useMeetings.getState()[issueId])).toHaveLength(449);
});

it('takes up a revision once the cached meeting is a week old', async () => {
  serve(meetingOf(0, 210));
  await downloadMeeting(issueId);
  const revised = meetingOf(0, 150, '訂正');
  serve(revised);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + RECHECK_AFTER_MS + 1000);
  await downloadMeeting(issueId);
  expect(loadedRemarks(useMeetings.getState()[issueId])).toEqual(revised);
});

it('drops an answer that was on its way when the cache was cleared, and keeps the place', async () => {
  const records = meetingOf(0, 150);
  await noteOpened(records[0], 151);
  await savePlace(issueId, { speechOrder: 120, offset: 8 }, 0.8);
  const search = jest.spyOn(source, 'search').mockImplementation(async () => {
    await cache.clear();
    return { total: 151, remarks: records.slice(0, 100) };
  });
  await expect(downloadMeeting(issueId)).rejects.toMatchObject({ failure: 'abandoned' });
  expect(search).toHaveBeenCalledTimes(1);
  expect([useMeetings.getState(), await cache.keys()]).toEqual([{}, []]);
  expect(readingOf(issueId).place).toEqual({ speechOrder: 120, offset: 8 });
});

it('never evicts a kept meeting', async () => {
  const [other] = meetingOf(1, 0);
  for (const records of [meetingOf(0, 50), meetingOf(1, 50)]) {
    serve(records);
    await noteOpened(records[0], 51);
    await downloadMeeting(records[0].issueId);
  }
  await setKept(issueId, true);
  await cache.makeRoom();
  await cache.makeRoom();
  expect(await cache.keys()).toEqual([meetingPageKey(issueId, 0)]);
  expect(readingOf(other.issueId)).toBeDefined();
});

it('bounds the list, dropping glanced-at meetings before started or kept ones', async () => {
  const meetings = Array.from({ length: MAX_READINGS + 30 }, (_, number) => meetingOf(number, 0)[0]);
  for (const [index, meeting] of meetings.entries()) {
    await noteOpened(meeting, 10);
    if (index < MAX_KEPT_MEETINGS) await setKept(meeting.issueId, true);
    if (index === MAX_KEPT_MEETINGS) await savePlace(meeting.issueId, { speechOrder: 3, offset: 0 }, 0.3);
  }
  expect(savedReadings.store.getState().readings).toHaveLength(MAX_READINGS);
  expect(meetings.slice(0, MAX_KEPT_MEETINGS + 1).filter((each) => !readingOf(each.issueId))).toEqual([]);
  expect(await setKept(meetings.at(-1).issueId, true)).toBe('limit');
});
