import { createHash } from 'node:crypto';
import type { DeviceBody, WatchedFollow } from '@parliament/minutes/backend';
import type { Generated, Kysely } from 'kysely';

export interface Tables {
  installs: Omit<DeviceBody, 'pushToken'> & {
    /** The digest of the install's secret. */
    id: string;
    revision: Generated<number>;
    seen_day: string;
    last_alert_id: Generated<number>;
    /** Which follows (a JSON list of ids) had their alert on which day. It outlives a follow switched off. */
    claimed_day: Generated<string>;
    claimed_follows: Generated<string>;
  };
  push_tokens: { digest: string; token: string; install_id: string };
  follows: {
    install_id: string;
    id: string;
    kind: WatchedFollow['kind'];
    term: string;
    /** A JSON list of what is sent to the source. */
    wordings: string;
    /** The digest of kind and wordings. Follows that share it share one search. */
    watch_id: string;
    /** Hits up to this census edition are not news to this follow. */
    told_edition: number;
  };
  /** How far each distinct search has got, and its SeenMarker. */
  watches: { id: string; edition: number; last_speech_date: string | null; last_speech_id: string | null };
  /** A watch's hits in the meetings that one census edition found. */
  tallies: { watch_id: string; edition: number; hits: number };
  outbox: {
    install_id: string;
    id: number;
    follow_id: string | null;
    day: string;
    title: string;
    body: string;
  };
  /** One row. Times are in milliseconds. */
  checker: {
    census: string | null;
    /** Rises with every census, so a new follow can name the one that will be its baseline. */
    edition: number;
    checked_at: number | null;
    next_check_at: number;
    watches_behind: number;
    push_paused_until: number | null;
    lease_holder: string | null;
    lease_until: number;
  };
}

export type Database = Kysely<Tables>;

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
