import type { SourceFailure } from '@parliament/minutes';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { failureOf } from './useCachedQuery';

/** A list is worth showing with this many rows, and a load goes on until it has added as many. */
export const ENOUGH_ROWS = 20;
// Pages can filter to nothing, when a name is part of a busier one.
const MOST_PAGES_PER_LOAD = 8;

export interface Paging {
  hasMore: boolean;
  isLoading: boolean;
  failure: SourceFailure | null;
  /** Also retries after a failure. */
  loadMore: () => void;
}

export interface Pager {
  /** Another key is another list. */
  key: string;
  /** How many rows the list can show right now. */
  countRows: () => number;
  /** How many rows a load should add, if not `ENOUGH_ROWS`. */
  rowsPerLoad?: number;
  /** Resolves to false when there was no page to read. */
  readPage: (signal: AbortSignal) => Promise<boolean>;
}

async function readEnough({ countRows, readPage }: Pager, signal: AbortSignal, rows: number): Promise<void> {
  for (let page = 0; page < MOST_PAGES_PER_LOAD && countRows() < rows && !signal.aborted; page++) {
    if (!(await readPage(signal))) return;
  }
}

/** Loads more of a list, one load at a time, and by itself when the list is too short to scroll. */
export function usePaging(pager: Pager, hasMore: boolean, isShort: boolean): Paging {
  const { key } = pager;
  const isFocused = useIsFocused();
  const underWay = useRef<AbortController | null>(null);
  const [status, setStatus] = useState({ key, isLoading: false, failure: null as SourceFailure | null });

  function load(rows: number): void {
    if (underWay.current || !hasMore || !isFocused) return;
    const request = new AbortController();
    underWay.current = request;
    setStatus({ key, isLoading: true, failure: null });
    void readEnough(pager, request.signal, rows)
      .then(() => null, failureOf)
      .then((failure) => {
        if (underWay.current === request) underWay.current = null;
        if (!underWay.current) setStatus({ key, isLoading: false, failure });
      });
  }

  useEffect(
    () => () => {
      underWay.current?.abort();
      underWay.current = null;
    },
    [key, isFocused],
  );

  const fillUp = useEffectEvent(() => load(ENOUGH_ROWS));
  useEffect(() => {
    if (isShort && hasMore && isFocused) fillUp();
  }, [key, isShort, hasMore, isFocused]);

  const isCurrent = status.key === key;
  return {
    hasMore,
    isLoading: isCurrent && status.isLoading,
    failure: isCurrent ? status.failure : null,
    loadMore: () => load(pager.countRows() + (pager.rowsPerLoad ?? ENOUGH_ROWS)),
  };
}
