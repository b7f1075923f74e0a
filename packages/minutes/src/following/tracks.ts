import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { newestFirst, remarkSchema, type Remark } from '../records/remark.ts';
import { frontierOf, mergeTrails, type MergedList } from '../source/merged-list.ts';
import { cursorSchema } from '../source/paging.ts';
import type { RemarkQuery } from '../source/source.ts';
import { toMinutesForm } from '../text/terms.ts';

/** A followed speaker has one term, the name. A keyword has one for each wording. */
export interface Follow {
  id: string;
  kind: 'speaker' | 'keyword';
  terms: readonly string[];
}

/** What has been read for one name or one wording. */
export const trackSchema = z.object({
  /** Every hit after the open day, and any older ones that arrived late. */
  remarks: z.array(remarkSchema),
  next: cursorSchema.nullable(),
  /** The census edition whose meetings it includes. */
  edition: z.number(),
});
export type Track = z.infer<typeof trackSchema>;

export type TrackKey = `${Follow['kind']}:${string}`;
export type Tracks = Partial<Record<TrackKey, Track>>;

export function trackKeysOf({ kind, terms }: Follow): TrackKey[] {
  return terms.map((term): TrackKey => `${kind}:${kind === 'keyword' ? toMinutesForm(term) : term}`);
}

export function allTrackKeys(follows: readonly Follow[]): TrackKey[] {
  return [...new Set(follows.flatMap(trackKeysOf))];
}

export const isSpeakerKey = (key: TrackKey): boolean => key.startsWith('speaker:');
export const termOf = (key: TrackKey): string => key.slice(key.indexOf(':') + 1);

/** The one query that serves a wording, or several names together. */
export function queryFor(keys: readonly TrackKey[]): RemarkQuery {
  const terms = keys.map(termOf);
  return keys.every(isSpeakerKey) ? { speakers: terms } : { words: terms[0] };
}

/** One track's share of an answer to `queryFor`. */
export function shareOf(key: TrackKey, remarks: readonly Remark[]): Remark[] {
  return remarks.filter(({ speaker }) => !isSpeakerKey(key) || speaker === termOf(key));
}

export function withRemarks(track: Track, remarks: readonly Remark[]): Track {
  return { ...track, remarks: uniqBy([...remarks, ...track.remarks], 'speechId') };
}

export function tracksOf(tracks: Tracks, follows: readonly Follow[]): Track[] {
  return allTrackKeys(follows).flatMap((key) => tracks[key] ?? []);
}

/** The follows' remarks, newest first, as far back as they are all known. */
export function timelineOf(tracks: Tracks, follows: readonly Follow[]): MergedList {
  const loaded = tracksOf(tracks, follows);
  const merged = mergeTrails(loaded);
  if (merged.remarks.length > 0 || !merged.hasMore) return merged;
  // The newest day alone fills a page. Showing it unfinished beats showing nothing.
  const day = frontierOf(loaded);
  const firstDay = loaded.map(({ remarks }) => ({
    remarks: remarks.filter(({ date }) => date === day),
    next: null,
  }));
  return { ...mergeTrails(firstDay), hasMore: true };
}

/** The track cut back to about `limit` remarks, so that storing it stays cheap. */
export function shortened(track: Track, limit: number): Track {
  if (track.remarks.length <= limit) return track;
  const remarks = [...track.remarks].sort(newestFirst).slice(0, limit);
  const cutDay = remarks.at(-1)?.date ?? '';
  const day = track.next && track.next.day > cutDay ? track.next.day : cutDay;
  return { ...track, remarks, next: { day, skip: 0, total: 0 } };
}
