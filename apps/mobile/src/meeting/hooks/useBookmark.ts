import type { Meeting } from '@parliament/minutes';
import { useEffect, useEffectEvent, useState } from 'react';
import type { StoreApi } from 'zustand';
import { noteOpened, savePlace } from '@/store/readings';
import type { Spot, Viewport } from '../list/place-keeper';
import type { Arrival } from './useArrival';

// Reading this far around a card's remark is checking its context. Further is reading on.
const VISIT_REACH = 10;

export function progressOf(speechOrder: number, isAtEnd: boolean, lastOrder: number): number {
  return isAtEnd ? 1 : Math.min(1, speechOrder / Math.max(1, lastOrder));
}

interface Options {
  meeting: Meeting | undefined;
  total: number | undefined;
  lastOrder: number;
  arrival: Arrival;
  viewport: StoreApi<Viewport>;
  /** Called with each save. */
  onSaved: () => void;
}

/** Lists the meeting under Continue reading, and saves the place whenever the reader's scrolling rests. */
export function useBookmark({ meeting, total, lastOrder, arrival, viewport, onSaved }: Options): void {
  const [isVisit, setIsVisit] = useState(!!arrival.tapped && !!arrival.bookmark);

  const list = useEffectEvent(() => meeting && total && noteOpened(meeting, total));
  useEffect(() => void list(), [total]);

  const save = useEffectEvent((spot: Spot, isAtEnd: boolean) => {
    if (!meeting || !total) return;
    if (isVisit && Math.abs(spot.speechOrder - arrival.spot.speechOrder) < VISIT_REACH) return;
    setIsVisit(false);
    void savePlace(meeting.issueId, spot, progressOf(spot.speechOrder, isAtEnd, lastOrder));
    onSaved();
  });
  useEffect(
    () =>
      viewport.subscribe(({ rested, isAtEnd }, before) => {
        if (rested && rested !== before.rested) save(rested, isAtEnd);
      }),
    [viewport],
  );
}
