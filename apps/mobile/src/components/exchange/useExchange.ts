import type { Remark } from '@parliament/minutes';
import { exchangeOf, type Exchange } from '@parliament/minutes/reading';
import { useQuery } from '@tanstack/react-query';
import { failureOf, type QueryResult } from '@/hooks/useCachedQuery';
import { queryClient } from '@/services/query-client';
import { loadPageHolding, pageNumberOf, useMeetings } from '@/store/meetings';
import { useIsOnline } from '@/store/network';
import type { OpenExchange } from './open-exchanges';

/** A remark's exchange, as far as the loaded pages show it, while the pages that it lacks are loaded. */
export function useExchange(
  remark: Remark,
  { earlier, later }: OpenExchange,
): QueryResult<Exchange> & { data: Exchange } {
  const { issueId, speechOrder } = remark;
  const pages = useMeetings((meetings) => meetings[issueId]);
  const held = Object.values(pages ?? {}).filter((page) => page !== undefined);
  // The card's own remark can be read with no page at all.
  const loaded = [remark, ...held.flatMap((page) => page.remarks)];
  const total = held[0] && Math.max(held[0].total, speechOrder + 1);
  const data = exchangeOf(loaded, speechOrder, { total, earlier, later });

  const wanted = [speechOrder, ...data.missingOrders].find((order) => !pages?.[pageNumberOf(order)]);
  const isOnline = useIsOnline();
  const { error, isFetching, refetch } = useQuery(
    {
      queryKey: ['exchange', issueId, wanted, isOnline],
      queryFn: ({ signal }) =>
        loadPageHolding(issueId, wanted ?? speechOrder, { priority: 'visible', signal }),
      enabled: wanted !== undefined,
      gcTime: 0,
    },
    queryClient,
  );
  return {
    data,
    isLoading: isFetching,
    failure: isFetching ? null : failureOf(error),
    reload: () => void refetch(),
  };
}
