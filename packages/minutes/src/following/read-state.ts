import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import union from 'lodash/union.js';
import { z } from 'zod';
import { newestFirst, speechIdOf, type Remark } from '../records/remark.ts';
import { arrivalsSince, censusSchema, type Census } from './census.ts';
import { tracksOf, type Follow, type Tracks } from './tracks.ts';

const seenMarkerSchema = z.object({ lastSpeechDate: z.string(), lastSpeechId: z.string() });
type SeenMarker = z.infer<typeof seenMarkerSchema>;

const followStateSchema = z.object({
  /** The census edition whose meetings have been searched for this follow. */
  edition: z.number(),
  marker: seenMarkerSchema.nullable(),
  /** Speech orders by meeting, which is far smaller than ids. */
  unread: z.record(z.string(), z.array(z.number())),
});
type FollowState = z.infer<typeof followStateSchema>;

/** What the reader has and has not seen. It is the reader's own data, not cache. */
export const readStateSchema = z.object({
  census: censusSchema.nullable(),
  lastCheckedAt: z.string().nullable(),
  follows: z.record(z.string(), followStateSchema),
  /** Meetings that were published with a date below what the reader already had. */
  lateMeetings: z.array(z.string()),
  /** Read while other follows were still catching up, and so not to become unread through them. */
  readAhead: z.array(z.string()),
});
export type ReadState = z.infer<typeof readStateSchema>;

export const NOTHING_READ: ReadState = {
  census: null,
  lastCheckedAt: null,
  follows: {},
  lateMeetings: [],
  readAhead: [],
};

function markerOf(tracks: Tracks, follow: Follow): SeenMarker | null {
  const remarks = tracksOf(tracks, [follow]).flatMap((track) => track.remarks);
  const newest = remarks.reduce((a, b) => (a && newestFirst(a, b) < 0 ? a : b), remarks[0]);
  return newest ? { lastSpeechDate: newest.date, lastSpeechId: newest.speechId } : null;
}

/** Takes in a check. A follow that it meets for the first time starts with nothing unread. */
export function withCensus(
  read: ReadState,
  census: Census,
  follows: readonly Follow[],
  tracks: Tracks,
): ReadState {
  const states = follows.map((follow): [string, FollowState] => {
    const state = read.follows[follow.id];
    const unread = pickBy(state?.unread, (_, issueId) => issueId in census.meetings);
    const marker = markerOf(tracks, follow) ?? state?.marker ?? null;
    return [follow.id, { edition: state?.edition ?? census.edition, marker, unread }];
  });
  const seenUpTo =
    states
      .map(([, { marker }]) => marker?.lastSpeechDate ?? '')
      .sort()
      .at(-1) ?? '';
  const late = arrivalsSince(census, read.census?.edition ?? 0).filter(({ date }) => date < seenUpTo);
  return {
    ...read,
    census,
    follows: Object.fromEntries(states),
    lateMeetings: [...read.lateMeetings, ...late.map(({ issueId }) => issueId)].filter(
      (id) => id in census.meetings,
    ),
    readAhead: isCatchingUp(read) ? read.readAhead : [],
  };
}

function isCatchingUp({ follows, census }: ReadState): boolean {
  return Object.values(follows).some(({ edition }) => edition < (census?.edition ?? 0));
}

function withFollowState(
  read: ReadState,
  id: string,
  change: (state: FollowState) => FollowState,
): ReadState {
  const state = read.follows[id];
  return state ? { ...read, follows: { ...read.follows, [id]: change(state) } } : read;
}

/** Records that a follow has been searched up to `edition`, and what was new. */
export function withNews(
  read: ReadState,
  followId: string,
  edition: number,
  news: readonly Remark[],
): ReadState {
  const readAhead = new Set(read.readAhead);
  const byMeeting = groupBy(
    news.filter(({ speechId }) => !readAhead.has(speechId)),
    'issueId',
  );
  return withFollowState(read, followId, (state) => {
    const added = mapValues(byMeeting, (remarks, issueId) =>
      union(
        state.unread[issueId],
        remarks.map(({ speechOrder }) => speechOrder),
      ),
    );
    return { ...state, edition, unread: { ...state.unread, ...added } };
  });
}

function keepingUnread(state: FollowState, keep: (speechId: string) => boolean): FollowState {
  const unread = mapValues(state.unread, (orders, issueId) =>
    orders.filter((order) => keep(speechIdOf(issueId, order))),
  );
  return { ...state, unread: pickBy(unread, (orders) => orders.length > 0) };
}

/** For remarks that no longer match a follow, as after a wording is removed. */
export function withoutUnread(read: ReadState, followId: string, speechIds: ReadonlySet<string>): ReadState {
  return withFollowState(read, followId, (state) => keepingUnread(state, (id) => !speechIds.has(id)));
}

/** A remark is read for every follow that it matches. */
export function markedRead(read: ReadState, speechIds: ReadonlySet<string>): ReadState {
  // Most remarks are opened with nothing unread, and then there is nothing to save or redraw.
  const hasUnread = Object.values(read.follows).some(({ unread }) => Object.keys(unread).length > 0);
  if (!hasUnread && !isCatchingUp(read)) return read;
  return {
    ...read,
    follows: mapValues(read.follows, (state) => keepingUnread(state, (id) => !speechIds.has(id))),
    readAhead: isCatchingUp(read) ? union(read.readAhead, [...speechIds]) : [],
  };
}

export interface Unread {
  speechId: string;
  issueId: string;
  isLate: boolean;
}

/** The unread remarks of the given follows, each once, by id. */
export function unreadOf(read: ReadState, follows: readonly Pick<Follow, 'id'>[]): Map<string, Unread> {
  const late = new Set(read.lateMeetings);
  const unread = new Map<string, Unread>();
  for (const { id } of follows) {
    for (const [issueId, orders] of Object.entries(read.follows[id]?.unread ?? {})) {
      for (const speechId of orders.map((order) => speechIdOf(issueId, order))) {
        unread.set(speechId, { speechId, issueId, isLate: late.has(issueId) });
      }
    }
  }
  return unread;
}
