import { MAX_SPEAKERS, type Remark } from '@parliament/minutes';
import { t } from '@/i18n/i18n';
import { showToast } from '@/services/toast';
import {
  followSpeaker,
  restoreFollow,
  savedFollows,
  unfollow,
  type FollowedKeyword,
  type FollowedSpeaker,
  type SpeakerDetails,
} from './follows';

export function speakerDetailsOf({
  speaker,
  speakerReading,
  group,
  position,
  house,
}: Remark): SpeakerDetails {
  return {
    name: speaker,
    nameReading: speakerReading,
    lastGroup: group,
    lastPosition: position,
    houses: [house],
  };
}

export async function unfollowWithUndo(follow: FollowedSpeaker | FollowedKeyword): Promise<void> {
  if (!(await unfollow(follow.id))) return;
  const name = 'name' in follow ? follow.name : follow.term;
  showToast(t('unfollowed', { name }), { label: t('undo'), onPress: () => void restoreFollow(follow) });
}

export async function toggleSpeaker(details: SpeakerDetails): Promise<void> {
  const followed = savedFollows.store.getState().speakers.find(({ name }) => name === details.name);
  if (followed) return unfollowWithUndo(followed);
  if ((await followSpeaker(details)) === 'limit') showToast(t('speakerLimit', { limit: MAX_SPEAKERS }));
}
