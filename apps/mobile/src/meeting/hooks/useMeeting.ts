import { PAGE_SIZE, type Remark, type SourceFailure } from '@parliament/minutes';
import { assignSides, type Sides } from '@parliament/minutes/reading';
import { useIsFocused } from '@react-navigation/native';
import clamp from 'lodash/clamp.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { failureOf } from '@/hooks/useCachedQuery';
import {
  holdStoredPages,
  loadedRemarks,
  loadPageHolding,
  pageNumberOf,
  releaseMeeting,
  totalOf,
  useMeetings,
  type MeetingPages,
} from '@/store/meetings';
import { useIsOnline } from '@/store/network';
import { downloadMeeting, retainMeeting } from '../downloads';
import type { Viewport } from '../list/place-keeper';
import { rowsOf, unbrokenRuns, type Row } from '../list/rows';

export interface LoadedMeeting {
  rows: Row[];
  /** What is loaded, in the order spoken. */
  remarks: Remark[];
  sides: Sides;
  /** Records in the whole meeting: unknown before the first page, and 0 if there is no such meeting. */
  total: number | undefined;
  isWhole: boolean;
  failure: SourceFailure | null;
  retry: () => void;
}

/** The page that the reader is waiting for: the current remark's, then those of its neighbours on screen. */
function awaitedPage(
  pages: MeetingPages | undefined,
  total: number | undefined,
  { current, first, last }: Viewport,
): number | undefined {
  if (total === undefined) return pageNumberOf(current);
  if (total === 0) return undefined;
  return [current, first, current - 1, last]
    .map((order) => pageNumberOf(clamp(order, 0, total - 1)))
    .find((page) => !pages?.[page]);
}

interface Layout {
  pages: MeetingPages | undefined;
  hasStopped: boolean;
  rows: Row[];
  remarks: Remark[];
  sides: Sides;
}

/** State, because a side once given is kept, whichever pages load later. */
function useLayout(pages: MeetingPages | undefined, known: Remark | undefined, hasStopped: boolean): Layout {
  function layOut(given: Sides): Layout {
    const rows = rowsOf(pages, known, hasStopped);
    const sides = unbrokenRuns(rows).reduce((kept, run) => assignSides(run, kept), given);
    return { pages, hasStopped, rows, remarks: loadedRemarks(pages), sides };
  }
  const [layout, setLayout] = useState(() => layOut(new Map()));
  if (layout.pages !== pages || layout.hasStopped !== hasStopped) setLayout(layOut(layout.sides));
  return layout;
}

/** Loads what is on screen at once, and then the rest of the meeting behind other work. */
export function useMeeting(
  issueId: string,
  known: Remark | undefined,
  viewport: StoreApi<Viewport>,
): LoadedMeeting {
  const pages = useMeetings((meetings) => meetings[issueId]);
  const total = totalOf(pages);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<SourceFailure | null>(null);
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (wasOnline !== isOnline) {
    setWasOnline(isOnline);
    if (isOnline) setFailure(null);
  }
  const awaited = useStore(viewport, (now) => awaitedPage(pages, total, now));
  const hasLanded = useStore(viewport, (now) => now.hasLanded);

  const fail = useEffectEvent((error: unknown) => setFailure((before) => failureOf(error) ?? before));
  useEffect(() => retainMeeting(issueId), [issueId]);

  useEffect(() => {
    if (awaited === undefined || failure || !isFocused) return;
    const request = new AbortController();
    loadPageHolding(issueId, (awaited + 1) * PAGE_SIZE - 1, { signal: request.signal }).catch(fail);
    return () => request.abort();
  }, [issueId, awaited, failure, isFocused]);

  const mayComplete = isFocused && hasLanded && awaited === undefined && !failure;
  useEffect(() => {
    if (mayComplete) downloadMeeting(issueId, pageNumberOf(viewport.getState().current)).catch(fail);
  }, [issueId, mayComplete, viewport]);

  // Whatever is cached is still worth showing.
  useEffect(() => {
    if (failure) void holdStoredPages(issueId);
  }, [issueId, failure]);

  const { rows, remarks, sides } = useLayout(pages, known, failure !== null);
  return {
    rows,
    remarks,
    sides,
    total,
    isWhole: total !== undefined && remarks.length >= total,
    failure,
    retry() {
      if (total === 0) releaseMeeting(issueId);
      setFailure(null);
    },
  };
}
