import { afterEach, beforeEach, vi } from 'vitest';
import { createLibrarySource, LIBRARY_URL } from '../../src/index.ts';

export const EMPTY = { total: 0, remarks: [] };

export const answer =
  (status, body, headers = {}) =>
  () =>
    new Response(body, { status, headers });
export const noHits = answer(200, '{"numberOfRecords":0}');

export function withFakeTimers() {
  beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] }));
  afterEach(() => vi.useRealTimers());
}

/** The client on a fetch that opens no socket: it gives `answers` in turn, and then `otherwise`. */
export function fakeLibrary({ answers = [], otherwise = noHits, latencyMs = 0, ...options } = {}) {
  const start = performance.now();
  const now = () => performance.now() - start;
  const requests = [];
  const events = [];
  const source = createLibrarySource({
    url: LIBRARY_URL,
    onEvent: (event) => events.push(event),
    async fetch(url, init) {
      const params = Object.fromEntries(new URL(url).searchParams);
      const request = { url, init, params, sentAt: now(), answeredAt: Infinity };
      requests.push(request);
      if (latencyMs) await new Promise((resolve) => setTimeout(resolve, latencyMs));
      const response = await (answers.shift() ?? otherwise)(init.signal);
      request.answeredAt = now();
      return response;
    },
    ...options,
  });
  return {
    source,
    requests,
    /** Resolves to the page, or to the kind of failure. */
    ask: (words, requestOptions?) => source.search({ words }, requestOptions).catch((error) => error.failure),
    asked: () => requests.map(({ params }) => params.any),
    sentAtSeconds: () => requests.map(({ sentAt }) => Math.floor(sentAt / 1000)),
    count: (event) => events.filter((one) => one === event).length,
  };
}

export async function finished(promise) {
  await vi.runAllTimersAsync();
  return promise;
}
