import {
  failedWith,
  PAGE_SIZE,
  remarkSchema,
  SourceError,
  type Remark,
  type RequestOptions,
} from '@parliament/minutes';
import { z } from 'zod';
import { create } from 'zustand';
import { cache } from '@/services/cache';
import { source } from '@/services/source';

const pageSchema = z.object({
  /** Records in the whole meeting, record 0 included. */
  total: z.number(),
  remarks: z.array(remarkSchema),
  cachedAt: z.number(),
});
export type MeetingPage = z.infer<typeof pageSchema>;

/** By page number. Page 0 holds records 0 to 99. */
export type MeetingPages = Partial<Record<number, MeetingPage>>;

export const useMeetings = create<Partial<Record<string, MeetingPages>>>(() => ({}));

export const pageNumberOf = (speechOrder: number): number => Math.floor(speechOrder / PAGE_SIZE);
export const pageCountOf = (total: number): number => Math.ceil(total / PAGE_SIZE);
export const meetingPageKey = (issueId: string, page: number): string => `meeting/${issueId}/${page}`;

// Requests for each page. The first answer ends the others before they are sent.
const wanted = new Map<string, AbortController>();

cache.onClear(() => {
  wanted.forEach((requests) => requests.abort());
  wanted.clear();
  useMeetings.setState({}, true);
});

const heldPage = (issueId: string, page: number): MeetingPage | undefined =>
  useMeetings.getState()[issueId]?.[page];

function hold(issueId: string, page: number, content: MeetingPage): MeetingPage {
  useMeetings.setState((meetings) => ({ [issueId]: { ...meetings[issueId], [page]: content } }));
  return content;
}

/** From memory or the cache; never a request. */
export async function cachedMeetingPage(issueId: string, page: number): Promise<MeetingPage | undefined> {
  const stored = heldPage(issueId, page)
    ? undefined
    : await cache.get(meetingPageKey(issueId, page), pageSchema);
  return heldPage(issueId, page) ?? (stored && hold(issueId, page, stored));
}

/** Always asks the source. Callers of any priority that want the same page share one request. */
export async function fetchMeetingPage(
  issueId: string,
  page: number,
  options: RequestOptions = {},
): Promise<MeetingPage> {
  const key = meetingPageKey(issueId, page);
  const requests = wanted.get(key) ?? new AbortController();
  wanted.set(key, requests);
  const signal = AbortSignal.any([requests.signal, ...(options.signal ? [options.signal] : [])]);
  try {
    const answer = await source.search({ issueId, skip: page * PAGE_SIZE }, { ...options, signal });
    if (requests.signal.aborted) throw new SourceError('abandoned');
    const content = hold(issueId, page, { ...answer, cachedAt: Date.now() });
    if (answer.total > 0) void cache.set(key, content);
    wanted.delete(key);
    requests.abort();
    return content;
  } catch (error) {
    const shared = requests.signal.aborted && failedWith(error, 'abandoned') && heldPage(issueId, page);
    if (shared) return shared;
    throw error;
  }
}

export async function loadMeetingPage(
  issueId: string,
  page: number,
  options?: RequestOptions,
): Promise<MeetingPage> {
  return (await cachedMeetingPage(issueId, page)) ?? fetchMeetingPage(issueId, page, options);
}

/** The number of the page that holds a remark, now loaded; or of the nearest, if there is no such remark. */
export async function loadPageHolding(
  issueId: string,
  speechOrder: number,
  options?: RequestOptions,
): Promise<number> {
  // A record's number is its place unless the meeting has gaps, and then it comes earlier.
  for (let page = pageNumberOf(speechOrder); ; page--) {
    try {
      const { remarks } = await loadMeetingPage(issueId, page, options);
      if (page === 0 || (remarks[0]?.speechOrder ?? Infinity) <= speechOrder) return page;
      if (remarks.length === 0) return 0;
    } catch (error) {
      if (page === 0 || !failedWith(error, 'out-of-range')) throw error;
      page = Math.min(page, pageCountOf((await loadMeetingPage(issueId, 0, options)).total) || 1);
    }
  }
}

/** The remarks of the unbroken run of loaded pages around one page. */
export function remarksAround(pages: MeetingPages | undefined, page: number): Remark[] {
  let first = page;
  while (pages?.[first] && pages[first - 1]) first--;
  const remarks: Remark[] = [];
  for (let next = first; pages?.[next]; next++) remarks.push(...(pages[next]?.remarks ?? []));
  return remarks;
}
