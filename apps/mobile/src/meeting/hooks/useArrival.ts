import { createMatcher, type Remark } from '@parliament/minutes';
import { hitsInRemark } from '@parliament/minutes/reading';
import { useEffect, useState } from 'react';
import { readingOf } from '@/store/readings';
import { useTappedRemark } from '@/store/tapped-remark';
import type { Spot } from '../list/place-keeper';

export interface Arrival {
  spot: Spot;
  /** The record that a card or link asked for. */
  target: number | undefined;
  /** The remark of the card that was tapped, and the wordings that it highlighted. */
  tapped: Remark | undefined;
  terms: readonly string[];
  /** Where the reader left off before. */
  bookmark: Spot | null;
}

function arrivalAt(issueId: string, target: number | undefined): Arrival {
  const place = readingOf(issueId)?.place;
  const bookmark: Spot | null = place ? { ...place, align: 'top' } : null;
  const { remark, terms = [] } = useTappedRemark.getState().tapped ?? {};
  if (remark?.issueId === issueId && remark.speechOrder === target) {
    const offset = hitsInRemark(remark, createMatcher(terms))[0]?.start ?? 0;
    return { spot: { speechOrder: target, offset, align: 'focus' }, target, tapped: remark, terms, bookmark };
  }
  const spot: Spot = (target === undefined && bookmark) || {
    speechOrder: target ?? 0,
    offset: 0,
    align: 'focus',
  };
  return { spot, target, tapped: undefined, terms: [], bookmark };
}

/** How the reader came to the meeting. It is fixed when the screen opens. */
export function useArrival(issueId: string, speechOrder: number | undefined): Arrival {
  const [arrival] = useState(() => arrivalAt(issueId, speechOrder));
  // A later link to the same remark is not a tap on its card.
  useEffect(() => useTappedRemark.setState({ tapped: null }), []);
  return arrival;
}
