import { unreadOf, type Follow, type Unread } from '@parliament/minutes/following';
import { useFeed } from '@/store/feed';

/** The unread remarks of these follows, each once, by id. */
export function useUnread(follows: readonly Pick<Follow, 'id'>[]): Map<string, Unread> {
  const read = useFeed((state) => state.read);
  return unreadOf(read, follows);
}
