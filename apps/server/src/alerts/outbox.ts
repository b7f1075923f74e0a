import type { Alert } from '@parliament/minutes/backend';
import type { Context } from '../context.ts';
import { touchInstall } from '../devices/installs.ts';
import { claimAlerts } from './claims.ts';

/** An alert stays in the outbox until the app names it in `after`, so a lost answer loses nothing. */
export function collectAlerts({ db, now }: Context, installId: string, after: number): Promise<Alert[]> {
  return db.transaction().execute(async (tx) => {
    await touchInstall(tx, installId, now());
    await tx.deleteFrom('outbox').where('install_id', '=', installId).where('id', '<=', after).execute();
    for (const { alert } of await claimAlerts(tx, [installId], now())) {
      const { followId, ...fields } = alert;
      await tx
        .insertInto('outbox')
        .values({ ...fields, install_id: installId, follow_id: followId })
        .execute();
    }
    return tx
      .selectFrom('outbox')
      .select(['id', 'follow_id as followId', 'day', 'title', 'body'])
      .where('install_id', '=', installId)
      .orderBy('id')
      .execute();
  });
}
