import { useEffect } from 'react';
import { hasBackend } from '@/services/backend';
import { useIsOnline } from '@/store/network';
import { loadSummary, makeSummary, useSummaries, type SummaryState } from '@/store/summaries';

/** A meeting's summary, asked for when it has none. Undefined while the cache is being read. */
export function useSummary(issueId: string): SummaryState | undefined {
  const state = useSummaries((all) => all[issueId]);
  const isOnline = useIsOnline();
  const isLoaded = state !== undefined;
  const isWanted = isLoaded && !state.summary && !state.pending && !state.failure && isOnline && hasBackend;

  useEffect(() => {
    if (!isLoaded) void loadSummary(issueId);
    if (isWanted) void makeSummary(issueId);
  }, [issueId, isLoaded, isWanted]);

  return state;
}
