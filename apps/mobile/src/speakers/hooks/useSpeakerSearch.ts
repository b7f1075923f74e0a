import {
  findSpeakers,
  nameForms,
  nameProblem,
  speakerSearchSchema,
  type SpeakerSearch,
} from '@parliament/minutes/search';
import { useEffect, useState } from 'react';
import { useGrowingQuery } from '@/hooks/useGrowingQuery';
import type { Paging } from '@/hooks/usePaging';
import { source } from '@/services/source';

// A request sent for half a name makes the next one wait some seconds.
const TYPING_PAUSE_MS = 500;

/** The people who match what is typed, up to the end of `untilYear`. Each text has its own answer. */
export function useSpeakerSearch(
  typed: string,
  untilYear: number | null,
): { data: SpeakerSearch | undefined; paging: Paging } {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const search = { forms: nameForms(typed), until: untilYear ? `${untilYear}-12-31` : undefined };
  const { data, paging } = useGrowingQuery({
    key: `speakers/${JSON.stringify(search)}`,
    schema: speakerSearchSchema,
    extend: (held, signal) => findSpeakers(source, search, held, { signal }),
    isEnabled: settled === typed && !nameProblem(typed),
    rowsPerLoad: 1,
  });
  return { data, paging: settled === typed || data ? paging : { ...paging, isLoading: true } };
}
