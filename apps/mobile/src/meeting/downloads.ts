import { SourceError } from '@parliament/minutes';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { create } from 'zustand';
import { cache } from '@/services/cache';
import {
  fetchMeetingPage,
  holdStoredPages,
  pageCountOf,
  releaseMeeting,
  totalOf,
  useMeetings,
  type MeetingPages,
} from '@/store/meetings';

// Minutes are corrected for some weeks after they first appear.
export const RECHECK_AFTER_MS = 7 * 24 * 60 * 60_000;
const CLOSED_MEETINGS_IN_MEMORY = 2;

/** The meetings being completed, by id. */
export const useDownloads = create<Partial<Record<string, Promise<void>>>>(() => ({}));

let untilCleared = new AbortController();
cache.onClear(() => {
  untilCleared.abort();
  untilCleared = new AbortController();
});

/** Missing pages first, onward from the reader and then back; then those that may have been revised. */
function pagesToFetch(pages: MeetingPages | undefined, from: number): number[] {
  const total = totalOf(pages);
  if (total === undefined) return [0];
  const isDue = (number: number): boolean => {
    const page = pages?.[number];
    return !page || page.total !== total || Math.abs(Date.now() - page.cachedAt) > RECHECK_AFTER_MS;
  };
  return sortBy(
    range(pageCountOf(total)).filter(isDue),
    (page) => !!pages?.[page],
    (page) => page < from,
    (page) => Math.abs(page - from),
  );
}

async function complete(issueId: string, from: number, signal: AbortSignal): Promise<void> {
  await holdStoredPages(issueId);
  const fetched = new Set<number>();
  for (;;) {
    if (signal.aborted) throw new SourceError('abandoned');
    const page = pagesToFetch(useMeetings.getState()[issueId], from).find((due) => !fetched.has(due));
    if (page === undefined) return;
    fetched.add(page);
    await fetchMeetingPage(issueId, page, { priority: 'background', signal });
  }
}

/** Makes all of a meeting readable offline. It goes on after its screen has closed, and stops at a failure. */
export function downloadMeeting(issueId: string, fromPage = 0): Promise<void> {
  const running = useDownloads.getState()[issueId];
  if (running) return running;
  const download = complete(issueId, fromPage, untilCleared.signal).finally(() => {
    useDownloads.setState({ [issueId]: undefined });
    freeMemory(issueId);
  });
  useDownloads.setState({ [issueId]: download });
  return download;
}

const open: string[] = [];
let closed: string[] = [];

function freeMemory(issueId: string): void {
  if (open.includes(issueId) || useDownloads.getState()[issueId]) return;
  closed = [issueId, ...closed.filter((id) => id !== issueId)];
  const spare = closed.splice(CLOSED_MEETINGS_IN_MEMORY);
  // A meeting that was not found may be published by the next visit.
  if (totalOf(useMeetings.getState()[issueId]) === 0) spare.push(issueId);
  spare.filter((id) => !open.includes(id) && !useDownloads.getState()[id]).forEach(releaseMeeting);
}

/** Keeps a meeting in memory until the returned function is called. */
export function retainMeeting(issueId: string): () => void {
  open.push(issueId);
  return () => {
    open.splice(open.indexOf(issueId), 1);
    freeMemory(issueId);
  };
}
