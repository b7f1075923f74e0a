import { isChairCall } from '../records/label.ts';
import { newestFirst, type Remark } from '../records/remark.ts';

/** One remark, or the calls that one chair made in one meeting. */
export interface Row {
  remark: Remark;
  calls?: Remark[];
}

/**
 * Folds each run of a chair's procedural calls into one row. Meetings of one day interleave in a
 * list, so a run is broken only by another remark of its own meeting.
 */
export function foldChairCalls(remarks: readonly Remark[], isKeptOpen: (remark: Remark) => boolean): Row[] {
  const rows: Row[] = [];
  const runs = new Map<string, Row>();
  for (const remark of remarks) {
    const run = runs.get(remark.issueId);
    const isCall = isChairCall(remark) && !isKeptOpen(remark);
    if (isCall && run?.remark.speaker === remark.speaker) {
      (run.calls ??= [run.remark]).push(remark);
      continue;
    }
    const row = { remark };
    rows.push(row);
    if (isCall) runs.set(remark.issueId, row);
    else runs.delete(remark.issueId);
  }
  return rows;
}

/**
 * The newest-first list to show a reader who has scrolled down to `anchor`: what they were shown
 * up to there, and the latest after it. Whatever would have moved the anchor is counted as held.
 */
export function holdAbove(
  shown: readonly Remark[],
  latest: readonly Remark[],
  anchor: Remark,
): { remarks: Remark[]; held: number } {
  const isAbove = (remark: Remark): boolean => newestFirst(remark, anchor) <= 0;
  const kept = shown.filter(isAbove);
  const keptIds = new Set(kept.map(({ speechId }) => speechId));
  return {
    remarks: [...kept, ...latest.filter((remark) => !isAbove(remark))],
    held: latest.filter((remark) => isAbove(remark) && !keptIds.has(remark.speechId)).length,
  };
}
