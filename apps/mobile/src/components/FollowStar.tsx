import type { ReactElement } from 'react';
import { t } from '@/i18n/i18n';
import IconButton from './IconButton';

interface Props {
  name: string;
  isFollowed: boolean;
  onToggle: () => void;
}

export default function FollowStar({ name, isFollowed, onToggle }: Props): ReactElement {
  return (
    <IconButton
      testID="follow-toggle"
      icon={isFollowed ? 'star' : 'star-outline'}
      color={isFollowed ? 'star' : 'muted'}
      label={t(isFollowed ? 'unfollow' : 'follow', { name })}
      onPress={onToggle}
    />
  );
}
