import { failedWith, SourceError, type SourceFailure } from '@parliament/minutes';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryFunctionContext } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { cache } from '@/services/cache';
import { queryClient } from '@/services/query-client';
import { feed, useFeed } from '@/store/feed';
import { useIsOnline } from '@/store/network';

const FRESH_FOR_MS = 6 * 60 * 60_000;

export interface CachedQuery<Data> {
  /** Names the answer in the cache, so it must hold everything that the answer depends on. */
  key: string;
  schema: z.ZodType<Data>;
  fetch: (signal: AbortSignal) => Promise<Data>;
  isEnabled?: boolean;
  /** Six hours by default, or until new minutes are found. `Infinity` keeps an answer that cannot change. */
  freshForMs?: number;
}

export interface QueryResult<Data> {
  /** The last good answer, also while loading, offline or after a failure. */
  data: Data | undefined;
  isLoading: boolean;
  failure: SourceFailure | null;
  reload: () => void;
}

interface Dated<Data> {
  data: Data;
  at: number;
  edition: number;
}

const currentEdition = (): number => feed.store.getState().read.census?.edition ?? 0;

function isFresh({ at, edition }: Dated<unknown>, freshForMs: number): boolean {
  const age = Date.now() - at;
  return freshForMs === Infinity || (age >= 0 && age < freshForMs && edition === currentEdition());
}

function storeAnswer<Data>(key: string, answer: Dated<Data>): Dated<Data> {
  void cache.set(`query/${key}`, answer);
  return answer;
}

export function readCachedQuery<Data>(key: string): Data | undefined {
  return queryClient.getQueryData<Dated<Data>>([key])?.data;
}

/** Changes a held answer, as when a list gains a page. It grows no fresher by that. */
export function changeCachedQuery<Data>(key: string, change: (data: Data) => Data): void {
  const updatedAt = queryClient.getQueryState([key])?.dataUpdatedAt;
  queryClient.setQueryData<Dated<Data>>(
    [key],
    (held) => held && storeAnswer(key, { ...held, data: change(held.data) }),
    { updatedAt },
  );
}

/** Options for `useQuery` or `useQueries`: the cache answers first, then the source if that is stale. */
export function cachedQueryOptions<Data>({
  key,
  schema,
  fetch,
  freshForMs = FRESH_FOR_MS,
}: CachedQuery<Data>): {
  queryKey: string[];
  queryFn: (context: QueryFunctionContext) => Promise<Dated<Data>>;
  staleTime: (query: { state: { data?: Dated<Data> } }) => number;
} {
  return {
    queryKey: [key],
    staleTime: ({ state }) => (state.data && isFresh(state.data, freshForMs) ? Infinity : 0),
    async queryFn({ signal }) {
      if (!queryClient.getQueryData([key])) {
        const stored = await cache.get(
          `query/${key}`,
          z.object({ data: schema, at: z.number(), edition: z.number() }),
        );
        if (stored && isFresh(stored, freshForMs)) return stored;
        if (stored) queryClient.setQueryData([key], stored);
      }
      const edition = currentEdition();
      const data = await fetch(signal);
      if (signal.aborted) throw new SourceError('abandoned');
      return storeAnswer(key, { data, at: Date.now(), edition });
    },
  };
}

export function failureOf(error: unknown): SourceFailure | null {
  if (!error || failedWith(error, 'abandoned')) return null;
  return error instanceof SourceError ? error.failure : 'unavailable';
}

/** One query of the source, kept for offline use. Leaving the screen drops its request. */
export function useCachedQuery<Data>(query: CachedQuery<Data>): QueryResult<Data> {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const edition = useFeed(({ read }) => read.census?.edition);
  const { data, error, isFetching, isPending, refetch } = useQuery(
    {
      ...cachedQueryOptions(query),
      enabled: query.isEnabled ?? true,
      subscribed: isFocused,
    },
    queryClient,
  );

  const refetchIfStale = useEffectEvent(() => {
    if (isFocused)
      void queryClient.refetchQueries(
        { queryKey: [query.key], stale: true, type: 'active' },
        { cancelRefetch: false },
      );
  });
  useEffect(() => refetchIfStale(), [isOnline, edition]);

  return {
    data: data?.data,
    isLoading: isFetching || (isPending && (query.isEnabled ?? true)),
    failure: isFetching ? null : failureOf(error),
    reload: () => void refetch(),
  };
}
