import type { ReactElement } from 'react';
import FollowStar from '@/components/FollowStar';
import { toggleSpeaker } from '@/store/follow-actions';
import { useFollows } from '@/store/follows';
import { detailsOf, type Person } from '../person';

export default function SpeakerStar({ person }: { person: Person }): ReactElement {
  const isFollowed = useFollows(({ speakers }) => speakers.some(({ name }) => name === person.speaker));
  return (
    <FollowStar
      name={person.speaker}
      isFollowed={isFollowed}
      onToggle={() => void toggleSpeaker(detailsOf(person))}
    />
  );
}
