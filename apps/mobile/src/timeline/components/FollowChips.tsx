import { unreadOf, type Follow } from '@parliament/minutes/following';
import type { ReactElement } from 'react';
import ChipRow from '@/components/ChipRow';
import { t } from '@/i18n/i18n';
import { useFeed } from '@/store/feed';

interface Props {
  follows: readonly Follow[];
  selected: Follow | undefined;
  onSelect: (followId: string | undefined) => void;
}

export default function FollowChips({ follows, selected, onSelect }: Props): ReactElement {
  const read = useFeed((state) => state.read);
  const all = {
    id: 'all',
    testID: 'chip-all',
    label: t('timeline:all'),
    isSelected: !selected,
    unreadCount: unreadOf(read, follows).size,
    onPress: () => onSelect(undefined),
  };
  const chips = follows.map((follow) => ({
    id: follow.id,
    testID: `chip-${follow.terms[0]}`,
    label: follow.terms[0] ?? '',
    icon: follow.kind === 'speaker' ? ('person-outline' as const) : ('pricetag-outline' as const),
    isSelected: follow === selected,
    unreadCount: unreadOf(read, [follow]).size,
    onPress: () => onSelect(follow.id),
  }));
  return <ChipRow isInset chips={[all, ...chips]} />;
}
