const LATENCY_MS = 800;
const BUSY = '{"message":"(19001)現在、混み合っております。"}';

export const FAULTS = {
  busy: [400, BUSY],
  'busy-200': [200, BUSY],
  403: [403, ''],
  429: [429, 'Too Many Requests', '10'],
  503: [503, '<h1>Service Unavailable</h1>'],
  portal: [200, '<h1>Sign in to this network</h1>'],
  'half-body': [200, '{"numberOfRecords":12,"speechRecord":[{"spee'],
  hang: null,
};

const toRecord = (remark) => ({
  speechID: remark.speechId,
  issueID: remark.issueId,
  session: remark.session,
  nameOfHouse: remark.house,
  nameOfMeeting: remark.meetingName,
  issue: remark.issue,
  date: remark.date,
  speechOrder: remark.speechOrder,
  speaker: remark.speaker,
  speech: remark.text,
});

async function search(archive, url) {
  const given = Object.fromEntries(new URL(url).searchParams);
  const query = {
    words: given.any,
    speakers: given.speaker?.split(' '),
    issueId: given.issueID,
    from: given.from,
    until: given.until,
    skip: given.startRecord - 1,
    size: Number(given.maximumRecords),
  };
  return archive.search(query).then(
    ({ total, remarks }) => [
      200,
      JSON.stringify({ numberOfRecords: total, speechRecord: remarks.map(toRecord) }),
    ],
    ({ failure }) => [400, `{"message":"(${failure === 'out-of-range' ? 19004 : 19011})"}`],
  );
}

/** A `fetch` that answers as the library does, opens no socket, and takes its next answers from `faults`. */
export function createFaultyLibrary(archive) {
  const library = {
    faults: [],
    requests: [],
    /** A killed app's connection closes. */
    hangUp: () => library.requests.forEach((request) => (request.endedAt ??= Date.now())),
    async fetch(url, { signal }) {
      const request = { startedAt: Date.now(), fault: library.faults.shift() };
      library.requests.push(request);
      try {
        await new Promise((resolve, reject) => {
          signal.addEventListener('abort', reject);
          if (request.fault !== 'hang') setTimeout(resolve, LATENCY_MS);
        });
        const [status, body, retryAfter] = FAULTS[request.fault] ?? (await search(archive, url));
        return { status, ok: status === 200, headers: { get: () => retryAfter }, text: async () => body };
      } finally {
        request.endedAt ??= Date.now();
      }
    },
  };
  return library;
}
