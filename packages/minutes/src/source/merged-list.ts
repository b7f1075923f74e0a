import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { newestFirst, oldestFirst, remarkSchema, type Remark } from '../records/remark.ts';
import { cursorSchema, readNewer, readOlder, type Direction } from './paging.ts';
import type { MinutesSource, RemarkQuery, RequestOptions } from './source.ts';

/** What has been read of one query. */
export const trailSchema = z.object({
  remarks: z.array(remarkSchema),
  next: cursorSchema.nullable(),
  /** The source's count at the first page. */
  total: z.number(),
});
export type Trail = z.infer<typeof trailSchema>;

export interface MergedList {
  remarks: Remark[];
  hasMore: boolean;
}

type Progress = Pick<Trail, 'remarks' | 'next'>;

/** The open day nearest the start of the list. The merged list is whole only before it. */
export function frontierOf(trails: readonly Progress[], direction: Direction = 'newest'): string | null {
  const days = trails.flatMap(({ next }) => next?.day ?? []).sort();
  return days.at(direction === 'newest' ? -1 : 0) ?? null;
}

/** The part of the trails' union whose order is final: each remark once, with no holes. */
export function mergeTrails(trails: readonly Progress[], direction: Direction = 'newest'): MergedList {
  const frontier = frontierOf(trails, direction);
  const isFinal = ({ date }: Remark): boolean =>
    frontier === null || (direction === 'newest' ? date > frontier : date < frontier);
  const remarks = uniqBy(
    trails.flatMap((trail) => trail.remarks.filter(isFinal)),
    'speechId',
  );
  return {
    remarks: remarks.sort(direction === 'newest' ? newestFirst : oldestFirst),
    hasMore: frontier !== null,
  };
}

/**
 * Reads one more page of a merged list: the first of a query that has none yet, or else the next of
 * the query that holds the list back. `trails[i]` belongs to `queries[i]`.
 */
export async function extendTrails(
  source: MinutesSource,
  queries: readonly RemarkQuery[],
  trails: readonly Trail[],
  direction: Direction,
  options?: RequestOptions,
): Promise<Trail[]> {
  const frontier = frontierOf(trails, direction);
  const index =
    trails.length < queries.length ? trails.length : trails.findIndex(({ next }) => next?.day === frontier);
  const [query, trail] = [queries[index], trails[index]];
  const extended = [...trails];
  if (!query) return extended;
  const read = direction === 'newest' ? readOlder : readNewer;
  const step = await read(source, query, trail?.next ?? null, options);
  extended[index] = {
    remarks: uniqBy([...step.remarks, ...(trail?.remarks ?? [])], 'speechId'),
    next: step.next,
    total: trail?.total ?? step.total,
  };
  return extended;
}
