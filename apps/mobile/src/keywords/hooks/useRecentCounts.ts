import { todayInJapan } from '@parliament/minutes';
import type { FeedState, Follow } from '@parliament/minutes/following';
import { recentMentions } from '@parliament/minutes/themes';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { feed, useFeed } from '@/store/feed';
import { useIsOnline } from '@/store/network';

// A track keeps no more than this across a restart, and a word like 質問 would page for minutes.
const MOST_PER_WORDING = 500;

function shortKeyword({ follows, tracks }: FeedState): Follow | undefined {
  const today = todayInJapan();
  return follows.find((follow) => {
    const recent = follow.kind === 'keyword' && recentMentions(tracks, follow, today);
    return recent && !recent.isExact && recent.count < MOST_PER_WORDING * follow.terms.length;
  });
}

async function extendShortKeywords(signal: AbortSignal): Promise<void> {
  let follow = shortKeyword(feed.store.getState());
  while (follow && (await feed.extend([follow], { priority: 'background', signal }))) {
    follow = shortKeyword(feed.store.getState());
  }
}

/** Once the feed is idle, reads busy keywords back far enough for their 30-day counts to be exact. */
export function useRecentCounts(): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isDue = useFeed((state) => !state.progress && !state.failure && !!shortKeyword(state));
  useEffect(() => {
    if (!isDue || !isFocused || !isOnline) return;
    const request = new AbortController();
    // After a failure the rows go on saying "at least", which stays true.
    extendShortKeywords(request.signal).catch(() => {});
    return () => request.abort();
  }, [isDue, isFocused, isOnline]);
}
