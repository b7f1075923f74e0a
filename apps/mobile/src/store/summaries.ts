import { PAGE_SIZE, SourceError, type Remark } from '@parliament/minutes';
import { summaryInputOf, summarySchema, type SummaryInput } from '@parliament/minutes/backend';
import { z } from 'zod';
import { create } from 'zustand';
import { language } from '@/i18n/i18n';
import { backend, BackendError } from '@/services/backend';
import { cache } from '@/services/cache';
import { registerDevice } from './follow-sync';
import { fetchMeetingPage, loadMeetingPage, pageCountOf, type MeetingPage } from './meetings';
import { isOnline } from './network';

const KEY_PREFIX = 'summary/';
const REGENERATE_AFTER_MS = 24 * 3_600_000;

/** `receivedAt` is by the device's clock, which may not agree with the server's. */
const keptSchema = summarySchema.extend({ receivedAt: z.number() });
export type KeptSummary = z.infer<typeof keptSchema>;
const storedSchema = z.object({ summary: keptSchema.nullable(), isPending: z.boolean() });

export type SummaryFailure =
  'interrupted' | 'offline' | 'no-minutes' | 'no-remarks' | 'no-model' | 'busy' | 'no-server' | 'bad-answer';

export interface SummaryState {
  /** The last good one. Neither a new attempt nor its failure takes it away. */
  summary: KeptSummary | null;
  pending: 'reading' | 'writing' | null;
  failure: SummaryFailure | null;
}

/** By meeting. It lives outside the sheet, so closing that loses nothing. */
export const useSummaries = create<Partial<Record<string, SummaryState>>>(() => ({}));

let clearings = 0;

export function startSummaries(): void {
  // They are small, and slow to make again.
  cache.protect((key) => key.startsWith(KEY_PREFIX));
  cache.onClear(() => {
    clearings++;
    useSummaries.setState({}, true);
  });
}

/** When a new summary may be made, or null for now. A time in the future locks nothing. */
export function lockedUntil({ receivedAt }: KeptSummary, now: number = Date.now()): number | null {
  const until = receivedAt + REGENERATE_AFTER_MS;
  return receivedAt <= now && now < until ? until : null;
}

export async function loadSummary(issueId: string): Promise<void> {
  if (useSummaries.getState()[issueId]) return;
  const stored = await cache.get(KEY_PREFIX + issueId, storedSchema);
  const failure = stored?.isPending ? 'interrupted' : null;
  useSummaries.setState((all) => ({
    [issueId]: all[issueId] ?? { summary: stored?.summary ?? null, pending: null, failure },
  }));
}

async function wholePage(issueId: string, page: number): Promise<MeetingPage> {
  const isWhole = ({ total, remarks }: MeetingPage): boolean =>
    remarks.length === Math.min(PAGE_SIZE, total - page * PAGE_SIZE);
  const held = await loadMeetingPage(issueId, page);
  const content = isWhole(held) ? held : await fetchMeetingPage(issueId, page);
  if (!isWhole(content)) throw new SourceError('unavailable');
  return content;
}

/** From the meeting's start to its end or the limit, whatever page is open. */
async function readInput(issueId: string): Promise<SummaryInput> {
  const remarks: Remark[] = [];
  for (let page = 0; ; page++) {
    const content = await wholePage(issueId, page);
    remarks.push(...content.remarks);
    const input = summaryInputOf(remarks);
    if (input.truncated || page + 1 >= pageCountOf(content.total)) return input;
  }
}

const FAILURES: Partial<Record<BackendError['code'], SummaryFailure>> = {
  'no-summarizer': 'no-model',
  'rate-limited': 'busy',
  'summary-failed': 'bad-answer',
};

function failureOf(error: unknown): SummaryFailure {
  if (!isOnline()) return 'offline';
  return error instanceof BackendError ? (FAILURES[error.code] ?? 'no-server') : 'no-minutes';
}

/** Does nothing while one is being made, or within a day of the last good one. */
export async function makeSummary(issueId: string): Promise<void> {
  await loadSummary(issueId);
  const { summary = null, pending } = useSummaries.getState()[issueId] ?? {};
  if (pending || (summary && lockedUntil(summary))) return;
  const startedAfter = clearings;

  function keep(change: Partial<SummaryState>): void {
    if (clearings !== startedAfter) return;
    const state = { summary, pending: null, failure: null, ...change };
    useSummaries.setState({ [issueId]: state });
    void cache.set(KEY_PREFIX + issueId, { summary: state.summary, isPending: state.pending !== null });
  }

  try {
    keep({ pending: 'reading' });
    const input = await readInput(issueId);
    if (input.input === '') return keep({ failure: 'no-remarks' });
    keep({ pending: 'writing' });
    await registerDevice();
    const made = await backend.summarize({ ...input, issueId, language });
    keep({ summary: { ...made, receivedAt: Date.now() } });
  } catch (error) {
    keep({ failure: failureOf(error) });
  }
}
