import { standingOf } from '../reading/standing.ts';
import { compareText, type Remark } from '../records/remark.ts';
import type { Narrowing } from './narrowing.ts';

export const FACETS = ['group', 'standing', 'speaker', 'meeting'] as const;
export type Facet = (typeof FACETS)[number];

export interface Share {
  /** Null stands for those in no group: officials and witnesses. */
  value: string | null;
  count: number;
  /** What leaves just these remarks, where the source can be asked for them. */
  narrowing: Narrowing | null;
}

function shareFor(facet: Facet, remark: Remark): Omit<Share, 'count'> {
  const { group, speaker, meetingName } = remark;
  if (facet === 'group') return { value: group, narrowing: group ? { group } : null };
  if (facet === 'speaker') return { value: speaker, narrowing: { speaker } };
  if (facet === 'meeting') {
    return { value: meetingName, narrowing: { meeting: { name: meetingName, isWholeName: true } } };
  }
  const standing = standingOf(remark);
  return { value: standing, narrowing: { standing } };
}

/** How the remarks divide, largest share first. Each remark is in exactly one share. */
export function sharesBy(facet: Facet, remarks: readonly Remark[]): Share[] {
  const shares = new Map<string | null, Share>();
  for (const remark of remarks) {
    const share = shareFor(facet, remark);
    shares.set(share.value, { ...share, count: (shares.get(share.value)?.count ?? 0) + 1 });
  }
  return [...shares.values()].sort((a, b) => b.count - a.count || compareText(a.value ?? '', b.value ?? ''));
}
