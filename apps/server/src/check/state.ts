import type { Database, Tables } from '../db/tables.ts';

export type CheckerState = Omit<Tables['checker'], 'census' | 'lease_holder'>;

export function readChecker(db: Database): Promise<CheckerState> {
  return db
    .selectFrom('checker')
    .select(['edition', 'checked_at', 'next_check_at', 'watches_behind', 'push_paused_until', 'lease_until'])
    .executeTakeFirstOrThrow();
}

export async function updateChecker(db: Database, fields: Partial<Tables['checker']>): Promise<void> {
  await db.updateTable('checker').set(fields).execute();
}
