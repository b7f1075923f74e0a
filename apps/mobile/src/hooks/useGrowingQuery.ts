import type { Cursor } from '@parliament/minutes';
import { changeCachedQuery, readCachedQuery, useCachedQuery, type CachedQuery } from './useCachedQuery';
import { usePaging, type Pager, type Paging } from './usePaging';

interface Growing {
  rows: readonly unknown[];
  next: Cursor | null;
}

interface GrowingQuery<Data> extends Omit<CachedQuery<Data>, 'fetch'>, Pick<Pager, 'rowsPerLoad'> {
  /** Gives what is held with one more page; the first page for null. */
  extend: (held: Data | null, signal: AbortSignal) => Promise<Data>;
}

/** A cached answer that gains a page whenever more is asked for. */
export function useGrowingQuery<Data extends Growing>({
  extend,
  rowsPerLoad,
  ...query
}: GrowingQuery<Data>): { data: Data | undefined; paging: Paging } {
  const { key } = query;
  const { data, isLoading, failure, reload } = useCachedQuery({
    ...query,
    fetch: (signal) => extend(null, signal),
  });

  async function readPage(signal: AbortSignal): Promise<boolean> {
    const held = readCachedQuery<Data>(key);
    if (!held?.next) return false;
    const extended = await extend(held, signal);
    changeCachedQuery<Data>(key, (current) => (current === held ? extended : current));
    return true;
  }

  const countRows = (): number => readCachedQuery<Data>(key)?.rows.length ?? 0;
  const more = usePaging({ key, countRows, readPage, rowsPerLoad }, !!data?.next, false);
  if (!isLoading && !failure) return { data, paging: more };
  return { data, paging: { hasMore: true, isLoading, failure, loadMore: isLoading ? () => {} : reload } };
}
