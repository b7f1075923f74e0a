import { createMatcher, isFrontMatter, type Remark } from '@parliament/minutes';
import { hitsInRemark } from '@parliament/minutes/reading';
import { useState, type ReactElement } from 'react';
import ChipRow from '@/components/ChipRow';
import { t } from '@/i18n/i18n';
import { useFollows, wordingsOf, type FollowedKeyword } from '@/store/follows';
import SpeakerPicker from './SpeakerPicker';
import type { Search } from './useFind';

interface Props extends Omit<Search, 'typed'> {
  remarks: readonly Remark[];
  onChange: (change: Partial<Search>) => void;
}

function mentionedIn(remarks: readonly Remark[], keywords: readonly FollowedKeyword[]): FollowedKeyword[] {
  return keywords.filter((keyword) => {
    const findHits = createMatcher(wordingsOf(keyword));
    return remarks.some((remark) => !isFrontMatter(remark) && hitsInRemark(remark, findHits).length > 0);
  });
}

/** The speaker filter, and each followed keyword that the meeting mentions. */
export default function FindChips({ remarks, speaker, keyword, onChange }: Props): ReactElement {
  const followed = useFollows(({ keywords }) => keywords);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ChipRow
        isInset
        chips={[
          {
            id: 'speaker',
            testID: 'find-speaker',
            icon: 'person-outline',
            label: speaker ?? t('meeting:anySpeaker'),
            isSelected: !!speaker,
            onPress: () => setIsPicking(true),
          },
          ...mentionedIn(remarks, followed).map((each) => ({
            id: each.id,
            testID: `find-keyword-${each.term}`,
            icon: 'pricetag-outline' as const,
            label: each.term,
            isSelected: each.id === keyword?.id,
            onPress: () => onChange({ typed: each.term, keyword: each }),
          })),
        ]}
      />
      {isPicking && (
        <SpeakerPicker
          remarks={remarks}
          chosen={speaker}
          onClose={() => setIsPicking(false)}
          onChoose={(chosen) => {
            setIsPicking(false);
            onChange({ speaker: chosen });
          }}
        />
      )}
    </>
  );
}
