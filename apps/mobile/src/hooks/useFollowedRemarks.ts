import { mergeTrails, type Remark } from '@parliament/minutes';
import { allTrackKeys, timelineOf, tracksOf, type Follow, type Unread } from '@parliament/minutes/following';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { feed, useFeed } from '@/store/feed';
import { ENOUGH_ROWS, usePaging, type Paging } from './usePaging';
import { useUnread } from './useUnread';

export interface FollowedRemarks {
  remarks: Remark[];
  unread: Map<string, Unread>;
  paging: Paging;
}

/** The ids that have been unread while this list was up, so that reading a card does not remove it. */
function useEverUnread(unread: Map<string, Unread>, key: string): ReadonlySet<string> {
  const [ever, setEver] = useState({ key, ids: new Set(unread.keys()) });
  const kept = ever.key === key ? ever.ids : new Set<string>();
  if (ever.key !== key || [...unread.keys()].some((id) => !kept.has(id))) {
    setEver({ key, ids: new Set([...kept, ...unread.keys()]) });
  }
  return kept;
}

/** The merged remarks of some follows or, with `isOnlyNew`, their unread ones however deep they lie. */
export function useFollowedRemarks(follows: readonly Follow[], isOnlyNew: boolean): FollowedRemarks {
  const tracks = useFeed((state) => state.tracks);
  const isSyncing = useFeed((state) => state.progress !== null);
  const isFocused = useIsFocused();
  const unread = useUnread(follows);
  const ids = follows.map(({ id }) => id).join();
  const key = `${isOnlyNew}/${ids}`;
  const everUnread = useEverUnread(unread, key);

  useEffect(() => {
    if (!isFocused) return;
    feed.focus(ids.split(','), isOnlyNew);
    void feed.sync();
    return () => feed.focus([]);
  }, [ids, isOnlyNew, isFocused]);

  const { remarks, hasMore } = isOnlyNew
    ? mergeTrails(
        tracksOf(tracks, follows).map((track) => ({
          remarks: track.remarks.filter(({ speechId }) => everUnread.has(speechId)),
          next: null,
        })),
      )
    : timelineOf(tracks, follows);
  const isFilled = allTrackKeys(follows).every((track) => tracks[track]);

  const paging = usePaging(
    {
      key,
      countRows: () => mergeTrails(tracksOf(feed.store.getState().tracks, follows)).remarks.length,
      readPage: (signal) => feed.extend(follows, { signal }),
    },
    hasMore,
    isFilled && remarks.length < ENOUGH_ROWS,
  );
  const isWaiting = !isFilled || (isOnlyNew && remarks.length < unread.size);
  const failure = useFeed((state) => state.failure);
  if (!isWaiting) return { remarks, unread, paging };
  return {
    remarks,
    unread,
    paging: { hasMore: true, isLoading: isSyncing, failure, loadMore: () => void feed.sync() },
  };
}
