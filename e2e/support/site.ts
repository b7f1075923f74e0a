import { resolve } from 'node:path';
import { createLibrarySource } from '@parliament/minutes';
import { createSampleSource, isSampleIssueId, SAMPLE_URL } from '@parliament/minutes/sample';
import { createStandInSummarizer, NO_RATE_LIMITS, startServer } from '../../apps/server/src/start.ts';

/** The real server with the built web app, on the sample minutes or on a loopback library. */
export async function startSite({ minutesUrl = SAMPLE_URL, gapMs = 30, hasBackend = true, ...options } = {}) {
  const summarizer = createStandInSummarizer(isSampleIssueId);
  const server = await startServer({
    source:
      minutesUrl === SAMPLE_URL
        ? createSampleSource()
        : createLibrarySource({ url: minutesUrl, loopbackGapMs: 0 }),
    summarizer,
    limits: NO_RATE_LIMITS,
    web: {
      root: resolve('apps/mobile/dist'),
      settings: { minutesUrl, minutesGapMs: gapMs, backendUrl: hasBackend ? '/' : undefined },
    },
    ...options,
  });
  return { ...server, summarizer, storagePrefix: minutesUrl === SAMPLE_URL ? 'sample/' : 'library/' };
}

/** Stores follows as the app would, unless it has stored some already. A keyword may be a list of wordings. */
export function seedFollows(page, site, { speakers = [], keywords = [], notify = false }) {
  const common = (id) => ({ id, notify, createdAt: '2025-01-01T00:00:00.000Z' });
  const data = {
    speakers: speakers.map((name, i) => ({
      ...common(`s${i}`),
      name,
      nameReading: null,
      lastGroup: null,
      lastPosition: null,
      houses: [],
    })),
    keywords: keywords.map((keyword, i) => {
      const [term, ...otherWordings] = [keyword].flat();
      return { ...common(`k${i}`), term, otherWordings };
    }),
    notificationsOn: true,
    revision: 1,
  };
  return page.addInitScript(
    ([key, value]) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
    [`${site.storagePrefix}follows`, JSON.stringify({ version: 1, data })],
  );
}

/** Resolves once the replay server has had no new request for a while. */
export async function untilQuiet(replay, quietMs = 1500) {
  for (let count = -1; count !== replay.log().count; await new Promise((done) => setTimeout(done, quietMs))) {
    count = replay.log().count;
  }
}
