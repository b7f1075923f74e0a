import { standingOf, type Standing } from '../reading/standing.ts';
import { sittingPeriod } from '../records/calendar.ts';
import type { House, Remark } from '../records/remark.ts';
import type { RemarkQuery } from '../source/source.ts';
import { tidyName, toHalfWidth, toMinutesForm } from '../text/terms.ts';

/** Which of a keyword's remarks the reader wants. */
export interface Narrowing {
  /** A whole name. */
  speaker?: string;
  house?: House;
  /** Part of a meeting's name, or with `isWholeName` all of it. */
  meeting?: { name: string; isWholeName: boolean };
  /** Years (`2025`) or months (`2025-04`), both included. */
  period?: { from?: string; until?: string };
  group?: string;
  standing?: Standing;
}

export const isNarrowed = (narrowing: Narrowing): boolean => Object.values(narrowing).some(Boolean);

/** One query per wording. */
export function narrowedQueries(
  wordings: readonly string[],
  { speaker, house, meeting, period, group }: Narrowing,
  today: string,
): RemarkQuery[] {
  const from = sittingPeriod(period?.from ?? '', today)?.from;
  const until = sittingPeriod(period?.until ?? '', today)?.until;
  return wordings.map((wording) => ({
    words: toMinutesForm(wording),
    speakers: speaker ? [speaker] : undefined,
    house,
    meetingName: meeting?.name,
    group,
    from,
    // Left open, the query stays the same tomorrow, and so does its place in the cache.
    until: until === today ? undefined : until,
  }));
}

/** The source matches parts of names (無所属 finds 立憲民主党・無所属) and knows nothing of standing. */
export function fitsNarrowing({ meeting, group, standing }: Narrowing, remark: Remark): boolean {
  return (
    (!meeting?.isWholeName || remark.meetingName === meeting.name) &&
    (!group || remark.group === group) &&
    (!standing || standingOf(remark) === standing)
  );
}

/** Whether the source's count may include remarks that are then left out. */
export function isOvercounted({ speaker, meeting, group, standing }: Narrowing): boolean {
  return !!(speaker || meeting?.isWholeName || group || standing);
}

/** Reads `2025`, `2025/4`, `202504` or `２０２５年４月`. Null if the Diet cannot have sat then. */
export function readYearOrMonth(typed: string, today: string): string | null {
  const [, year, month] = /^(\d{4})[-/.年ー−]?(?:(\d\d?)月?)?$/.exec(toHalfWidth(tidyName(typed))) ?? [];
  const read = month ? `${year}-${month.padStart(2, '0')}` : (year ?? '');
  return sittingPeriod(read, today) ? read : null;
}

/** `2025-04` until `2025` is in order: a year ends after its months. */
export const isInOrder = (from: string, until: string): boolean => from.slice(0, until.length) <= until;
