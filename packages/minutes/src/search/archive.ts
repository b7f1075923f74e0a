import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { FIRST_SITTING_DAY, sittingPeriod } from '../records/calendar.ts';
import { meetingSchema, type House } from '../records/remark.ts';
import { cursorSchema, readOlder } from '../source/paging.ts';
import type { MinutesSource, RemarkQuery, RequestOptions } from '../source/source.ts';
import { characterCount, tidyName, toHalfWidth, toMinutesForm } from '../text/terms.ts';

export const MAX_MEETING_NAME_LENGTH = 100;
const SESSION = /^第?0*([1-9]\d{0,2})(回(国会)?)?$/;

/** Null leaves a condition open. Text is as typed. */
export interface ArchiveForm {
  year: number | null;
  month: number | null;
  meetingName: string;
  house: House | null;
  session: string;
}

export interface ArchiveProblems {
  period?: 'future' | 'before-first-sitting' | 'month-without-year';
  meetingName?: 'name-too-long';
  session?: 'not-a-session';
}

/** `2025` or `2025-04`. */
export function yearOrMonthOf({ year, month }: Pick<ArchiveForm, 'year' | 'month'>): string | null {
  if (year === null) return null;
  return month === null ? String(year) : `${year}-${String(month).padStart(2, '0')}`;
}

function periodProblem(form: ArchiveForm, today: string): ArchiveProblems['period'] {
  const chosen = yearOrMonthOf(form);
  if (chosen === null) return form.month === null ? undefined : 'month-without-year';
  if (sittingPeriod(chosen, today)) return undefined;
  return chosen < FIRST_SITTING_DAY ? 'before-first-sitting' : 'future';
}

/** The query for a form, or null and the reasons. `today` is Japan's. */
export function readArchiveForm(
  form: ArchiveForm,
  today: string,
): { query: RemarkQuery | null; problems: ArchiveProblems } {
  // The library would read a stray space as OR.
  const meetingName = toMinutesForm(tidyName(form.meetingName));
  const typedSession = toHalfWidth(tidyName(form.session));
  const session = SESSION.exec(typedSession)?.[1];
  const problems: ArchiveProblems = {
    period: periodProblem(form, today),
    meetingName: characterCount(meetingName) > MAX_MEETING_NAME_LENGTH ? 'name-too-long' : undefined,
    session: typedSession && !session ? 'not-a-session' : undefined,
  };
  if (Object.values(problems).some(Boolean)) return { query: null, problems };
  const query = {
    frontMatter: true,
    ...sittingPeriod(yearOrMonthOf(form) ?? '', today),
    meetingName: meetingName || undefined,
    house: form.house ?? undefined,
    session: session ? Number(session) : undefined,
  };
  return { query, problems };
}

export const meetingSearchSchema = z.object({
  rows: z.array(meetingSchema),
  next: cursorSchema.nullable(),
  total: z.number(),
});
export type MeetingSearch = z.infer<typeof meetingSearchSchema>;

/** Reads one more page of meetings, newest first. Their long front matter is not kept. */
export async function findMeetings(
  source: MinutesSource,
  query: RemarkQuery,
  held: MeetingSearch | null,
  options?: RequestOptions,
): Promise<MeetingSearch> {
  const { remarks, next, total } = await readOlder(source, query, held?.next ?? null, options);
  const rows = uniqBy([...(held?.rows ?? []), ...remarks.map((row) => meetingSchema.parse(row))], 'issueId');
  return { rows, next, total: next ? (held?.total ?? total) : rows.length };
}
