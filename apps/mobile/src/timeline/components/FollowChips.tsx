import { unreadOf, type Follow } from '@parliament/minutes/following';
import sortBy from 'lodash/sortBy.js';
import { useState, type ReactElement } from 'react';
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
  // A follow chosen by a notification or link moves to the front, where its chip can be seen.
  const [tapped, setTapped] = useState<string>();
  const [front, setFront] = useState(selected?.id);
  if (selected && selected.id !== tapped && selected.id !== front) setFront(selected.id);
  const all = {
    id: 'all',
    testID: 'chip-all',
    label: t('timeline:all'),
    isSelected: !selected,
    unreadCount: unreadOf(read, follows).size,
    onPress: () => onSelect(undefined),
  };
  const chips = sortBy(follows, ({ id }) => id !== front).map((follow) => ({
    id: follow.id,
    testID: `chip-${follow.terms[0]}`,
    label: follow.terms[0] ?? '',
    icon: follow.kind === 'speaker' ? ('person-outline' as const) : ('pricetag-outline' as const),
    isSelected: follow === selected,
    unreadCount: unreadOf(read, [follow]).size,
    onPress() {
      setTapped(follow.id);
      onSelect(follow.id);
    },
  }));
  return <ChipRow key={front} isInset chips={[all, ...chips]} />;
}
