import type { Meeting, Remark } from '../records/remark.ts';
import { readOlder, type Cursor } from '../source/paging.ts';
import type { MinutesSource, RemarkQuery, RequestOptions } from '../source/source.ts';

const NAMES_PER_QUERY = 40;
// The library allows 2,000 bytes; the rest is for the other conditions.
const NAME_BYTES_PER_QUERY = 1800;

/** Splits names into as few OR queries as fit. */
export function batchNames(names: readonly string[]): string[][] {
  const batches: string[][] = [];
  let bytes = 0;
  for (const name of names) {
    const size = new URLSearchParams({ '': name }).toString().length;
    const batch = batches.at(-1);
    if (batch && batch.length < NAMES_PER_QUERY && bytes + size <= NAME_BYTES_PER_QUERY) {
      batch.push(name);
      bytes += size;
    } else {
      batches.push([name]);
      bytes = size;
    }
  }
  return batches;
}

/** Every hit of a query in the given meetings, each once. Days with none of them are jumped over. */
export async function hitsInMeetings(
  source: MinutesSource,
  query: RemarkQuery,
  meetings: readonly Pick<Meeting, 'issueId' | 'date'>[],
  options?: RequestOptions,
): Promise<Remark[]> {
  const issueIds = new Set(meetings.map(({ issueId }) => issueId));
  const days = meetings.map(({ date }) => date).sort();
  const hits = new Map<string, Remark>();
  let until = days.at(-1);
  let cursor: Cursor | null = null;
  while (until) {
    const left = meetings.filter(({ date }) => date <= (until ?? ''));
    const issueId = left.length === 1 ? left[0]?.issueId : undefined;
    const step = await readOlder(source, { ...query, issueId, from: days[0], until }, cursor, options);
    for (const remark of step.remarks) if (issueIds.has(remark.issueId)) hits.set(remark.speechId, remark);
    const openDay = step.next?.day ?? '';
    const nextDay = days.findLast((day) => day <= openDay);
    // A cursor holds only for the query that gave it, which `until` decides.
    cursor = nextDay === openDay ? step.next : null;
    if (!cursor) until = nextDay;
  }
  return [...hits.values()];
}
