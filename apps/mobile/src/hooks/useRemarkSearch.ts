import {
  extendTrails,
  mergeTrails,
  trailSchema,
  type Direction,
  type Remark,
  type RemarkQuery,
  type Trail,
} from '@parliament/minutes';
import { z } from 'zod';
import { source } from '@/services/source';
import { changeCachedQuery, readCachedQuery, useCachedQuery } from './useCachedQuery';
import { ENOUGH_ROWS, usePaging, type Paging } from './usePaging';

const trailsSchema = z.array(trailSchema);
const everyRemark = (): boolean => true;

export interface RemarkSearch {
  remarks: Remark[];
  /** One per query: all that was read, the open day included, and the source's count. */
  trails: Trail[] | undefined;
  paging: Paging;
}

async function firstPages(
  queries: readonly RemarkQuery[],
  direction: Direction,
  signal: AbortSignal,
): Promise<Trail[]> {
  let trails: Trail[] = [];
  while (trails.length < queries.length)
    trails = await extendTrails(source, queries, trails, direction, { signal });
  return trails;
}

/** The hits of any of the queries as one paged list, each remark once. No queries means no search. */
export function useRemarkSearch(
  queries: readonly RemarkQuery[],
  direction: Direction = 'newest',
  /** For a condition that the source cannot apply exactly. */
  isWanted: (remark: Remark) => boolean = everyRemark,
): RemarkSearch {
  const key = `remarks/${direction}/${JSON.stringify(queries)}`;
  const first = useCachedQuery({
    key,
    schema: trailsSchema,
    fetch: (signal) => firstPages(queries, direction, signal),
    isEnabled: queries.length > 0,
  });
  const { remarks: merged, hasMore } = mergeTrails(first.data ?? [], direction);
  const remarks = merged.filter(isWanted);
  const held = (): Trail[] => readCachedQuery<Trail[]>(key) ?? [];

  async function readPage(signal: AbortSignal): Promise<boolean> {
    const trails = held();
    if (!trails.some(({ next }) => next)) return false;
    const extended = await extendTrails(source, queries, trails, direction, { signal });
    changeCachedQuery<Trail[]>(key, (current) => (current === trails ? extended : current));
    return true;
  }

  const countRows = (): number => mergeTrails(held(), direction).remarks.filter(isWanted).length;
  const more = usePaging(
    { key, countRows, readPage },
    hasMore,
    !first.isLoading && remarks.length < ENOUGH_ROWS,
  );
  const paging =
    first.isLoading || first.failure
      ? {
          hasMore: true,
          isLoading: first.isLoading,
          failure: first.failure,
          loadMore: first.isLoading ? () => {} : first.reload,
        }
      : more;
  return { remarks, trails: first.data, paging };
}
