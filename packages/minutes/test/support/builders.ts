import { createMemorySource, speechIdOf } from '../../src/index.ts';

/** A well-formed meeting id from a day and a number that tells that day's meetings apart. */
export const issueIdFor = (date, number = 0) =>
  `12170${String(number).padStart(4, '0')}X001${date.replaceAll('-', '')}`;

/** A meeting with its record 0. Each line is `[speaker, body, fields?]`. */
export function buildMeeting({ date, number = 0, ...meeting }, lines) {
  const issueId = issueIdFor(date, number);
  const header = { issueId, date, session: 217, house: '衆議院', meetingName: '予算委員会', issue: '第1号' };
  return [['会議録情報', '', { text: '出席委員' }], ...lines].map(([speaker, body, fields], speechOrder) => ({
    ...header,
    ...meeting,
    speechId: speechIdOf(issueId, speechOrder),
    speechOrder,
    speaker,
    speakerReading: null,
    group: null,
    position: null,
    role: null,
    text: `○${speaker}君\u3000${body}`,
    ...fields,
  }));
}

/** A source over remarks that a test can publish to and withdraw from, with a log of its queries. */
export function buildArchive(remarks = []) {
  const memory = createMemorySource(() => archive.remarks);
  const archive = {
    remarks: [...remarks],
    queries: [],
    publish: (meeting) => (archive.remarks = [...archive.remarks, ...meeting]),
    withdraw: (issueId) => (archive.remarks = archive.remarks.filter((remark) => remark.issueId !== issueId)),
    search(query, options) {
      archive.queries.push(query);
      return memory.search(query, options);
    },
  };
  return archive;
}
