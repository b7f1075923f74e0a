import { meetingSchema, type Meeting } from '@parliament/minutes';
import { z } from 'zod';
import { useStore } from 'zustand';
import { cache } from '@/services/cache';
import { meetingKeyPrefix } from './meetings';
import { defineSaved } from './saved';

export const MAX_READINGS = 100;
export const MAX_KEPT_MEETINGS = 20;

const placeSchema = z.object({
  speechOrder: z.number(),
  /** Into the remark's text, so it holds at any width and text size. */
  offset: z.number(),
});
const readingSchema = z.object({
  meeting: meetingSchema,
  /** Records in the meeting, record 0 included. */
  total: z.number(),
  /** Null until the reader has scrolled. */
  place: placeSchema.nullable(),
  /** From 0 to 1. */
  progress: z.number(),
  /** Its pages are never evicted. */
  isKept: z.boolean(),
});

export type Place = z.infer<typeof placeSchema>;
export type Reading = z.infer<typeof readingSchema>;

/** The meetings that the reader has opened, the latest first. */
export const savedReadings = defineSaved<{ readings: Reading[] }>('readings', {
  schema: z.object({ readings: z.array(readingSchema) }),
  initial: { readings: [] },
});

const allReadings = (): Reading[] => savedReadings.store.getState().readings;

export const useReadings = <Part>(select: (readings: Reading[]) => Part): Part =>
  useStore(savedReadings.store, ({ readings }) => select(readings));

export const readingOf = (issueId: string, readings = allReadings()): Reading | undefined =>
  readings.find(({ meeting }) => meeting.issueId === issueId);

cache.protect((key) =>
  allReadings().some(({ isKept, meeting }) => isKept && key.startsWith(meetingKeyPrefix(meeting.issueId))),
);

function changeReadings(change: (readings: Reading[]) => Reading[]): Promise<boolean> {
  return savedReadings.update(({ readings }) => ({ readings: change(readings) }));
}

function changeReading(issueId: string, change: Partial<Reading>): Promise<boolean> {
  return changeReadings((readings) =>
    readings.map((reading) => (reading.meeting.issueId === issueId ? { ...reading, ...change } : reading)),
  );
}

const without = (readings: Reading[], issueId: string): Reading[] =>
  readings.filter(({ meeting }) => meeting.issueId !== issueId);

/** Over the limit, a meeting that was only glanced at goes before one with a place. Kept ones stay. */
function withLatest(readings: Reading[], latest: Reading): Reading[] {
  const others = without(readings, latest.meeting.issueId);
  if (others.length < MAX_READINGS) return [latest, ...others];
  const spare = others.filter(({ isKept }) => !isKept);
  const dropped = spare.findLast(({ place }) => !place) ?? spare.at(-1);
  return [latest, ...others.filter((reading) => reading !== dropped)];
}

export function noteOpened(meeting: Meeting, total: number): Promise<boolean> {
  return changeReadings((readings) =>
    withLatest(readings, {
      ...(readingOf(meeting.issueId, readings) ?? { place: null, progress: 0, isKept: false }),
      meeting: meetingSchema.parse(meeting),
      total,
    }),
  );
}

export function savePlace(
  issueId: string,
  { speechOrder, offset }: Place,
  progress: number,
): Promise<boolean> {
  return changeReading(issueId, { place: { speechOrder, offset }, progress });
}

export async function setKept(issueId: string, isKept: boolean): Promise<'limit' | null> {
  const kept = without(allReadings(), issueId).filter((reading) => reading.isKept);
  if (isKept && kept.length >= MAX_KEPT_MEETINGS) return 'limit';
  await changeReading(issueId, { isKept });
  return null;
}

export const removeReading = (issueId: string): Promise<boolean> =>
  changeReadings((readings) => without(readings, issueId));

export const restoreReading = (reading: Reading): Promise<boolean> =>
  changeReadings((readings) => withLatest(readings, reading));
