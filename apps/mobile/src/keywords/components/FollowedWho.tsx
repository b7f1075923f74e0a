import { toMinutesForm } from '@parliament/minutes';
import type { Follow } from '@parliament/minutes/following';
import type { ReactElement } from 'react';
import { useFollowedRemarks } from '@/hooks/useFollowedRemarks';
import { useFeed } from '@/store/feed';
import { usePreview } from '../hooks/usePreview';
import WhoTab, { type WhoProps } from './WhoTab';

/** Drawn from the feed at once. Only a wording that has not been read to its end needs its total asked for. */
export default function FollowedWho({ follow, ...props }: WhoProps & { follow: Follow }): ReactElement {
  const { remarks, paging } = useFollowedRemarks([follow], false);
  const tracks = useFeed((state) => state.tracks);
  const forms = follow.terms.map(toMinutesForm);
  const unfinished = forms.filter((words) => tracks[`keyword:${words}`]?.next);
  const asked = usePreview(unfinished).totals;
  const totals = forms.map((words) =>
    unfinished.includes(words)
      ? asked[unfinished.indexOf(words)]
      : tracks[`keyword:${words}`]?.remarks.length,
  );
  return <WhoTab {...props} remarks={remarks} paging={paging} totals={totals} />;
}
