import { SourceError, type MinutesSource } from '@parliament/minutes';
import type { PushSender } from './alerts/push-sender.ts';
import type { Database } from './db/tables.ts';
import type { Limits } from './limits.ts';
import type { Summarizer } from './summaries/summarizer.ts';

/** Everything outside the program. */
export interface Context {
  db: Database;
  source: MinutesSource;
  summarizer?: Summarizer;
  pushSender?: PushSender;
  now: () => number;
  limits: Limits;
  log: (line: string) => void;
}

/** Safe to log. An error's message is not, since a database or the library may quote a term in it. */
export function kindOfError(error: unknown): string {
  if (error instanceof SourceError) return `minutes source ${error.failure}`;
  if (!(error instanceof Error)) return typeof error;
  return 'code' in error ? `${error.name} ${String(error.code)}` : error.name;
}
