import type { Remark } from '@parliament/minutes';
import { feed } from '@/store/feed';
import { useTappedRemark } from '@/store/tapped-remark';
import { useAppNavigation } from './useAppNavigation';

/** Opens a remark's meeting at that remark, which is thereby read. */
export function useOpenRemark(): (remark: Remark, terms?: readonly string[]) => void {
  const navigation = useAppNavigation();
  return (remark, terms = []) => {
    useTappedRemark.setState({ tapped: { remark, terms } });
    navigation.push('Meeting', { issueId: remark.issueId, speechOrder: remark.speechOrder });
    feed.markRead([remark.speechId]);
  };
}
