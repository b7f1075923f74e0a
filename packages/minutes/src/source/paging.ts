import { z } from 'zod';
import { isFrontMatter, type Remark } from '../records/remark.ts';
import {
  failedWith,
  PAGE_SIZE,
  type MinutesSource,
  type RemarkPage,
  type RemarkQuery,
  type RequestOptions,
} from './source.ts';

/**
 * A place in a query's hits. It is anchored to a day, because a meeting published between two
 * pages moves every offset after it.
 */
export const cursorSchema = z.object({
  /** The open day: all hits before it in reading order are read, and it is not finished. */
  day: z.string(),
  /** Hits of that day already read. */
  skip: z.number(),
  /** Hits from that day onward. Another figure from the source means that the rows have moved. */
  total: z.number(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export interface Step {
  /** Exact names only, and no record 0 unless the query asks for it. */
  remarks: Remark[];
  /** Null after the last hit. */
  next: Cursor | null;
  /** The source's own count, from the cursor's day onward. It includes longer names. */
  total: number;
}

export type Direction = 'newest' | 'oldest';

function wanted(query: RemarkQuery, rows: Remark[]): Remark[] {
  if (query.frontMatter) return rows;
  const names = query.speakers && new Set(query.speakers);
  return rows.filter((row) => !isFrontMatter(row) && (!names || names.has(row.speaker)));
}

/** `rows` are in reading order and follow `skipped` rows of the cursor's day. */
function toStep(
  query: RemarkQuery,
  rows: Remark[],
  total: number,
  from: Cursor | null,
  skipped: number,
): Step {
  const remarks = wanted(query, rows);
  const day = rows.at(-1)?.date;
  const read = skipped + rows.length;
  if (day === undefined || read >= total) return { remarks, next: null, total };
  const skip = rows.filter((row) => row.date === day).length + (day === from?.day ? skipped : 0);
  return { remarks, next: { day, skip, total: total - read + skip }, total };
}

async function unlessOutOfRange(page: Promise<RemarkPage>): Promise<RemarkPage | null> {
  try {
    return await page;
  } catch (error) {
    if (failedWith(error, 'out-of-range')) return null;
    throw error;
  }
}

/** The next hundred hits, going back in time. If the rows have moved, the open day is read again. */
export async function readOlder(
  source: MinutesSource,
  query: RemarkQuery,
  cursor: Cursor | null,
  options?: RequestOptions,
): Promise<Step> {
  const anchored = { ...query, until: cursor?.day ?? query.until };
  if (cursor && cursor.skip > 0) {
    const page = await unlessOutOfRange(source.search({ ...anchored, skip: cursor.skip }, options));
    if (page?.total === cursor.total) return toStep(query, page.remarks, page.total, cursor, cursor.skip);
  }
  const page = await source.search(anchored, options);
  return toStep(query, page.remarks, page.total, cursor, 0);
}

/** The next hundred hits, going forward in time. The source cannot sort, so this reads from its end. */
export async function readNewer(
  source: MinutesSource,
  query: RemarkQuery,
  cursor: Cursor | null,
  options?: RequestOptions,
): Promise<Step> {
  const anchored = { ...query, from: cursor?.day ?? query.from };
  // Without a count, the first page is asked for: it gives one, and may be all there is.
  let { total, skip: skipped } = cursor ?? { total: PAGE_SIZE, skip: 0 };
  for (;;) {
    const size = Math.min(PAGE_SIZE, total - skipped);
    const skip = total - skipped - size;
    const page = await unlessOutOfRange(source.search({ ...anchored, skip, size }, options));
    const isEverything = page?.remarks.length === page?.total;
    if (page && (isEverything || page.total === total)) {
      return toStep(query, [...page.remarks].reverse(), page.total, cursor, isEverything ? 0 : skipped);
    }
    total = page?.total ?? PAGE_SIZE;
    skipped = 0;
  }
}
